import { createSlice } from '@reduxjs/toolkit';
import type { NetworkLink, PermissionState } from '../services/phone';
import { merge } from './merge';

interface DeviceState {
  link: NetworkLink;
  /** Whether our server answers. Null until it has been asked. */
  reachable: boolean | null;
  reachableSince: number;
  inForeground: boolean;
  /** Null until it is known, and for good when the app has no push service. */
  permission: PermissionState | null;
  storageFull: boolean;
}

const initialState: DeviceState = {
  link: 'other',
  reachable: null,
  reachableSince: 0,
  inForeground: true,
  permission: null,
  storageFull: false,
};

/** The phone's circumstances right now. Nothing here is saved. */
export const device = createSlice({
  name: 'device',
  initialState,
  reducers: { deviceChanged: merge<DeviceState>() },
});

export const { deviceChanged } = device.actions;

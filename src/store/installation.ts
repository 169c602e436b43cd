import { createSlice } from '@reduxjs/toolkit';
import type { SavedInstallation } from '../services/saved/formats';
import { merge } from './merge';

const initialState: SavedInstallation = {
  draft: null,
  requestId: '',
  reference: null,
  lastSeen: null,
};

export const installation = createSlice({
  name: 'installation',
  initialState,
  reducers: {
    installationChanged: merge<SavedInstallation>(),
    installationForgotten: () => initialState,
  },
});

export const { installationChanged, installationForgotten } =
  installation.actions;

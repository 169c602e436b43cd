import { createSlice } from '@reduxjs/toolkit';
import type { Preferences } from '../services/saved/formats';
import { merge } from './merge';

const initialState: Preferences = {
  language: 'id',
  theme: 'system',
  permissionPostponed: false,
};

/** These belong to the phone, so signing in or out leaves them alone. */
export const preferences = createSlice({
  name: 'preferences',
  initialState,
  reducers: { preferencesChanged: merge<Preferences>() },
});

export const { preferencesChanged } = preferences.actions;

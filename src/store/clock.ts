import { createSlice } from '@reduxjs/toolkit';
import type { SavedClock } from '../services/saved/formats';
import { merge } from './merge';
import { signedOut } from './session';

const initialState: SavedClock = { offset: 0, syncedAt: null };

export const clock = createSlice({
  name: 'clock',
  initialState,
  reducers: { clockChanged: merge<SavedClock>() },
  extraReducers: builder =>
    builder.addCase(signedOut, state => {
      state.syncedAt = null;
    }),
});

export const { clockChanged } = clock.actions;

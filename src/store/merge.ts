import type { PayloadAction } from '@reduxjs/toolkit';

/** A reducer for a slice that is just a few independent fields. */
export const merge =
  <State extends object>() =>
  (state: State, { payload }: PayloadAction<Partial<State>>): void => {
    Object.assign(state, payload);
  };

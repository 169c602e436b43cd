import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account, PendingCode, Session } from '../services/saved/formats';

const initialState: Session = {
  account: null,
  pendingCode: null,
  pendingLink: null,
  signInsToEnd: [],
  signedOutBecause: null,
  justActivated: false,
};

export const session = createSlice({
  name: 'session',
  initialState,
  reducers: {
    codeStepChanged(
      state,
      { payload }: PayloadAction<Partial<PendingCode> & { phone: string }>,
    ) {
      const blank = {
        expiresAt: 0,
        resendAt: 0,
        lockedUntil: 0,
        attemptsLeft: null,
        sentEarlier: false,
      };
      const known =
        state.pendingCode?.phone === payload.phone ? state.pendingCode : blank;
      state.pendingCode = { ...known, ...payload };
      state.signedOutBecause = null;
    },
    signedIn(
      state,
      { payload }: PayloadAction<{ account: Account; activated: boolean }>,
    ) {
      state.account = payload.account;
      state.justActivated = payload.activated;
      state.pendingCode = null;
    },
    signedOut: (
      state,
      { payload }: PayloadAction<Session['signedOutBecause']>,
    ) =>
      state.account
        ? {
            ...initialState,
            signInsToEnd: [...state.signInsToEnd, state.account.signInId],
            signedOutBecause: payload,
          }
        : state,
    signInEndedOnServer(state, { payload }: PayloadAction<string>) {
      state.signInsToEnd = state.signInsToEnd.filter(id => id !== payload);
    },
    welcomeSeen(state) {
      state.justActivated = false;
    },
    pendingLinkChanged(state, { payload }: PayloadAction<string | null>) {
      state.pendingLink = payload;
    },
  },
});

export const {
  codeStepChanged,
  signedIn,
  signedOut,
  signInEndedOnServer,
  welcomeSeen,
  pendingLinkChanged,
} = session.actions;

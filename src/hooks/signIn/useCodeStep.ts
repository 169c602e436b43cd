import { useState } from 'react';
import { MINUTE } from '../../../domain/calendar';
import type { PendingCode, Session } from '../../services/saved/formats';
import { useAppSelector, useRuntime } from '../useRuntime';

const STILL_TRYING_FOR = 10 * MINUTE;

export const usePendingCode = (): PendingCode | null =>
  useAppSelector(state => state.session.pendingCode);

/** People leave for WhatsApp at this step, and cheap phones kill the app meanwhile. */
export const useAwaitsCodeAtLaunch = (): boolean => {
  const { store, now } = useRuntime();
  const [awaits] = useState(() => {
    const { expiresAt = 0, lockedUntil = 0 } =
      store.getState().session.pendingCode ?? {};
    return now() < Math.max(expiresAt + STILL_TRYING_FOR, lockedUntil);
  });
  return awaits;
};

export const useSignedOutReason = (): Session['signedOutBecause'] =>
  useAppSelector(state => state.session.signedOutBecause);

import { useSyncExternalStore } from 'react';
import type { Session } from '../../../../src/services/saved/formats';
import type { HandsetState } from '../../handset';
import { frame, handset } from './frame';

export const SESSION_KEY = 'kunang.session';

/** The phone shares this page's storage, and saves each change there. */
const onPhoneChange = (notify: () => void) => {
  window.addEventListener('storage', notify);
  frame.addEventListener('load', notify);
  return () => {
    window.removeEventListener('storage', notify);
    frame.removeEventListener('load', notify);
  };
};

/** Stands while the phone's page reloads. */
let lastState: HandsetState | undefined;

export const useHandsetState = (): HandsetState | undefined =>
  useSyncExternalStore(
    onPhoneChange,
    () => (lastState = handset()?.state() ?? lastState),
  );

export const useSavedOnPhone = (key: string): string | null =>
  useSyncExternalStore(onPhoneChange, () => localStorage.getItem(key));

export const readPhoneSession = (): Partial<Session> => {
  try {
    return JSON.parse(localStorage.getItem(SESSION_KEY) ?? '{}').data ?? {};
  } catch {
    // The app, too, takes a damaged session for none.
    return {};
  }
};

export const usePhoneSession = (): Partial<Session> => {
  useSavedOnPhone(SESSION_KEY);
  return readPhoneSession();
};

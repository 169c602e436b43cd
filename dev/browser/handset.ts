import type { PermissionState } from '../../src/services/phone';
import type { ArrivedPush } from '../localPush';
import { signal } from '../signal';

/** The pretend phone around the app. It survives a reload, as a phone survives its apps. */
export interface HandsetState {
  network: 'online' | 'noInternet' | 'airplane';
  app: 'foreground' | 'background' | 'closed';
  notifications: PermissionState;
  photosDenied: boolean;
  tray: ArrivedPush[];
}

const KEY = 'dev.handset';

let state: HandsetState = {
  network: 'online',
  app: 'foreground',
  notifications: 'askable',
  photosDenied: false,
  tray: [],
  ...JSON.parse(localStorage.getItem(KEY) ?? '{}'),
};

const changes = signal<HandsetState>();

export const handset = {
  state: (): HandsetState => state,
  onChange: changes.listen,
  links: signal<string>({ keepUnheard: true }),
  set(change: Partial<HandsetState>): void {
    state = { ...state, ...change };
    localStorage.setItem(KEY, JSON.stringify(state));
    changes.emit(state);
    if (change.app === 'closed') {
      // Only a reload really ends what the app had in memory.
      location.reload();
    }
  },
};

declare global {
  interface Window {
    /** For the provider console and the tests. */
    handset: typeof handset;
  }
}

window.handset = handset;

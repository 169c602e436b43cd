import { nanoid } from '@reduxjs/toolkit';
import type { KeyValueStore } from '../src/services/phone';
import type { PushEvent, PushService } from '../src/services/pushService';
import { devApi } from './devApi';
import { signal } from './signal';

const POLL_EVERY = 700;

export type ArrivedPush = PushEvent & { key: string };

interface Handset {
  storage: KeyValueStore;
  isConnected(): boolean;
  /** True when the phone took the push for its tray, and the app does not get it. */
  showInTray(push: ArrivedPush): boolean;
}

/** Stands in for a push vendor by polling what the fake sender has sent. */
export const createLocalPush = ({
  storage,
  isConnected,
  showInTray,
}: Handset) => {
  const messages = signal<PushEvent>();
  const taps = signal<PushEvent>({ keepUnheard: true });

  const collect = async (): Promise<void> => {
    const token = await storage.getItem('dev.push.registered');
    if (token && isConnected()) {
      const sent = await devApi<(ArrivedPush & { id: string })[]>(
        `/pushes?token=${token}`,
      );
      // By id and not by count: restarted emulators begin a new list.
      const lastSeen = await storage.getItem('dev.push.seen');
      const fresh = sent.slice(sent.findIndex(({ id }) => id === lastSeen) + 1);
      await storage.setItem('dev.push.seen', sent.at(-1)?.id ?? '');
      fresh.filter(push => !showInTray(push)).forEach(messages.emit);
    }
  };
  // The emulators may be restarting, so a failed poll is simply repeated.
  const poll = () =>
    setTimeout(() => Promise.allSettled([collect()]).then(poll), POLL_EVERY);
  poll();

  const service: PushService = {
    onToken: handler => {
      let listening = true;
      storage
        .getItem('dev.push.registered')
        .then(token => listening && handler(token ?? `local-${nanoid()}`));
      return () => {
        listening = false;
      };
    },
    register: token => storage.setItem('dev.push.registered', token),
    onMessage: messages.listen,
    onOpen: taps.listen,
  };
  return { service, tap: taps.emit };
};

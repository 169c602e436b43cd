import pTimeout from 'p-timeout';
import { SECOND } from '../../domain/calendar';
import type { AppStore } from '../store';
import { clockChanged } from '../store/clock';
import { deviceChanged } from '../store/device';
import type { Backend } from './backend';
import type { Unsubscribe } from './phone';

const HEARTBEAT = 10 * SECOND;
const LOOKS_OFFLINE_AFTER = 4 * SECOND;
const GIVE_UP_AFTER = 12 * SECOND;
/** Less than this, on top of the time that the reply took, is not a wrong clock. */
const CLOCK_TOLERANCE = 2 * SECOND;

/**
 * Finds out whether our server answers, since WiFi with no internet behind it
 * looks connected to the phone. The same question sets the app's clock.
 */
export interface Connection {
  /** Asks now, and keeps asking while the app is in front. */
  check(): Promise<void>;
  onAnswer(handler: () => void): Unsubscribe;
  stop(): void;
}

export const createConnection = (
  store: AppStore,
  loadBackend: () => Promise<Backend>,
): Connection => {
  const handlers = new Set<() => void>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let round = 0;
  let failures = 0;

  const stop = () => {
    round += 1;
    clearTimeout(timer);
  };

  const markUnreachable = () =>
    store.dispatch(deviceChanged({ reachable: false }));

  const markAnswered = (serverTime: number, replyTook: number) => {
    const { clock, device } = store.getState();
    const offset = serverTime - Date.now();
    if (Math.abs(offset - clock.offset) > CLOCK_TOLERANCE + replyTook) {
      store.dispatch(clockChanged({ offset }));
    }
    if (!device.reachable) {
      store.dispatch(
        deviceChanged({ reachable: true, reachableSince: serverTime }),
      );
    }
    handlers.forEach(handler => handler());
  };

  const check = async (): Promise<void> => {
    const backend = await loadBackend();
    stop();
    const ownRound = round;
    const { link, inForeground } = store.getState().device;
    if (link === 'none') {
      markUnreachable();
      backend.setNetwork(false);
    }
    if (link === 'none' || !inForeground) {
      return;
    }
    timer = setTimeout(markUnreachable, LOOKS_OFFLINE_AFTER);
    const askedAt = Date.now();
    const reply = await pTimeout(
      backend.call('getTime', {}),
      GIVE_UP_AFTER,
    ).catch(() => null);
    if (ownRound !== round) {
      return;
    }
    clearTimeout(timer);
    failures = reply ? 0 : failures + 1;
    timer = setTimeout(
      check,
      reply ? HEARTBEAT : Math.min(SECOND * 2 ** failures, HEARTBEAT),
    );
    // Firestore rests while we are offline, and comes back without its own long wait.
    backend.setNetwork(reply !== null);
    if (reply) {
      markAnswered(Date.parse(reply.now), Date.now() - askedAt);
    } else {
      markUnreachable();
    }
  };

  return {
    check,
    stop,
    onAnswer: handler => {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
};

import { SECOND } from '../../../domain/calendar';
import { watch, type RootState } from '../../store';
import type { Unsubscribe } from '../phone';
import type { Runtime } from '../runtime';

/** A failed call brings on a heartbeat at once, so without a pause the two would spin. */
const PAUSE_AFTER_FAILURE = 5 * SECOND;

/**
 * Runs `task` once each time `selectCause` gives a new value. Offline it waits,
 * and after a failure it tries again with the connection's next heartbeat.
 */
export const errand = (
  { store, connection }: Runtime,
  selectCause: (state: RootState) => string | null | undefined | false,
  task: (cause: string) => Promise<unknown>,
): Unsubscribe[] => {
  let handled: unknown;
  let retryAt = Infinity;
  const attempt = () => {
    const state = store.getState();
    const cause = selectCause(state);
    const due = cause !== handled || Date.now() >= retryAt;
    if (!cause) {
      handled = undefined;
    } else if (due && state.device.reachable) {
      handled = cause;
      retryAt = Infinity;
      task(cause).catch(() => (retryAt = Date.now() + PAUSE_AFTER_FAILURE));
    }
  };
  attempt();
  return [watch(store, selectCause, attempt), connection.onAnswer(attempt)];
};

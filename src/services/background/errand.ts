import { watch, type RootState } from '../../store';
import type { Unsubscribe } from '../phone';
import type { Runtime } from '../runtime';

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
  const attempt = () => {
    const state = store.getState();
    const cause = selectCause(state);
    if (!cause) {
      handled = undefined;
    } else if (cause !== handled && state.device.reachable) {
      handled = cause;
      task(cause).catch(() => (handled = undefined));
    }
  };
  attempt();
  return [watch(store, selectCause, attempt), connection.onAnswer(attempt)];
};

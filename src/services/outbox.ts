import pTimeout from 'p-timeout';
import { SECOND } from '../../domain/calendar';
import { selectOnline } from '../store/selectors';
import {
  deliveryChanged,
  messageDiscarded,
  messageQueued,
} from '../store/unsent';
import type { Runtime } from './runtime';
import type { OutgoingMessage } from './saved/formats';

const ACKNOWLEDGED_WITHIN = 8 * SECOND;

/** Writes that Firestore still holds, by client id. It sends them by itself. */
const queuedWrites = new Map<string, Promise<void>>();

const write = async (
  { store, loadBackend }: Runtime,
  message: OutgoingMessage,
  mayHaveArrived: boolean,
): Promise<void> => {
  const { clientId } = message;
  try {
    const backend = await loadBackend();
    if (mayHaveArrived && (await backend.threadHas(message))) {
      store.dispatch(messageDiscarded(clientId));
    } else {
      await backend.addMessage(message);
      store.dispatch(deliveryChanged({ clientId, deliveryState: 'sent' }));
    }
  } finally {
    queuedWrites.delete(clientId);
  }
};

const deliver = async (
  runtime: Runtime,
  message: OutgoingMessage,
  mayHaveArrived: boolean,
): Promise<void> => {
  const { clientId } = message;
  const { dispatch, getState } = runtime.store;
  if (!selectOnline(getState())) {
    return;
  }
  dispatch(deliveryChanged({ clientId, deliveryState: 'sending' }));
  const queued =
    queuedWrites.get(clientId) ?? write(runtime, message, mayHaveArrived);
  queuedWrites.set(clientId, queued);
  await pTimeout(queued, ACKNOWLEDGED_WITHIN).catch(() =>
    dispatch(deliveryChanged({ clientId, deliveryState: 'failed' })),
  );
};

/** Saves the message first. Offline it stays failed, and Firestore is not given it. */
export const sendMessage = (
  runtime: Runtime,
  content: Omit<OutgoingMessage, 'deliveryState'>,
): Promise<void> => {
  const message: OutgoingMessage = { ...content, deliveryState: 'failed' };
  runtime.store.dispatch(messageQueued(message));
  return deliver(runtime, message, false);
};

export const retryMessage = (
  runtime: Runtime,
  message: OutgoingMessage,
): Promise<void> => deliver(runtime, message, true);

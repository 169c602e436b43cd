import pTimeout from 'p-timeout';
import { SECOND } from '../../domain/calendar';
import { createStore, type AppStore } from '../store';
import { selectSignInId } from '../store/selectors';
import { signedOut } from '../store/session';
import type { ActionName, Backend, Call } from './backend';
import { createConnection, type Connection } from './connection';
import { detailsOf, Failure } from './failure';
import { createFeedHub, type FeedHub } from './feedHub';
import type { Unsubscribe } from './phone';
import { keepSaved } from './saved/keepSaved';
import { restoreState } from './saved/restore';
import type { Services } from './services';

/** The running app's store and services, shared by hooks and background work. */
export interface Runtime extends Services {
  store: AppStore;
  feeds: FeedHub;
  connection: Connection;
  call: Call;
  /** The server's time, so that a wrong clock on the phone does no harm. */
  now(): number;
}

/** Longer than the server's own 10 s wait for a vendor. */
const patienceFor = (action: ActionName): number =>
  (action === 'uploadPhoto' ? 70 : 20) * SECOND;

/** Android may mount the app again in the same process. Only the newest store saves. */
let saving: Unsubscribe[] = [];

/** Reads what the phone has saved. Nothing here touches the network. */
export const createRuntime = async (services: Services): Promise<Runtime> => {
  saving.forEach(stop => stop());
  const store = createStore(await restoreState(services.phone.storage));
  saving = keepSaved(store, services.phone.storage);

  let backend: Promise<Backend> | undefined;
  const loadBackend = () => (backend ??= services.loadBackend());
  const connection = createConnection(store, loadBackend);

  const call: Call = async (name, input) => {
    if (store.getState().device.link === 'none') {
      throw new Failure({ reason: 'network' });
    }
    const caller = selectSignInId(store.getState());
    try {
      return await pTimeout(
        (await loadBackend()).call(name, input),
        patienceFor(name),
      );
    } catch (error) {
      const { reason } = detailsOf(error);
      if (reason === 'network') {
        connection.check();
      } else if (
        reason === 'sign-in-ended' &&
        caller === selectSignInId(store.getState())
      ) {
        store.dispatch(signedOut('ended'));
      }
      throw error;
    }
  };

  return {
    ...services,
    store,
    loadBackend,
    connection,
    call,
    feeds: createFeedHub(store),
    now: () => Date.now() + store.getState().clock.offset,
  };
};

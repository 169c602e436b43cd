import { watch, type RootState } from '../../store';
import { selectCustomer, selectSignInId } from '../../store/selectors';
import { signedOut, signInEndedOnServer } from '../../store/session';
import type { Backend } from '../backend';
import { standingFeeds } from '../feeds';
import type { Unsubscribe } from '../phone';
import { forgetPhotos } from '../photos';
import type { Runtime } from '../runtime';
import { errand } from './errand';

/** Signs that this phone's sign-in was ended elsewhere. Only the server can confirm it. */
const looksEnded = ({ records, session }: RootState): boolean => {
  const { ids, status } = records.feeds[standingFeeds.signIns.key] ?? {};
  return (
    (status === 'live' && !ids?.includes(session.account?.signInId ?? '')) ||
    Object.values(records.feeds).some(feed => feed.status === 'failed')
  );
};

/** Keeps Firebase's user, the server's sign-in and the saved session in step. */
export const followSession = (
  runtime: Runtime,
  backend: Backend,
): Unsubscribe[] => {
  const { store, feeds, call } = runtime;
  let restoring = true;
  return [
    backend.watchUser(customerId => {
      const { account } = store.getState().session;
      // The SDK drops its user when the server rejects a refresh, never for a lost network.
      if (account && account.customerId !== customerId) {
        store.dispatch(signedOut('expired'));
      } else if (restoring && customerId && !account) {
        // iOS keeps the keychain when the app is removed.
        backend.signOut();
      }
      restoring = false;
    }),
    watch(store, selectSignInId, signInId => {
      feeds.connect(backend);
      if (!signInId) {
        forgetPhotos();
        backend.signOut();
      }
    }),
    ...errand(
      runtime,
      state =>
        state.session.account &&
        `${selectSignInId(state)} ${looksEnded(state)}`,
      () => call('checkSignIn', {}),
    ),
    ...errand(
      runtime,
      state => state.session.signInsToEnd[0],
      async signInId => {
        await call('endSignIn', { signInId });
        store.dispatch(signInEndedOnServer(signInId));
      },
    ),
  ];
};

/** The server words notices in the subscriber's language. The copy only goes up. */
export const copyChoicesUp = (
  runtime: Runtime,
  backend: Backend,
): Unsubscribe[] =>
  errand(
    runtime,
    state =>
      // Not the saved customer: it may show a write that never arrived.
      state.records.feeds[standingFeeds.customer.key]?.status === 'live' &&
      `${state.preferences.language} ${state.preferences.theme}`,
    async () => {
      const state = runtime.store.getState();
      const { language, theme } = state.preferences;
      const customer = selectCustomer(state);
      if (
        customer &&
        (customer.language !== language || customer.theme !== theme)
      ) {
        await backend.saveChoices(customer.id, { language, theme });
      }
    },
  );

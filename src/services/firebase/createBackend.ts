import {
  onAuthStateChanged,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import {
  disableNetwork,
  enableNetwork,
  type Firestore,
} from 'firebase/firestore';
import type { Backend } from '../backend';
import { createCall } from './calls';
import type { Clients } from './clients';
import { createListen } from './listen';
import { createWrites } from './writes';

/** A Firestore outlives its backend when Android mounts the app again. */
const networkEnabled = new WeakMap<Firestore, boolean>();

export const createBackend = ({
  auth,
  firestore,
  functions,
}: Clients): Backend => ({
  ...createWrites(firestore),
  call: createCall(functions),
  listen: createListen(firestore),
  signIn: async token => {
    const { user } = await signInWithCustomToken(auth, token);
    const { claims } = await user.getIdTokenResult();
    return { customerId: user.uid, signInId: String(claims.signInId) };
  },
  signOut: () => signOut(auth),
  watchUser: handler =>
    onAuthStateChanged(auth, user => handler(user?.uid ?? null)),
  idToken: async () => {
    await auth.authStateReady();
    return auth.currentUser?.getIdToken();
  },
  setNetwork: async enabled => {
    // Enabling a network that is already enabled restarts the SDK's streams.
    if (enabled !== (networkEnabled.get(firestore) ?? true)) {
      networkEnabled.set(firestore, enabled);
      await (enabled ? enableNetwork : disableNetwork)(firestore);
    }
  },
});

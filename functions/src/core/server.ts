import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { dayOf, type Day } from '../../../domain/calendar';
import type { Adapters, Ports } from '../ports';
import { collectionsOf, type Collections } from './collections';
import { transactIn, type Transact } from './transaction';

interface ServerSetup {
  app: App;
  ports: Ports;
  secret(): string;
  functionsUrl(): string;
}

/** Everything that one request or one sweep works with. */
export interface Server extends Pick<ServerSetup, 'secret' | 'functionsUrl'> {
  firestore: Firestore;
  db: Collections;
  auth: Auth;
  adapters: Adapters;
  transact: Transact;
  now(): number;
  today(): Day;
}

export const openServer = async (setup: ServerSetup): Promise<Server> => {
  const firestore = getFirestore(setup.app);
  // The clock is a port, so it is asked once, outside any transaction.
  const offset = (await setup.ports.clock.now()) - Date.now();
  const now = () => Date.now() + offset;
  return {
    firestore,
    db: collectionsOf(firestore),
    auth: getAuth(setup.app),
    adapters: setup.ports,
    transact: transactIn(firestore),
    secret: setup.secret,
    functionsUrl: setup.functionsUrl,
    now,
    today: () => dayOf(now()),
  };
};

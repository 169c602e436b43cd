import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import { settings } from '../../../domain/settings';

export interface Clients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export const createClients = (
  options: FirebaseOptions,
  persistence: Persistence,
): Clients => {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, settings.region),
  };
};

import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { Clients } from '../src/services/firebase/clients';
import { AUTH_URL, HOST, PORTS } from './addresses';

export const connectEmulators = (clients: Clients): Clients => {
  connectAuthEmulator(clients.auth, AUTH_URL, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, HOST, PORTS.firestore);
  connectFunctionsEmulator(clients.functions, HOST, PORTS.functions);
  return clients;
};

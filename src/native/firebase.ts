import type { FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { createClients, type Clients } from '../services/firebase/clients';
import { keychain } from './keychain';

export { createBackend } from '../services/firebase/createBackend';

/** The refresh token lives in the keychain. */
export const createPhoneClients = (options: FirebaseOptions): Clients =>
  createClients(options, getReactNativePersistence(keychain));

import type { FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { createClients, type Clients } from '../services/firebase/clients';
import { keychain } from './keychain';

export { createBackend } from '../services/firebase/createBackend';

// Made once: Android may mount the app again in the same process, and Auth
// throws if it is then initialised with another.
const persistence = getReactNativePersistence(keychain);

/** The refresh token lives in the keychain. */
export const createPhoneClients = (options: FirebaseOptions): Clients =>
  createClients(options, persistence);

import { HOST, PORTS } from '../addresses';

/** Without these, Google's libraries look for a metadata server on the network. */
export const NO_METADATA_SERVER = {
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${HOST}:9`,
};

/** Points firebase-admin in this process, and its children, at the emulators. */
export const pointAdminAtEmulators = (): void => {
  Object.assign(process.env, NO_METADATA_SERVER, {
    FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
  });
};

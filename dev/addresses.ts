import { settings } from '../domain/settings';
import { emulators } from '../firebase.dev.json';

export const HOST = '127.0.0.1';
export const PROJECT_ID = 'demo-kunang';

export const PORTS = {
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  functions: emulators.functions.port,
  hub: emulators.hub.port,
  page: 5173,
};

export const AUTH_URL = `http://${HOST}:${PORTS.auth}`;
export const FUNCTIONS_URL = `http://${HOST}:${PORTS.functions}/${PROJECT_ID}/${settings.region}`;
export const PAGE_URL = `http://${HOST}:${PORTS.page}`;

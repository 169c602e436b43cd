import { testProvider } from '../../../dev/testProvider';
import { ani } from './sample';

// Auth and Functions are the SDK's own React Native builds.
jest.mock('firebase/firestore', () => ({
  getFirestore: app => app,
  enableNetwork: jest.fn(),
  disableNetwork: jest.fn(),
}));

export const reply = (body, status = 200) => ({
  status,
  ok: status === 200,
  json: async () => body,
  blob: async () => body,
});

const idToken = () => {
  const iat = Math.floor(Date.now() / 1000);
  const { customerId: sub, signInId } = ani.account;
  return [
    { alg: 'none' },
    { sub, signInId, iat, auth_time: iat, exp: iat + 3600 },
  ]
    .map(part => `${Buffer.from(JSON.stringify(part)).toString('base64url')}.`)
    .join('');
};

/** Stands in for `fetch`, and answers as Auth and Functions do for Ani. */
export const answerAsFirebase = async address => {
  const answers = {
    '/v1/accounts:signInWithCustomToken': {
      idToken: idToken(),
      refreshToken: 'sample-refresh',
      expiresIn: '3600',
    },
    '/v1/accounts:lookup': { users: [{ localId: ani.account.customerId }] },
    '/v1/token': {
      access_token: idToken(),
      refresh_token: 'sample-refresh',
      expires_in: '3600',
    },
    '/api': { result: { now: new Date().toISOString() } },
  };
  return reply(answers[new URL(address).pathname]);
};

/** Loads the SDK anew, as a new process on the phone with this keychain would. */
export const newProcess = keychain => {
  let loaded;
  jest.isolateModules(() => {
    jest.doMock('../../../src/native/keychain', () => ({ keychain }));
    const native = require('../../../src/native/firebase');
    loaded = {
      firestore: require('firebase/firestore'),
      loadBackend: () =>
        native.createBackend(native.createPhoneClients(testProvider.firebase)),
    };
  });
  return loaded;
};

export const usersSeenBy = backend => {
  const users = [];
  backend.watchUser(user => users.push(user));
  return users;
};

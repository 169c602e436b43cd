import { never } from '../support/fakeBackend';
import { createFakePhone } from '../support/fakePhone';
import {
  answerAsFirebase,
  newProcess,
  reply,
  usersSeenBy,
} from '../support/firebase';
import { ani } from '../support/sample';
import { pass } from '../support/services';

const { customerId } = ani.account;
const letTokenExpire = () => jest.setSystemTime(Date.now() + 7_200_000);
const rejectRefresh = async () =>
  reply({ error: { message: 'TOKEN_EXPIRED' } }, 400);

let keychain, running, backend, account;
beforeEach(async () => {
  fetch.mockImplementation(answerAsFirebase);
  ({ keychain } = createFakePhone());
  running = newProcess(keychain);
  backend = running.loadBackend();
  account = await backend.signIn('custom-token');
});

test('signing in gives the account, and keeps the refresh token in the keychain', () => {
  expect(account).toEqual(ani.account);
  expect(Object.values(keychain.items)).toEqual([
    expect.stringContaining('sample-refresh'),
  ]);
});

test.each([
  ['a working network', answerAsFirebase, customerId],
  [
    'no network',
    () => Promise.reject(new TypeError('Network request failed')),
    customerId,
  ],
  ['WiFi with no internet', never, customerId],
  [
    'a hotspot’s login page',
    async () => ({ ...reply(), json: async () => JSON.parse('<html>') }),
    customerId,
  ],
  ['a rejected refresh', rejectRefresh, null],
])('who is signed in after a cold start with %s', async (_, network, user) => {
  letTokenExpire();
  fetch.mockImplementation(network);
  const users = usersSeenBy(newProcess(keychain).loadBackend());
  await pass(61_000);
  expect(users).toEqual([user]);
});

test('a refresh that is rejected while the app runs signs out', async () => {
  const users = usersSeenBy(backend);
  await pass();
  letTokenExpire();
  fetch.mockImplementationOnce(rejectRefresh);
  await backend.call('getTime', {});
  await pass();
  expect(users).toEqual([customerId, null]);
});

test.each([
  ['with no reason is only a lost call', undefined, 'network'],
  ['keeps its reason', { reason: 'sign-in-ended' }, 'sign-in-ended'],
  ['with a newer server’s reason', { reason: 'brand-new' }, 'unavailable'],
])('`unauthenticated` %s', async (_, details, reason) => {
  fetch.mockResolvedValue(
    reply({ error: { status: 'UNAUTHENTICATED', details } }, 401),
  );
  await expect(backend.call('checkSignIn', {})).rejects.toMatchObject({
    details: { reason },
  });
});

describe('when Android mounts the app again in the same process', () => {
  test('the backend loads again, still signed in', async () => {
    const users = usersSeenBy(running.loadBackend());
    await pass();
    expect(users).toEqual([customerId]);
  });

  test('a Firestore that was left resting is woken, once', async () => {
    await backend.setNetwork(false);
    const next = running.loadBackend();
    await next.setNetwork(true);
    await next.setNetwork(true);
    expect(running.firestore.enableNetwork).toHaveBeenCalledTimes(1);
  });
});

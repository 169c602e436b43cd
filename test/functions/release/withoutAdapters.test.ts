import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { getAuth } from 'firebase-admin/auth';
import { createWorld, list, type World } from '../../support/world';
import { authenticate, callOverHttp } from '../backOffice/http';
import { RELEASE_BUNDLE, RELEASE_LOG, startRelease } from './releaseEmulator';

const cleanups: (() => unknown)[] = [];
let world: World;
let url: string;
let subscriber: Awaited<ReturnType<World['subscriber']>>;
let idToken: string;

beforeAll(async () => {
  world = await createWorld();
  subscriber = await world.subscriber();
  await world.sweep();
  const { customerId, signInId } = subscriber;
  idToken = await authenticate('signInWithCustomToken', {
    token: await getAuth(world.app).createCustomToken(customerId, { signInId }),
  });
  url = await startRelease(world.projectId, cleanup => cleanups.push(cleanup));
});
afterAll(() => Promise.all(cleanups.map(cleanup => cleanup())));

const api = (action: string, input: object = {}) =>
  callOverHttp(`${url}/api`, { action, input }, idToken);

const UNAVAILABLE = {
  error: { status: 'UNAVAILABLE', details: { reason: 'unavailable' } },
};

/** The log trails the reply. */
const expectLogToName = async (adapter: string) => {
  const line = `The ${adapter} adapter is missing`;
  const log = () => readFileSync(RELEASE_LOG, 'utf8');
  for (let tries = 0; tries < 200 && !log().includes(line); tries += 1) {
    await sleep(50);
  }
  expect(log()).toContain(line);
};

test('the release has no dev function and no development code', async () => {
  const response = await fetch(`${url}/dev/staff-token`, { method: 'POST' });
  expect(response.status).toBe(404);
  expect(await response.text()).toContain('-dev does not exist');
  // esbuild heads each module with its path.
  const folders = readFileSync(RELEASE_BUNDLE, 'utf8').match(
    /(?<=^\/\/ )\w+(?=\/)/gm,
  );
  expect(new Set(folders)).toEqual(
    new Set(['domain', 'functions', 'node_modules']),
  );
});

test('what needs no adapter works', async () => {
  expect((await api('quoteUpgrades')).result.quotes).toHaveLength(3);
});

test('no sign-in code is promised', async () => {
  const request = { phone: subscriber.phone, language: 'id' };
  expect(await callOverHttp(`${url}/requestCode`, request)).toMatchObject(
    UNAVAILABLE,
  );
  expect(await list(world.db.signInCodes)).toEqual([]);
  await expectLogToName('whatsApp');
});

test('no payment starts, and no callback is believed', async () => {
  const [bill] = await list(world.db.bills);
  expect(
    await api('startPayment', {
      billId: bill.id,
      methodId: 'va_bca',
      requestId: 'a',
    }),
  ).toMatchObject(UNAVAILABLE);
  expect(
    (await fetch(`${url}/paymentWebhook`, { method: 'POST', body: '{}' }))
      .status,
  ).toBe(503);
  expect(await list(world.db.payments)).toEqual([]);
  await expectLogToName('payments');
});

test('no router is read or changed', async () => {
  expect(await api('refreshRouter')).toMatchObject(UNAVAILABLE);
  expect(
    await api('changeWifi', {
      ssid: 'Rumah',
      password: 'rahasia123',
      requestId: 'a',
    }),
  ).toMatchObject(UNAVAILABLE);
  expect(await list(world.db.wifiJobs)).toEqual([]);
  await expectLogToName('routers');
});

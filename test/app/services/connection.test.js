import { selectOnline } from '../../../src/store/selectors';
import { never, refusal } from '../support/fakeBackend';
import { ani } from '../support/sample';
import { pass, start, usedBy } from '../support/services';

let services, backend, phone;
beforeEach(async () => {
  services = await usedBy(ani);
  ({ backend, phone } = services);
});

const isOnline = app => selectOnline(app.state());

const serverAhead =
  (by, replyTakes = 0) =>
  () => {
    const now = new Date(Date.now() + by).toISOString();
    return new Promise(resolve => setTimeout(resolve, replyTakes, { now }));
  };

test('a server that fails at once is asked after 2, 4, 8 and then every 10 seconds', async () => {
  const launched = Date.now();
  const seconds = [];
  backend.replies.getTime = () => {
    seconds.push(Math.round((Date.now() - launched) / 1000));
    return refusal('network')();
  };
  await start(services);
  await pass(40_000);
  expect(seconds).toEqual([0, 2, 6, 14, 24, 34]);
  expect(backend.call).toHaveBeenCalledTimes(seconds.length);
});

test('WiFi with no internet looks offline in 4 seconds, and recovers by itself', async () => {
  backend.replies.getTime = never;
  const app = await start(services);
  expect(isOnline(app)).toBe(true);
  await pass(3500);
  expect(isOnline(app)).toBe(false);
  await pass(8000);
  expect(backend.setNetwork).toHaveBeenLastCalledWith(false);

  backend.replies.getTime = serverAhead(0);
  await pass(2500);
  expect(isOnline(app)).toBe(true);
  expect(backend.setNetwork).toHaveBeenLastCalledWith(true);
});

test('airplane mode asks nothing, and a link that returns is tried at once', async () => {
  phone.connectivity.set('none');
  const app = await start(services);
  await pass(60_000);
  expect(isOnline(app)).toBe(false);
  expect(backend.call).not.toHaveBeenCalled();

  phone.connectivity.set('other');
  await pass(0);
  expect(isOnline(app)).toBe(true);
});

test('nothing is asked in the background', async () => {
  await start(services);
  phone.presence.set(false);
  backend.call.mockClear();
  await pass(60_000);
  expect(backend.call).not.toHaveBeenCalled();
});

test('a clock that is an hour off is corrected, also at the next launch offline', async () => {
  backend.replies.getTime = serverAhead(3_600_000);
  (await start(services)).stop();
  phone.connectivity.set('none');
  const app = await start(services);
  expect(app.now() - Date.now()).toBe(3_600_000);
});

test('a slow reply is not taken for a wrong clock', async () => {
  backend.replies.getTime = serverAhead(0, 9000);
  const app = await start(services);
  await pass(10_000);
  expect(isOnline(app)).toBe(true);
  expect(app.now()).toBe(Date.now());
});

test.each([
  ['a link', 'network'],
  ['the server', 'unavailable'],
])(
  'a background call that %s keeps failing is repeated once a heartbeat',
  async (_, reason) => {
    backend.replies.checkSignIn = () =>
      new Promise(resolve => setTimeout(resolve, 50)).then(refusal(reason));
    await start(services);
    await pass(25_000);
    expect(backend.inputsOf('checkSignIn')).toHaveLength(3);
  },
);

test('stopping ends every listener and all polling, even in the middle of a call', async () => {
  backend.replies.refreshRouter = () =>
    new Promise(resolve => setTimeout(resolve, 1000));
  (await start(services)).stop();
  backend.call.mockClear();
  await pass(60_000);
  expect(backend.listeners.size).toBe(0);
  expect(backend.call).not.toHaveBeenCalled();
});

import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { notificationPermission } from '../../../src/native/notificationPermission';
import { storage as nativeStorage } from '../../../src/native/storage';
import { refreshInstallation } from '../../../src/services/installationRequest';
import { createRuntime } from '../../../src/services/runtime';
import { itemsOf } from '../../../src/store/records';
import { answerAsFirebase, newProcess, usersSeenBy } from '../support/firebase';
import { fillPhone } from '../support/phoneSample';
import { createServices, pass } from '../support/services';

jest.mock('../../../src/native/storage', () => ({ storage: {} }));
jest.mock('react-native-permissions', () => ({
  checkNotifications: async () => ({ status: 'denied' }),
  requestNotifications: async () => ({ status: 'blocked' }),
}));

const FIXTURES = `${__dirname}/../../fixtures`;

const samples = () =>
  readdirSync(FIXTURES)
    .filter(file => /^phone-.*\.json$/.test(file))
    .map(file => [file, JSON.parse(readFileSync(`${FIXTURES}/${file}`))]);

const keysOf = ({ storage, keychain }) =>
  Object.keys({ ...storage, ...keychain }).sort();

beforeEach(() => fetch.mockImplementation(answerAsFirebase));

// A release adds its sample with `NEW_SAMPLE=1.1 npx jest savedByRelease`. None is ever rewritten.
test('a sample has every key that this release writes', async () => {
  const phone = await fillPhone();
  await newProcess(phone.keychain).loadBackend().signIn('custom-token');
  Object.assign(nativeStorage, phone.storage);
  await notificationPermission.request();
  const written = {
    storage: phone.storage.items,
    keychain: phone.keychain.items,
  };
  if (process.env.NEW_SAMPLE) {
    writeFileSync(
      `${FIXTURES}/phone-${process.env.NEW_SAMPLE}.json`,
      `${JSON.stringify(written, null, 2)}\n`,
      { flag: 'wx' },
    );
  }
  expect(samples().map(([, sample]) => keysOf(sample))).toContainEqual(
    keysOf(written),
  );
});

for (const [file, { storage, keychain }] of samples()) {
  describe(`${file} opens whole`, () => {
    const saved = name => JSON.parse(storage[`kunang.${name}`]).data;
    let services, runtime;
    beforeEach(async () => {
      services = createServices();
      Object.assign(services.phone.storage.items, storage);
      Object.assign(services.phone.keychain.items, keychain);
      runtime = await createRuntime(services);
    });

    test.each(['session', 'preferences', 'clock', 'installation', 'unsent'])(
      'its %s',
      slice => {
        expect(runtime.store.getState()[slice]).toMatchObject(saved(slice));
      },
    );

    test.each(saved('cache'))('its cached $key', feed => {
      expect(feed.items).not.toEqual([]);
      // Left out: the server's own notes on a notice, which the app never reads.
      const shown = JSON.parse(JSON.stringify(feed.items), (field, value) =>
        ['delivery', 'deliverAt', 'deleteAt'].includes(field)
          ? undefined
          : value,
      );
      expect(itemsOf(runtime.store.getState().records, feed)).toMatchObject(
        shown,
      );
    });

    test('its Firebase user', async () => {
      const users = usersSeenBy(
        newProcess(services.phone.keychain).loadBackend(),
      );
      await pass();
      expect(users).toEqual([saved('session').account.customerId]);
    });

    test('its installation secret', async () => {
      await refreshInstallation(runtime);
      expect(services.backend.inputsOf('getInstallation')).toEqual([
        { secret: 'sample-secret' },
      ]);
    });

    test('its note that Android will not ask for notifications again', async () => {
      Object.assign(nativeStorage, services.phone.storage);
      const android = jest.replaceProperty(Platform, 'OS', 'android');
      expect(await notificationPermission.check()).toBe('denied');
      android.restore();
    });
  });
}

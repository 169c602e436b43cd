import { screen } from '@testing-library/react-native';
import { darkColors, lightColors } from '../../../src/theme/colors';
import { never } from '../support/fakeBackend';
import { createFakePush } from '../support/fakePhone';
import { ani, budi } from '../support/sample';
import { happen, launch, recordTexts, tap } from '../support/screens';
import { deferred, usedBy } from '../support/services';

const CACHE = 'kunang.cache';

test('Home is drawn from the cache before Firebase is even loaded', async () => {
  const services = await usedBy(ani);
  const drawn = recordTexts();
  let drawnBefore;
  services.loadBackend.mockImplementation(() => {
    drawnBefore = drawn().map(({ text }) => text);
    return never();
  });
  await launch(services);
  expect(drawnBefore).toEqual(
    expect.arrayContaining([ani.name, 'Kunang Pijar', 'June 2027 bill']),
  );
});

test('no frame has the wrong language or theme', async () => {
  const services = await usedBy(ani, { language: 'en', theme: 'dark' });
  services.backend.put('customers', {
    id: ani.account.customerId,
    language: 'id',
    theme: 'light',
  });
  const drawn = recordTexts();
  await launch(services);
  const seen = drawn().flatMap(Object.values);
  expect(seen).toEqual(expect.arrayContaining(['Home', darkColors.text]));
  expect(
    seen.filter(value => ['Beranda', lightColors.text].includes(value)),
  ).toEqual([]);
});

test.each([
  ['cut short', saved => saved.slice(0, 500)],
  ['empty', () => ''],
  [
    'of another shape',
    saved => JSON.stringify({ ...JSON.parse(saved), data: { bills: 7 } }),
  ],
  [
    'with a damaged record',
    saved => saved.replace(/"package":{.*?}/, '"package":null'),
  ],
  [
    'of an unknown version',
    saved => JSON.stringify({ ...JSON.parse(saved), version: 99 }),
  ],
  [
    'of another subscriber',
    async () => (await usedBy(budi)).phone.storage.items[CACHE],
  ],
])(
  'a cache %s is not shown, and Home loads from the server',
  async (_, spoil) => {
    const services = await usedBy(ani);
    const { items } = services.phone.storage;
    items[CACHE] = await spoil(items[CACHE]);
    const loaded = deferred();
    services.loadBackend.mockReturnValue(loaded.promise);
    await launch(services);
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText(/Kunang Pijar|Budi/)).toBeNull();

    await happen(() => loaded.resolve(services.backend));
    expect(screen.getByText(ani.name)).toBeOnTheScreen();
    expect(screen.getByText('Kunang Pijar')).toBeOnTheScreen();
  },
);

test('storage that cannot be read leads to Welcome', async () => {
  const services = await usedBy(ani);
  services.phone.storage.getItem.mockRejectedValue(new Error('disk I/O error'));
  await launch(services);
  expect(screen.getByText('Masuk / Aktivasi')).toBeOnTheScreen();
});

test('on a full phone the app works, and says what it cannot keep', async () => {
  const services = await usedBy(ani);
  services.phone.storage.setItem.mockRejectedValue(new Error('disk is full'));
  await launch(services);
  expect(screen.getByText('Kunang Pijar')).toBeOnTheScreen();
  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
});

test('with a push service, the reason comes before the system’s prompt', async () => {
  const services = await usedBy(ani);
  const { request } = services.phone.notificationPermission;
  await launch({ ...services, push: createFakePush('token') });
  expect(screen.getByText('Never miss a due date')).toBeOnTheScreen();
  expect(request).not.toHaveBeenCalled();
  await tap('Allow notifications');
  expect(request).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Never miss a due date')).toBeNull();
});

test('with none, nothing is asked or promised, and the inbox works', async () => {
  const services = await usedBy(ani);
  const drawn = recordTexts();
  await launch(services);
  await tap('Notifications, 3 unread');
  expect(screen.getAllByLabelText('Unread')).toHaveLength(3);
  await tap('Mark all read');
  expect(screen.queryAllByLabelText('Unread')).toHaveLength(0);
  await tap('Back');
  await tap('Account');

  const words = drawn()
    .map(({ text }) => text)
    .join('\n');
  expect(words).toContain('On WhatsApp');
  expect(words).not.toMatch(
    /Never miss|Allow notifications|Notifications are off|Ticket updates|Network and quota/,
  );
  const { check, request } = services.phone.notificationPermission;
  expect(check).not.toHaveBeenCalled();
  expect(request).not.toHaveBeenCalled();
  expect(services.backend.inputsOf('registerDevice')).toEqual([]);
});

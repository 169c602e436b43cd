import { list, read, refusalOf } from '../../support/world';
import { applicant, FORM, PHONE } from './applicant';

const ROUTER = { routerSerial: 'ZTE-1' };

test.concurrent(
  'installing makes a subscriber who awaits activation, and can then sign in',
  async () => {
    const { world, set, told } = await applicant({ language: 'en' });
    const askForCode = () =>
      world.call('requestCode', { phone: PHONE, language: 'en' });
    expect(await refusalOf(askForCode())).toMatchObject({
      reason: 'not-registered',
    });

    const id = (await set('installed', ROUTER)).customerId!;
    const { customers, subscriptions, routers } = world.db;
    expect(await read(customers.doc(id))).toMatchObject({
      status: 'pending_activation',
      customerNo: expect.stringMatching(/^\d{8}$/),
      name: FORM.name,
      phoneE164: PHONE,
      language: 'en',
    });
    expect(await read(subscriptions.doc(id))).toMatchObject({
      packageId: 'terang',
      startDate: '2027-06-15',
    });
    expect(await read(routers.doc(id))).toMatchObject({ serial: 'ZTE-1' });

    await askForCode();
    await world.call('verifyCode', {
      phone: PHONE,
      code: (await told()).at(-1)?.code,
    });
    expect(await read(customers.doc(id))).toMatchObject({ status: 'active' });
  },
);

test.concurrent.each([
  ['2027-07-01', '2027-07-31', '2027-08-01'],
  ['2027-07-28', '2027-08-27', '2027-08-28'],
  ['2027-09-30', '2027-10-27', '2027-10-28'],
  ['2027-12-29', '2028-01-27', '2028-01-28'],
  ['2028-01-31', '2028-02-27', '2028-02-28'],
  ['2028-02-29', '2028-03-27', '2028-03-28'],
])(
  'installed on %s, it is billed that day up to %s, and next on %s',
  async (day, periodEnd, renewal) => {
    const { world, set } = await applicant();
    await world.at(`${day} 06:00`); // Still the day before in UTC.
    await set('installed', ROUTER);
    await world.sweep();
    await world.at(`${renewal} 06:00`);
    await world.sweep();

    expect(await list(world.db.bills.orderBy('period'))).toMatchObject([
      { issueDate: day, periodStart: day, periodEnd, totalIDR: 300_000 },
      { issueDate: renewal, periodStart: renewal },
    ]);
  },
);

test.concurrent('a retry makes one subscriber and one message', async () => {
  const { world, set, told } = await applicant();
  const { customerId } = await set('installed', ROUTER);
  expect(await set('installed', ROUTER)).toMatchObject({ customerId });
  expect(await list(world.db.customers)).toHaveLength(1);
  expect(await told()).toHaveLength(1);
});

test.concurrent(
  'an installed request takes no other status and no other router',
  async () => {
    const { set } = await applicant();
    await set('installed', ROUTER);
    expect(
      await refusalOf(set('rejected', { reason: 'Keliru' })),
    ).toMatchObject({ reason: 'conflict' });
    expect(
      await refusalOf(set('installed', { routerSerial: 'ZTE-2' })),
    ).toMatchObject({ reason: 'conflict' });
  },
);

test.concurrent(
  "a number that has become a subscriber's meanwhile is not installed twice",
  async () => {
    const { world, set, seen, told } = await applicant();
    await world.subscriber({ phone: PHONE });
    expect(await refusalOf(set('installed', ROUTER))).toMatchObject({
      reason: 'already-subscriber',
    });
    expect(await seen()).toMatchObject({ status: 'submitted' });
    expect(await told()).toEqual([]);
  },
);

test.concurrent(
  'a package withdrawn since the request is still the one installed',
  async () => {
    const { world, set } = await applicant();
    await world.db.packages.doc('terang').delete();
    await set('installed', ROUTER);
    await world.sweep();
    expect(await list(world.db.bills)).toMatchObject([{ totalIDR: 300_000 }]);
  },
);

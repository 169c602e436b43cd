import { importSubscribers } from '../../../functions/src/backOffice/import/importSubscribers';
import { list, refusalOf, type World } from '../../support/world';
import { codeSentTo, HEADER, manyRows, openOffice } from './office';

const SITI = '1001,Siti Rahayu,081234567801,pijar,2024-03-20,,ZTEG0001';
const BUDI = '1002,Budi Santoso,081234567802,Kunang Terang,2023-08-31,,';

/** The handler itself, so that a test can watch or disturb it midway. */
const importWith = async (world: World, rows: string[], overrides: object) =>
  importSubscribers(
    {
      ...(await world.server()),
      claims: null,
      address: null,
      reportProgress: () => {},
      ...overrides,
    },
    { csv: [HEADER, ...rows].join('\n'), dryRun: false },
  );

test('a dry run writes nothing and reports exactly what applying then does', async () => {
  const office = await openOffice();
  const forecast = await office.importRows([SITI, BUDI], true);
  expect(forecast).toMatchObject({
    added: 2,
    unchanged: 0,
    differences: [],
    problems: [],
    firstBills: { from: '2027-06-20', to: '2027-06-28' },
  });
  expect(await office.subscriberCount()).toBe(0);
  expect(await list(office.db.changes)).toHaveLength(1);

  expect(await office.importRows([SITI, BUDI])).toEqual(forecast);
  expect(
    await office.backOffice('getSubscriber', { customerNo: '1001' }),
  ).toMatchObject({
    customer: {
      name: 'Siti Rahayu',
      phoneE164: '+6281234567801',
      status: 'pending_activation',
    },
    subscription: {
      packageId: 'pijar',
      startDate: '2024-03-20',
      renewalDay: 20,
    },
    routerSerial: 'ZTEG0001',
  });
  expect(
    await office.backOffice('getSubscriber', { customerNo: '1002' }),
  ).toMatchObject({
    subscription: { packageId: 'terang', renewalDay: 28 },
    routerSerial: null,
  });
  expect((await office.backOffice('listChanges', {})).items).toMatchObject([
    { action: 'importSubscribers', staffId: 'test-staff' },
    { action: 'saveCatalogue' },
  ]);
});

test('an imported subscriber activates with a code', async () => {
  const office = await openOffice();
  await office.importRows([SITI]);
  const phone = '+6281234567801';
  const code = await codeSentTo(office, phone);
  expect(await office.call('verifyCode', { phone, code })).toMatchObject({
    activated: true,
  });
});

test('nobody is billed before their first renewal day after the import', async () => {
  const office = await openOffice();
  await office.importRows([
    '1,Renews today,081234567801,pijar,2024-03-15',
    '2,Renews tomorrow,081234567802,pijar,2024-03-01,16',
    '3,Starts later,081234567803,pijar,2027-08-01',
  ]);
  const billedBy = async (time: string) => {
    await office.at(time);
    await office.sweep();
    return (await list(office.db.bills)).map(bill => bill.periodStart).sort();
  };
  expect(await billedBy('2027-06-15 23:50')).toEqual([]);
  expect(await billedBy('2027-06-16 00:05')).toEqual(['2027-06-16']);
  expect(await billedBy('2027-07-15 00:05')).toEqual([
    '2027-06-16',
    '2027-07-15',
  ]);
});

test('a file with a problem changes nothing, not even its sound rows', async () => {
  const office = await openOffice();
  expect(
    await office.importRows([SITI, BUDI.replace('081234567802', '8.12E+10')]),
  ).toMatchObject({
    added: 0,
    newRows: 1,
    problems: [{ row: 3, column: 'phone' }],
  });
  expect(await office.subscriberCount()).toBe(0);
});

test("another subscriber's phone number is a problem", async () => {
  const office = await openOffice();
  await office.add({ phone: '081234567802' });
  expect(await office.importRows([SITI, BUDI])).toMatchObject({
    added: 0,
    problems: [
      {
        row: 3,
        column: 'phone',
        message: expect.stringContaining('already belongs'),
      },
    ],
  });
  expect(await office.subscriberCount()).toBe(1);
});

test('an old sheet undoes no upgrade, changed number or termination, and lists each', async () => {
  const office = await openOffice();
  await office.importRows([SITI, BUDI]);
  const accounts = () =>
    Promise.all(
      ['1001', '1002'].map(customerNo =>
        office.backOffice('getSubscriber', { customerNo }),
      ),
    );
  const [siti, budi] = (await accounts()).map(({ customer }) => customer.id);
  await office.backOffice('updateSubscriber', {
    customerId: siti,
    packageId: 'terang',
  });
  await office.backOffice('changePhone', {
    customerId: siti,
    phone: '081299990000',
  });
  await office.backOffice('setAccountStatus', {
    customerId: budi,
    status: 'terminated',
  });
  await office.add({ phone: '081234567801' });
  const before = await accounts();

  expect(
    await office.importRows([
      SITI,
      BUDI,
      '1003,Ayu,081234567803,pijar,2025-01-02',
    ]),
  ).toMatchObject({
    added: 1,
    unchanged: 2,
    problems: [],
    differences: [
      {
        row: 2,
        column: 'phone',
        message:
          'The file has "+6281234567801"; the registry keeps "+6281299990000"',
      },
      {
        row: 2,
        column: 'package',
        message: 'The file has "pijar"; the registry keeps "terang"',
      },
      {
        row: 3,
        column: 'customerNo',
        message: '"1002" is terminated, and stays so',
      },
    ],
  });
  expect(await accounts()).toEqual(before);
});

test('an interrupted import can be run again, and reports its progress', async () => {
  const office = await openOffice();
  const rows = manyRows(110);
  const reportProgress = jest.fn(({ step }) => {
    if (step === 'adding') {
      throw new Error('Interrupted');
    }
  });
  await expect(importWith(office, rows, { reportProgress })).rejects.toThrow(
    'Interrupted',
  );
  expect(reportProgress.mock.calls.flat()).toEqual([
    { step: 'checking', done: 80, total: 110 },
    { step: 'checking', done: 110, total: 110 },
    { step: 'adding', done: 80, total: 110 },
  ]);
  expect(await office.importRows(rows)).toMatchObject({
    added: 30,
    unchanged: 80,
    differences: [],
  });
  expect(await office.subscriberCount()).toBe(110);
});

test('numbers that are taken between the check and the write are not given twice', async () => {
  const office = await openOffice();
  const { transact } = await office.server();
  const overtaken = jest.fn(transact).mockImplementationOnce(async work => {
    await office.importRows([SITI]);
    await office.add({ phone: '081234567802' });
    return transact(work);
  });
  expect(
    await importWith(office, [SITI, BUDI, ...manyRows(1)], {
      transact: overtaken,
    }),
  ).toMatchObject({
    added: 1,
    unchanged: 1,
    problems: [{ row: 3, column: 'phone' }],
  });
  expect(await office.subscriberCount()).toBe(3);
});

test('problems beyond what a reply can carry are counted', async () => {
  const office = await openOffice();
  const { problems, unlisted } = await office.importRows(
    Array(2501).fill('?,Nama,?,?,?'),
  );
  expect([problems.length, unlisted.problems]).toEqual([10_000, 4]);
});

test('a file over the limit is refused, and so is a call that does not say whether to write', async () => {
  const office = await openOffice();
  await expect(
    office.importRows(Array(50_001).fill('1')),
  ).rejects.toMatchObject({
    message: expect.stringContaining('50,000 rows'),
    details: { reason: 'invalid-input', field: 'csv' },
  });
  expect(
    await refusalOf(
      office.backOffice('importSubscribers', { csv: HEADER } as never),
    ),
  ).toEqual({
    reason: 'invalid-input',
    field: 'dryRun',
  });
});

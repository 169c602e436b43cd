import { list, refusalOf } from '../../support/world';
import { openOffice } from './office';

test('a new subscriber is found by id, customer number and phone', async () => {
  const office = await openOffice();
  const { customerId, customerNo } = await office.add({
    phone: '0812-3456-7801',
    startDate: '2027-05-31',
    routerSerial: 'ZTEG1',
  });
  const account = await office.account(customerId);
  expect(account).toMatchObject({
    customer: {
      customerNo: expect.stringMatching(/^\d{8}$/),
      phoneE164: '+6281234567801',
      status: 'pending_activation',
    },
    subscription: { renewalDay: 28, nextBillDate: '2027-06-28' },
    routerSerial: 'ZTEG1',
  });
  for (const by of [{ customerNo }, { phone: '6281234567801' }]) {
    expect(await office.backOffice('getSubscriber', by)).toEqual(account);
  }
  expect(
    await refusalOf(office.backOffice('getSubscriber', { customerNo: 'none' })),
  ).toEqual({ reason: 'not-found', field: 'customerNo' });
});

test('a retried addSubscriber adds nobody twice', async () => {
  const office = await openOffice();
  const request = { phone: '081234567801', requestId: 'once' };
  expect(await office.add(request)).toEqual(await office.add(request));
  expect(await office.subscriberCount()).toBe(1);
});

test('a start more than a year ahead, or before 1990, is taken for a typo', async () => {
  const office = await openOffice();
  const { customerId } = await office.add({ startDate: '2028-06-15' });
  const refused = { reason: 'invalid-input', field: 'startDate' };
  for (const startDate of ['2028-06-16', '1989-12-31']) {
    expect(await refusalOf(office.add({ startDate }))).toEqual(refused);
    expect(
      await refusalOf(
        office.backOffice('updateSubscriber', { customerId, startDate }),
      ),
    ).toEqual(refused);
  }
});

describe('a correction', () => {
  const start = async (details: object = {}) => {
    const office = await openOffice();
    const { customerId } = await office.add(details);
    const correct = async (change: object) => {
      await office.backOffice('updateSubscriber', { customerId, ...change });
      return office.account(customerId);
    };
    return { office, customerId, correct };
  };

  test('changes only what it names', async () => {
    const { office, customerId, correct } = await start({
      routerSerial: 'OLD',
    });
    const before = await office.account(customerId);
    expect(await correct({ name: 'Siti R.' })).toEqual({
      ...before,
      customer: { ...before.customer, name: 'Siti R.' },
    });
    expect(await correct({ routerSerial: 'NEW' })).toMatchObject({
      routerSerial: 'NEW',
    });
    expect(await correct({ routerSerial: null })).toMatchObject({
      routerSerial: null,
    });
  });

  test('with an unknown field or package changes nothing', async () => {
    const { office, customerId, correct } = await start();
    expect(
      await refusalOf(correct({ name: 'Budi', phone: '081234567801' })),
    ).toMatchObject({ reason: 'invalid-input' });
    expect(
      await refusalOf(correct({ name: 'Budi', packageId: 'emas' })),
    ).toEqual({ reason: 'not-found', field: 'packageId' });
    expect((await office.account(customerId)).customer.name).toBe(
      'Siti Rahayu',
    );
  });

  test('of the package tells the network, unless the line is terminated', async () => {
    const { office, customerId, correct } = await start();
    expect(
      (await correct({ packageId: 'terang' })).subscription.package,
    ).toMatchObject({ id: 'terang', speedMbps: 50 });
    expect(
      (await office.backOffice('listNetworkTasks', {})).items,
    ).toMatchObject([{ customerId, type: 'set_package', refId: 'terang' }]);
    await office.backOffice('setAccountStatus', {
      customerId,
      status: 'terminated',
    });
    expect(await refusalOf(correct({ packageId: 'pijar' }))).toMatchObject({
      reason: 'conflict',
    });
    expect(
      (await correct({ renewalDay: 3 })).subscription.nextBillDate,
    ).toBeNull();
  });

  test.each([
    ['2028-05-20', { startDate: '2027-06-20' }, '2027-06-20'],
    ['2027-06-20', { startDate: '2027-08-20' }, '2027-08-20'],
    ['2024-03-25', { renewalDay: 5 }, '2027-07-05'],
    ['2024-03-05', { renewalDay: 25 }, '2027-06-25'],
    ['2024-03-15', { startDate: '2023-03-15' }, '2027-06-15'],
  ])(
    'of a start on %s by %j puts the first bill on %s',
    async (startDate, change, firstBill) => {
      const { correct } = await start({ startDate });
      expect((await correct(change)).subscription.nextBillDate).toBe(firstBill);
    },
  );

  test.each([5, 25])(
    'of the renewal day to %d keeps one bill a month',
    async renewalDay => {
      const { office, correct } = await start();
      await office.sweep();
      await correct({ renewalDay });
      await office.at('2027-08-28 09:00');
      await office.sweep();
      const day = String(renewalDay).padStart(2, '0');
      expect(
        (await list(office.db.bills)).map(bill => bill.periodStart),
      ).toEqual(['2027-06-15', `2027-07-${day}`, `2027-08-${day}`]);
    },
  );
});

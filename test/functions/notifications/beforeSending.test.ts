import { createHousehold, DUE_SOON, DUE_TODAY, ISSUED } from './household';

test('a notice is in the inbox at once, and its push waits for 08:00 to 20:00', async () => {
  const { sweepAt, inbox, pushed } = await createHousehold();
  await sweepAt('2027-06-15 20:00');
  expect(await inbox()).toEqual(['bill_issued']);
  await sweepAt('2027-06-16 07:59', '2027-06-16 20:00');
  expect(await pushed()).toEqual([]);
  await sweepAt('2027-06-17 08:00', '2027-06-22 19:59');
  expect(await pushed()).toEqual([ISSUED, DUE_SOON]);
});

test('a bill issued at 00:05 and paid at 07:00 makes no push and no reminder', async () => {
  const { sweepAt, pay, notice, inbox, pushed } = await createHousehold();
  await sweepAt('2027-06-15 00:05', '2027-06-15 07:00');
  await pay();
  await sweepAt('2027-06-15 08:00', '2027-06-22 08:00', '2027-06-25 08:00');
  expect(await pushed()).toEqual([]);
  expect(await inbox()).toEqual(['bill_issued']);
  expect(await notice('bill_issued')).toMatchObject({
    delivery: { state: 'dropped', why: 'bill_paid' },
  });
});

test('a bill voided overnight makes no push', async () => {
  const { world, billId, sweepAt, pushed } = await createHousehold();
  await sweepAt('2027-06-15 00:05');
  await world.backOffice('voidBill', { billId });
  await sweepAt('2027-06-15 08:00', '2027-06-25 08:00');
  expect(await pushed()).toEqual([]);
});

test.each([
  ['billIssued', [DUE_SOON, DUE_TODAY]],
  ['billDue', [ISSUED]],
] as const)(
  '%s turned off overnight stops its pushes, but not the inbox',
  async (name, titles) => {
    const { sweepAt, toggle, inbox, pushed } = await createHousehold();
    await sweepAt('2027-06-15 00:05');
    await toggle(name, false);
    await sweepAt('2027-06-15 08:00', '2027-06-22 08:00', '2027-06-25 08:00');
    expect(await pushed()).toEqual(titles);
    expect(await inbox()).toEqual(['bill_issued', 'bill_due_soon', 'bill_due']);
  },
);

test('a push is in the language chosen by the time it is sent', async () => {
  const { world, customerId, billId, sweepAt } = await createHousehold();
  await sweepAt('2027-06-15 00:05');
  await world.db.customers.doc(customerId).update({ language: 'id' });
  await sweepAt('2027-06-15 08:00');
  expect(await world.fakes.push.sentTo('phone')).toMatchObject([
    {
      title: 'Tagihan Juni sudah terbit',
      body: 'Jatuh tempo 25 Juni 2027.',
      link: `kunang://bills/${billId}`,
      platform: 'android',
    },
  ]);
});

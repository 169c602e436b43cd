import { runSweep } from '../../../functions/src/sweep/runSweep';
import { read } from '../../support/world';
import { createHousehold, ISSUED } from './household';
import { crashing } from './interrupt';

test('a bill is issued at the WIB midnight that starts its renewal day', async () => {
  const { sweepAt, bills, customerId } = await createHousehold();
  await sweepAt('2027-06-14 23:59');
  expect(await bills()).toEqual([]);

  await sweepAt('2027-06-15 00:00', '2027-06-15 00:15', '2027-06-16 00:00');
  expect(await bills()).toMatchObject([
    {
      id: `${customerId}_2027-06`,
      periodStart: '2027-06-15',
      periodEnd: '2027-07-14',
      issueDate: '2027-06-15',
      dueDate: '2027-06-25',
      items: [{ amountIDR: 180_180 }],
      taxIDR: 19_820,
      totalIDR: 200_000,
      status: 'unpaid',
    },
  ]);
});

test('a suspended subscription is billed and a terminated one is not', async () => {
  const { world, customerId, sweepAt, bills } = await createHousehold({
    status: 'suspended',
  });
  await sweepAt('2027-06-15 00:00');
  await world.backOffice('setAccountStatus', {
    customerId,
    status: 'terminated',
  });
  await sweepAt('2027-07-15 00:00');
  expect(await bills()).toMatchObject([{ period: '2027-06' }]);
});

test('after an outage every missed period is billed, each with ten days to pay', async () => {
  const { sweepAt, bills } = await createHousehold();
  await sweepAt('2027-07-18 03:00');
  const dates = { issueDate: '2027-07-18', dueDate: '2027-07-28' };
  expect(await bills()).toMatchObject([
    { periodStart: '2027-06-15', ...dates },
    { periodStart: '2027-07-15', ...dates },
  ]);
});

test('a bill is unpaid at 16:59 UTC on its due date and overdue at 17:00', async () => {
  const { world, sweepAt, bill } = await createHousehold();
  await sweepAt('2027-06-15 00:00');
  const statusAt = async (time: string) => {
    await world.setTime(time);
    await world.sweep();
    return (await bill())?.status;
  };
  expect(await statusAt('2027-06-25T16:59:00Z')).toBe('unpaid');
  expect(await statusAt('2027-06-25T17:00:00Z')).toBe('overdue');
});

test("a bill takes the catalogue's price and renews the subscription's copy", async () => {
  const { world, customerId, sweepAt, bill } = await createHousehold();
  await world.db.packages.doc('pijar').update({ monthlyPriceIDR: 222_000 });
  await sweepAt('2027-06-15 00:00');
  expect(await bill()).toMatchObject({ taxIDR: 22_000, totalIDR: 222_000 });
  expect(await read(world.db.subscriptions.doc(customerId))).toMatchObject({
    package: { monthlyPriceIDR: 222_000 },
    nextBillDate: '2027-07-15',
  });
});

test('a bill and its notice are stored together or not at all', async () => {
  const { world, bills, inbox, pushed } = await createHousehold();
  await world.at('2027-06-15 09:00');
  await runSweep(crashing(await world.server(), 'issuing'));
  expect([await bills(), await inbox()]).toEqual([[], []]);

  await runSweep(crashing(await world.server(), 'reminding'));
  expect(await bills()).toHaveLength(1);
  expect(await inbox()).toEqual(['bill_issued']);

  await world.sweep();
  expect(await pushed()).toEqual([ISSUED]);
});

test('two sweeps that race make one bill, one notice and one push', async () => {
  const { world, bills, inbox, pushed } = await createHousehold();
  await world.at('2027-06-15 09:00');
  await Promise.all([world.sweep(), world.sweep()]);
  expect(await bills()).toHaveLength(1);
  expect(await inbox()).toEqual(['bill_issued']);
  expect(await pushed()).toEqual([ISSUED]);
});

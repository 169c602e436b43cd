import {
  createHousehold,
  DUE_SOON,
  DUE_TODAY,
  ISSUED,
  WAS_DUE,
} from './household';

describe('a pending payment', () => {
  test('holds a notice that is waiting, and its failure lets it go', async () => {
    const { world, sweepAt, startPayment, notice, pushed } =
      await createHousehold();
    await sweepAt('2027-06-15 00:05');
    const paymentId = await startPayment();
    await sweepAt('2027-06-15 08:00');
    expect(await pushed()).toEqual([]);
    expect(await notice('bill_issued')).toMatchObject({
      delivery: { state: 'held', why: 'payment_pending' },
    });

    await world.concludePayment(paymentId, 'failed');
    await sweepAt('2027-06-15 08:15');
    expect(await pushed()).toEqual([ISSUED]);
  });

  test('that expires with no webhook lets the owed reminder go', async () => {
    const { sweepAt, startPayment, pushed } = await createHousehold();
    await sweepAt('2027-06-15 09:00', '2027-06-21 12:00');
    await startPayment();
    await sweepAt('2027-06-22 11:45');
    expect(await pushed()).toEqual([ISSUED]);
    await sweepAt('2027-06-22 12:15');
    expect(await pushed()).toEqual([ISSUED, DUE_SOON]);
  });

  test('that outlasts the due day ends in one "was due" next morning', async () => {
    const { sweepAt, startPayment, pushed } = await createHousehold();
    await sweepAt('2027-06-15 09:00', '2027-06-24 21:00');
    await startPayment();
    await sweepAt('2027-06-25 09:00', '2027-06-25 21:15');
    expect(await pushed()).toEqual([ISSUED]);
    await sweepAt('2027-06-26 08:00', '2027-06-27 08:00');
    expect(await pushed()).toEqual([ISSUED, WAS_DUE]);
  });

  test('that fails does not repeat a reminder already sent', async () => {
    const { world, sweepAt, startPayment, pushed } = await createHousehold();
    await sweepAt('2027-06-15 09:00', '2027-06-25 09:00');
    await world.concludePayment(await startPayment(), 'failed');
    await sweepAt('2027-06-25 09:15', '2027-06-26 09:00');
    expect(await pushed()).toEqual([ISSUED, DUE_TODAY]);
  });

  test('that was paid but lost its webhook is followed by no reminder', async () => {
    const { world, sweepAt, startPayment, bill, inbox } =
      await createHousehold();
    await sweepAt('2027-06-15 09:00');
    await world.fakes.payments.conclude(await startPayment(), 'paid');
    await sweepAt('2027-06-22 09:00');
    expect(await bill()).toMatchObject({ status: 'paid' });
    expect(await inbox()).toEqual(['bill_issued']);
  });
});

describe('after an outage only the latest stage goes, with the true date', () => {
  test.each([
    ['2027-06-21', 'bill_issued', ISSUED],
    ['2027-06-24', 'bill_due_soon', DUE_SOON],
    ['2027-06-25', 'bill_due', DUE_TODAY],
    ['2027-06-29', 'bill_due', WAS_DUE],
  ])('back on %s', async (day, stage, title) => {
    const { sweepAt, inbox, pushed } = await createHousehold();
    await sweepAt('2027-06-15 00:00', `${day} 10:00`, `${day} 10:15`);
    expect(await pushed()).toEqual([title]);
    expect(await inbox()).toEqual([...new Set(['bill_issued', stage])]);
  });
});

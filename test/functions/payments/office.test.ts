import { refusalOf } from '../../support/world';
import { newPayer } from './payer';

test('an office payment pays the bill once, and ends its payment and reminders', async () => {
  const { world, billId, start, bill, payment, atGateway } = await newPayer();
  const inApp = await start();
  const record = (requestId, amountIDR = 200_000) =>
    world.backOffice('recordOfficePayment', { billId, amountIDR, requestId });
  const wrongAmount = { reason: 'invalid-input', field: 'amountIDR' };
  expect(await refusalOf(record('till-1', 20_000))).toEqual(wrongAmount);

  const { paymentId } = await record('till-1');
  expect(await record('till-1')).toEqual({ paymentId });
  expect(await refusalOf(record('till-1', 20_000))).toEqual(wrongAmount);
  expect(await refusalOf(record('till-2'))).toEqual({ reason: 'already-paid' });

  expect(await bill()).toMatchObject({ status: 'paid', paymentId });
  expect(await payment(paymentId)).toMatchObject({
    status: 'paid',
    methodKind: 'office',
    amountIDR: 200_000,
  });
  expect(await atGateway(inApp)).toBe('expired');
  await world.at('2027-06-25 09:00');
  expect((await world.sweep()).counts.remindersCreated).toBeUndefined();
});

test('voiding closes the live payment, and the bill takes no other', async () => {
  const { world, billId, start, bill, atGateway } = await newPayer();
  const paymentId = await start();
  await world.backOffice('voidBill', { billId });
  await world.backOffice('voidBill', { billId });
  expect(await atGateway(paymentId)).toBe('expired');

  await world.at('2027-06-26 09:00');
  await world.sweep();
  expect(await bill()).toMatchObject({ status: 'void', paymentId: null });
  expect(await refusalOf(start())).toEqual({ reason: 'bill-void' });
  const cash = { billId, amountIDR: 200_000, requestId: 'till-1' };
  expect(
    await refusalOf(world.backOffice('recordOfficePayment', cash)),
  ).toEqual({ reason: 'bill-void' });
});

test('a paid bill cannot be voided', async () => {
  const { world, billId, pay } = await newPayer();
  await pay();
  expect(await refusalOf(world.backOffice('voidBill', { billId }))).toEqual({
    reason: 'already-paid',
  });
});

test('of cash and a transfer at the same moment, one pays the bill', async () => {
  const { world, billId, start, callBack, bill, payments } = await newPayer();
  const transfer = await start();
  const cash = { billId, amountIDR: 200_000, requestId: 'till-1' };
  const [status, atTill] = await Promise.all([
    callBack(transfer),
    world.backOffice('recordOfficePayment', cash).catch(error => error.details),
  ]);
  expect(status).toBe(200);
  expect((await bill()).paymentId).toBe(atTill.paymentId ?? transfer);
  const statuses = (await payments()).map(each => each.status).sort();
  expect([
    ['already-paid', ['paid']],
    [undefined, ['paid', 'under_review']],
  ]).toContainEqual([atTill.reason, statuses]);
});

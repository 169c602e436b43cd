import { refusalOf } from '../../support/world';
import { addPayer, interceptOpen, newPayer } from './payer';

const minutesOpen = ({ createdAt, expiresAt }) =>
  Math.floor((Date.parse(expiresAt) - Date.parse(createdAt)) / 60_000);

test('the methods come with the amount and the one used last', async () => {
  const { api, billId, start } = await newPayer();
  const offer = await api('listPaymentMethods', { billId });
  expect(offer).toMatchObject({ amountIDR: 200_000, lastMethodId: null });
  expect(offer.methods).toMatchObject(
    ['va_bca', 'va_bni', 'va_bri', 'qris', 'gopay', 'card'].map(id => ({
      id,
      refusal: null,
    })),
  );

  await start('va_bni');
  expect(await api('listPaymentMethods', { billId })).toMatchObject({
    lastMethodId: 'va_bni',
  });
});

test('a method that cannot take the amount says why, and is refused', async () => {
  const { world, api, billId, start } = await newPayer();
  const refusalAt = async (totalIDR, methodId) => {
    await world.db.bills.doc(billId).update({ totalIDR });
    const { methods } = await api('listPaymentMethods', { billId });
    return methods.find(({ id }) => id === methodId).refusal;
  };
  expect(await refusalAt(9_999, 'va_bca')).toBe('below_minimum');
  expect(await refusalAt(10_000, 'va_bca')).toBeNull();
  expect(await refusalAt(2_000_000, 'gopay')).toBeNull();
  expect(await refusalAt(2_000_001, 'gopay')).toBe('above_maximum');
  for (const methodId of ['gopay', 'cheque']) {
    expect((await refusalOf(start(methodId))).reason).toBe(
      'method-unavailable',
    );
  }
});

test('a virtual account is open for a day, for the amount of the bill', async () => {
  const { world, billId, start, bill, payment } = await newPayer();
  const paymentId = await start('va_bca', { billId, amountIDR: 1 });
  const started = await payment(paymentId);
  expect(started).toMatchObject({
    status: 'pending',
    amountIDR: 200_000,
    vaNumber: expect.stringMatching(/^\d+$/),
    pageUrl: null,
  });
  expect(minutesOpen(started)).toBe(24 * 60);
  expect(await bill()).toMatchObject({ status: 'pending', paymentId });

  await world.concludePayment(paymentId, 'paid');
  const paid = { status: 'paid', paidAt: expect.stringMatching(/^2027-06-15/) };
  expect(await payment(paymentId)).toMatchObject(paid);
  expect(await bill()).toMatchObject({ ...paid, paymentId });
  expect(await refusalOf(start())).toEqual({ reason: 'already-paid' });
});

test('another method cancels the first at the gateway', async () => {
  const { start, bill, payment, atGateway } = await newPayer();
  const first = await start('va_bca');
  const second = await start('gopay');
  expect(await payment(first)).toMatchObject({
    status: 'expired',
    cancelled: true,
  });
  expect(await atGateway(first)).toBe('expired');
  expect(await bill()).toMatchObject({ status: 'pending', paymentId: second });
  const hosted = await payment(second);
  expect(hosted.pageUrl).toContain(second);
  expect(minutesOpen(hosted)).toBe(15);
});

test('a retry gives its own payment, whatever has happened since', async () => {
  const { billId, start, pay, payments } = await newPayer();
  const send = () => start('va_bca', { billId, requestId: 'one' });
  const first = await send();
  expect(await send()).toBe(first);
  await start('qris');
  expect(await send()).toBe(first);
  await pay();
  expect(await send()).toBe(first);
  expect(await payments()).toHaveLength(2);
});

test('nobody pays, reads or cancels what belongs to someone else', async () => {
  const { world, billId, start, place } = await newPayer();
  const paymentId = await start();
  const orderId = await place('upgrade', 'terang');
  const other = await addPayer(world);
  for (const call of [
    () => other.api('listPaymentMethods', { billId }),
    () => other.start('qris', { billId }),
    () => other.start('qris', { orderId }),
    () => other.api('getPaymentStatus', { paymentId }),
    () => other.api('cancelOrder', { orderId }),
  ]) {
    expect((await refusalOf(call())).reason).toBe('not-found');
  }
});

describe('two phones', () => {
  test('with one method get one payment and one number', async () => {
    const { world, customerId, billId, start, payments } = await newPayer();
    const { api } = await world.signIn(customerId);
    const [paymentId, onOtherPhone] = await Promise.all([
      start('va_bca'),
      api('startPayment', { billId, methodId: 'va_bca', requestId: 'other' }),
    ]);
    expect(onOtherPhone).toEqual({ paymentId });
    expect(await start('va_bca')).toBe(paymentId);
    const { opened } = await world.fakes.payments.find(paymentId);
    expect(await payments()).toMatchObject([{ vaNumber: opened.vaNumber }]);
  });

  test('with two methods leave one payment open, also at the gateway', async () => {
    const { world, start, bill, payment, atGateway } = await newPayer();
    let quick;
    interceptOpen(world, async open => {
      quick = await start('gopay');
      return open();
    });
    const slow = await start('va_bca');

    expect(await bill()).toMatchObject({ status: 'pending', paymentId: quick });
    expect(await atGateway(quick)).toBe('pending');
    expect((await payment(slow)).status).toBe('expired');
    expect(await atGateway(slow)).toBe('expired');
  });
});

test.each([
  ['failed', '2027-06-25 23:50', 'unpaid'],
  ['expired', '2027-06-26 00:00', 'overdue'],
])('%s at %s leaves the bill %s and payable', async (outcome, time, status) => {
  const { world, start, bill, payment } = await newPayer();
  const paymentId = await start();
  await world.at(time);
  await world.concludePayment(paymentId, outcome);
  expect((await payment(paymentId)).status).toBe(outcome);
  expect(await bill()).toMatchObject({ status, paymentId: null });
  expect(await start()).not.toBe(paymentId);
});

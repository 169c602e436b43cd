import { refusalOf, wib } from '../../support/world';
import { newPayer } from './payer';

test('with 15 of 30 days left an upgrade costs half, and applies when paid', async () => {
  const {
    world,
    api,
    julyBillId,
    place,
    pay,
    order,
    subscription,
    bill,
    tasks,
  } = await newPayer();
  await world.at('2027-06-30 00:00');
  const days = { remainingDays: 15, daysInPeriod: 30 };
  expect((await api('quoteUpgrades')).quotes).toMatchObject([
    { packageId: 'terang', amountIDR: 50_000, ...days },
    { packageId: 'benderang', amountIDR: 100_000, ...days },
    { packageId: 'gemilang', amountIDR: 200_000, ...days },
  ]);
  const orderId = await place('upgrade', 'terang', 'one');
  expect((await subscription()).packageId).toBe('pijar');

  await pay({ orderId });
  expect(await place('upgrade', 'terang', 'one')).toBe(orderId);
  expect(await order(orderId)).toMatchObject({
    status: 'applied',
    amountIDR: 50_000,
  });
  expect(await subscription()).toMatchObject({
    packageId: 'terang',
    package: { speedMbps: 50 },
  });
  expect(await tasks()).toEqual(['set_package terang']);

  await world.at('2027-07-15 06:00');
  await world.sweep();
  expect((await bill()).totalIDR).toBe(200_000);
  expect((await bill(julyBillId)).totalIDR).toBe(300_000);
});

test('only higher tiers are sold, at the price that the server sets', async () => {
  const { api, place, order } = await newPayer({ packageId: 'benderang' });
  expect((await api('quoteUpgrades')).quotes).toMatchObject([
    { packageId: 'gemilang' },
  ]);
  const reasonFor = async id => (await refusalOf(place('upgrade', id))).reason;
  expect(await reasonFor('terang')).toBe('not-offered');
  expect(await reasonFor('benderang')).toBe('not-offered');
  expect(await reasonFor('booster_50')).toBe('not-found');
  const { orderId } = await api('createOrder', {
    type: 'upgrade',
    refId: 'gemilang',
    amountIDR: 1,
    requestId: 'one',
  });
  expect((await order(orderId)).amountIDR).toBe(200_000);
});

test('an upgrade just before the sweep is charged once', async () => {
  const { world, julyBillId, buy, bill, payment } = await newPayer();
  await world.at('2027-07-15 00:01');
  const paymentId = await buy('upgrade', 'terang');
  await world.sweep();
  expect((await payment(paymentId)).amountIDR).toBe(100_000);
  expect((await bill(julyBillId)).totalIDR).toBe(200_000);
});

test('a second upgrade costs only its own step, and replaces the first task', async () => {
  const { buy, payment, tasks } = await newPayer();
  await buy('upgrade', 'terang');
  const paymentId = await buy('upgrade', 'gemilang');
  expect((await payment(paymentId)).amountIDR).toBe(300_000);
  expect(await tasks()).toEqual(['set_package gemilang']);
});

test('two phones that order at once leave one upgrade open', async () => {
  const { place, orders } = await newPayer();
  await Promise.all([place('upgrade', 'terang'), place('upgrade', 'gemilang')]);
  expect((await orders()).map(({ status }) => status).sort()).toEqual([
    'awaiting_payment',
    'failed',
  ]);
});

test.each([
  ['Cancel', ({ api }, orderId) => api('cancelOrder', { orderId })],
  ['another upgrade', ({ place }) => place('upgrade', 'gemilang')],
  [
    'a package set by staff',
    ({ world, customerId }) =>
      world.backOffice('updateSubscriber', {
        customerId,
        packageId: 'gemilang',
      }),
  ],
  ['termination', ({ setStatus }) => setStatus('terminated')],
])('%s closes an order, and late money goes under review', async (_, close) => {
  const payer = await newPayer();
  const { world, place, start, order, atGateway, subscription, reviews } =
    payer;
  const orderId = await place('upgrade', 'terang');
  const id = await start('va_bca', { orderId });
  await close(payer, orderId);
  expect((await order(orderId)).status).toBe('failed');
  expect(await atGateway(id)).toBe('expired');

  await world.concludePayment(id, 'paid');
  expect((await subscription()).packageId).not.toBe('terang');
  expect(await reviews()).toMatchObject([{ id, cause: 'order_unfit' }]);
});

test('no payment starts for an upgrade whose period has been moved', async () => {
  const { world, customerId, place, start } = await newPayer();
  const orderId = await place('upgrade', 'terang');
  await world.backOffice('updateSubscriber', { customerId, renewalDay: 1 });
  expect(await refusalOf(start('qris', { orderId }))).toEqual({
    reason: 'order-closed',
  });
});

describe('after the WIB day on which an order was priced', () => {
  const expired = { reason: 'price-expired' };

  test('it takes no payment, and lapses', async () => {
    const { world, api, place, start, order } = await newPayer();
    const orderId = await place('upgrade', 'terang');
    await world.at('2027-06-15 23:50');
    await world.sweep();
    expect((await order(orderId)).status).toBe('awaiting_payment');

    await world.at('2027-06-16 00:00');
    expect(await refusalOf(start('qris', { orderId }))).toEqual(expired);
    expect(await refusalOf(api('listPaymentMethods', { orderId }))).toEqual(
      expired,
    );
    await world.sweep();
    expect((await order(orderId)).status).toBe('failed');
  });

  test('its live payment goes on, but cannot change method', async () => {
    const { world, place, start, order } = await newPayer();
    const orderId = await place('upgrade', 'terang');
    await world.at('2027-06-15 23:50');
    const paymentId = await start('va_bca', { orderId });
    await world.at('2027-06-16 06:00');
    await world.sweep();
    expect(await refusalOf(start('qris', { orderId }))).toEqual(expired);
    expect(await start('va_bca', { orderId })).toBe(paymentId);
    await world.concludePayment(paymentId, 'paid');
    expect((await order(orderId)).status).toBe('applied');
  });
});

test('a payment ends with the period, and later money goes under review', async () => {
  const { world, place, start, payment, subscription, reviews } =
    await newPayer();
  await world.at('2027-07-14 22:00');
  const orderId = await place('upgrade', 'gemilang');
  const id = await start('va_bca', { orderId });
  const end = wib('2027-07-15 00:00');
  expect(await payment(id)).toMatchObject({
    amountIDR: 13_400,
    expiresAt: end,
  });
  const { opened } = await world.fakes.payments.find(id);
  expect(opened.expiresAt).toBe(Date.parse(end));

  await world.at('2027-07-15 00:00');
  await world.concludePayment(id, 'paid');
  expect((await subscription()).packageId).toBe('pijar');
  expect(await reviews()).toMatchObject([{ id, cause: 'order_unfit' }]);
});

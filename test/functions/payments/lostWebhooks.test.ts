import { refusalOf } from '../../support/world';
import { newPayer } from './payer';

describe('a payment whose webhook is lost is found', () => {
  test('by getPaymentStatus', async () => {
    const { api, start, payWithoutWebhook, bill } = await newPayer();
    const paymentId = await start();
    const poll = () => api('getPaymentStatus', { paymentId });
    expect(await poll()).toEqual({ status: 'pending' });
    await payWithoutWebhook(paymentId);
    expect(await poll()).toEqual({ status: 'paid' });
    expect((await bill()).status).toBe('paid');
  });

  test('by the sweep, which then stops asking', async () => {
    const { world, start, payWithoutWebhook, bill } = await newPayer();
    const paymentId = await start();
    await world.at('2027-06-15 20:00');
    await world.sweep();
    await payWithoutWebhook(paymentId);
    await world.at('2027-06-15 21:15');
    await world.sweep();
    expect((await bill()).status).toBe('paid');
    await world.at('2027-06-17 09:00');
    expect((await world.sweep()).counts.paymentsChecked).toBeUndefined();
  });

  test('by the sweep, when it was paid just as we cancelled it', async () => {
    const { world, start, payWithoutWebhook, bill } = await newPayer();
    const paymentId = await start('va_bca');
    await start('va_bni');
    await payWithoutWebhook(paymentId);
    await world.sweep();
    expect(await bill()).toMatchObject({ status: 'paid', paymentId });
  });

  test('before another method takes the money again', async () => {
    const { start, payWithoutWebhook, payments } = await newPayer();
    await payWithoutWebhook(await start('va_bca'));
    expect(await refusalOf(start('gopay'))).toEqual({ reason: 'already-paid' });
    expect(await payments()).toMatchObject([{ status: 'paid' }]);
  });

  test('before its order is cancelled', async () => {
    const { api, place, start, payWithoutWebhook, order } = await newPayer();
    const orderId = await place('upgrade', 'terang');
    await payWithoutWebhook(await start('va_bca', { orderId }));
    expect(await refusalOf(api('cancelOrder', { orderId }))).toEqual({
      reason: 'already-paid',
    });
    expect((await order(orderId)).status).toBe('applied');
  });

  test('before another upgrade is priced', async () => {
    const { place, start, payWithoutWebhook, order } = await newPayer();
    const orderId = await place('upgrade', 'terang');
    await payWithoutWebhook(await start('va_bca', { orderId }));
    expect(await order(await place('upgrade', 'benderang'))).toMatchObject({
      fromPackageId: 'terang',
      amountIDR: 100_000,
    });
  });
});

test('the sweep frees a bill whose payment ran out without a webhook', async () => {
  const { world, start, bill, payment } = await newPayer();
  const paymentId = await start('gopay');
  await world.at('2027-06-15 09:20');
  await world.sweep();
  expect(await payment(paymentId)).toMatchObject({
    status: 'expired',
    checkAt: null,
  });
  expect((await bill()).status).toBe('unpaid');
});

import { refusalOf } from '../../support/world';
import { breakGateway, interceptOpen, newPayer } from './payer';

/** Never answers. The time limit, which is the next timer to be set, runs out at once. */
const hang = () => {
  const timers = jest.spyOn(global, 'setTimeout');
  timers.mockImplementation(giveUp => {
    timers.mockRestore();
    return setTimeout(giveUp, 0);
  });
  return new Promise(() => {});
};

const unavailable = { reason: 'unavailable' };

const loseReplyToOpen = world =>
  interceptOpen(world, async open => {
    await open();
    throw new Error('connection reset');
  });

test.each([
  ['listMethods', 'fails', () => Promise.reject(new Error('down'))],
  ['openPayment', 'fails', () => Promise.reject(new Error('down'))],
  ['openPayment', 'hangs', hang],
])('the bill stays payable when %s %s', async (call, _, misbehave) => {
  const { world, billId, start, bill, payments, subscription } =
    await newPayer();
  const send = () => start('va_bca', { billId, requestId: 'one' });
  jest.spyOn(world.fakes.payments, call).mockImplementationOnce(misbehave);

  expect(await refusalOf(send())).toEqual(unavailable);
  expect(await bill()).toMatchObject({ status: 'unpaid', paymentId: null });
  expect((await subscription()).lastMethodId).toBeNull();

  const id = await send();
  expect(await payments()).toMatchObject([
    { id, status: 'pending', vaNumber: expect.any(String) },
  ]);
});

test('after a lost reply, another method gets instructions of its own', async () => {
  const { world, billId, start, payment } = await newPayer();
  const target = { billId, requestId: 'one' };
  loseReplyToOpen(world);
  await refusalOf(start('va_bca', target));
  expect(await payment(await start('gopay', target))).toMatchObject({
    vaNumber: null,
    pageUrl: expect.any(String),
  });
});

test('after a lost reply and a sweep, a retry gets a number that works', async () => {
  const { world, billId, start, atGateway } = await newPayer();
  const send = () => start('va_bca', { billId, requestId: 'one' });
  loseReplyToOpen(world);
  await refusalOf(send());
  await world.at('2027-06-15 09:30');
  await world.sweep();
  expect(await atGateway(await send())).toBe('pending');
});

test('money is found when both the reply and the webhook are lost', async () => {
  const { world, start, payments, payWithoutWebhook, bill } = await newPayer();
  loseReplyToOpen(world);
  await refusalOf(start('gopay'));
  await payWithoutWebhook((await payments())[0].id);
  await world.sweep();
  expect((await bill()).status).toBe('paid');
});

test('a start that stalls frees the bill, and is closed once it opens', async () => {
  const { world, start, bill, payment, atGateway } = await newPayer();
  let meanwhile;
  interceptOpen(world, async (open, id) => {
    await world.at('2027-06-15 09:15');
    await world.sweep();
    meanwhile = [await bill(), await payment(id)];
    return open();
  });
  const paymentId = await start();
  expect(meanwhile).toMatchObject([
    { status: 'unpaid' },
    { status: 'expired', checkAt: null },
  ]);
  expect(await atGateway(paymentId)).toBe('expired');
});

test('in an outage a payment expires on time, and its money is found afterwards', async () => {
  const { world, api, start, payWithoutWebhook, bill } = await newPayer();
  const paymentId = await start();
  await payWithoutWebhook(paymentId);
  const outage = breakGateway(world, 'readPayment');
  expect(await refusalOf(api('getPaymentStatus', { paymentId }))).toEqual(
    unavailable,
  );

  await world.at('2027-06-16 09:15');
  expect((await world.sweep()).counts.paymentsUnanswered).toBe(1);
  expect((await bill()).status).toBe('unpaid');

  outage.mockRestore();
  await world.at('2027-06-16 10:30');
  await world.sweep();
  expect(await bill()).toMatchObject({ status: 'paid', paymentId });
});

test('the sweep repeats a cancellation that the gateway missed', async () => {
  const { world, start, payment, atGateway } = await newPayer();
  const first = await start('va_bca');
  const outage = breakGateway(world, 'cancelPayment');
  await start('va_bni');
  expect(await atGateway(first)).toBe('pending');

  outage.mockRestore();
  await world.sweep();
  expect(await atGateway(first)).toBe('expired');
  expect((await payment(first)).checkAt).toBeNull();
});

import { initializeApp } from 'firebase-admin/app';
import { FUNCTIONS_URL, PROJECT_ID } from '../../../dev/addresses';
import { createStage } from '../../../dev/functions/stage';
import { addTestSubscriber } from '../../../dev/sample/subscriber';
import { list, newPhone, read } from '../../support/world';

const post = async ({ headers, rawBody }) =>
  (
    await fetch(`${FUNCTIONS_URL}/paymentWebhook`, {
      method: 'POST',
      headers,
      body: rawBody,
    })
  ).status;

test('paymentWebhook takes only the bytes that were signed, and takes them once', async () => {
  const stage = createStage(initializeApp({ projectId: PROJECT_ID }));
  const server = await stage.server();
  const { db } = server;
  const customerId = await addTestSubscriber(server, { phone: newPhone() });
  const { orderId } = await stage.asSubscriber(customerId, 'createOrder', {
    type: 'addon',
    refId: 'booster_50',
    requestId: 'order',
  });
  const { paymentId } = await stage.asSubscriber(customerId, 'startPayment', {
    orderId,
    methodId: 'va_bca',
    requestId: 'payment',
  });
  const payments = () => list(db.payments.where('orderId', '==', orderId));
  const before = await payments();
  const signed = await stage.fakes.payments.conclude(paymentId, 'paid');

  for (const altered of [
    { rawBody: `${signed.rawBody} ` },
    { rawBody: undefined },
    { headers: { ...signed.headers, 'x-signature': 'f00d' } },
    { headers: {} },
  ]) {
    expect(await post({ ...signed, ...altered })).toBe(401);
  }
  expect(await payments()).toEqual(before);

  const statuses = await Promise.all(Array(20).fill(signed).map(post));
  expect(statuses).toEqual(Array(20).fill(200));
  expect(await payments()).toMatchObject([{ status: 'paid' }]);
  expect(await read(db.subscriptions.doc(customerId))).toMatchObject({
    addOns: [{ orderId }],
  });
});

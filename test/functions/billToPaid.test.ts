import { createWorld, read } from '../support/world';

test('a bill goes from its notice to paid', async () => {
  const world = await createWorld('2027-06-15 09:00');
  const { customerId, api } = await world.subscriber({ renewalDay: 15 });
  await api('registerDevice', { token: 'phone', platform: 'android' });
  const billId = `${customerId}_2027-06`;

  await world.sweep();
  expect(await world.fakes.push.sentTo('phone')).toMatchObject([
    { title: 'Tagihan Juni sudah terbit', link: `kunang://bills/${billId}` },
  ]);

  const { paymentId } = await api('startPayment', {
    billId,
    methodId: 'va_bca',
    requestId: 'first',
  });
  expect(await world.concludePayment(paymentId, 'paid')).toBe(200);
  expect(await read(world.db.bills.doc(billId))).toMatchObject({
    status: 'paid',
    paymentId,
  });
});

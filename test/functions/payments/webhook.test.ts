import { interceptOpen, newPayer } from './payer';

test('the same callback 20 times at once is applied once', async () => {
  const { place, start, callBack, subscription, payments, tasks, reviews } =
    await newPayer();
  const orderId = await place('addon', 'booster_50');
  const paymentId = await start('qris', { orderId });
  const statuses = await Promise.all(
    Array.from({ length: 20 }, () => callBack(paymentId, { amount: 25_000 })),
  );
  expect(statuses).toEqual(Array(20).fill(200));
  expect(await payments()).toMatchObject([{ status: 'paid' }]);
  expect((await subscription()).addOns).toHaveLength(1);
  expect(await tasks()).toEqual(['start_addon booster_50']);
  expect(await reviews()).toEqual([]);
});

test('"200000.00" pays 200,000, and nothing that follows undoes it', async () => {
  const { start, callBack, bill, payment } = await newPayer();
  const paymentId = await start();
  await callBack(paymentId, { amount: '200000.00' });
  const paid = [await bill(), await payment(paymentId)];
  expect(paid).toMatchObject([
    { status: 'paid' },
    { status: 'paid', received: { amount: 200_000 } },
  ]);
  for (const outcome of ['expired', 'pending', 'failed']) {
    expect(await callBack(paymentId, { outcome })).toBe(200);
    expect([await bill(), await payment(paymentId)]).toEqual(paid);
  }
});

test('the end of a replaced payment leaves its bill alone', async () => {
  const { start, callBack, bill } = await newPayer();
  const [first, second] = [await start('va_bca'), await start('va_bni')];
  const paymentId = await start('gopay');
  await callBack(first, { outcome: 'expired' });
  expect(await bill()).toMatchObject({ status: 'pending', paymentId });
  await callBack(paymentId);
  await callBack(second, { outcome: 'expired' });
  expect(await bill()).toMatchObject({ status: 'paid', paymentId });
});

test.each(['cancelled', 'expired'])(
  'money for a payment that was %s pays the open bill and cancels the newer one',
  async ending => {
    const { world, start, callBack, bill, payment, atGateway } =
      await newPayer();
    const paymentId = await start('va_bca');
    if (ending === 'expired') {
      await world.at('2027-06-17 09:00');
    }
    const newer = await start('gopay');
    await callBack(paymentId);

    expect(await bill()).toMatchObject({ status: 'paid', paymentId });
    expect([await payment(paymentId), await payment(newer)]).toMatchObject([
      { status: 'paid', cancelled: false },
      { status: 'expired', cancelled: true },
    ]);
    expect(await atGateway(newer)).toBe('expired');
  },
);

test.each(['comes later', 'never comes'])(
  'a callback counts when the reply that opens the payment %s',
  async reply => {
    const { world, start, callBack, bill, payment } = await newPayer();
    interceptOpen(world, async (open, id) => {
      const opened = await open();
      await callBack(id);
      return reply === 'comes later' ? opened : Promise.reject(new Error());
    });
    const paymentId = await start('card');
    expect(await bill()).toMatchObject({ status: 'paid', paymentId });
    expect(await payment(paymentId)).toMatchObject({
      status: 'paid',
      checkAt: null,
    });
  },
);

test('a callback that cannot be settled is asked for again', async () => {
  const { world, billId, start, callBack, bill } = await newPayer();
  const paymentId = await start();
  jest
    .spyOn(world.fakes.payments, 'readCallback')
    .mockRejectedValueOnce(new Error('down'));
  expect(await callBack(paymentId)).toBe(503);

  const stored = await bill();
  await world.db.bills.doc(billId).delete();
  expect(await callBack(paymentId)).toBe(500);

  await world.db.bills.doc(billId).set(stored);
  expect(await callBack(paymentId)).toBe(200);
  expect((await bill()).status).toBe('paid');
});

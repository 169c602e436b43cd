import { refusalOf } from '../../support/world';
import { addPayer, newPayer } from './payer';

describe('money goes under review, once, and pays nothing', () => {
  test.each([
    ['a rupiah short', { amount: '199999.00' }, { amount: 199_999 }],
    ['half a rupiah over', { amount: '200000.50' }, { amount: 200_000.5 }],
    ['in another currency', { currency: 'USD' }, { currency: 'USD' }],
    ['an unreadable amount', { amount: '200.000' }, { amount: 0 }],
  ])('when it is %s', async (_, changes, received) => {
    const { customerId, start, callBack, bill, payments, reviews } =
      await newPayer();
    const id = await start();
    expect(await callBack(id, changes)).toBe(200);
    expect(await callBack(id, changes)).toBe(200);
    expect(await bill()).toMatchObject({ status: 'unpaid', paymentId: null });
    expect(await payments()).toMatchObject([
      { status: 'under_review', reviewCause: 'wrong_amount', received },
    ]);
    expect(await reviews()).toMatchObject([
      { id, customerId, cause: 'wrong_amount', expectedIDR: 200_000, received },
    ]);
  });

  test('when another payment has paid the bill', async () => {
    const { start, pay, callBack, bill, payment, reviews } = await newPayer();
    const id = await start();
    const paymentId = await pay();
    await callBack(id);
    expect(await bill()).toMatchObject({ status: 'paid', paymentId });
    expect(await payment(id)).toMatchObject({
      status: 'under_review',
      cancelled: false,
    });
    expect(await reviews()).toMatchObject([{ id, cause: 'already_paid' }]);
  });

  test('when it is a second transfer to one number', async () => {
    const { pay, callBack, payment, reviews } = await newPayer();
    const paymentId = await pay();
    await callBack(paymentId, { transactionRef: 'second' });
    await callBack(paymentId, { transactionRef: 'second' });
    const open = await reviews();
    expect(open).toMatchObject([{ cause: 'already_paid' }]);
    expect((await payment(open[0].id)).status).toBe('under_review');
    expect((await payment(paymentId)).status).toBe('paid');
  });

  test('when the bill is void', async () => {
    const { world, billId, start, callBack, bill, reviews } = await newPayer();
    const id = await start();
    await world.backOffice('voidBill', { billId });
    await callBack(id);
    expect((await bill()).status).toBe('void');
    expect(await reviews()).toMatchObject([{ id, cause: 'bill_void' }]);
  });
});

describe('staff', () => {
  const settler = (world, paymentId) => (resolution, billId?) =>
    world.backOffice('settlePaymentReview', { paymentId, resolution, billId });

  test('accept a wrong amount, and the receipt shows what arrived', async () => {
    const { world, start, bill, payment, reviews, atGateway } =
      await newPayer();
    const paymentId = await start();
    await world.concludePayment(paymentId, 'paid', 199_000);
    const newer = await start();
    const settle = settler(world, paymentId);
    await settle('applied');
    await settle('applied');

    expect(await bill()).toMatchObject({ status: 'paid', paymentId });
    expect(await payment(paymentId)).toMatchObject({
      status: 'paid',
      amountIDR: 199_000,
    });
    expect(await atGateway(newer)).toBe('expired');
    expect(await reviews()).toEqual([]);
    expect((await refusalOf(settle('refunded'))).reason).toBe('conflict');
  });

  test('move a second payment to one owed bill of the same subscriber', async () => {
    const {
      world,
      customerId,
      julyBillId,
      start,
      pay,
      callBack,
      bill,
      payment,
    } = await newPayer();
    const stranger = await addPayer(world);
    const paymentId = await start();
    await pay();
    await callBack(paymentId);
    await world.at('2027-08-15 06:00');
    await world.sweep();
    const settle = settler(world, paymentId);
    const reasonFor = async billId =>
      (await refusalOf(settle('applied', billId))).reason;

    expect(await reasonFor(undefined)).toBe('conflict');
    expect(await reasonFor(stranger.billId)).toBe('not-found');
    await settle('applied', julyBillId);
    await settle('applied', julyBillId);
    expect(await bill(julyBillId)).toMatchObject({ status: 'paid', paymentId });
    expect(await payment(paymentId)).toMatchObject({
      billId: julyBillId,
      purpose: { period: '2027-07' },
    });
    expect(await reasonFor(`${customerId}_2027-08`)).toBe('conflict');
  });

  test('record a refund, which a repeated callback does not undo', async () => {
    const { world, start, callBack, bill, payments, reviews } =
      await newPayer();
    const paymentId = await start();
    await callBack(paymentId, { amount: 150_000 });
    const settle = settler(world, paymentId);
    await settle('refunded');
    await callBack(paymentId, { amount: 150_000 });

    expect((await refusalOf(settle('applied'))).reason).toBe('conflict');
    expect(await payments()).toMatchObject([{ status: 'refunded' }]);
    expect((await bill()).status).toBe('unpaid');
    expect(await reviews()).toEqual([]);
  });

  test('can only refund money for a payment that we never started', async () => {
    const { world, callBack, reviews } = await newPayer();
    expect(await callBack('INV/2027/001')).toBe(200);
    const [review] = await reviews();
    expect(review).toMatchObject({
      cause: 'unknown_payment',
      customerId: null,
    });
    const settle = settler(world, review.id);
    expect((await refusalOf(settle('applied'))).reason).toBe('conflict');
    await settle('refunded');
    expect(await callBack('INV/2027/001')).toBe(200);
    expect(await reviews()).toEqual([]);
  });
});

import fc from 'fast-check';
import { createWorld, list } from '../../support/world';
import { addPayer } from './payer';

const PRICES = [200_000, 200_000, 25_000, 25_000];

/** Events for a bill's two payments and an order's two, the first of each replaced. */
const event = fc.record({
  payment: fc.nat(PRICES.length - 1),
  outcome: fc.constantFrom(
    'paid',
    'paid',
    'paid',
    'failed',
    'expired',
    'pending',
  ),
  offBy: fc.constantFrom(0, 0, 0, -1, 500),
  times: fc.integer({ min: 1, max: 3 }),
});

const deliveries = fc
  .array(event, { minLength: 3, maxLength: 8 })
  .map(events =>
    events.flatMap(({ payment, outcome, offBy, times }, index) =>
      Array(times).fill({
        payment,
        outcome,
        amount: PRICES[payment] + offBy,
        transactionRef: `transfer-${index}`,
      }),
    ),
  )
  .chain(all => fc.shuffledSubarray(all, { minLength: all.length }));

const transfers = receipts =>
  receipts
    .map(({ transactionRef, amount }) => `${transactionRef} ${amount}`)
    .sort();
const receiptsOf = records => records.map(({ received }) => received);

test('in any order and any number of times, every rupiah is applied once or under review', async () => {
  const world = await createWorld('2027-06-15 09:00');
  const property = fc.asyncProperty(deliveries, async delivered => {
    const payer = await addPayer(world);
    const orderId = await payer.place('addon', 'booster_50');
    const ids = [
      await payer.start('va_bca'),
      await payer.start('gopay'),
      await payer.start('va_bca', { orderId }),
      await payer.start('gopay', { orderId }),
    ];
    for (const { payment, ...changes } of delivered) {
      expect(await payer.callBack(ids[payment], changes)).toBe(200);
    }

    const sent = delivered.filter(({ outcome }) => outcome === 'paid');
    const payments = await payer.payments();
    const having = wanted => payments.filter(({ status }) => status === wanted);
    const [applied, held] = [having('paid'), having('under_review')];
    const reviews = await list(
      world.db.paymentReviews.where('customerId', '==', payer.customerId),
    );
    expect(transfers(receiptsOf([...applied, ...held]))).toEqual([
      ...new Set(transfers(sent)),
    ]);
    expect(transfers(receiptsOf(reviews))).toEqual(transfers(receiptsOf(held)));

    // The first exact transfer pays, and no other.
    const [forBill, forOrder] = [200_000, 25_000].map(price =>
      sent.find(({ amount }) => amount === price),
    );
    expect(transfers(receiptsOf(applied))).toEqual(
      transfers([forBill, forOrder].filter(Boolean)),
    );
    const [bill, order] = [await payer.bill(), await payer.order(orderId)];
    expect(bill.status === 'paid').toBe(Boolean(forBill));
    expect(order.status === 'applied').toBe(Boolean(forOrder));
    expect((await payer.subscription()).addOns).toHaveLength(forOrder ? 1 : 0);
    expect([bill.paymentId, order.paymentId].filter(Boolean).sort()).toEqual(
      [...applied, ...having('pending')].map(({ id }) => id).sort(),
    );
  });
  await fc.assert(property, { seed: 4, numRuns: 10, endOnFailure: true });
});

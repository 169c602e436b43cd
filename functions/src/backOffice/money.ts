import type { Payment } from '../../../domain/records';
import { rupiah } from '../../../domain/records/fields';
import { closeBill } from '../billing/billPayable';
import type { Handler } from '../core/handlers';
import { stableId } from '../core/ids';
import { found, invalid, owned, refusal } from '../core/refusal';
import type { Server } from '../core/server';
import type { Transaction } from '../core/transaction';
import { cancelPayment } from '../payments/cancel';
import { newPayment } from '../payments/newPayment';
import { loadPayable } from '../payments/payable';
import { applyPayment } from '../payments/settle';

export const voidBill: Handler<'voidBill'> = (call, { billId }) =>
  call.transact(async tx => {
    const bill = found(await tx.get(call.db.bills.doc(billId)), 'billId');
    if (bill.status === 'paid') {
      throw refusal('already-paid');
    }
    cancelPayment(call, tx, bill.paymentId);
    await closeBill(call, tx, bill, {
      status: 'void',
      paymentId: null,
      paidAt: null,
    });
  });

const AT_THE_OFFICE = {
  method: 'office',
  methodKind: 'office',
  methodName: '',
} as const;

export const recordOfficePayment: Handler<'recordOfficePayment'> = (
  call,
  { billId, amountIDR, requestId },
) =>
  call.transact(async tx => {
    const payable = await loadPayable(call, tx, { billId });
    if (amountIDR !== payable.amountIDR) {
      throw invalid('amountIDR', `the bill is for ${payable.amountIDR}`);
    }
    const paymentId = stableId(billId, requestId);
    if (await tx.get(call.db.payments.doc(paymentId))) {
      return { paymentId };
    }
    if (payable.closedBecause) {
      throw refusal(payable.closedBecause);
    }
    const payment = newPayment(paymentId, payable, AT_THE_OFFICE, call.now());
    const received = {
      amount: amountIDR,
      currency: 'IDR',
      transactionRef: requestId,
    };
    await applyPayment(call, tx, { ...payment, received }, payable);
    return { paymentId };
  });

/** For the receipt: what arrived, if it can be told in whole rupiah. */
const amountPaid = ({ received, amountIDR }: Payment): number =>
  (received?.currency === 'IDR' && rupiah.safeParse(received.amount).data) ||
  amountIDR;

/** Staff accept the money as paying in full, whatever its amount. */
const applyReviewed = async (
  server: Server,
  tx: Transaction,
  payment: Payment | undefined,
  otherBillId: string | undefined,
): Promise<void> => {
  if (!payment) {
    throw refusal('conflict', {
      message:
        'This money belongs to no payment of ours; it can only be refunded',
    });
  }
  const payable = owned(
    await loadPayable(
      server,
      tx,
      otherBillId ? { billId: otherBillId } : payment,
    ),
    payment.customerId,
    'billId',
  );
  const obstacle = await payable.obstacle();
  if (obstacle) {
    throw refusal('conflict', {
      message: `It cannot be applied (${obstacle}); name an owed billId, or refund it`,
    });
  }
  const { billId, orderId, purpose } = payable;
  await applyPayment(
    server,
    tx,
    { ...payment, billId, orderId, purpose, amountIDR: amountPaid(payment) },
    payable,
  );
};

export const settlePaymentReview: Handler<'settlePaymentReview'> = (
  call,
  { paymentId, resolution, billId },
) =>
  call.transact(async tx => {
    const { db } = call;
    const review = found(
      await tx.get(db.paymentReviews.doc(paymentId)),
      'paymentId',
    );
    const payment = await tx.get(db.payments.doc(paymentId));
    const forAnotherBill =
      resolution === 'applied' && billId && billId !== payment?.billId;
    if (review.status === resolution && !forAnotherBill) {
      return;
    }
    if (review.status !== 'open') {
      throw refusal('conflict', { message: `It is already ${review.status}` });
    }
    tx.update(db.paymentReviews.doc(paymentId), { status: resolution });
    if (resolution === 'applied') {
      await applyReviewed(call, tx, payment, billId);
    } else if (payment) {
      tx.update(db.payments.doc(paymentId), { status: 'refunded' });
    }
  });

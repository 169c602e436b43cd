import * as logger from 'firebase-functions/logger';
import { instant } from '../../../domain/calendar';
import { parseGatewayAmount } from '../../../domain/money';
import type { Payment, PaymentReview, Receipt } from '../../../domain/records';
import { id as idSchema } from '../../../domain/records/fields';
import { stableId } from '../core/ids';
import type { Server } from '../core/server';
import { read, type Transaction } from '../core/transaction';
import type { GatewayEvent } from '../ports';
import { cancelPayment } from './cancel';
import { newPayment } from './newPayment';
import { loadPayable, type Payable } from './payable';
import { changePayment } from './storedPayment';

/** The one way that money pays for something: gateway, office or review. */
export const applyPayment = async (
  server: Server,
  tx: Transaction,
  payment: Payment,
  payable: Payable,
): Promise<void> => {
  if (payable.livePaymentId !== payment.id) {
    cancelPayment(server, tx, payable.livePaymentId);
  }
  tx.set(server.db.payments.doc(payment.id), {
    ...payment,
    status: 'paid',
    paidAt: instant(server.now()),
    checkAt: null,
  });
  await payable.markPaid(payment.id);
};

const openReview = (
  { db, now }: Server,
  tx: Transaction,
  review: Omit<PaymentReview, 'status' | 'createdAt'>,
): void => {
  tx.create(db.paymentReviews.doc(review.id), {
    ...review,
    status: 'open',
    createdAt: instant(now()),
  });
  tx.afterCommit(async () =>
    logger.error(`Payment ${review.id} needs review: ${review.cause}`),
  );
};

const releaseIfLive = (payable: Payable, payment: Payment): void => {
  if (payable.livePaymentId === payment.id) {
    payable.release();
  }
};

const receiveMoney = async (
  server: Server,
  tx: Transaction,
  payment: Payment,
  received: Receipt,
): Promise<void> => {
  const payable = await loadPayable(server, tx, payment);
  const exact =
    received.currency === 'IDR' && received.amount === payable.amountIDR;
  const cause = (await payable.obstacle()) ?? (exact ? null : 'wrong_amount');
  const withMoney = { ...payment, received, cancelled: false, checkAt: null };
  if (!cause) {
    return applyPayment(server, tx, withMoney, payable);
  }
  tx.set(server.db.payments.doc(payment.id), {
    ...withMoney,
    status: 'under_review',
    reviewCause: cause,
  });
  openReview(server, tx, {
    id: payment.id,
    customerId: payment.customerId,
    cause,
    expectedIDR: payment.amountIDR,
    received,
  });
  releaseIfLive(payable, payment);
};

/** A further transfer to the same number gets a payment record of its own. */
const receiveTransfer = async (
  server: Server,
  tx: Transaction,
  payment: Payment,
  received: Receipt,
): Promise<void> => {
  if (!payment.received) {
    return receiveMoney(server, tx, payment, received);
  }
  const id = stableId(payment.id, received.transactionRef);
  const repeated =
    payment.received.transactionRef === received.transactionRef ||
    (await tx.get(server.db.payments.doc(id)));
  if (!repeated) {
    const further = newPayment(id, payment, payment, server.now());
    const { providerRef } = payment;
    await receiveMoney(server, tx, { ...further, providerRef }, received);
  }
};

const receiveStray = (
  server: Server,
  paymentId: string,
  received: Receipt,
): Promise<void> => {
  const id = stableId(paymentId, received.transactionRef);
  const review = server.db.paymentReviews.doc(id);
  return server.transact(
    async tx => {
      if (!(await tx.get(review))) {
        openReview(server, tx, {
          id,
          customerId: null,
          cause: 'unknown_payment',
          expectedIDR: null,
          received,
        });
      }
    },
    { queueOn: review },
  );
};

/** Ends a pending payment without money. Any other keeps its status. */
export const closeUnpaid = async (
  server: Server,
  tx: Transaction,
  payment: Payment,
  status: 'failed' | 'expired',
): Promise<void> => {
  if (payment.status === 'pending') {
    tx.update(server.db.payments.doc(payment.id), { status });
    releaseIfLive(await loadPayable(server, tx, payment), payment);
  }
};

const receiptOf = (event: GatewayEvent): Receipt => ({
  // Nothing costs 0, so an unreadable amount reaches staff as a wrong one.
  amount: parseGatewayAmount(event.amount) ?? 0,
  currency: event.currency.toUpperCase(),
  transactionRef: event.transactionRef,
});

/** Takes the gateway's word, in any order and any number of times. */
export const settle = async (
  server: Server,
  event: GatewayEvent,
): Promise<void> => {
  const { payments } = server.db;
  const { paymentId, outcome } = event;
  if (outcome === 'pending') {
    return;
  }
  const known = idSchema.safeParse(paymentId).success
    ? await read(payments.doc(paymentId))
    : undefined;
  if (outcome === 'paid') {
    const received = receiptOf(event);
    await (known
      ? changePayment(server, known, (tx, payment) =>
          receiveTransfer(server, tx, payment, received),
        )
      : receiveStray(server, paymentId, received));
  } else if (known) {
    await changePayment(server, known, async (tx, payment) => {
      await closeUnpaid(server, tx, payment, outcome);
      tx.update(payments.doc(paymentId), { checkAt: null });
    });
  }
};

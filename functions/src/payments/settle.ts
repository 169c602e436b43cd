import * as logger from 'firebase-functions/logger';
import { instant } from '../../../domain/calendar';
import { parseGatewayAmount } from '../../../domain/money';
import type { Payment, PaymentReview, Receipt } from '../../../domain/records';
import { id as idSchema } from '../../../domain/records/fields';
import { stableId } from '../core/ids';
import type { Server } from '../core/server';
import type { Transaction } from '../core/transaction';
import type { GatewayEvent } from '../ports';
import { cancelPayment } from './cancel';
import { newPayment } from './newPayment';
import { loadPayable, type Payable } from './payable';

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
  if (!cause) {
    return applyPayment(server, tx, { ...payment, received }, payable);
  }
  tx.set(server.db.payments.doc(payment.id), {
    ...payment,
    status: 'under_review',
    received,
    reviewCause: cause,
    checkAt: null,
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

const settlePaid = async (
  server: Server,
  tx: Transaction,
  paymentId: string,
  payment: Payment | undefined,
  received: Receipt,
): Promise<void> => {
  const { db } = server;
  if (payment && !payment.received) {
    return receiveMoney(server, tx, payment, received);
  }
  // Money that no waiting record can hold gets a record of its own, once.
  const id = stableId(paymentId, received.transactionRef);
  if (!payment) {
    if (!(await tx.get(db.paymentReviews.doc(id)))) {
      openReview(server, tx, {
        id,
        customerId: null,
        cause: 'unknown_payment',
        expectedIDR: null,
        received,
      });
    }
    return;
  }
  const repeated =
    payment.received?.transactionRef === received.transactionRef ||
    (await tx.get(db.payments.doc(id)));
  if (!repeated) {
    const second = newPayment(id, payment, payment, server.now());
    await receiveMoney(
      server,
      tx,
      { ...second, providerRef: payment.providerRef },
      received,
    );
  }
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

const receiptOf = (event: GatewayEvent): Receipt => {
  const amount = parseGatewayAmount(event.amount);
  if (amount === null) {
    throw new Error(`Payment ${event.paymentId} has an unreadable amount`);
  }
  const currency = event.currency.toUpperCase();
  return { amount, currency, transactionRef: event.transactionRef };
};

/** Takes the gateway's word, in any order and any number of times. */
export const settle = async (
  server: Server,
  event: GatewayEvent,
): Promise<void> => {
  const { paymentId, outcome } = event;
  if (outcome === 'pending') {
    return;
  }
  await server.transact(async tx => {
    const payment = idSchema.safeParse(paymentId).success
      ? await tx.get(server.db.payments.doc(paymentId))
      : undefined;
    if (outcome === 'paid') {
      await settlePaid(server, tx, paymentId, payment, receiptOf(event));
    } else if (payment?.checkAt) {
      await closeUnpaid(server, tx, payment, outcome);
      tx.update(server.db.payments.doc(paymentId), { checkAt: null });
    }
  });
};

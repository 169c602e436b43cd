import { HOUR, instant, MINUTE } from '../../../domain/calendar';
import { limits } from '../../../domain/limits';
import type { Payment } from '../../../domain/records';
import { askAdapter } from '../core/askAdapter';
import type { Handler } from '../core/handlers';
import { spend, type Rate } from '../core/rateLimit';
import { found, owned, refusal } from '../core/refusal';
import type { Server } from '../core/server';
import { read } from '../core/transaction';
import { visitDue, type SweepStep } from '../sweep/steps';
import { cancelAtGateway } from './cancel';
import { closeUnpaid, settle } from './settle';

/** A payment that the gateway has not opened by then was cut off mid-start. */
const TIME_TO_OPEN = 2 * MINUTE;

const paymentChecks: Rate = {
  name: 'paymentChecks',
  max: limits.perSubscriber.paymentChecksPerMinute,
  per: MINUTE,
};

const deadlineOf = ({ expiresAt, createdAt }: Payment): number =>
  expiresAt ? Date.parse(expiresAt) : Date.parse(createdAt) + TIME_TO_OPEN;

export const readPayment = async (
  { db }: Server,
  id: string,
): Promise<Payment> => found(await read(db.payments.doc(id)), 'paymentId');

const expireIfLate = (server: Server, id: string): Promise<void> =>
  server.transact(async tx => {
    const payment = found(
      await tx.get(server.db.payments.doc(id)),
      'paymentId',
    );
    if (deadlineOf(payment) <= server.now()) {
      await closeUnpaid(
        server,
        tx,
        payment,
        payment.expiresAt ? 'expired' : 'failed',
      );
    }
  });

/**
 * Asks the gateway about a payment whose last word we lack, which heals a lost
 * webhook. False when the gateway gave no answer.
 */
export const reconcile = async (
  server: Server,
  payment: Payment,
): Promise<boolean> => {
  if (payment.checkAt === null) {
    return true;
  }
  const closedByUs = payment.status !== 'pending';
  if (closedByUs) {
    await cancelAtGateway(server, payment.id);
  }
  const { answered, value: event } = await askAdapter(
    server,
    'payments',
    gateway => gateway.readPayment(payment.id),
  );
  if (event && event.outcome !== 'pending') {
    await settle(server, event);
  } else if (closedByUs && event === null) {
    await settle(server, {
      paymentId: payment.id,
      outcome: 'failed',
      amount: 0,
      currency: 'IDR',
      transactionRef: '',
    });
  } else if (!closedByUs && deadlineOf(payment) <= server.now()) {
    // Also when the gateway is down, or the bill's reminders would stay held.
    await expireIfLate(server, payment.id);
  }
  return answered;
};

export const getPaymentStatus: Handler<'getPaymentStatus'> = async (
  call,
  { paymentId },
) => {
  const [stored] = await Promise.all([
    read(call.db.payments.doc(paymentId)),
    spend(call, paymentChecks, call.customer.id),
  ]);
  const answered = await reconcile(
    call,
    owned(stored, call.customer.id, 'paymentId'),
  );
  const { status } = await readPayment(call, paymentId);
  if (!answered && status === 'pending') {
    throw refusal('unavailable');
  }
  return { status };
};

/** The older a payment, the less often it is asked about, but never past its end. */
const scheduleNextCheck = ({ db, now, transact }: Server, id: string) =>
  transact(async tx => {
    const payment = await tx.get(db.payments.doc(id));
    if (payment?.checkAt) {
      const wait = Math.min((now() - Date.parse(payment.createdAt)) / 4, HOUR);
      const end = payment.status === 'pending' ? deadlineOf(payment) : Infinity;
      tx.update(db.payments.doc(id), {
        checkAt: instant(Math.min(now() + wait, end)),
      });
    }
  });

export const reconcilePayments: SweepStep = sweep =>
  visitDue(
    sweep,
    { among: sweep.db.payments, field: 'checkAt', upTo: instant(sweep.now()) },
    async id => {
      const answered = await reconcile(sweep, await readPayment(sweep, id));
      await scheduleNextCheck(sweep, id);
      return answered ? 'paymentsChecked' : 'paymentsUnanswered';
    },
  );

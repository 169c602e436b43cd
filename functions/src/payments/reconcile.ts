import { HOUR, instant, MINUTE } from '../../../domain/calendar';
import { limits } from '../../../domain/limits';
import type { Payment } from '../../../domain/records';
import { askAdapter } from '../core/askAdapter';
import type { Handler } from '../core/handlers';
import { spend, type Rate } from '../core/rateLimit';
import { owned, refusal } from '../core/refusal';
import type { Server } from '../core/server';
import { read } from '../core/transaction';
import { visitDue, type SweepStep } from '../sweep/steps';
import { askToCancel } from './cancel';
import { closeUnpaid, settle } from './settle';
import { changePayment, failedToOpen, readPayment } from './storedPayment';

/** A payment that the gateway has not opened by then was cut off mid-start. */
const TIME_TO_OPEN = 2 * MINUTE;

const paymentChecks: Rate = {
  name: 'paymentChecks',
  max: limits.perSubscriber.paymentChecksPerMinute,
  per: MINUTE,
};

const deadlineOf = ({ expiresAt, createdAt }: Payment): number =>
  expiresAt ? Date.parse(expiresAt) : Date.parse(createdAt) + TIME_TO_OPEN;

const isLate = ({ now }: Server, payment: Payment): boolean =>
  deadlineOf(payment) <= now();

/**
 * Asks the gateway about a payment whose last word we lack, which heals a lost
 * webhook. False when the gateway gave no answer.
 */
const reconcile = async (server: Server, known: Payment): Promise<boolean> => {
  const { id, status, checkAt } = known;
  if (checkAt === null) {
    return true;
  }
  if (status !== 'pending' && !failedToOpen(known)) {
    await askToCancel(server, id);
  }
  const { answered, value: event } = await askAdapter(
    server,
    'payments',
    gateway => gateway.readPayment(id),
  );
  if (event && event.outcome !== 'pending') {
    await settle(server, event);
  } else if (isLate(server, known)) {
    await changePayment(server, known, async (tx, payment) => {
      if (!isLate(server, payment)) {
        return;
      }
      // Also when the gateway is down, or the bill's reminders would stay held.
      await closeUnpaid(server, tx, payment, 'expired');
      if (answered && !event) {
        tx.update(server.db.payments.doc(id), { checkAt: null });
      }
    });
  }
  return answered;
};

/** Comes before cancelling a live payment, which may be paid without our knowing. */
export const reconcileLive = async (
  server: Server,
  livePaymentId: string | null,
): Promise<void> => {
  if (livePaymentId) {
    await reconcile(server, await readPayment(server, livePaymentId));
  }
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
const scheduleNextCheck = (server: Server, known: Payment): Promise<void> =>
  changePayment(server, known, async (tx, payment) => {
    if (payment.checkAt) {
      const now = server.now();
      const wait = Math.min((now - Date.parse(payment.createdAt)) / 4, HOUR);
      const end = payment.status === 'pending' ? deadlineOf(payment) : Infinity;
      tx.update(server.db.payments.doc(payment.id), {
        checkAt: instant(Math.min(now + wait, end)),
      });
    }
  });

export const reconcilePayments: SweepStep = sweep =>
  visitDue(
    sweep,
    { among: sweep.db.payments, field: 'checkAt', upTo: instant(sweep.now()) },
    async id => {
      const payment = await readPayment(sweep, id);
      const answered = await reconcile(sweep, payment);
      await scheduleNextCheck(sweep, payment);
      return answered ? 'paymentsChecked' : 'paymentsUnanswered';
    },
  );

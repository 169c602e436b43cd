import { instant } from '../../../domain/calendar';
import { askAdapter } from '../core/askAdapter';
import type { Server } from '../core/server';
import type { Transaction } from '../core/transaction';

export const askToCancel = (
  server: Server,
  paymentId: string,
): Promise<unknown> =>
  askAdapter(server, 'payments', gateway => gateway.cancelPayment(paymentId));

/**
 * The payment stays on the sweep's list until the gateway confirms, since it
 * may have been paid a moment before.
 */
export const closeAtGateway = (
  server: Server,
  tx: Transaction,
  paymentId: string,
): void => {
  tx.update(server.db.payments.doc(paymentId), {
    checkAt: instant(server.now()),
  });
  tx.afterCommit(() => askToCancel(server, paymentId));
};

/** Ends a live payment early, if there is one. */
export const cancelPayment = (
  server: Server,
  tx: Transaction,
  livePaymentId: string | null,
): void => {
  if (livePaymentId) {
    tx.update(server.db.payments.doc(livePaymentId), {
      status: 'expired',
      cancelled: true,
    });
    closeAtGateway(server, tx, livePaymentId);
  }
};

import { instant } from '../../../domain/calendar';
import { askAdapter } from '../core/askAdapter';
import type { Server } from '../core/server';
import type { Transaction } from '../core/transaction';

export const cancelAtGateway = (
  server: Server,
  paymentId: string,
): Promise<unknown> =>
  askAdapter(server, 'payments', gateway => gateway.cancelPayment(paymentId));

/**
 * Closes a live payment, if there is one. It stays on the sweep's list until
 * the gateway confirms, since it may have been paid a moment before.
 */
export const cancelPayment = (
  server: Server,
  tx: Transaction,
  livePaymentId: string | null,
): void => {
  if (livePaymentId) {
    tx.update(server.db.payments.doc(livePaymentId), {
      status: 'expired',
      cancelled: true,
      checkAt: instant(server.now()),
    });
    tx.afterCommit(() => cancelAtGateway(server, livePaymentId));
  }
};

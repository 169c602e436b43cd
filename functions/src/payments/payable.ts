import type { BillOrOrder } from '../../../domain/actions/api';
import type { Reason } from '../../../domain/reasons';
import type { ReviewCause } from '../../../domain/records';
import { billPayable } from '../billing/billPayable';
import { found } from '../core/refusal';
import type { Server } from '../core/server';
import type { Transaction } from '../core/transaction';
import { orderPayable } from '../orders/orderPayable';
import type { PaidFor } from './newPayment';

/** A bill or an order, as seen by a payment within one transaction. */
export interface Payable extends PaidFor {
  livePaymentId: string | null;
  /** No payment for it may stay open past this time. */
  notAfter: number | null;
  /** Why it cannot be paid at all. */
  closedBecause: Reason | null;
  /** False when the live payment may go on, but no other may start. */
  takesNewPayment: boolean;
  /** Why money that has arrived cannot pay for it. */
  obstacle(): Promise<ReviewCause | null>;
  awaitPayment(paymentId: string): void;
  /** Its live payment has ended without paying it. */
  release(): void;
  markPaid(paymentId: string): Promise<void>;
}

export const loadPayable = async (
  server: Server,
  tx: Transaction,
  { billId, orderId }: BillOrOrder,
): Promise<Payable> => {
  const { db } = server;
  if (billId) {
    return billPayable(
      server,
      tx,
      found(await tx.get(db.bills.doc(billId)), 'billId'),
    );
  }
  const order = orderId ? await tx.get(db.orders.doc(orderId)) : undefined;
  return orderPayable(server, tx, found(order, 'orderId'));
};

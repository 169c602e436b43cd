import { instant } from '../../../domain/calendar';
import type { Bill } from '../../../domain/records';
import { liftSuspensionIfSettled } from '../accounts/suspension';
import type { Server } from '../core/server';
import type { Transaction } from '../core/transaction';
import type { Payable } from '../payments/payable';
import { catchUpBill } from './reminders';

const CLOSED = {
  paid: { reason: 'already-paid', cause: 'already_paid' },
  void: { reason: 'bill-void', cause: 'bill_void' },
} as const;

/** Paying and voiding both end the reminders, and may end a suspension. */
export const closeBill = (
  server: Server,
  tx: Transaction,
  bill: Bill,
  fields: Pick<Bill, 'status' | 'paymentId' | 'paidAt'>,
): Promise<void> => {
  tx.update(server.db.bills.doc(bill.id), { ...fields, checkOn: null });
  return liftSuspensionIfSettled(server, tx, bill.customerId, bill.id);
};

export const billPayable = (
  server: Server,
  tx: Transaction,
  bill: Bill,
): Payable => {
  const closed =
    bill.status === 'paid' || bill.status === 'void'
      ? CLOSED[bill.status]
      : null;
  return {
    customerId: bill.customerId,
    billId: bill.id,
    orderId: null,
    purpose: { type: 'bill', period: bill.period },
    amountIDR: bill.totalIDR,
    livePaymentId: bill.status === 'pending' ? bill.paymentId : null,
    notAfter: null,
    closedBecause: closed?.reason ?? null,
    takesNewPayment: true,
    obstacle: async () => closed?.cause ?? null,
    awaitPayment: paymentId =>
      tx.update(server.db.bills.doc(bill.id), {
        status: 'pending',
        paymentId,
        checkOn: null,
      }),
    release: () => catchUpBill(server, tx, bill),
    markPaid: paymentId =>
      closeBill(server, tx, bill, {
        status: 'paid',
        paymentId,
        paidAt: instant(server.now()),
      }),
  };
};

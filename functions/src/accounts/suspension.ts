import { OWED_STATUSES } from '../../../domain/bills';
import { instant } from '../../../domain/calendar';
import type { Subscription } from '../../../domain/records';
import { refusal } from '../core/refusal';
import type { Server } from '../core/server';
import type { Transaction } from '../core/transaction';
import { closeOpenOrders } from '../orders/openOrders';
import { loadAccount, loadSubscription, type Account } from './account';
import { addNetworkTask, withdrawNetworkTasks } from './networkTasks';

/** A bill with a pending payment is not paid, so it counts. */
const owesPastDue = async (
  { db, today }: Server,
  tx: Transaction,
  customerId: string,
  exceptBillId?: string,
): Promise<boolean> => {
  const owed = await tx.list(
    db.bills
      .where('customerId', '==', customerId)
      .where('status', 'in', OWED_STATUSES),
  );
  return owed.some(bill => bill.id !== exceptBillId && bill.dueDate < today());
};

/** Suspends or terminates, on the customer and the subscription together. */
export const stopService = async (
  server: Server,
  tx: Transaction,
  customerId: string,
  fields: Pick<Subscription, 'status' | 'suspensionReason'> &
    Partial<Subscription>,
): Promise<void> => {
  const { db } = server;
  if (
    fields.suspensionReason === 'non_payment' &&
    !(await owesPastDue(server, tx, customerId))
  ) {
    throw refusal('nothing-overdue', {
      message: 'No bill of this subscriber is past its due date and owed',
    });
  }
  tx.update(db.customers.doc(customerId), { status: 'suspended' });
  tx.update(db.subscriptions.doc(customerId), {
    ...fields,
    reconnectingSince: null,
  });
  const forGood = fields.status === 'terminated';
  await withdrawNetworkTasks(server, tx, customerId, ({ type }) =>
    forGood ? type !== 'end_addon' : type === 'reconnect',
  );
  if (forGood) {
    await closeOpenOrders(server, tx, customerId);
  }
};

export const restoreService = (
  server: Server,
  tx: Transaction,
  { customer }: Account,
): void => {
  const { db, now } = server;
  tx.update(db.customers.doc(customer.id), {
    status: customer.activatedAt ? 'active' : 'pending_activation',
  });
  tx.update(db.subscriptions.doc(customer.id), {
    status: 'active',
    suspensionReason: null,
    reconnectingSince: instant(now()),
  });
  addNetworkTask(server, tx, customer.id, 'reconnect', null);
};

/** Runs in the transaction that pays or voids `settledBillId`. */
export const liftSuspensionIfSettled = async (
  server: Server,
  tx: Transaction,
  customerId: string,
  settledBillId: string,
): Promise<void> => {
  const { suspensionReason } = await loadSubscription(server, tx, customerId);
  if (
    suspensionReason === 'non_payment' &&
    !(await owesPastDue(server, tx, customerId, settledBillId))
  ) {
    restoreService(server, tx, await loadAccount(server, tx, customerId));
  }
};

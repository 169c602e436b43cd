import type { Server } from '../core/server';
import type { Transaction } from '../core/transaction';

/** Phones, callbacks and the sweep meet on one subscriber's money, so they queue. */
export const transactFor = <T>(
  { db, transact }: Server,
  customerId: string,
  work: (tx: Transaction) => Promise<T>,
): Promise<T> => transact(work, { queueOn: db.subscriptions.doc(customerId) });

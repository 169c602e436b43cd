import type { Customer, Subscription } from '../../../domain/records';
import { found, refusal } from '../core/refusal';
import type { Server } from '../core/server';
import type { Transaction } from '../core/transaction';

export interface Account {
  customer: Customer;
  subscription: Subscription;
}

export const loadSubscription = async (
  { db }: Server,
  tx: Transaction,
  customerId: string,
): Promise<Subscription> =>
  found(await tx.get(db.subscriptions.doc(customerId)), 'customerId');

export const loadAccount = async (
  server: Server,
  tx: Transaction,
  customerId: string,
): Promise<Account> => ({
  subscription: await loadSubscription(server, tx, customerId),
  customer: found(
    await tx.get(server.db.customers.doc(customerId)),
    'customerId',
  ),
});

export const requireNotTerminated = ({ subscription }: Account): void => {
  if (subscription.status === 'terminated') {
    throw refusal('conflict', {
      field: 'customerId',
      message: 'The subscription is terminated; add the subscriber anew',
    });
  }
};

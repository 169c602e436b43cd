import type { Payment } from '../../../domain/records';
import { found } from '../core/refusal';
import type { Server } from '../core/server';
import { read, type Transaction } from '../core/transaction';
import { transactFor } from './transactFor';

/** It never reached the subscriber, so it is left open for a retry to take up. */
export const failedToOpen = ({ status, providerRef }: Payment): boolean =>
  status === 'failed' && !providerRef;

export const readPayment = async (
  { db }: Server,
  id: string,
): Promise<Payment> => found(await read(db.payments.doc(id)), 'paymentId');

/** `change` sees the payment afresh, since it may have moved on meanwhile. */
export const changePayment = <T>(
  server: Server,
  { id, customerId }: Payment,
  change: (tx: Transaction, payment: Payment) => Promise<T>,
): Promise<T> =>
  transactFor(server, customerId, async tx =>
    change(tx, found(await tx.get(server.db.payments.doc(id)), 'paymentId')),
  );

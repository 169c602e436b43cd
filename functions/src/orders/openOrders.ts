import type { Query } from 'firebase-admin/firestore';
import { isOffered } from '../../../domain/addOns';
import type { Order, Package } from '../../../domain/records';
import type { Server } from '../core/server';
import type { Transaction } from '../core/transaction';
import { cancelPayment } from '../payments/cancel';

export const openOrdersOf = (
  { db }: Server,
  customerId: string,
): Query<Order> =>
  db.orders
    .where('customerId', '==', customerId)
    .where('status', '==', 'awaiting_payment');

export const fitsPackage = (order: Order, plan: Package): boolean =>
  order.type === 'upgrade'
    ? order.fromPackageId === plan.id
    : isOffered(order.item, plan);

export const closeOrder = (
  server: Server,
  tx: Transaction,
  order: Order,
): void => {
  cancelPayment(server, tx, order.paymentId);
  tx.update(server.db.orders.doc(order.id), {
    status: 'failed',
    paymentId: null,
    checkOn: null,
  });
};

export const closeOpenOrders = async (
  server: Server,
  tx: Transaction,
  customerId: string,
  which: (order: Order) => boolean = () => true,
): Promise<void> =>
  (await tx.list(openOrdersOf(server, customerId)))
    .filter(which)
    .forEach(order => closeOrder(server, tx, order));

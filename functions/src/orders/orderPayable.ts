import { addOnFields, withPurchase } from '../../../domain/addOns';
import { addDays, startOfDay, type Day } from '../../../domain/calendar';
import { periodAround } from '../../../domain/periods';
import type { Order, Subscription } from '../../../domain/records';
import { loadSubscription } from '../accounts/account';
import { switchAddOn } from '../accounts/networkTasks';
import type { Server } from '../core/server';
import type { Transaction } from '../core/transaction';
import type { Payable } from '../payments/payable';
import { fitsPackage } from './openOrders';
import { switchPackage } from './switchPackage';

const CLOSED_BECAUSE = {
  awaiting_payment: null,
  paid: 'already-paid',
  applied: 'already-paid',
  failed: 'order-closed',
} as const;

/** Whether the order still buys what it was priced for. */
const stillFits = (
  order: Order,
  subscription: Subscription,
  today: Day,
): boolean =>
  order.status === 'awaiting_payment' &&
  subscription.status !== 'terminated' &&
  fitsPackage(order, subscription.package) &&
  (order.type !== 'upgrade' ||
    order.periodEnd === periodAround(today, subscription.renewalDay).end);

const fulfil = async (
  server: Server,
  tx: Transaction,
  order: Order,
): Promise<void> => {
  if (order.type === 'upgrade') {
    return switchPackage(server, tx, order.customerId, order.item, order.id);
  }
  const { id, addOns } = await loadSubscription(server, tx, order.customerId);
  const owned = withPurchase(addOns, order.item, order.id, server.now());
  tx.update(server.db.subscriptions.doc(id), addOnFields(owned));
  // An extension changes nothing on the network.
  if (owned.length > addOns.length) {
    await switchAddOn(server, tx, id, 'start_addon', order.item);
  }
};

export const orderPayable = (
  server: Server,
  tx: Transaction,
  order: Order,
): Payable => {
  const ref = server.db.orders.doc(order.id);
  return {
    customerId: order.customerId,
    billId: null,
    orderId: order.id,
    purpose: { type: order.type, name: order.item.name },
    amountIDR: order.amountIDR,
    livePaymentId: order.status === 'awaiting_payment' ? order.paymentId : null,
    notAfter:
      order.type === 'upgrade' ? startOfDay(addDays(order.periodEnd, 1)) : null,
    closedBecause: CLOSED_BECAUSE[order.status],
    takesNewPayment: order.pricedOn === server.today(),
    obstacle: async () => {
      const subscription = await loadSubscription(server, tx, order.customerId);
      return stillFits(order, subscription, server.today())
        ? null
        : 'order_unfit';
    },
    awaitPayment: paymentId => tx.update(ref, { paymentId, checkOn: null }),
    release: () =>
      tx.update(ref, { paymentId: null, checkOn: addDays(order.pricedOn, 1) }),
    markPaid: paymentId => {
      tx.update(ref, { status: 'applied', paymentId, checkOn: null });
      return fulfil(server, tx, order);
    },
  };
};

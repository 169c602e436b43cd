import { isOffered } from '../../../domain/addOns';
import { addDays, HOUR, instant, type Day } from '../../../domain/calendar';
import { limits } from '../../../domain/limits';
import { periodAround } from '../../../domain/periods';
import type { Order, Package } from '../../../domain/records';
import { quoteUpgrade } from '../../../domain/upgrades';
import { loadSubscription } from '../accounts/account';
import { issueDueBills, packageInForce } from '../billing/issue';
import type { Handler } from '../core/handlers';
import { stableId } from '../core/ids';
import { spend, type Rate } from '../core/rateLimit';
import { found, owned, refusal } from '../core/refusal';
import type { Server } from '../core/server';
import { list, read, type Transaction } from '../core/transaction';
import { reconcileLive } from '../payments/reconcile';
import { transactFor } from '../payments/transactFor';
import { readPackages } from './catalogue';
import { closeOpenOrders, closeOrder, openOrdersOf } from './openOrders';

const ordersCreated: Rate = {
  name: 'ordersCreated',
  max: limits.perSubscriber.ordersPerHour,
  per: HOUR,
};

export const quoteUpgrades: Handler<'quoteUpgrades'> = async call => {
  const [stored, packages] = await Promise.all([
    read(call.db.subscriptions.doc(call.customer.id)),
    readPackages(call),
  ]);
  const subscription = found(stored, 'customerId');
  const today = call.today();
  const current = packageInForce(subscription, packages, today);
  return {
    quotes: packages.flatMap(target => {
      const quote = quoteUpgrade(
        current,
        target,
        subscription.renewalDay,
        today,
      );
      return quote ? [{ ...quote, package: target }] : [];
    }),
  };
};

const isUpgrade = ({ type }: Order): boolean => type === 'upgrade';

const priceUpgrade = (
  current: Package,
  item: Package,
  renewalDay: number,
  today: Day,
) => {
  const quote = quoteUpgrade(current, item, renewalDay, today);
  if (!quote) {
    throw refusal('not-offered', { field: 'refId' });
  }
  return {
    type: 'upgrade' as const,
    item,
    amountIDR: quote.amountIDR,
    fromPackageId: current.id,
    periodEnd: periodAround(today, renewalDay).end,
  };
};

const priceAddOn = async (
  { db }: Server,
  tx: Transaction,
  current: Package,
  addOnId: string,
) => {
  const item = found(await tx.get(db.addOns.doc(addOnId)), 'refId');
  if (!isOffered(item, current)) {
    throw refusal('not-offered', { field: 'refId' });
  }
  return { type: 'addon' as const, item, amountIDR: item.priceIDR };
};

export const createOrder: Handler<'createOrder'> = async (
  call,
  { type, refId, requestId },
) => {
  const customerId = call.customer.id;
  const ref = call.db.orders.doc(stableId(customerId, requestId, type, refId));
  const [packages] = await Promise.all([
    readPackages(call),
    spend(call, ordersCreated, customerId),
  ]);
  if (type === 'upgrade') {
    const open = (await list(openOrdersOf(call, customerId))).find(isUpgrade);
    await reconcileLive(call, open?.paymentId ?? null);
  }
  await transactFor(call, customerId, async tx => {
    const subscription = await loadSubscription(call, tx, customerId);
    if (await tx.get(ref)) {
      return;
    }
    const today = call.today();
    const current = packageInForce(subscription, packages, today);
    // Left to the sweep, a due bill would take the new price on top of this order.
    issueDueBills(call, tx, subscription, packages);
    const priced =
      type === 'addon'
        ? await priceAddOn(call, tx, current, refId)
        : priceUpgrade(
            current,
            found(
              packages.find(({ id }) => id === refId),
              'refId',
            ),
            subscription.renewalDay,
            today,
          );
    if (type === 'upgrade') {
      await closeOpenOrders(call, tx, customerId, isUpgrade);
    }
    tx.create(ref, {
      ...priced,
      id: ref.id,
      customerId,
      refId,
      billId: null,
      status: 'awaiting_payment',
      paymentId: null,
      pricedOn: today,
      checkOn: addDays(today, 1),
      createdAt: instant(call.now()),
    });
  });
  return { orderId: ref.id };
};

export const cancelOrder: Handler<'cancelOrder'> = async (
  call,
  { orderId },
) => {
  const customerId = call.customer.id;
  const ref = call.db.orders.doc(orderId);
  const { paymentId } = owned(await read(ref), customerId, 'orderId');
  await reconcileLive(call, paymentId);
  await transactFor(call, customerId, async tx => {
    const order = found(await tx.get(ref), 'orderId');
    if (order.status === 'awaiting_payment') {
      closeOrder(call, tx, order);
    } else if (order.status !== 'failed') {
      throw refusal('already-paid');
    }
  });
};

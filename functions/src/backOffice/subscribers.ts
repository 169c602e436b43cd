import {
  addDays,
  dayInMonth,
  monthOf,
  type Day,
} from '../../../domain/calendar';
import type { Subscription } from '../../../domain/records';
import { loadAccount, requireNotTerminated } from '../accounts/account';
import { linkRouter } from '../accounts/linkRouter';
import { enrolSubscriber, firstBilling } from '../accounts/newSubscriber';
import { customerNoRef, phoneRef, requireFree } from '../accounts/numbers';
import { startDateProblem } from '../accounts/startDate';
import type { Handler } from '../core/handlers';
import { stableId } from '../core/ids';
import { found, invalid } from '../core/refusal';
import type { Server } from '../core/server';
import { read, type Transaction } from '../core/transaction';
import { switchPackage } from '../orders/switchPackage';
import { transactFor } from '../payments/transactFor';

const requireLikelyStart = ({ today }: Server, startDate: Day): void => {
  const problem = startDateProblem(startDate, today());
  if (problem) {
    throw invalid('startDate', `it ${problem}`);
  }
};

export const addSubscriber: Handler<'addSubscriber'> = (
  call,
  { packageId, requestId, ...details },
) =>
  call.transact(async tx => {
    const { db } = call;
    requireLikelyStart(call, details.startDate);
    const customerId = stableId(details.phone, requestId);
    const customerNo =
      (await tx.get(db.customers.doc(customerId)))?.customerNo ??
      (await enrolSubscriber(call, tx, {
        ...details,
        id: customerId,
        plan: found(await tx.get(db.packages.doc(packageId)), 'packageId'),
        billFrom: call.today(),
      }));
    return { customerId, customerNo };
  });

/** The next bill's date once the start or the renewal day has been corrected. */
const nextBillDateOf = async (
  server: Server,
  tx: Transaction,
  { customerId, startDate, renewalDay, nextBillDate: planned }: Subscription,
): Promise<Day | null> => {
  if (planned === null) {
    return null;
  }
  const [bill] = await tx.list(
    server.db.bills.where('customerId', '==', customerId).limit(1),
  );
  if (bill) {
    // Within the same month, so that every month keeps exactly one bill.
    return dayInMonth(monthOf(planned), renewalDay);
  }
  // A first bill never moves into a period that the old system has billed.
  const today = server.today();
  const earliest = planned <= today ? planned : addDays(today, 1);
  const billFrom = startDate >= today ? startDate : earliest;
  return firstBilling({ startDate, renewalDay, billFrom }).nextBillDate;
};

export const updateSubscriber: Handler<'updateSubscriber'> = (call, change) =>
  transactFor(call, change.customerId, async tx => {
    const { db } = call;
    const { customerId, packageId, routerSerial } = change;
    const { customer, subscription } = await loadAccount(call, tx, customerId);
    const { name = customer.name, customerNo = customer.customerNo } = change;
    const [from, to] = [
      customerNoRef(call, customer.customerNo),
      customerNoRef(call, customerNo),
    ];
    if (!to.isEqual(from)) {
      await requireFree(tx, to, 'customerNo');
      tx.delete(from);
      tx.create(to, { customerId });
    }
    tx.update(db.customers.doc(customerId), { name, customerNo });

    const {
      startDate = subscription.startDate,
      renewalDay = subscription.renewalDay,
    } = change;
    if (
      startDate !== subscription.startDate ||
      renewalDay !== subscription.renewalDay
    ) {
      requireLikelyStart(call, startDate);
      const dates = { startDate, renewalDay };
      tx.update(db.subscriptions.doc(customerId), {
        ...dates,
        nextBillDate: await nextBillDateOf(call, tx, {
          ...subscription,
          ...dates,
        }),
      });
    }
    if (packageId && packageId !== subscription.packageId) {
      requireNotTerminated({ customer, subscription });
      const plan = found(await tx.get(db.packages.doc(packageId)), 'packageId');
      await switchPackage(call, tx, customerId, plan);
    }
    if (routerSerial) {
      requireNotTerminated({ customer, subscription });
    }
    if (routerSerial !== undefined) {
      await linkRouter(call, tx, customerId, routerSerial);
    }
  });

export const getSubscriber: Handler<'getSubscriber'> = async (call, by) => {
  const { db } = call;
  const [field = ''] = Object.keys(by);
  const { customerId } =
    'customerId' in by
      ? by
      : found(
          await read(
            'phone' in by
              ? phoneRef(call, by.phone)
              : customerNoRef(call, by.customerNo),
          ),
          field,
        );
  const [customer, subscription, router] = await Promise.all([
    read(db.customers.doc(customerId)),
    read(db.subscriptions.doc(customerId)),
    read(db.routers.doc(customerId)),
  ]);
  return {
    customer: found(customer, field),
    subscription: found(subscription, field),
    routerSerial: router?.serial ?? null,
  };
};

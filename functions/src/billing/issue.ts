import { draftBill } from '../../../domain/bills';
import type { Day } from '../../../domain/calendar';
import { periodAround } from '../../../domain/periods';
import type { Package, Subscription } from '../../../domain/records';
import { subscriptionSchema } from '../../../domain/records/subscription';
import type { Server } from '../core/server';
import type { Transaction } from '../core/transaction';
import { readPackages } from '../orders/catalogue';
import { changeDue, type SweepStep } from '../sweep/steps';
import { createBillNotice } from './billNotices';

const isDue = (billDate: Day | null, today: Day): billDate is Day =>
  billDate !== null && billDate <= today;

/** The package as this period bills it: a due bill takes the catalogue's price. */
export const packageInForce = (
  subscription: Subscription,
  packages: Package[],
  today: Day,
): Package =>
  (isDue(subscription.nextBillDate, today) &&
    packages.find(({ id }) => id === subscription.packageId)) ||
  subscription.package;

/** Issues every period that has started, and says how many that was. */
export const issueDueBills = (
  server: Server,
  tx: Transaction,
  subscription: Subscription,
  packages: Package[],
): number => {
  const today = server.today();
  const plan = packageInForce(subscription, packages, today);
  let { nextBillDate } = subscription;
  let issued = 0;
  while (subscription.status !== 'terminated' && isDue(nextBillDate, today)) {
    const bill = draftBill(
      { ...subscription, package: plan },
      nextBillDate,
      today,
    );
    tx.create(server.db.bills.doc(bill.id), bill);
    createBillNotice(server, tx, bill, 'bill_issued');
    nextBillDate = periodAround(
      nextBillDate,
      subscription.renewalDay,
    ).nextStart;
    issued += 1;
  }
  if (issued > 0) {
    tx.update(server.db.subscriptions.doc(subscription.id), {
      nextBillDate,
      package: plan,
    });
  }
  return issued;
};

export const issueBills: SweepStep = sweep => {
  let packages: Promise<Package[]> | undefined;
  // Read only once a bill is due. A failed read must not fail every later bill.
  const catalogue = () =>
    (packages ??= readPackages(sweep).catch((error: unknown) => {
      packages = undefined;
      throw error;
    }));
  return changeDue(
    sweep,
    {
      among: sweep.db.subscriptions,
      field: 'nextBillDate',
      upTo: sweep.today(),
    },
    async (tx, stored) => {
      // A damaged record must fail here, and not become a wrong bill.
      const subscription = subscriptionSchema.parse(stored);
      const issued = issueDueBills(sweep, tx, subscription, await catalogue());
      return Array<string>(issued).fill('billsIssued');
    },
  );
};

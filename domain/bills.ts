import { addDays, monthOf, type Day } from './calendar';
import { splitTax } from './money';
import { periodAround } from './periods';
import type { Bill, BillStage, BillStatus, Subscription } from './records';
import { settings } from './settings';

export const OWED_STATUSES: BillStatus[] = ['unpaid', 'pending', 'overdue'];

export const isOwed = (bill: Bill): boolean =>
  OWED_STATUSES.includes(bill.status);

type BillDates = Pick<Bill, 'issueDate' | 'dueDate'>;

/** The status of an owed bill that has no live payment. */
export const openStatus = (bill: BillDates, today: Day): BillStatus =>
  today > bill.dueDate ? 'overdue' : 'unpaid';

/** Right at midnight, also for a cached bill that the sweep has not reached. */
export const billStatusOn = (bill: Bill, today: Day): BillStatus =>
  bill.status === 'unpaid' ? openStatus(bill, today) : bill.status;

const reminderDay = ({ issueDate, dueDate }: BillDates): Day => {
  const day = addDays(dueDate, -settings.billing.remindDaysBefore);
  return day > issueDate ? day : dueDate;
};

/** The only stage that is worth telling on this day. */
export const stageOn = (bill: BillDates, today: Day): BillStage => {
  if (today >= bill.dueDate) {
    return 'bill_due';
  }
  return today >= reminderDay(bill) ? 'bill_due_soon' : 'bill_issued';
};

const STAGES: BillStage[] = ['bill_issued', 'bill_due_soon', 'bill_due'];

export const isLaterStage = (stage: BillStage, than: BillStage): boolean =>
  STAGES.indexOf(stage) > STAGES.indexOf(than);

/** The next day on which an unpaid bill gets a reminder or turns overdue. */
export const nextCheckDay = (bill: BillDates, today: Day): Day | null =>
  [reminderDay(bill), bill.dueDate, addDays(bill.dueDate, 1)].find(
    day => day > today,
  ) ?? null;

export const draftBill = (
  subscription: Subscription,
  periodStart: Day,
  today: Day,
): Bill => {
  const { customerId, renewalDay, package: plan } = subscription;
  const { taxPercent, daysToPay } = settings.billing;
  const period = monthOf(periodStart);
  const dates = { issueDate: today, dueDate: addDays(today, daysToPay) };
  const { subtotalIDR, taxIDR } = splitTax(plan.monthlyPriceIDR, taxPercent);
  return {
    id: `${customerId}_${period}`,
    customerId,
    period,
    periodStart,
    periodEnd: periodAround(periodStart, renewalDay).end,
    ...dates,
    items: [
      { label: `${plan.name} ${plan.speedMbps} Mbps`, amountIDR: subtotalIDR },
    ],
    subtotalIDR,
    taxPercent,
    taxIDR,
    totalIDR: plan.monthlyPriceIDR,
    status: 'unpaid',
    paymentId: null,
    paidAt: null,
    noticeStage: 'bill_issued',
    checkOn: nextCheckDay(dates, today),
  };
};

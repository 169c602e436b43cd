import { activeAddOns } from './addOns';
import { addDays, dayNumber, daysInMonth, monthOf, type Day } from './calendar';
import type { Subscription, UsageDay } from './records';

type QuotaLevel = 0 | 80 | 100;

const DAYS_FOR_FORECAST = 7;

// Sums run in whole megabytes, so that 0.1 + 0.2 cannot tip a warning.
const toMB = (gigabytes: number): number => Math.round(gigabytes * 1000);

interface UsageTotals {
  downloadGB: number;
  uploadGB: number;
  totalGB: number;
}

export const sumUsage = (days: UsageDay[]): UsageTotals => {
  const down = days.reduce((sum, day) => sum + toMB(day.downloadGB), 0);
  const up = days.reduce((sum, day) => sum + toMB(day.uploadGB), 0);
  return {
    downloadGB: down / 1000,
    uploadGB: up / 1000,
    totalGB: (down + up) / 1000,
  };
};

/** The package's quota plus valid add-ons. Null is unlimited. */
export const quotaOf = (
  { package: plan, addOns }: Subscription,
  now: number,
): number | null =>
  plan.quotaGB === null
    ? null
    : activeAddOns(addOns, now).reduce(
        (sum, { addOn }) => sum + (addOn.quotaGB ?? 0),
        plan.quotaGB,
      );

/** Rounded down, so that 99.6 is not 100. */
export const percentUsed = (totalGB: number, quotaGB: number): number =>
  Math.floor((toMB(totalGB) * 100) / toMB(quotaGB));

export const quotaLevel = (
  days: UsageDay[],
  quotaGB: number | null,
): QuotaLevel => {
  const percent = quotaGB ? percentUsed(sumUsage(days).totalGB, quotaGB) : 0;
  if (percent >= 100) {
    return 100;
  }
  return percent >= 80 ? 80 : 0;
};

const totalMB = (days: UsageDay[]): number => toMB(sumUsage(days).totalGB);

type Forecast = { lasts: true } | { lasts: false; runsOutOn: Day };

/**
 * Whether the quota lasts the month at the pace so far. Null with less than a
 * week of data, and for a month that is over.
 */
export const forecastQuota = (
  days: UsageDay[],
  quotaGB: number,
  today: Day,
): Forecast | null => {
  const last = days.at(-1);
  if (
    !last ||
    days.length < DAYS_FOR_FORECAST ||
    monthOf(last.date) !== monthOf(today)
  ) {
    return null;
  }
  const leftMB = toMB(quotaGB) - totalMB(days);
  if (leftMB <= 0) {
    return { lasts: false, runsOutOn: today };
  }
  // Today is still filling up: it sets no pace, and its rest is yet to come.
  const wholeDays = days.filter(day => day.date !== today);
  const perDay = totalMB(wholeDays) / wholeDays.length;
  const restOfToday =
    last.date === today ? Math.max(0, perDay - totalMB([last])) : 0;
  const daysToGo = daysInMonth(monthOf(today)) - dayNumber(last.date);
  if (restOfToday + perDay * daysToGo <= leftMB) {
    return { lasts: true };
  }
  const daysCovered = Math.ceil((leftMB - restOfToday) / perDay);
  const runsOutOn = addDays(last.date, daysCovered);
  return { lasts: false, runsOutOn: runsOutOn > today ? runsOutOn : today };
};

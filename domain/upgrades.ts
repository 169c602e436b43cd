import { daysBetween, type Day } from './calendar';
import { periodAround } from './periods';
import type { Package } from './records';

interface UpgradeQuote {
  packageId: string;
  amountIDR: number;
  monthlyDifferenceIDR: number;
  remainingDays: number;
  daysInPeriod: number;
}

/** Rounded up to 100, with a single division so that no fraction creeps in. */
export const prorate = (
  differenceIDR: number,
  remainingDays: number,
  daysInPeriod: number,
): number =>
  Math.ceil((differenceIDR * remainingDays) / (daysInPeriod * 100)) * 100;

/** Null unless `target` is an upgrade. Today counts as a remaining day. */
export const quoteUpgrade = (
  current: Package,
  target: Package,
  renewalDay: number,
  today: Day,
): UpgradeQuote | null => {
  const monthlyDifferenceIDR = target.monthlyPriceIDR - current.monthlyPriceIDR;
  if (target.tier <= current.tier || monthlyDifferenceIDR <= 0) {
    return null;
  }
  const { start, nextStart } = periodAround(today, renewalDay);
  const remainingDays = daysBetween(today, nextStart);
  const daysInPeriod = daysBetween(start, nextStart);
  return {
    packageId: target.id,
    amountIDR: prorate(monthlyDifferenceIDR, remainingDays, daysInPeriod),
    monthlyDifferenceIDR,
    remainingDays,
    daysInPeriod,
  };
};

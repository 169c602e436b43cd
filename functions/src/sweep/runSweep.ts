import * as logger from 'firebase-functions/logger';
import { SECOND } from '../../../domain/calendar';
import { issueBills } from '../billing/issue';
import { remindOfBills } from '../billing/reminders';
import type { Server } from '../core/server';
import { deliverNotices } from '../notifications/deliver';
import { endAddOns, lapseOrders } from '../orders/expiry';
import { reconcilePayments } from '../payments/reconcile';
import { discardPhotos } from '../tickets/photos';
import { announceRouters } from '../wifi/announcements';
import { failLateJobs } from '../wifi/jobs';
import type { SweepStep } from './steps';

export const SWEEP_TIMEOUT_SECONDS = 540;

export interface SweepBudget {
  milliseconds: number;
  recordsPerSecond: number;
}

const BUDGET: SweepBudget = {
  milliseconds: (SWEEP_TIMEOUT_SECONDS - 60) * SECOND,
  // Firestore takes 500 writes a second to a new collection, or to one with an
  // index on a rising time. The rest is left for the subscribers' own writes.
  recordsPerSecond: 400,
};

/**
 * In order, each with the part of the budget by which it must stop, so that a
 * slow gateway cannot starve the bills, nor the bills their deliveries.
 * Payments come first: a lost webhook is healed before anyone is reminded.
 */
const STEPS: [step: SweepStep, stopBy: number][] = [
  [reconcilePayments, 0.2],
  [issueBills, 0.6],
  [remindOfBills, 0.7],
  [lapseOrders, 0.75],
  [endAddOns, 0.75],
  [failLateJobs, 0.75],
  [announceRouters, 0.75],
  [discardPhotos, 0.75],
  [deliverNotices, 1],
];

interface SweepReport {
  counts: Record<string, number>;
  /** False when time ran out; the next run carries on. */
  finished: boolean;
}

export const runSweep = async (
  server: Server,
  budget: Partial<SweepBudget> = {},
): Promise<SweepReport> => {
  const { milliseconds, recordsPerSecond } = { ...BUDGET, ...budget };
  const startedAt = performance.now();
  const report: SweepReport = { counts: {}, finished: true };
  const count = (outcome: string) => {
    report.counts[outcome] = (report.counts[outcome] ?? 0) + 1;
  };
  for (const [step, stopBy] of STEPS) {
    const hasTime = () => {
      const inTime = performance.now() - startedAt < milliseconds * stopBy;
      report.finished &&= inTime;
      return inTime;
    };
    try {
      await step({ ...server, recordsPerSecond, hasTime, count });
    } catch (error) {
      count('failed');
      logger.error(`The sweep's step ${step.name} failed`, error);
    }
  }
  return report;
};

/** Nobody waits for a scheduled run, so its report goes to the log. */
export const runScheduledSweep = async (server: Server): Promise<void> => {
  const { counts, finished } = await runSweep(server);
  logger.info('Sweep', { ...counts, finished });
};

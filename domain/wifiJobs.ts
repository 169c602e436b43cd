import type { WifiJob } from './records';

export const UNFINISHED_STATUSES: WifiJob['status'][] = ['queued', 'applying'];

const isUnfinished = (job: WifiJob): boolean =>
  UNFINISHED_STATUSES.includes(job.status);

export const isRunning = (job: WifiJob, now: number): boolean =>
  isUnfinished(job) && now < Date.parse(job.deadline);

/** Past its deadline a job counts as failed, whether or not that is stored yet. */
export const jobAsOf = (job: WifiJob, now: number): WifiJob =>
  isUnfinished(job) && !isRunning(job, now)
    ? { ...job, status: 'failed', error: 'timeout' }
    : job;

/** The router may yet report a result, also after we stopped waiting. */
export const awaitsResult = (job: WifiJob): boolean =>
  isUnfinished(job) || job.error === 'timeout';

import type { WifiJob } from './records';

const isUnfinished = (job: WifiJob): boolean =>
  job.status === 'queued' || job.status === 'applying';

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

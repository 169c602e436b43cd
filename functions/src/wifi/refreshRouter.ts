import { instant, MINUTE } from '../../../domain/calendar';
import { limits } from '../../../domain/limits';
import type { Router, WifiJob } from '../../../domain/records';
import { awaitsResult, jobAsOf } from '../../../domain/wifiJobs';
import { askAdapter } from '../core/askAdapter';
import type { Handler } from '../core/handlers';
import { spend, type Rate } from '../core/rateLimit';
import { refusal } from '../core/refusal';
import type { Server } from '../core/server';
import { read, type Transaction } from '../core/transaction';
import type { RouterGateway, RouterReading } from '../ports';
import { fieldsOfReading } from './routers';

const routerChecks: Rate = {
  name: 'routerChecks',
  max: limits.perSubscriber.routerChecksPerMinute,
  per: MINUTE,
};

type JobProgress = Awaited<ReturnType<RouterGateway['readJob']>>;

const withProgress = (job: WifiJob, progress?: JobProgress): WifiJob => {
  switch (progress) {
    case 'done':
    case 'applying':
      return { ...job, status: progress, error: null };
    case 'failed':
      return { ...job, status: 'failed', error: 'refused' };
    default:
      return job;
  }
};

/** Also corrects a job that we gave up on and the router then finished. */
const settleJob = async (
  { db, now }: Server,
  tx: Transaction,
  jobId: string,
  progress?: JobProgress,
  reading?: RouterReading,
): Promise<void> => {
  const stored = await tx.get(db.wifiJobs.doc(jobId));
  if (!stored || !awaitsResult(stored)) {
    return;
  }
  const job = jobAsOf(withProgress(stored, progress), now());
  tx.set(db.wifiJobs.doc(jobId), job);
  const router = db.routers.doc(job.customerId);
  if (job.status === 'done' && job.type === 'change') {
    // A router often drops off for a moment while it takes its new name.
    tx.update(router, { ssid: reading?.online ? reading.ssid : job.ssid });
  }
  const neverArrived = progress === 'unknown' && job.status === 'failed';
  if (neverArrived || !awaitsResult(job)) {
    tx.update(router, { jobId: null });
  }
};

/** Stores what the gateway says of a router and its job; refuses with no answer. */
export const checkRouter = async (
  server: Server,
  known: Router,
): Promise<RouterReading> => {
  const { id, serial, jobId } = known;
  const ref = server.db.routers.doc(id);
  // The job first: a reading taken after it is done has the new name.
  const progress = jobId
    ? await askAdapter(server, 'routers', gateway =>
        gateway.readJob(serial, jobId),
      )
    : null;
  const readAt = server.now();
  const { value: reading } = await askAdapter(server, 'routers', gateway =>
    gateway.readRouter(serial),
  );
  await server.transact(async tx => {
    const router = await tx.get(ref);
    if (router?.serial !== serial) {
      return;
    }
    const overtaken =
      router.checkedAt !== known.checkedAt &&
      (router.checkedAt ?? '') > instant(readAt);
    if (!overtaken) {
      tx.update(
        ref,
        reading ? fieldsOfReading(reading, readAt) : { checkFailed: true },
      );
    }
    if (jobId && router.jobId === jobId) {
      await settleJob(server, tx, jobId, progress?.value, reading);
    }
  });
  if (!reading) {
    throw refusal('unavailable');
  }
  return reading;
};

export const refreshRouter: Handler<'refreshRouter'> = async call => {
  const [router] = await Promise.all([
    read(call.db.routers.doc(call.customer.id)),
    spend(call, routerChecks, call.customer.id),
  ]);
  if (!router) {
    throw refusal('no-router');
  }
  await checkRouter(call, router);
};

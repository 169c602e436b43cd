import { instant, MINUTE } from '../../../domain/calendar';
import { limits } from '../../../domain/limits';
import type { WifiJob } from '../../../domain/records';
import { awaitsResult, jobAsOf } from '../../../domain/wifiJobs';
import { askAdapter } from '../core/askAdapter';
import type { Handler } from '../core/handlers';
import { spend, type Rate } from '../core/rateLimit';
import { refusal } from '../core/refusal';
import type { Server } from '../core/server';
import { read, type Transaction } from '../core/transaction';
import type { RouterGateway } from '../ports';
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
): Promise<void> => {
  const stored = await tx.get(db.wifiJobs.doc(jobId));
  if (!stored || !awaitsResult(stored)) {
    return;
  }
  const job = jobAsOf(withProgress(stored, progress), now());
  tx.set(db.wifiJobs.doc(jobId), job);
  if (!awaitsResult(job)) {
    const renamed = job.status === 'done' && job.type === 'change';
    tx.update(db.routers.doc(job.customerId), {
      jobId: null,
      ...(renamed && { ssid: job.ssid }),
    });
  }
};

export const refreshRouter: Handler<'refreshRouter'> = async call => {
  const ref = call.db.routers.doc(call.customer.id);
  const [known] = await Promise.all([
    read(ref),
    spend(call, routerChecks, call.customer.id),
  ]);
  if (!known) {
    throw refusal('no-router');
  }
  const { serial, jobId } = known;
  // The job first: a reading taken after it is done has the new name.
  const progress = jobId
    ? await askAdapter(call, 'routers', gateway =>
        gateway.readJob(serial, jobId),
      )
    : null;
  const readAt = call.now();
  const { value: reading } = await askAdapter(call, 'routers', gateway =>
    gateway.readRouter(serial),
  );
  await call.transact(async tx => {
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
      await settleJob(call, tx, jobId, progress?.value);
    }
  });
  if (!reading) {
    throw refusal('unavailable');
  }
};

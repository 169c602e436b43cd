import { HOUR, instant, SECOND } from '../../../domain/calendar';
import { limits } from '../../../domain/limits';
import type { WifiJob } from '../../../domain/records';
import {
  isRunning,
  jobAsOf,
  UNFINISHED_STATUSES,
} from '../../../domain/wifiJobs';
import { askAdapter, requireAdapter } from '../core/askAdapter';
import type { Handler, SubscriberCall } from '../core/handlers';
import { stableId } from '../core/ids';
import { spend, type Rate } from '../core/rateLimit';
import { refusal } from '../core/refusal';
import { read, type Transaction } from '../core/transaction';
import type { RouterCommand } from '../ports';
import { changeDue, type SweepStep } from '../sweep/steps';
import { checkRouter } from './refreshRouter';

const routerJobs: Rate = {
  name: 'routerJobs',
  max: limits.perSubscriber.routerJobsPerHour,
  per: HOUR,
};

/** The router, unless it has a job running other than `jobId`. */
const requireIdleRouter = async (
  { db, now, customer }: SubscriberCall,
  get: Transaction['get'],
  jobId: string,
) => {
  const router = await get(db.routers.doc(customer.id));
  if (!router) {
    throw refusal('no-router');
  }
  const last = router.jobId && (await get(db.wifiJobs.doc(router.jobId)));
  if (last && last.id !== jobId && isRunning(last, now())) {
    throw refusal('job-running');
  }
  return router;
};

/** Only a retry brings the password again, for a job that the gateway may have missed. */
const needsHandOver = (
  job: WifiJob,
  command: RouterCommand,
  now: number,
): boolean =>
  jobAsOf(job, now).status === 'queued' &&
  (command.type === 'restart' || command.ssid === job.ssid);

const handOver = async (
  call: SubscriberCall,
  serial: string,
  jobId: string,
  command: RouterCommand,
): Promise<void> => {
  const { value: answer } = await askAdapter(call, 'routers', gateway =>
    gateway.startJob(serial, jobId, command),
  );
  // With no answer the router may have the job, so it stays queued until asked.
  if (!answer) {
    return;
  }
  const ref = call.db.wifiJobs.doc(jobId);
  await call.transact(async tx => {
    if ((await tx.get(ref))?.status !== 'queued') {
      return;
    }
    if (answer === 'accepted') {
      tx.update(ref, { status: 'applying' });
    } else {
      tx.update(ref, { status: 'failed', error: 'refused' });
      tx.update(call.db.routers.doc(call.customer.id), { jobId: null });
    }
  });
};

/** The password exists only in `command`, on its way to the gateway. */
const runJob = async (
  call: SubscriberCall,
  requestId: string,
  command: RouterCommand,
): Promise<{ jobId: string }> => {
  requireAdapter(call, 'routers');
  const customerId = call.customer.id;
  const jobId = stableId(customerId, requestId, command.type);
  const ref = call.db.wifiJobs.doc(jobId);
  const earlier = await read(ref);
  if (earlier && !needsHandOver(earlier, command, call.now())) {
    return { jobId };
  }
  const known = await requireIdleRouter(call, read, jobId);
  await spend(call, routerJobs, customerId);
  if (earlier) {
    await handOver(call, known.serial, jobId, command);
    return { jobId };
  }
  // The stored status may be old in either direction.
  if (!(await checkRouter(call, known)).online) {
    throw refusal('router-offline');
  }

  const taken = await call.transact(async tx => {
    const router = await requireIdleRouter(call, tx.get, jobId);
    if (await tx.get(ref)) {
      return null;
    }
    const now = call.now();
    tx.update(call.db.routers.doc(customerId), { jobId });
    tx.create(ref, {
      id: jobId,
      customerId,
      requestId,
      type: command.type,
      ssid: command.type === 'change' ? command.ssid : router.ssid ?? '',
      status: 'queued',
      error: null,
      createdAt: instant(now),
      deadline: instant(now + limits.wifiJobSeconds * SECOND),
    });
    return router;
  });
  if (taken) {
    await handOver(call, taken.serial, jobId, command);
  }
  return { jobId };
};

export const changeWifi: Handler<'changeWifi'> = (
  call,
  { requestId, ssid, password },
) => runJob(call, requestId, { type: 'change', ssid, password });

export const restartRouter: Handler<'restartRouter'> = (call, { requestId }) =>
  runJob(call, requestId, { type: 'restart' });

export const failLateJobs: SweepStep = sweep =>
  changeDue(
    sweep,
    {
      among: sweep.db.wifiJobs.where('status', 'in', UNFINISHED_STATUSES),
      field: 'deadline',
      upTo: instant(sweep.now()),
    },
    (tx, job) => {
      tx.set(sweep.db.wifiJobs.doc(job.id), jobAsOf(job, sweep.now()));
      return ['jobsTimedOut'];
    },
  );

import { MINUTE, SECOND } from '../../../domain/calendar';
import { awaitsResult, isRunning } from '../../../domain/wifiJobs';
import { watch, type RootState } from '../../store';
import { selectLatestJob, selectRouter } from '../../store/selectors';
import type { Unsubscribe } from '../phone';
import type { Runtime } from '../runtime';

const WHILE_RUNNING = 2 * SECOND;
const WHILE_LATE = 10 * SECOND;
const LATE_RESULT_WINDOW = 10 * MINUTE;

/** Changes on launch, on returning to the app, on reconnecting and with each job. */
const selectOccasion = (state: RootState): string | null => {
  const router = selectRouter(state);
  const { reachable, inForeground } = state.device;
  return router && reachable && inForeground
    ? `${router.serial} ${router.jobId && selectLatestJob(state)?.id}`
    : null;
};

/** Refreshes the router, and keeps asking while a job's result is awaited. */
export const followRouter = ({ store, call, now }: Runtime): Unsubscribe[] => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;
  const refresh = async (): Promise<void> => {
    clearTimeout(timer);
    if (!selectOccasion(store.getState())) {
      return;
    }
    // A failure needs no handling here: the router's record says that it failed.
    await Promise.allSettled([call('refreshRouter', {})]);
    const job = selectLatestJob(store.getState());
    clearTimeout(timer);
    if (
      !stopped &&
      job &&
      awaitsResult(job) &&
      now() < Date.parse(job.deadline) + LATE_RESULT_WINDOW
    ) {
      timer = setTimeout(
        refresh,
        isRunning(job, now()) ? WHILE_RUNNING : WHILE_LATE,
      );
    }
  };
  refresh();
  return [
    watch(store, selectOccasion, refresh),
    () => {
      stopped = true;
      clearTimeout(timer);
    },
  ];
};

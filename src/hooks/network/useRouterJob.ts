import { nanoid } from '@reduxjs/toolkit';
import { SECOND } from '../../../domain/calendar';
import { limits } from '../../../domain/limits';
import type { WifiJob } from '../../../domain/records';
import { awaitsResult } from '../../../domain/wifiJobs';
import { detailsOf } from '../../services/failure';
import { selectLatestJob } from '../../store/selectors';
import { routerRequestChanged } from '../../store/unsent';
import { useHasPassed } from '../useClock';
import { useAppSelector, useOnline, useRuntime } from '../useRuntime';
import { useTask } from '../useTask';

/** After reconnecting, the result gets this long to arrive before we say "failed". */
const TIME_TO_CATCH_UP = 5 * SECOND;

export interface JobView extends Pick<WifiJob, 'type' | 'ssid'> {
  /** `unknown` while this phone is cut off. */
  phase: 'applying' | 'unknown' | 'done' | 'refused' | 'timeout';
}

/** The job that this phone asked for, until it is dismissed; or one that another phone has running. */
export const useRouterJob = () => {
  const { store } = useRuntime();
  const online = useOnline();
  const request = useAppSelector(state => state.unsent.routerRequest);
  const latest = useAppSelector(selectLatestJob);
  const isOlderThanRequest =
    request &&
    latest?.requestId !== request.requestId &&
    Date.parse(latest?.createdAt ?? '') < request.sentAt;
  const job = isOlderThanRequest ? undefined : latest;

  const deadline = job
    ? Date.parse(job.deadline)
    : (request?.sentAt ?? 0) + limits.wifiJobSeconds * SECOND;
  const late = useHasPassed(deadline);
  const caughtUp = useHasPassed(
    useAppSelector(({ device }) =>
      device.reachable ? device.reachableSince + TIME_TO_CATCH_UP : Infinity,
    ),
  );

  const phaseOf = (): JobView['phase'] => {
    if (job && !awaitsResult(job)) {
      return job.status === 'done' ? 'done' : 'refused';
    }
    if (!online) {
      return 'unknown';
    }
    return late && caughtUp ? 'timeout' : 'applying';
  };

  const subject = job ?? request;
  const shown = subject && (request || (job && awaitsResult(job) && !late));
  const view: JobView | null = shown
    ? { type: subject.type, ssid: subject.ssid, phase: phaseOf() }
    : null;
  return {
    job: view,
    running: view?.phase === 'applying' || view?.phase === 'unknown',
    dismiss: () => store.dispatch(routerRequestChanged(null)),
  };
};

/** With no settings, restarts the router. */
export const useStartRouterJob = () => {
  const { store, call, now } = useRuntime();
  return useTask(async (wifi?: { ssid: string; password: string }) => {
    const requestId = nanoid();
    const type = wifi ? 'change' : 'restart';
    store.dispatch(
      routerRequestChanged({
        requestId,
        type,
        ssid: wifi?.ssid ?? '',
        sentAt: now(),
      }),
    );
    try {
      await (wifi
        ? call('changeWifi', { ...wifi, requestId })
        : call('restartRouter', { requestId }));
    } catch (error) {
      // The job cuts this very phone off, so a lost reply is not a failure.
      if (detailsOf(error).reason !== 'network') {
        store.dispatch(routerRequestChanged(null));
        throw error;
      }
    }
  });
};

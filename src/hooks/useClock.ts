import { useEffect, useReducer } from 'react';
import { MINUTE, SECOND, secondsUntil } from '../../domain/calendar';
import { useAppSelector, useRuntime } from './useRuntime';

/** The time, rendering again only when it passes the moment that `nextChange` names. */
export const useNowUntil = (nextChange: (now: number) => number): number => {
  const { now } = useRuntime();
  const [, tick] = useReducer((count: number) => count + 1, 0);
  // Timers stand still in the background, and know nothing of a corrected clock.
  const epoch = useAppSelector(
    ({ clock, device }) => `${clock.offset} ${device.inForeground}`,
  );
  const time = now();
  const next = nextChange(time);
  const pending = next > time;
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const wait = () => {
      const left = next - now();
      timer = setTimeout(
        left > 0 ? wait : tick,
        Math.max(0, Math.min(left, MINUTE)),
      );
    };
    if (pending) {
      wait();
    }
    return () => clearTimeout(timer);
  }, [next, pending, now, epoch]);
  return time;
};

export const useHasPassed = (deadline: number): boolean =>
  useNowUntil(() => deadline) >= deadline;

export const useSecondsLeft = (deadline: number): number =>
  secondsUntil(
    deadline,
    useNowUntil(
      now => deadline - Math.max(0, secondsUntil(deadline, now) - 1) * SECOND,
    ),
  );

import { DAY } from '../../domain/calendar';
import { selectSubscription } from '../store/selectors';
import { welcomeSeen } from '../store/session';
import { useHasPassed } from './useClock';
import { useAppSelector, useRuntime } from './useRuntime';

const PARTS_OF_DAY = [
  [4, 'night'],
  [11, 'morning'],
  [15, 'midday'],
  [18, 'afternoon'],
] as const;

export const usePartOfDay = () => {
  const { now } = useRuntime();
  const hour = useAppSelector(() => new Date(now()).getHours());
  return PARTS_OF_DAY.find(([until]) => hour < until)?.[1] ?? 'night';
};

export const useWelcome = (): { justActivated: boolean; dismiss(): void } => {
  const { store } = useRuntime();
  return {
    justActivated: useAppSelector(state => state.session.justActivated),
    dismiss: () => store.dispatch(welcomeSeen()),
  };
};

/** For a day at most, in case nobody marks the network's task done. */
export const useReconnecting = (): boolean => {
  const since = useAppSelector(
    state => selectSubscription(state)?.reconnectingSince,
  );
  return !useHasPassed(since ? Date.parse(since) + DAY : 0);
};

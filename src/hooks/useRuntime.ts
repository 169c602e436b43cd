import { createContext } from 'react';
import { useSelector } from 'react-redux';
import type { Runtime } from '../services/runtime';
import type { RootState } from '../store';
import { selectOnline } from '../store/selectors';
import { useProvided } from './useProvided';

export const RuntimeContext = createContext<Runtime | null>(null);

export const useRuntime = (): Runtime => useProvided(RuntimeContext);

export const useAppSelector = useSelector.withTypes<RootState>();

export const useOnline = (): boolean => useAppSelector(selectOnline);

/** Online and in front: the only time that asking the server is of any use. */
export const useAwake = (): boolean =>
  useAppSelector(state => selectOnline(state) && state.device.inForeground);

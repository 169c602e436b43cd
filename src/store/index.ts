import { combineSlices, configureStore, Tuple } from '@reduxjs/toolkit';
import { clock } from './clock';
import { device } from './device';
import { installation } from './installation';
import { preferences } from './preferences';
import { records } from './records';
import { session } from './session';
import { unsent } from './unsent';

const reducer = combineSlices(
  clock,
  device,
  installation,
  preferences,
  records,
  session,
  unsent,
);

export type RootState = ReturnType<typeof reducer>;

export const createStore = (preloadedState: Partial<RootState>) =>
  configureStore({
    reducer,
    preloadedState,
    middleware: () => new Tuple(),
    devTools: false,
  });

export type AppStore = ReturnType<typeof createStore>;

/** Calls `onChange` whenever the selected value changes. */
export const watch = <T>(
  store: AppStore,
  select: (state: RootState) => T,
  onChange: (value: T) => void,
): (() => void) => {
  let last = select(store.getState());
  return store.subscribe(() => {
    const value = select(store.getState());
    if (value !== last) {
      last = value;
      onChange(value);
    }
  });
};

import type { RootState } from '../../store';
import { afterRestart } from '../../store/unsent';
import { cacheOf, recordsIn } from './cache';

export type SavedSlice = Exclude<keyof RootState, 'device'>;

/** How one slice of the store is kept under one storage key. */
export interface Shelf<State> {
  key: string;
  version: number;
  toSaved?(state: State): unknown;
  fromSaved?(saved: unknown): State;
  /** It belongs to the signed-in subscriber, and goes when they do. */
  personal?: true;
}

export const shelves: { [Slice in SavedSlice]: Shelf<RootState[Slice]> } = {
  // First, since it says whose the personal ones are.
  session: { key: 'kunang.session', version: 1 },
  preferences: { key: 'kunang.preferences', version: 1 },
  clock: { key: 'kunang.clock', version: 1 },
  installation: { key: 'kunang.installation', version: 1 },
  unsent: {
    key: 'kunang.unsent',
    version: 1,
    fromSaved: afterRestart,
    personal: true,
  },
  records: {
    key: 'kunang.cache',
    version: 1,
    toSaved: cacheOf,
    fromSaved: recordsIn,
    personal: true,
  },
};

export const savedSlices = Object.keys(shelves) as SavedSlice[];

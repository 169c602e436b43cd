import type { Firestore } from 'firebase-admin/firestore';
import type { Clock } from '../../functions/src/ports';

export interface FakeClock extends Clock {
  /** It runs on from this time. Null restores real time. */
  set(time: string | null): Promise<unknown>;
}

export const fakeClock = (firestore: Firestore): FakeClock => {
  const state = firestore.doc('fakes/clock');
  return {
    now: async () => ((await state.get()).get('offset') ?? 0) + Date.now(),
    set: time =>
      state.set({ offset: time ? Date.parse(time) - Date.now() : 0 }),
  };
};

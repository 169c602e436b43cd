import { FieldValue } from 'firebase-admin/firestore';
import { secondsUntil } from '../../../domain/calendar';
import { stableId } from './ids';
import { refusal } from './refusal';
import type { Server } from './server';
import { read } from './transaction';

export interface Rate {
  name: string;
  max: number;
  per: number;
}

/**
 * Counts one use in a fixed window, and refuses past the limit. It takes no
 * lock, so many callers behind one address never queue for each other.
 */
export const spend = async (
  { db, now }: Server,
  { name, max, per }: Rate,
  who: string | null,
): Promise<void> => {
  if (who === null) {
    return;
  }
  const windowEnd = (Math.floor(now() / per) + 1) * per;
  const counter = db.counters.doc(stableId(name, who, String(windowEnd)));
  await counter.set(
    { count: FieldValue.increment(1), deleteAt: new Date(windowEnd) },
    { merge: true },
  );
  if (((await read(counter))?.count ?? 0) > max) {
    throw refusal('rate-limited', {
      retryAfterSeconds: secondsUntil(windowEnd, now()),
    });
  }
};

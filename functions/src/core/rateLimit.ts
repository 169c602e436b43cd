import { FieldValue } from 'firebase-admin/firestore';
import { secondsUntil, WIB_OFFSET } from '../../../domain/calendar';
import type { Collections } from './collections';
import { stableId } from './ids';
import { refusal } from './refusal';
import type { Server } from './server';
import { read } from './transaction';
import { inTurn } from './turns';

export interface Rate {
  name: string;
  max: number;
  per: number;
}

export const counterOf = (
  db: Collections,
  { name, per }: Rate,
  who: string,
  time: number,
) => {
  const windowEnd =
    (Math.floor((time + WIB_OFFSET) / per) + 1) * per - WIB_OFFSET;
  const counter = db.counters.doc(stableId(name, who, String(windowEnd)));
  return { counter, windowEnd };
};

/**
 * Counts one use in a minute, hour or day of the WIB clock, and refuses past the
 * limit. It takes no lock, so simultaneous uses in several processes may be
 * refused a little early, and never late.
 */
export const spend = async (
  { db, now }: Server,
  rate: Rate,
  who: string | null,
): Promise<void> => {
  if (who === null) {
    return;
  }
  const { counter, windowEnd } = counterOf(db, rate, who, now());
  const used = await inTurn(counter.path, async () => {
    await counter.set(
      { count: FieldValue.increment(1), deleteAt: new Date(windowEnd) },
      { merge: true },
    );
    return (await read(counter))?.count ?? 0;
  });
  if (used > rate.max) {
    throw refusal('rate-limited', {
      retryAfterSeconds: secondsUntil(windowEnd, now()),
    });
  }
};

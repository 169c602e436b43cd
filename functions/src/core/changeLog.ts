import { instant } from '../../../domain/calendar';
import type { Staff } from './callers';
import type { Server } from './server';
import type { Transact } from './transaction';

const LONGEST_TEXT = 200;
const LONGEST_LIST = 20;

const summarise = (input: unknown): string =>
  JSON.stringify(input, (_, value: unknown) => {
    if (Array.isArray(value) && value.length > LONGEST_LIST) {
      return `${value.length} entries`;
    }
    return typeof value === 'string' && value.length > LONGEST_TEXT
      ? `${value.slice(0, LONGEST_TEXT)}…`
      : value;
  });

/** A `transact` whose first transaction also records who asked for it, and when. */
export const recordingChanges = (
  { db, now, transact }: Server,
  staff: Staff,
  action: string,
  input: unknown,
): Transact => {
  let recorded = false;
  return (work, options) => {
    if (recorded) {
      return transact(work, options);
    }
    recorded = true;
    const entry = db.changes.doc();
    return transact(tx => {
      tx.set(entry, {
        id: entry.id,
        ...staff,
        action,
        input: summarise(input),
        createdAt: instant(now()),
      });
      return work(tx);
    }, options);
  };
};

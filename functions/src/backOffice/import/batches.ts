import { setTimeout as sleep } from 'node:timers/promises';
import type { ImportProgress } from '../../../../domain/actions/backOffice';
import { SECOND } from '../../../../domain/calendar';
import type { Caller } from '../../core/callers';
import { chunksOf } from '../../core/chunks';

/** Six documents a row stay under 500 writes a commit. */
const ROWS_PER_BATCH = 80;

/**
 * Firestore's limit of operations for a new collection, and of writes where an
 * indexed field rises, as customer numbers do. A row is one in each collection.
 */
const ROWS_PER_SECOND = 500;

/** Takes at least as long as that rate gives the rows which the work read or wrote. */
export const paced = async <T>(
  work: Promise<T>,
  rowsTouched: (result: T) => unknown[],
): Promise<T> => {
  const startedAt = performance.now();
  const result = await work;
  const allowed = (rowsTouched(result).length / ROWS_PER_SECOND) * SECOND;
  await sleep(Math.max(0, startedAt + allowed - performance.now()));
  return result;
};

/** Works through the rows one batch at a time, and reports how far it is. */
export const inBatches = async <Row, Result>(
  { reportProgress }: Pick<Caller, 'reportProgress'>,
  step: ImportProgress['step'],
  rows: Row[],
  work: (batch: Row[]) => Promise<Result[]>,
): Promise<Result[]> => {
  const results: Result[] = [];
  for (const batch of chunksOf(rows, ROWS_PER_BATCH)) {
    results.push(...(await work(batch)));
    reportProgress({
      step,
      done: results.length,
      total: rows.length,
    } satisfies ImportProgress);
  }
  return results;
};

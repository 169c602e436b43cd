import { setTimeout as sleep } from 'node:timers/promises';
import type {
  DocumentReference,
  Query,
  QuerySnapshot,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pLimit from 'p-limit';
import { SECOND } from '../../../domain/calendar';
import { chunksOf } from '../core/chunks';
import type { Server } from '../core/server';
import type { Transaction } from '../core/transaction';

const PAGE_SIZE = 2000;
/** No more than a second's writes start together. */
const GROUP_SIZE = 400;
const RECORDS_PER_TRANSACTION = 100;
const PARALLEL_VISITS = 25;
/** One before the port is called and one after. */
const WRITES_PER_VISIT = 2;

export interface Sweep extends Server {
  recordsPerSecond: number;
  hasTime(): boolean;
  count(outcome: string): void;
}

export type SweepStep = (sweep: Sweep) => Promise<void>;

/** The records whose `field` is at or before `upTo`. Nothing else is ever read. */
interface Due<T> {
  among: Query<T>;
  field: keyof T & string;
  upTo: string;
}

/** Reads the due keys a page at a time, and hands them over in paced groups. */
const forEachGroup = async <T>(
  sweep: Sweep,
  { among, field, upTo }: Due<T>,
  recordsPerSecond: number,
  work: (refs: DocumentReference<T>[]) => Promise<unknown>,
): Promise<void> => {
  const first = among
    .where(field, '<=', upTo)
    .orderBy(field)
    .select(field)
    .limit(PAGE_SIZE);
  let page = sweep.hasTime() ? first.get() : undefined;
  while (page) {
    const { docs }: QuerySnapshot = await page;
    // The next page loads meanwhile; if that fails, it throws in its turn.
    page =
      docs.length < PAGE_SIZE ? undefined : first.startAfter(docs.at(-1)).get();
    page?.catch(() => {});
    for (const group of chunksOf(docs, GROUP_SIZE)) {
      if (!sweep.hasTime()) {
        return;
      }
      await Promise.all([
        work(group.map(doc => doc.ref as DocumentReference<T>)),
        sleep((group.length / recordsPerSecond) * SECOND),
      ]);
    }
  }
};

const reportFailure = (sweep: Sweep, path: string, error: unknown): void => {
  sweep.count('failed');
  logger.error(`The sweep could not handle ${path}`, error);
};

/**
 * Changes due records, many to a transaction. `change` sees each record afresh,
 * since another sweep may have got there first, and names what it did.
 */
export const changeDue = <T>(
  sweep: Sweep,
  due: Due<T>,
  change: (tx: Transaction, record: T) => string[] | Promise<string[]>,
): Promise<void> => {
  const changeTogether = async (
    refs: DocumentReference<T>[],
  ): Promise<void> => {
    try {
      const outcomes = await sweep.transact(async tx =>
        Promise.all(
          (
            await tx.getAll(refs)
          ).map(record => (record ? change(tx, record) : [])),
        ),
      );
      outcomes.flat().forEach(sweep.count);
    } catch (error) {
      if (refs.length === 1) {
        refs.forEach(({ path }) => reportFailure(sweep, path, error));
        return;
      }
      // Halving finds the one bad record and lets all the others through.
      for (const half of chunksOf(refs, Math.ceil(refs.length / 2))) {
        if (sweep.hasTime()) {
          await changeTogether(half);
        }
      }
    }
  };
  return forEachGroup(sweep, due, sweep.recordsPerSecond, refs =>
    Promise.all(chunksOf(refs, RECORDS_PER_TRANSACTION).map(changeTogether)),
  );
};

/** Visits due records one by one, for work that calls a port. */
export const visitDue = <T>(
  sweep: Sweep,
  due: Due<T>,
  visit: (id: string) => Promise<string>,
): Promise<void> => {
  const limit = pLimit(PARALLEL_VISITS);
  const visitInTime = async ({ id, path }: DocumentReference<T>) => {
    try {
      if (sweep.hasTime()) {
        sweep.count(await visit(id));
      }
    } catch (error) {
      reportFailure(sweep, path, error);
    }
  };
  const pace = sweep.recordsPerSecond / WRITES_PER_VISIT;
  return forEachGroup(sweep, due, pace, refs =>
    Promise.all(refs.map(ref => limit(visitInTime, ref))),
  );
};

import { setTimeout as sleep } from 'node:timers/promises';
import type {
  DocumentReference,
  Query,
  QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pLimit from 'p-limit';
import { SECOND } from '../../../domain/calendar';
import { chunksOf } from '../core/chunks';
import type { Server } from '../core/server';
import type { Transaction } from '../core/transaction';

const PAGE_SIZE = 500;
const RECORDS_PER_TRANSACTION = 100;
const PARALLEL_VISITS = 25;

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

const forEachPage = async <T>(
  sweep: Sweep,
  { among, field, upTo }: Due<T>,
  work: (refs: DocumentReference<T>[]) => Promise<unknown>,
): Promise<void> => {
  const due = among.where(field, '<=', upTo).orderBy(field).select(field);
  let last: QueryDocumentSnapshot | undefined;
  while (sweep.hasTime()) {
    const nextPageAt =
      Date.now() + (PAGE_SIZE / sweep.recordsPerSecond) * SECOND;
    const { docs } = await (last ? due.startAfter(last) : due)
      .limit(PAGE_SIZE)
      .get();
    await work(docs.map(doc => doc.ref as DocumentReference<T>));
    if (docs.length < PAGE_SIZE) {
      return;
    }
    last = docs.at(-1);
    await sleep(Math.max(0, nextPageAt - Date.now()));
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
  return forEachPage(sweep, due, refs =>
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
  return forEachPage(sweep, due, refs =>
    Promise.all(refs.map(ref => limit(visitInTime, ref))),
  );
};

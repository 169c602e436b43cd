import { GrpcStatus } from 'firebase-admin/firestore';
import type {
  DocumentData,
  DocumentReference,
  Firestore,
  Query,
  Transaction as FirestoreTransaction,
  WithFieldValue,
} from 'firebase-admin/firestore';
import { inTurn } from './turns';

type Ref<T> = DocumentReference<T>;

/**
 * A Firestore transaction whose writes wait until its work is done, so that
 * steps which each read and write can be combined. Reads never see those writes.
 */
export interface Transaction {
  get<T>(ref: Ref<T>): Promise<T | undefined>;
  getAll<T>(refs: Ref<T>[]): Promise<(T | undefined)[]>;
  list<T>(query: Query<T>): Promise<T[]>;
  create<T>(ref: Ref<T>, record: NoInfer<WithFieldValue<T>>): void;
  set<T>(ref: Ref<T>, record: NoInfer<WithFieldValue<T>>): void;
  update<T>(ref: Ref<T>, fields: NoInfer<Partial<T>>): void;
  delete<T>(ref: Ref<T>): void;
  /** For calls to a port, which must not repeat when a transaction re-runs. */
  afterCommit(effect: () => Promise<unknown>): void;
}

interface TransactOptions {
  /**
   * A document that many callers may change at once. Transactions that name it
   * take turns within one process, instead of aborting each other until their
   * retries run out. Between processes, Firestore's locks are the guarantee.
   */
  queueOn?: { path: string };
}

export type Transact = <T>(
  work: (tx: Transaction) => Promise<T>,
  options?: TransactOptions,
) => Promise<T>;

export const read = async <T>(ref: Ref<T>): Promise<T | undefined> =>
  (await ref.get()).data();

export const readAll = async <T>(
  refs: Ref<T>[],
): Promise<(T | undefined)[]> => {
  const docs = await refs[0]?.firestore.getAll(
    ...(refs as DocumentReference[]),
  );
  return docs?.map(doc => doc.data() as T | undefined) ?? [];
};

export const list = async <T>(query: Query<T>): Promise<T[]> =>
  (await query.get()).docs.map(doc => doc.data());

const attempt = async <T>(
  native: FirestoreTransaction,
  work: (tx: Transaction) => Promise<T>,
) => {
  const writes: (() => void)[] = [];
  const effects: (() => Promise<unknown>)[] = [];
  const result = await work({
    get: async ref => (await native.get(ref)).data(),
    getAll: async refs =>
      refs.length ? (await native.getAll(...refs)).map(doc => doc.data()) : [],
    list: async query => (await native.get(query)).docs.map(doc => doc.data()),
    create: (ref, record) => writes.push(() => native.create(ref, record)),
    set: (ref, record) => writes.push(() => native.set(ref, record)),
    update: (ref, fields) =>
      writes.push(() => native.update(ref, fields as DocumentData)),
    delete: ref => writes.push(() => native.delete(ref)),
    afterCommit: effect => effects.push(effect),
  });
  writes.forEach(write => write());
  return { result, effects };
};

/**
 * When contention aborts a query, the SDK sends it again in the dead transaction,
 * and may take the complaint about that for a final error. It is still an abort.
 */
const restoreAbort = (error: Error & { code?: unknown }): never => {
  if (
    error.code === GrpcStatus.INVALID_ARGUMENT &&
    /transaction.*(closed|expired)/i.test(error.message)
  ) {
    error.code = GrpcStatus.ABORTED;
  }
  throw error;
};

export const transactIn =
  (firestore: Firestore): Transact =>
  async (work, { queueOn } = {}) => {
    const run = () =>
      firestore.runTransaction(native =>
        attempt(native, work).catch(restoreAbort),
      );
    const { result, effects } = await (queueOn
      ? inTurn(queueOn.path, run)
      : run());
    await Promise.all(effects.map(effect => effect()));
    return result;
  };

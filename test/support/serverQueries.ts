import {
  CollectionReference,
  Query,
  Transaction,
} from 'firebase-admin/firestore';
import { hasIndex, type QueryShape } from './indexes';

const shapes = new WeakMap<object, QueryShape>();
const unindexed = new Set<string>();

/** Leaves a method as it is, and tells `see` of each call. */
const observe = (
  { prototype }: { prototype: any },
  method: string,
  see: (target: object, args: any[], result: object) => void,
) => {
  const original = prototype[method];
  prototype[method] = function (...args: unknown[]) {
    const result = original.apply(this, args);
    see(this, args, result);
    return result;
  };
};

/** Tests and fakes make queries too, and those never run in production. */
const isCalledByServer = () => {
  const caller = new Error()
    .stack!.split('\n')
    .slice(1)
    .find(
      frame => !frame.includes(__filename) && !frame.includes('node_modules'),
    );
  return /functions[\\/]src[\\/]/.test(caller ?? '');
};

const shapeOf = (query: object): QueryShape | undefined =>
  query instanceof CollectionReference && isCalledByServer()
    ? { collection: query.id, where: [], orderBy: [] }
    : shapes.get(query);

const check = (query: object) => {
  const shape = shapes.get(query);
  if (shape && !hasIndex(shape)) {
    unindexed.add(JSON.stringify(shape));
  }
};

const BUILDERS = [
  'where',
  'orderBy',
  'select',
  'limit',
  'offset',
  'startAt',
  'startAfter',
  'endAt',
  'endBefore',
];

export const watchServerQueries = () => {
  for (const method of BUILDERS) {
    observe(Query, method, (query, [field, how = 'asc'], built) => {
      const shape = shapeOf(query);
      if (shape && (method === 'where' || method === 'orderBy')) {
        shapes.set(built, {
          ...shape,
          [method]: [...shape[method], [String(field), how]],
        });
      } else if (shape) {
        shapes.set(built, shape);
      }
    });
  }
  for (const method of ['get', 'stream', 'count']) {
    observe(Query, method, check);
  }
  observe(Transaction, 'get', (_, [query]) => check(query));
};

/** The server's queries since the last call that production would have refused. */
export const takeUnindexedQueries = () => {
  const queries = [...unindexed];
  unindexed.clear();
  return queries;
};

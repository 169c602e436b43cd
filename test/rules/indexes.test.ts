import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { changeDue } from '../../functions/src/sweep/steps';
import * as feeds from '../../src/services/feeds';
import { COLLECTION_IDS } from '../support/collectionIds';
import { hasIndex, type QueryShape } from '../support/indexes';
import { takeUnindexedQueries } from '../support/serverQueries';
import { createWorld } from '../support/world';

/** A function that makes a feed is given `bills`, which serves as a name and as an id. */
const feedsIn = (exported: any): feeds.Feed[] => {
  if (typeof exported === 'function') {
    return feedsIn(exported('bills', 'bills'));
  }
  if (typeof exported !== 'object') {
    return [];
  }
  return exported.collection
    ? [exported]
    : Object.values(exported).flatMap(feedsIn);
};

test.each(feedsIn(feeds))(
  "the app's query $key has an index",
  ({ collection, where, orderBy }) => {
    const filters: QueryShape['where'] = where ? [[where[0], where[1]]] : [];
    if (collection !== 'customers' && collection !== 'messages') {
      filters.push(['customerId', '==']);
    }
    expect(
      hasIndex({
        collection,
        where: filters,
        orderBy: orderBy ? [orderBy] : [],
      }),
    ).toBe(true);
  },
);

test.each([
  ['totalIDR ==, dueDate in', '', true],
  ['dueDate <', 'dueDate desc', true],
  ['status ==, customerId ==', 'period desc', true],
  ['customerId ==', 'period asc', false],
  ['customerId ==, period >', '', false],
  ['', 'period desc, dueDate asc', false],
  ['', 'paidAt asc', false],
  ['items.label ==', '', false],
])(
  'bills where "%s" in the order "%s" have an index: %s',
  (where, orderBy, indexed) => {
    const clauses = (text: string): any =>
      text ? text.split(', ').map(clause => clause.split(' ')) : [];
    expect(
      hasIndex({
        collection: 'bills',
        where: clauses(where),
        orderBy: clauses(orderBy),
      }),
    ).toBe(indexed);
  },
);

test("a server query with no index is caught, and a test's own is not", async () => {
  const server = await (await createWorld()).server();
  await server.db.bills.orderBy('paidAt').get();
  expect(takeUnindexedQueries()).toEqual([]);

  const sweep = {
    ...server,
    recordsPerSecond: 1,
    hasTime: () => true,
    count: jest.fn(),
  };
  await changeDue(
    sweep,
    { among: server.db.bills, field: 'paidAt', upTo: '' },
    () => [],
  );
  expect(takeUnindexedQueries()).toEqual([expect.stringContaining('paidAt')]);
});

test('codes, counters and notices expire', () => {
  expect(
    fieldOverrides
      .filter(({ ttl }) => ttl)
      .map(
        ({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`,
      ),
  ).toEqual([
    'signInCodes.deleteAt',
    'counters.deleteAt',
    'notifications.deleteAt',
  ]);
});

test('every entry names a collection that exists', () => {
  const named = [...indexes, ...fieldOverrides].map(
    entry => entry.collectionGroup,
  );
  expect(COLLECTION_IDS).toEqual(expect.arrayContaining(named));
});

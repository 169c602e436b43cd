import type { Query, QuerySnapshot } from 'firebase-admin/firestore';
import type { NumberRef } from '../../accounts/numbers';
import type { Server } from '../../core/server';
import { readAll } from '../../core/transaction';
import { paced } from './batches';

const PAGE_SIZE = 250;

/** The customer id that holds each number, by the path of the number's document. */
export type Holders = Map<string, string | undefined>;

export const readHolders = async (refs: NumberRef[]): Promise<Holders> => {
  const found = await readAll(refs);
  return new Map(
    refs.map(({ path }, index) => [path, found[index]?.customerId]),
  );
};

export const readEveryHolder = async ({ db }: Server): Promise<Holders> => {
  const holders: Holders = new Map();
  const readThrough = async (numbers: Query): Promise<void> => {
    let page: Query | undefined = numbers.limit(PAGE_SIZE);
    while (page) {
      const { docs }: QuerySnapshot = await paced(page.get(), got => got.docs);
      docs.forEach(doc => holders.set(doc.ref.path, doc.get('customerId')));
      page = docs.length < PAGE_SIZE ? undefined : page.startAfter(docs.at(-1));
    }
  };
  await Promise.all(
    [db.phoneNumbers, db.customerNumbers, db.routerSerials].map(readThrough),
  );
  return holders;
};

/** Counts no further than it must, at the price of one read per thousand. */
export const hasMoreSubscribersThan = async (
  { db }: Server,
  count: number,
): Promise<boolean> => {
  const enough = db.customerNumbers.limit(count + 1);
  return (await enough.count().get()).data().count > count;
};

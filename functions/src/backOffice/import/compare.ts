import type { Account } from '../../accounts/account';
import {
  customerNoRef,
  numberRefsOf,
  type NumberRef,
} from '../../accounts/numbers';
import type { Server } from '../../core/server';
import { readAll } from '../../core/transaction';
import { paced } from './batches';
import type { Field } from './columns';
import type { Entry } from './entries';
import {
  hasMoreSubscribersThan,
  readEveryHolder,
  readHolders,
  type Holders,
} from './registry';
import { quoted } from './remarks';

export interface Verdict {
  entry: Entry;
  standing: 'new' | 'registered' | 'refused';
  /** A registered subscriber's differences, or why the entry is refused. */
  notes: [field: Field, message: string][];
}

const TAKEN = 'already belongs to a subscriber with another customer number';

const differencesOf = (
  entry: Entry,
  { customer, subscription }: Account,
  serial: string | undefined,
): Verdict['notes'] => {
  if (subscription.status === 'terminated') {
    return [
      ['customerNo', `${quoted(entry.customerNo)} is terminated, and stays so`],
    ];
  }
  type Value = string | number | null | undefined;
  const pairs: [Field, inFile: Value, registered: Value][] = [
    ['name', entry.name, customer.name],
    ['phone', entry.phone, customer.phoneE164],
    ['package', entry.package.id, subscription.packageId],
    ['startDate', entry.startDate, subscription.startDate],
    ['renewalDay', entry.renewalDay, subscription.renewalDay],
    ['routerSerial', entry.routerSerial, serial],
  ];
  return pairs.flatMap(([field, inFile, registered]): Verdict['notes'] =>
    inFile && inFile !== registered
      ? [
          [
            field,
            `The file has ${quoted(inFile)}; the registry keeps ${
              registered ? quoted(registered) : 'none'
            }`,
          ],
        ]
      : [],
  );
};

/** The customer number says who a row is. Reads each collection once per entry at most. */
const compare = async (
  server: Server,
  entries: Entry[],
  holdersOf: (refs: NumberRef[]) => Promise<Holders>,
): Promise<Verdict[]> => {
  const { db } = server;
  const rows = entries.map(entry => ({
    entry,
    numbers: numberRefsOf(server, entry),
  }));
  const holders = await holdersOf(
    rows.flatMap(({ numbers }) => numbers.map(({ ref }) => ref)),
  );
  const idsByRow = entries.map(({ customerNo }) =>
    holders.get(customerNoRef(server, customerNo).path),
  );
  const ids = idsByRow.flatMap(id => id ?? []);
  const [customers, subscriptions, routers] = await Promise.all([
    readAll(ids.map(id => db.customers.doc(id))),
    readAll(ids.map(id => db.subscriptions.doc(id))),
    readAll(ids.map(id => db.routers.doc(id))),
  ]);

  return rows.map(({ entry, numbers }, index): Verdict => {
    const place = ids.indexOf(idsByRow[index] ?? '');
    const [customer, subscription] = [customers[place], subscriptions[place]];
    if (customer && subscription) {
      const notes = differencesOf(
        entry,
        { customer, subscription },
        routers[place]?.serial,
      );
      return { entry, standing: 'registered', notes };
    }
    const notes: Verdict['notes'] = numbers
      .filter(({ ref }) => holders.get(ref.path))
      .map(({ field, value }) => [field, `${quoted(value)} ${TAKEN}`]);
    return { entry, standing: notes.length > 0 ? 'refused' : 'new', notes };
  });
};

export const compareRowByRow = (
  server: Server,
  entries: Entry[],
): Promise<Verdict[]> =>
  paced(compare(server, entries, readHolders), () => entries);

/**
 * A small registry's numbers are read whole, and then only the accounts that the
 * file names. That is two rounds a subscriber, so it pays up to half the rows.
 */
export const cheapestComparison = async (
  server: Server,
  rowCount: number,
): Promise<(batch: Entry[]) => Promise<Verdict[]>> => {
  if (await hasMoreSubscribersThan(server, Math.floor(rowCount / 2))) {
    return batch => compareRowByRow(server, batch);
  }
  const holders = await readEveryHolder(server);
  return batch =>
    paced(
      compare(server, batch, async () => holders),
      verdicts => verdicts.filter(({ standing }) => standing === 'registered'),
    );
};

export const newEntries = (verdicts: Verdict[]): Entry[] =>
  verdicts.flatMap(({ entry, standing }) => (standing === 'new' ? entry : []));

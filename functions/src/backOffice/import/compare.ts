import type { DocumentReference } from 'firebase-admin/firestore';
import type { Account } from '../../accounts/account';
import { customerNoRef, phoneRef } from '../../accounts/numbers';
import type { Server } from '../../core/server';
import type { Field } from './columns';
import type { Entry } from './entries';
import { quoted } from './remarks';

export interface Verdict {
  entry: Entry;
  standing: 'new' | 'registered' | 'refused';
  /** A registered subscriber's differences, or why the entry is refused. */
  notes: [field: Field, message: string][];
}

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
export const compareWithRegistry = async (
  server: Server,
  entries: Entry[],
): Promise<Verdict[]> => {
  const { db, firestore } = server;
  const readAll = async <T>(refs: DocumentReference<T>[]) =>
    (refs.length > 0
      ? await firestore.getAll(...(refs as DocumentReference[]))
      : []
    ).map(doc => doc.data() as T | undefined);

  const [numberHolders, phoneHolders] = await Promise.all([
    readAll(entries.map(({ customerNo }) => customerNoRef(server, customerNo))),
    readAll(entries.map(({ phone }) => phoneRef(server, phone))),
  ]);
  const ids = numberHolders.flatMap(holder => holder?.customerId ?? []);
  const [customers, subscriptions, routers] = await Promise.all([
    readAll(ids.map(id => db.customers.doc(id))),
    readAll(ids.map(id => db.subscriptions.doc(id))),
    readAll(ids.map(id => db.routers.doc(id))),
  ]);

  return entries.map((entry, index): Verdict => {
    const place = ids.indexOf(numberHolders[index]?.customerId ?? '');
    const [customer, subscription] = [customers[place], subscriptions[place]];
    if (customer && subscription) {
      const notes = differencesOf(
        entry,
        { customer, subscription },
        routers[place]?.serial,
      );
      return { entry, standing: 'registered', notes };
    }
    if (phoneHolders[index]) {
      const message = `${quoted(
        entry.phone,
      )} already belongs to a subscriber with another customer number`;
      return { entry, standing: 'refused', notes: [['phone', message]] };
    }
    return { entry, standing: 'new', notes: [] };
  });
};

export const newEntries = (verdicts: Verdict[]): Entry[] =>
  verdicts.flatMap(({ entry, standing }) => (standing === 'new' ? entry : []));

import type { CollectionReference } from 'firebase-admin/firestore';
import type { Handler } from '../core/handlers';
import { invalid } from '../core/refusal';
import type { Transaction } from '../core/transaction';

const replaceAll = async <T extends { id: string }>(
  tx: Transaction,
  collection: CollectionReference<T>,
  items: T[],
): Promise<void> => {
  const kept = new Set<string>();
  items.forEach((item, index) => {
    if (kept.has(item.id)) {
      throw invalid(`${collection.id}.${index}.id`, 'it is listed twice');
    }
    kept.add(item.id);
    tx.set(collection.doc(item.id), item);
  });
  (await tx.list(collection))
    .filter(({ id }) => !kept.has(id))
    .forEach(({ id }) => tx.delete(collection.doc(id)));
};

/** Subscribers of a package that is left out keep their own copy of it. */
export const saveCatalogue: Handler<'saveCatalogue'> = async (
  { db, transact },
  { packages, addOns },
) => {
  if (packages.length === 0) {
    throw invalid('packages', 'list at least one');
  }
  addOns.forEach(({ type, quotaGB }, index) => {
    if ((type === 'quota') !== (quotaGB !== null)) {
      throw invalid(
        `addOns.${index}.quotaGB`,
        'a number for the type quota, and null for any other',
      );
    }
  });
  await transact(async tx => {
    await replaceAll(tx, db.packages, packages);
    await replaceAll(tx, db.addOns, addOns);
  });
};

import { fieldOverrides, indexes } from '../../firestore.indexes.json';

export interface QueryShape {
  collection: string;
  where: [field: string, operator: string][];
  orderBy: [field: string, direction: 'asc' | 'desc'][];
}

const isEquality = (operator: string) => operator === '==' || operator === 'in';

const isExempt = (collection: string, field: string) =>
  fieldOverrides.some(
    ({ collectionGroup, fieldPath }) =>
      collectionGroup === collection && `${field}.`.startsWith(`${fieldPath}.`),
  );

/**
 * Single-field indexes serve equalities alone, or one sorted field alone. Any
 * other query needs a composite: its equalities in any order, then its sort.
 */
export const hasIndex = ({ collection, where, orderBy }: QueryShape) => {
  const equal = new Set<string>();
  const sort = new Map(orderBy);
  for (const [field, operator] of where) {
    if (isEquality(operator)) {
      equal.add(field);
    } else if (!sort.has(field)) {
      sort.set(field, orderBy.at(-1)?.[1] ?? 'asc');
    }
  }
  // Every index ends with the document's name.
  sort.delete('__name__');

  const used = [...equal, ...sort.keys()];
  if (
    (sort.size === 0 || used.length === 1) &&
    !used.some(field => isExempt(collection, field))
  ) {
    return true;
  }
  return indexes.some(
    ({ collectionGroup, fields }) =>
      collectionGroup === collection &&
      fields.length === used.length &&
      fields.every(({ fieldPath, order }, place) =>
        place < equal.size
          ? equal.has(fieldPath)
          : fieldPath === used[place] &&
            order === `${sort.get(fieldPath)}ending`.toUpperCase(),
      ),
  );
};

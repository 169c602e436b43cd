import type { Firestore } from 'firebase-admin/firestore';
import { collectionsOf } from '../../functions/src/core/collections';

const pathsOnly = { collection: (path: string) => ({ path }) } as Firestore;

/** The path of every collection that the server has, nested ones under `parentId`. */
export const collectionPaths = (parentId: string) =>
  Object.values(collectionsOf(pathsOnly)).map(
    entry => (typeof entry === 'function' ? entry(parentId) : entry).path,
  );

export const COLLECTION_IDS = collectionPaths('any').map(
  path => path.split('/').at(-1)!,
);

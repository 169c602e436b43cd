import { inspect } from 'node:util';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { COLLECTION_IDS } from './collectionIds';
import type { World } from './world';

/** Every document of the server's, by path. The fakes' own records are left out. */
export const everyDocument = async ({ app }: World) => {
  const collections = await Promise.all(
    COLLECTION_IDS.map(id => getFirestore(app).collectionGroup(id).get()),
  );
  return Object.fromEntries(
    collections.flatMap(({ docs }) =>
      docs.map(doc => [doc.ref.path, doc.data()]),
    ),
  );
};

/** All that the server has logged in this test, as text. */
export const everythingLogged = () =>
  inspect(
    [logger.info, logger.warn, logger.error].map(
      log => jest.mocked(log).mock.calls,
    ),
    { depth: null, maxStringLength: null, maxArrayLength: null },
  );

import { readFileSync } from 'node:fs';
import { getFirestore } from 'firebase-admin/firestore';
import { documentsFromJson } from '../../fixtures/firestoreJson';
import { createWorld } from '../../support/world';

/** What release 1.0 had stored at 09:00 on 15 June 2027, by path. */
export const SAMPLE = documentsFromJson(
  readFileSync('test/fixtures/firestore-1.0.json', 'utf8'),
);

export const collectionOf = (path: string) => path.split('/').at(-2)!;

export const sampleOf = (collection: string) =>
  Object.entries(SAMPLE)
    .filter(([path]) => collectionOf(path) === collection)
    .map(([path, record]) => ({ id: path.split('/').at(-1), ...record }));

/** Today's server on that data, a minute later. */
export const openSample = async () => {
  const world = await createWorld('2027-06-15 09:01');
  const firestore = getFirestore(world.app);
  const batch = firestore.batch();
  for (const [path, record] of Object.entries(SAMPLE)) {
    batch.create(firestore.doc(path), record);
  }
  await batch.commit();

  /** On the phone that was already signed in. */
  const person = (number: string) => {
    const { id: uid } = sampleOf('customers').find(
      ({ customerNo }) => customerNo === number,
    );
    const stored = (collection: string, status?: string) =>
      sampleOf(collection).find(
        record => record.customerId === uid && record.status === status,
      );
    const claims = { uid, signInId: stored('signIns').id };
    return {
      customerId: uid,
      billId: `${uid}_2027-06`,
      stored,
      account: () => world.backOffice('getSubscriber', { customerNo: number }),
      api: (action: string, input: object = {}) =>
        world.call<any>('api', { action, input }, claims),
    };
  };
  return {
    ...world,
    ani: person('1001'),
    budi: person('1002'),
    citra: person('1003'),
  };
};

import {
  collection,
  doc,
  limit as limitTo,
  onSnapshot,
  orderBy,
  query,
  Timestamp,
  where,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type SnapshotMetadata,
} from 'firebase/firestore';
import type { Backend } from '../backend';
import type { Feed } from '../feeds';

export const queryOf = (
  firestore: Firestore,
  feed: Feed,
  customerId: string,
  limit: number,
): Query =>
  query(
    feed.ticketId
      ? collection(firestore, 'tickets', feed.ticketId, feed.collection)
      : query(
          collection(firestore, feed.collection),
          where('customerId', '==', customerId),
        ),
    ...(feed.where ? [where(...feed.where)] : []),
    ...(feed.orderBy ? [orderBy(...feed.orderBy)] : []),
    limitTo(limit),
  );

const recordOf = (snapshot: DocumentSnapshot): { id: string } => ({
  ...Object.fromEntries(
    Object.entries(snapshot.data({ serverTimestamps: 'estimate' }) ?? {}).map(
      ([field, value]) => [
        field,
        value instanceof Timestamp ? value.toDate().toISOString() : value,
      ],
    ),
  ),
  id: snapshot.id,
});

/** The SDK echoes our own message at once; until it has the server's time it is not sent. */
const isConfirmed = (snapshot: DocumentSnapshot): boolean =>
  snapshot.exists() && snapshot.get('sentAt') !== null;

export const createListen =
  (firestore: Firestore): Backend['listen'] =>
  (feed, customerId, limit, { onRecords, onStale, onError }) => {
    const options = { includeMetadataChanges: true };
    // Offline, the SDK reports an empty list that would wipe the saved one.
    const report = (
      { fromCache }: SnapshotMetadata,
      docs: DocumentSnapshot[],
    ) =>
      fromCache
        ? onStale()
        : onRecords(
            docs.filter(isConfirmed).map(recordOf),
            docs.length === limit,
          );
    return feed.collection === 'customers'
      ? onSnapshot(
          doc(firestore, feed.collection, customerId),
          options,
          snapshot => report(snapshot.metadata, [snapshot]),
          onError,
        )
      : onSnapshot(
          queryOf(firestore, feed, customerId, limit),
          options,
          snapshot => report(snapshot.metadata, snapshot.docs),
          onError,
        );
  };

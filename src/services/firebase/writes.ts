import {
  addDoc,
  collection,
  doc,
  getDocsFromServer,
  serverTimestamp,
  updateDoc,
  writeBatch,
  type Firestore,
} from 'firebase/firestore';
import type { Backend } from '../backend';
import { messagesFeed, standingFeeds, type Feed } from '../feeds';
import { queryOf } from './listen';

const NOTICES_PER_BATCH = 100;

type Writes = Pick<
  Backend,
  | 'saveChoices'
  | 'saveToggle'
  | 'markRead'
  | 'markAllRead'
  | 'addMessage'
  | 'threadHas'
>;

export const createWrites = (firestore: Firestore): Writes => {
  const markRead: Writes['markRead'] = noticeIds => {
    const batch = writeBatch(firestore);
    noticeIds.forEach(id =>
      batch.update(doc(firestore, 'notifications', id), {
        readAt: serverTimestamp(),
      }),
    );
    return batch.commit();
  };

  const markAllRead: Writes['markAllRead'] = async customerId => {
    const { docs } = await getDocsFromServer(
      queryOf(
        firestore,
        standingFeeds.unreadNotices,
        customerId,
        NOTICES_PER_BATCH,
      ),
    );
    await markRead(docs.map(({ id }) => id));
    if (docs.length === NOTICES_PER_BATCH) {
      await markAllRead(customerId);
    }
  };

  return {
    markRead,
    markAllRead,
    saveChoices: (customerId, choices) =>
      updateDoc(doc(firestore, 'customers', customerId), choices),
    // One field, so that two phones changing different toggles both win.
    saveToggle: (customerId, toggle, on) =>
      updateDoc(
        doc(firestore, 'customers', customerId),
        `notificationPrefs.${toggle}`,
        on,
      ),
    addMessage: async ({ ticketId, clientId, text, photoUrl }) => {
      await addDoc(collection(firestore, 'tickets', ticketId, 'messages'), {
        ticketId,
        clientId,
        text,
        photoUrl,
        sender: 'customer',
        sentAt: serverTimestamp(),
        deliveryState: 'sent',
      });
    },
    threadHas: async ({ ticketId, clientId }) => {
      const same: Feed = {
        ...messagesFeed(ticketId),
        where: ['clientId', '==', clientId],
        orderBy: undefined,
      };
      return !(await getDocsFromServer(queryOf(firestore, same, '', 1))).empty;
    },
  };
};

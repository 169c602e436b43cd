import { FieldValue, type Firestore } from 'firebase-admin/firestore';

export type Sent<Message> = Message & { id: string };

/** What a fake sender has sent. It lives in Firestore: functions share no memory. */
export const outbox = <Message extends object>(
  firestore: Firestore,
  name: string,
  recipientField: keyof Message & string,
) => {
  const messages = firestore.collection(`fakes/${name}/sent`);
  return {
    add: (message: Message) =>
      messages.add({ message, at: FieldValue.serverTimestamp() }),
    /** Oldest first. With no recipient, everyone's. */
    sentTo: async (recipient?: string): Promise<Sent<Message>[]> => {
      const query = recipient
        ? messages.where(`message.${recipientField}`, '==', recipient)
        : messages;
      const { docs } = await query.orderBy('at').get();
      return docs.map(doc => ({ ...doc.get('message'), id: doc.id }));
    },
  };
};

import type { Firestore } from 'firebase-admin/firestore';
import type {
  WhatsAppMessage,
  WhatsAppSender,
} from '../../functions/src/ports';
import { outbox } from './outbox';

export const fakeWhatsAppSender = (firestore: Firestore) => {
  const { add, sentTo } = outbox<WhatsAppMessage & { code?: string }>(
    firestore,
    'whatsApp',
    'to',
  );
  const sender: WhatsAppSender = {
    send: async message => {
      if (!message.to.startsWith('+')) {
        return 'refused';
      }
      const { code } = message.parameters;
      await add({ ...message, ...(code && { code }) });
      return 'accepted';
    },
  };
  return { ...sender, sentTo };
};

import type { Firestore } from 'firebase-admin/firestore';
import type { Push, PushSender } from '../../functions/src/ports';
import { outbox } from './outbox';

/** A token that starts with `dead` stands for an uninstalled app. */
export const fakePushSender = (firestore: Firestore) => {
  const { add, sentTo } = outbox<Push>(firestore, 'push', 'token');
  const sender: PushSender = {
    send: async push => {
      if (push.token.startsWith('dead')) {
        return 'dead';
      }
      await add(push);
      return 'sent';
    },
  };
  return { ...sender, sentTo };
};

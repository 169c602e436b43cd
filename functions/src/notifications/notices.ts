import { DAY, instant, type Instant } from '../../../domain/calendar';
import { limits } from '../../../domain/limits';
import { declarationOf } from '../../../domain/notices/kinds';
import type { Notice, NoticeTopic } from '../../../domain/records';
import type { Expiring } from '../core/collections';
import type { Server } from '../core/server';
import type { Transaction } from '../core/transaction';
import { deliverAtOnce } from './deliver';
import type { Delivery } from './delivery';
import { earliestSend } from './verdict';

export type StoredNotice = Notice &
  Expiring & {
    delivery: Delivery;
    /** When to try next, or when the lease ends. Null once it is finished. */
    deliverAt: Instant | null;
  };

/** Puts a notice in the inbox, in the transaction of whatever caused it. */
export const createNotice = (
  server: Server,
  tx: Transaction,
  id: string,
  customerId: string,
  topic: NoticeTopic,
): void => {
  const now = server.now();
  const sendAt = earliestSend(topic, now);
  tx.create(server.db.notifications.doc(id), {
    id,
    customerId,
    ...topic,
    createdAt: instant(now),
    readAt: null,
    deliverAt: instant(sendAt),
    delivery: {
      state: 'waiting',
      why: sendAt > now ? 'sending_hours' : null,
      attempts: 0,
      phones: {},
      whatsapp: null,
    },
    deleteAt: new Date(now + limits.noticeKeptDays * DAY),
  });
  if (declarationOf(topic).atOnce) {
    tx.afterCommit(() => deliverAtOnce(server, id));
  }
};

import { isLaterStage, stageOn } from '../../../domain/bills';
import { DAY, monthOf } from '../../../domain/calendar';
import { declarationOf } from '../../../domain/notices/kinds';
import { nextSendingTime } from '../../../domain/notices/sendingHours';
import type { Notice, NoticeTopic } from '../../../domain/records';
import { quotaLevel, quotaOf } from '../../../domain/usage';
import { loadSubscription } from '../accounts/account';
import type { Server } from '../core/server';
import type { Transaction } from '../core/transaction';
import type { DropCause } from './delivery';

/** For a kind with no check of its own, so that its retries end. */
const NEWS_FOR = 2 * DAY;

export const earliestSend = (topic: NoticeTopic, time: number): number =>
  declarationOf(topic).atOnce ? time : nextSendingTime(time);

const unless = (stillTrue: boolean): DropCause | null =>
  stillTrue ? null : 'no_longer_true';

/** What keeps a notice from going out right now, judged by fresh reads. */
export const objectionTo = async (
  server: Server,
  tx: Transaction,
  notice: Notice,
): Promise<DropCause | 'payment_pending' | null> => {
  const { db, now, today } = server;
  switch (notice.kind) {
    case 'ticket_status': {
      const ticket = await tx.get(db.tickets.doc(notice.ticketId));
      return unless(ticket?.status === notice.status);
    }
    case 'router': {
      const router = await tx.get(db.routers.doc(notice.customerId));
      return unless(
        router?.online === notice.online &&
          (router.announcedAt ?? '') <= notice.createdAt,
      );
    }
    case 'quota': {
      const { customerId, month, level } = notice;
      const usage = await tx.get(db.usage.doc(`${customerId}_${month}`));
      const quota = quotaOf(
        await loadSubscription(server, tx, customerId),
        now(),
      );
      return unless(
        month === monthOf(today()) &&
          quotaLevel(usage?.days ?? [], quota) === level,
      );
    }
    case 'bill_issued':
    case 'bill_due_soon':
    case 'bill_due': {
      const bill = await tx.get(db.bills.doc(notice.billId));
      if (!bill || bill.status === 'void') {
        return 'bill_void';
      }
      if (bill.status === 'paid') {
        return 'bill_paid';
      }
      if (isLaterStage(stageOn(bill, today()), notice.kind)) {
        return 'superseded';
      }
      return bill.status === 'pending' ? 'payment_pending' : null;
    }
    default:
      return unless(now() < Date.parse(notice.createdAt) + NEWS_FOR);
  }
};

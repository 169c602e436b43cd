import { FieldValue } from 'firebase-admin/firestore';
import { instant } from '../../../domain/calendar';
import type { Handler } from '../core/handlers';
import { stableId } from '../core/ids';
import { found, refusal } from '../core/refusal';
import { createNotice } from '../notifications/notices';
import { moveTicket } from './status';

export const replyToTicket: Handler<'replyToTicket'> = (
  call,
  { ticketId, text, requestId },
) =>
  call.transact(async tx => {
    const { db } = call;
    const ticket = found(await tx.get(db.tickets.doc(ticketId)), 'ticketId');
    const messageId = stableId(ticketId, requestId);
    const message = db.messagesOf(ticketId).doc(messageId);
    if (await tx.get(message)) {
      return { messageId };
    }
    if (ticket.status === 'closed') {
      throw refusal('ticket-closed');
    }
    const now = instant(call.now());
    tx.create(message, {
      ticketId,
      sender: 'agent',
      text,
      photoUrl: null,
      sentAt: FieldValue.serverTimestamp(),
      deliveryState: 'sent',
    });
    tx.update(db.tickets.doc(ticketId), { lastReplyAt: now, updatedAt: now });
    createNotice(call, tx, messageId, ticket.customerId, {
      kind: 'ticket_reply',
      ticketId,
      subject: ticket.subject,
    });
    return { messageId };
  });

export const setTicketStatus: Handler<'setTicketStatus'> = (
  call,
  { ticketId, status },
) =>
  call.transact(async tx => {
    const ticket = found(
      await tx.get(call.db.tickets.doc(ticketId)),
      'ticketId',
    );
    if (ticket.status === status) {
      return;
    }
    moveTicket(call, tx, ticket, status);
    const noticeId = `${ticketId}_status_${ticket.timeline.length}`;
    createNotice(call, tx, noticeId, ticket.customerId, {
      kind: 'ticket_status',
      ticketId,
      subject: ticket.subject,
      status,
    });
  });

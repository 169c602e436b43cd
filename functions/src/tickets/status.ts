import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';
import { instant } from '../../../domain/calendar';
import type { Ticket, TicketStatus } from '../../../domain/records';
import { ticketStatusWords } from '../../../domain/tickets';
import type { StoredMessage } from '../core/collections';
import type { Server } from '../core/server';
import type { Transaction } from '../core/transaction';

/** The system message for one entry of the ticket's timeline. */
export const statusMessageRef = (
  { db }: Server,
  ticketId: string,
  entry: number,
): DocumentReference<StoredMessage> =>
  db.messagesOf(ticketId).doc(`status-${entry}`);

export const moveTicket = (
  server: Server,
  tx: Transaction,
  { id, timeline }: Ticket,
  status: TicketStatus,
): void => {
  const at = instant(server.now());
  tx.update(server.db.tickets.doc(id), {
    status,
    timeline: [...timeline, { status, at }],
    updatedAt: at,
  });
  tx.create(statusMessageRef(server, id, timeline.length), {
    ticketId: id,
    sender: 'system',
    status,
    text: ticketStatusWords.id[status],
    photoUrl: null,
    sentAt: FieldValue.serverTimestamp(),
    deliveryState: 'sent',
  });
};

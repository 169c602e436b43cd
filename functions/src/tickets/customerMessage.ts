import { instant } from '../../../domain/calendar';
import type { Server } from '../core/server';
import { attachPhoto } from './photos';
import { moveTicket, statusMessageRef } from './status';

/** Follows up a message that the app wrote. It may run late, or more than once. */
export const noteCustomerMessage = (
  server: Server,
  ticketId: string,
  messageId: string,
): Promise<void> =>
  server.transact(async tx => {
    const { db } = server;
    const ticket = await tx.get(db.tickets.doc(ticketId));
    const message = await tx.get(db.messagesOf(ticketId).doc(messageId));
    if (!ticket || !message) {
      return;
    }
    if (message.photoUrl) {
      await attachPhoto(server, tx, ticket.customerId, message.photoUrl);
    }
    tx.update(db.tickets.doc(ticketId), { updatedAt: instant(server.now()) });
    if (ticket.status !== 'waiting_customer' && ticket.status !== 'resolved') {
      return;
    }
    // A message from before the agent's change must not undo that change.
    const change = await tx.get(
      statusMessageRef(server, ticketId, ticket.timeline.length - 1),
    );
    if (!change || message.sentAt > change.sentAt) {
      moveTicket(server, tx, ticket, 'in_progress');
    }
  });

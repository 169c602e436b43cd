import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import type { TicketStatus } from '../../../domain/records';
import { ticketSchema } from '../../../domain/records/ticket';
import { noteCustomerMessage } from '../../../functions/src/tickets/customerMessage';
import { createWorld, list, read } from '../../support/world';
import { smallJpeg } from './pictures';

export const NEW_TICKET = {
  category: 'no_internet',
  description: 'Internet mati\nLampu LOS merah sejak pagi.',
  requestId: 'first',
};

/** What the app writes, but for `sentAt`. */
export const customerMessage = (ticketId: string, photoUrl: string | null) =>
  ({
    ticketId,
    sender: 'customer',
    text: 'Masih mati',
    photoUrl,
    deliveryState: 'sent',
    clientId: randomUUID(),
  } as const);

export const helpDesk = async (language: 'id' | 'en' = 'id') => {
  const world = await createWorld();
  const { customerId, api } = await world.subscriber({
    renewalDay: 1,
    language,
  });
  return {
    world,
    customerId,
    api,
    createTicket: async (input: object = {}): Promise<string> =>
      (await api('createTicket', { ...NEW_TICKET, ...input })).ticketId,
    upload: async (
      bytes?: Buffer,
      requestId: string = randomUUID(),
    ): Promise<string> => {
      const base64 = (bytes ?? (await smallJpeg())).toString('base64');
      return (await api('uploadPhoto', { base64, requestId })).url;
    },
  };
};

export const openTicket = async (language?: 'id' | 'en') => {
  const desk = await helpDesk(language);
  const { world } = desk;
  const ticketId = await desk.createTicket();
  const messages = world.db.messagesOf(ticketId);
  return {
    ...desk,
    ticketId,
    ticket: async () =>
      ticketSchema.strict().parse(await read(world.db.tickets.doc(ticketId))),
    thread: () => list(messages.orderBy('sentAt')),
    reply: (text: string, requestId = text) =>
      world.backOffice('replyToTicket', { ticketId, text, requestId }),
    setStatus: (status: TicketStatus) =>
      world.backOffice('setTicketStatus', { ticketId, status }),
    /** Writes as the app does, and gives the trigger for the test to fire. */
    write: async (photoUrl: string | null = null) => {
      const { id } = await messages.add({
        ...customerMessage(ticketId, photoUrl),
        sentAt: FieldValue.serverTimestamp(),
      });
      return async () =>
        noteCustomerMessage(await world.server(), ticketId, id);
    },
  };
};

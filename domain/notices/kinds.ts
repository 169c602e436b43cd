import type { Destination } from '../links';
import type {
  BillStage,
  NoticeKind,
  NoticeTopic,
  NotificationPrefs,
  TopicOf,
} from '../records';

interface Declaration<Topic> {
  toggle: keyof NotificationPrefs;
  opens(topic: Topic): Destination;
  /** Pushed at once, without waiting for the sending hours. */
  atOnce?: true;
  /** Also sent on WhatsApp to those who opted in. */
  whatsapp?: true;
}

const aboutBill = (
  toggle: 'billIssued' | 'billDue',
): Declaration<TopicOf<BillStage>> => ({
  toggle,
  opens: ({ billId }) => ({ to: 'bills', id: billId }),
  whatsapp: true,
});

const aboutTicket: Declaration<{ ticketId: string }> = {
  toggle: 'ticketUpdates',
  opens: ({ ticketId }) => ({ to: 'tickets', id: ticketId }),
  atOnce: true,
};

const declarations: { [Kind in NoticeKind]: Declaration<TopicOf<Kind>> } = {
  bill_issued: aboutBill('billIssued'),
  bill_due_soon: aboutBill('billDue'),
  bill_due: aboutBill('billDue'),
  ticket_reply: aboutTicket,
  ticket_status: aboutTicket,
  quota: { toggle: 'network', opens: () => ({ to: 'usage' }) },
  router: { toggle: 'network', opens: () => ({ to: 'wifi' }) },
};

export const declarationOf = (topic: NoticeTopic): Declaration<NoticeTopic> =>
  declarations[topic.kind];

export const destinationOf = (topic: NoticeTopic): Destination =>
  declarationOf(topic).opens(topic);

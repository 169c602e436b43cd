import { z } from 'zod/v3';
import { billStageSchema } from './bill';
import { day, id, instant, month, rupiah } from './fields';
import { ticketStatusSchema } from './ticket';

const aboutTicket = { ticketId: id, subject: z.string() };

const noticeTopicSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: billStageSchema,
    billId: id,
    period: month,
    dueDate: day,
    totalIDR: rupiah,
  }),
  z.object({ kind: z.literal('ticket_reply'), ...aboutTicket }),
  z.object({
    kind: z.literal('ticket_status'),
    status: ticketStatusSchema,
    ...aboutTicket,
  }),
  z.object({
    kind: z.literal('quota'),
    month,
    level: z.union([z.literal(80), z.literal(100)]),
  }),
  z.object({ kind: z.literal('router'), online: z.boolean() }),
]);

export const noticeSchema = z
  .object({
    id,
    customerId: id,
    createdAt: instant,
    readAt: instant.nullable(),
  })
  .and(noticeTopicSchema);

export type NoticeTopic = z.infer<typeof noticeTopicSchema>;
export type NoticeKind = NoticeTopic['kind'];
export type TopicOf<Kind extends NoticeKind> = NoticeTopic & { kind: Kind };
export type Notice = z.infer<typeof noticeSchema>;

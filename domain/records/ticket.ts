import { z } from 'zod/v3';
import { id, instant } from './fields';

export const ticketCategorySchema = z.enum([
  'no_internet',
  'slow',
  'router',
  'billing',
  'other',
]);

export const ticketStatusSchema = z.enum([
  'open',
  'in_progress',
  'waiting_customer',
  'resolved',
  'closed',
]);

export const ticketSchema = z.object({
  id,
  customerId: id,
  category: ticketCategorySchema,
  subject: z.string(),
  description: z.string(),
  photos: z.array(z.string()),
  status: ticketStatusSchema,
  timeline: z.array(z.object({ status: ticketStatusSchema, at: instant })),
  lastReplyAt: instant.nullable(),
  createdAt: instant,
  updatedAt: instant,
});

export const ticketMessageSchema = z.object({
  id,
  ticketId: id,
  sender: z.enum(['customer', 'agent', 'system']),
  text: z.string(),
  photoUrl: z.string().nullable(),
  sentAt: instant,
  /** A stored message is always `sent`; the others exist only on the phone. */
  deliveryState: z.enum(['sending', 'sent', 'failed']),
  /** Given by the phone before sending, so that a retry can find it. */
  clientId: z.string().optional(),
  /** On a system message: the new status, which each reader's app words. */
  status: ticketStatusSchema.optional(),
});

export type TicketCategory = z.infer<typeof ticketCategorySchema>;
export type TicketStatus = z.infer<typeof ticketStatusSchema>;
export type Ticket = z.infer<typeof ticketSchema>;
export type TicketMessage = z.infer<typeof ticketMessageSchema>;

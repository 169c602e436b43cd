import { z } from 'zod/v3';
import { id, instant } from './fields';

export const languageSchema = z.enum(['id', 'en']);
export const themeSchema = z.enum(['system', 'light', 'dark']);

const notificationPrefsSchema = z.object({
  billIssued: z.boolean(),
  billDue: z.boolean(),
  ticketUpdates: z.boolean(),
  network: z.boolean(),
  /** Bill notices go to WhatsApp as well. */
  whatsapp: z.boolean().optional(),
});

export const customerSchema = z.object({
  id,
  customerNo: z.string(),
  name: z.string(),
  /** Null once the subscription is terminated and the number is free again. */
  phoneE164: z.string().nullable(),
  status: z.enum(['pending_activation', 'active', 'suspended']),
  language: languageSchema,
  theme: themeSchema,
  notificationPrefs: notificationPrefsSchema,
  activatedAt: instant.nullable(),
});

export const signInSchema = z.object({
  id,
  customerId: id,
  deviceName: z.string(),
  createdAt: instant,
  lastSeenAt: instant,
});

export type Language = z.infer<typeof languageSchema>;
export type NotificationPrefs = z.infer<typeof notificationPrefsSchema>;
export type Customer = z.infer<typeof customerSchema>;
export type SignIn = z.infer<typeof signInSchema>;

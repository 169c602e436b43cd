import { z } from 'zod/v3';
import { languageSchema, themeSchema } from '../../../domain/records/customer';
import { installationSchema } from '../../../domain/records/installation';
import { ticketCategorySchema } from '../../../domain/records/ticket';

/** What exists only on the phone. A later release must still read all of it. */

export const preferencesFormat = z.object({
  language: languageSchema,
  theme: themeSchema,
  /** The subscriber said "not now" to Home's offer of notifications. */
  permissionPostponed: z.boolean(),
});

const accountFormat = z.object({
  customerId: z.string(),
  signInId: z.string(),
});

/** Deadlines are on the server's clock, in milliseconds. */
const pendingCodeFormat = z.object({
  phone: z.string(),
  expiresAt: z.number(),
  resendAt: z.number(),
  lockedUntil: z.number(),
  attemptsLeft: z.number().nullable(),
  /** The code was asked for by another phone, which may have used it. */
  sentEarlier: z.boolean(),
});

export const sessionFormat = z.object({
  account: accountFormat.nullable(),
  pendingCode: pendingCodeFormat.nullable(),
  /** A link that waits for someone to sign in. */
  pendingLink: z.string().nullable(),
  /** Signed out here, and still to be ended on the server. */
  signInsToEnd: z.array(z.string()),
  signedOutBecause: z.enum(['ended', 'expired']).nullable(),
  justActivated: z.boolean(),
});

export const clockFormat = z.object({
  /** The server's clock minus the phone's. */
  offset: z.number(),
  /** When the saved data was last known to be current. */
  syncedAt: z.number().nullable(),
});

const draftPhotoFormat = z.object({
  id: z.string(),
  uri: z.string(),
  url: z.string().nullable(),
  state: z.enum(['uploading', 'ready', 'failed', 'gone']),
});

const draftFormat = z.object({
  text: z.string(),
  photos: z.array(draftPhotoFormat),
  category: ticketCategorySchema.nullable(),
  /** Changes with every edit, so that only a true retry repeats it. */
  requestId: z.string(),
});

const outgoingMessageFormat = z.object({
  clientId: z.string(),
  ticketId: z.string(),
  text: z.string(),
  photoUrl: z.string().nullable(),
  deliveryState: z.enum(['sending', 'sent', 'failed']),
});

/** Never the password. */
const routerRequestFormat = z.object({
  requestId: z.string(),
  type: z.enum(['change', 'restart']),
  ssid: z.string(),
  sentAt: z.number(),
});

export const unsentFormat = z.object({
  /** By ticket id, or `new` for a new ticket. */
  drafts: z.record(draftFormat),
  outbox: z.array(outgoingMessageFormat),
  routerRequest: routerRequestFormat.nullable(),
});

const installationDraftFormat = z.object({
  name: z.string(),
  phone: z.string(),
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  packageId: z.string(),
  preferredDate: z.string(),
});

export const installationFormat = z.object({
  draft: installationDraftFormat.nullable(),
  requestId: z.string(),
  /** Its secret is in the keychain. */
  reference: z.string().nullable(),
  lastSeen: installationSchema.nullable().catch(null),
});

export type Preferences = z.infer<typeof preferencesFormat>;
export type Account = z.infer<typeof accountFormat>;
export type PendingCode = z.infer<typeof pendingCodeFormat>;
export type Session = z.infer<typeof sessionFormat>;
export type SavedClock = z.infer<typeof clockFormat>;
export type DraftPhoto = z.infer<typeof draftPhotoFormat>;
export type Draft = z.infer<typeof draftFormat>;
export type OutgoingMessage = z.infer<typeof outgoingMessageFormat>;
export type RouterRequest = z.infer<typeof routerRequestFormat>;
export type Unsent = z.infer<typeof unsentFormat>;
export type InstallationDraft = z.infer<typeof installationDraftFormat>;
export type SavedInstallation = z.infer<typeof installationFormat>;

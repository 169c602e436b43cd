import type { WhatsAppOutcome } from './whatsApp';

export type DropCause =
  | 'bill_paid'
  | 'bill_void'
  | 'superseded'
  | 'no_longer_true'
  | 'toggle_off'
  | 'no_phone';

type PhoneResult = 'sent' | 'dead' | 'failed';

/** How far a notice's push and WhatsApp message have got. */
export interface Delivery {
  state: 'waiting' | 'held' | 'sending' | 'retrying' | 'sent' | 'dropped';
  why: DropCause | 'sending_hours' | 'payment_pending' | 'send_failed' | null;
  /** Counts claims, and so tells whose lease is the current one. */
  attempts: number;
  /** By device id. */
  phones: Record<string, PhoneResult>;
  /** `unknown` is written before sending, and only `refused` is tried again. */
  whatsapp: WhatsAppOutcome | null;
}

export const reachedAnyone = ({ phones, whatsapp }: Delivery): boolean =>
  Object.values(phones).includes('sent') ||
  whatsapp === 'accepted' ||
  whatsapp === 'unknown';

export const missedAnyone = ({ phones, whatsapp }: Delivery): boolean =>
  Object.values(phones).includes('failed') || whatsapp === 'refused';

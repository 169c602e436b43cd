import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { HOST, PORTS, PROJECT_ID } from '../../../dev/addresses';
import { devApi } from '../../../dev/devApi';
import { createStage } from '../../../dev/functions/stage';
import type { TestSubscriber } from '../../../dev/sample/subscriber';
import { collectionsOf } from '../../../functions/src/core/collections';
import { list, newPhone, wib } from '../../support/world';

const app = initializeApp({ projectId: PROJECT_ID }, 'provider');
const db = collectionsOf(getFirestore(app));
const stage = createStage(app);

export interface Subscriber {
  customerId: string;
  phone: string;
}

/** The provider's side of a browser test, on the functions that the app calls. */
export const provider = {
  ...stage,
  db,
  auth: getAuth(app),
  at: (time: string) => devApi('/clock', { now: wib(time) }),
  sweep: () => devApi('/sweep', {}),

  /** An empty provider, on the morning of a renewal day. */
  reset: async () => {
    const documents = `projects/${PROJECT_ID}/databases/(default)/documents`;
    await fetch(`http://${HOST}:${PORTS.firestore}/emulator/v1/${documents}`, {
      method: 'DELETE',
    });
    await provider.at('2027-06-15 09:00');
  },

  subscriber: async (
    details: Partial<TestSubscriber> = {},
  ): Promise<Subscriber> => {
    const { phone = newPhone() } = details;
    return {
      phone,
      ...(await devApi<{ customerId: string }>('/subscribers', {
        ...details,
        phone,
      })),
    };
  },

  whatsAppTo: (phone: string) =>
    devApi<{ text: string; code: string }[]>(
      `/whatsapp?to=${encodeURIComponent(phone)}`,
    ),

  livePayment: async ({ customerId }: Subscriber) => {
    const [payment] = await list(
      db.payments
        .where('customerId', '==', customerId)
        .where('status', '==', 'pending'),
    );
    return payment!;
  },

  settle: async (
    subscriber: Subscriber,
    outcome = 'paid',
    amountIDR?: number,
  ): Promise<unknown> =>
    devApi('/payments', {
      paymentId: (await provider.livePayment(subscriber)).id,
      outcome,
      amountIDR,
    }),

  router: ({ customerId }: Subscriber, controls: object) =>
    devApi('/routers', { customerId, ...controls }),

  usage: ({ customerId }: Subscriber, date: string, downloadGB: number) =>
    stage.backOffice('recordUsage', {
      days: [{ customerId, date, downloadGB, uploadGB: 0 }],
    }),

  ticket: async ({ customerId }: Subscriber, description = 'Slow at night') => {
    const input = {
      category: 'slow' as const,
      description,
      requestId: randomUUID(),
    };
    return (await stage.asSubscriber(customerId, 'createTicket', input))
      .ticketId;
  },

  reply: (ticketId: string, text: string) =>
    stage.backOffice('replyToTicket', {
      ticketId,
      text,
      requestId: randomUUID(),
    }),
};

import type { CollectionReference, Query } from 'firebase-admin/firestore';
import type { Paging } from '../../../domain/actions/backOffice';
import type { Handler } from '../core/handlers';
import { found } from '../core/refusal';
import { read } from '../core/transaction';

interface Page<T> {
  items: (T & { id: string })[];
  /** Pass it as `after` for the next page. */
  next: string | null;
}

/** Whatever `input` holds besides the paging is an equality filter. */
const pageOf = async <T>(
  collection: CollectionReference<T>,
  orderBy: keyof T & string,
  direction: 'asc' | 'desc',
  { after, limit, ...filters }: Paging & NoInfer<Partial<T>>,
): Promise<Page<T>> => {
  let query: Query<T> = collection.orderBy(orderBy, direction);
  for (const [field, value] of Object.entries(filters)) {
    if (value !== undefined) {
      query = query.where(field, '==', value);
    }
  }
  if (after) {
    const last = await collection.doc(after).get();
    query = query.startAfter(found(last.exists ? last : undefined, 'after'));
  }
  const { docs } = await query.limit(limit + 1).get();
  const items = docs
    .slice(0, limit)
    .map(doc => ({ ...doc.data(), id: doc.id }));
  return { items, next: (docs.length > limit && items.at(-1)?.id) || null };
};

const listSubscribers: Handler<'listSubscribers'> = ({ db }, input) =>
  pageOf(db.customers, 'name', 'asc', input);

const listBills: Handler<'listBills'> = ({ db }, input) =>
  pageOf(db.bills, 'period', 'desc', input);

const listPayments: Handler<'listPayments'> = ({ db }, input) =>
  pageOf(db.payments, 'createdAt', 'desc', input);

const listPaymentReviews: Handler<'listPaymentReviews'> = ({ db }, input) =>
  pageOf(db.paymentReviews, 'createdAt', 'asc', { ...input, status: 'open' });

const listNetworkTasks: Handler<'listNetworkTasks'> = ({ db }, input) =>
  pageOf(db.networkTasks, 'createdAt', 'asc', { ...input, status: 'open' });

const listTickets: Handler<'listTickets'> = ({ db }, input) =>
  pageOf(db.tickets, 'createdAt', 'desc', input);

const listTicketMessages: Handler<'listTicketMessages'> = async (
  { db },
  { ticketId, ...paging },
) => {
  found(await read(db.tickets.doc(ticketId)), 'ticketId');
  const { items, next } = await pageOf(
    db.messagesOf(ticketId),
    'sentAt',
    'asc',
    paging,
  );
  return {
    items: items.map(message => ({
      ...message,
      sentAt: message.sentAt.toDate().toISOString(),
    })),
    next,
  };
};

const listInstallations: Handler<'listInstallations'> = ({ db }, input) =>
  pageOf(db.installationRequests, 'createdAt', 'desc', input);

const listChanges: Handler<'listChanges'> = ({ db }, input) =>
  pageOf(db.changes, 'createdAt', 'desc', input);

export const lists = {
  listSubscribers,
  listBills,
  listPayments,
  listPaymentReviews,
  listNetworkTasks,
  listTickets,
  listTicketMessages,
  listInstallations,
  listChanges,
};

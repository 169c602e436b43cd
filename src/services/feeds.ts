import { OWED_STATUSES } from '../../domain/bills';
import type * as records from '../../domain/records';
import { settings } from '../../domain/settings';
import { OPEN_TICKET_STATUSES } from '../../domain/tickets';

export interface RecordTypes {
  customers: records.Customer;
  subscriptions: records.Subscription;
  routers: records.Router;
  usage: records.UsageMonth;
  bills: records.Bill;
  orders: records.Order;
  payments: records.Payment;
  notifications: records.Notice;
  wifiJobs: records.WifiJob;
  tickets: records.Ticket;
  messages: records.TicketMessage;
  signIns: records.SignIn;
}

export type CollectionName = keyof RecordTypes;

export type Filter = [field: string, operator: '==' | 'in', value: unknown];

/**
 * A live query, as plain data. All but `customers` and `messages` are also
 * filtered by the subscriber's `customerId`.
 */
export interface Feed<Name extends CollectionName = CollectionName> {
  key: string;
  collection: Name;
  /** For `messages`. */
  ticketId?: string;
  where?: Filter;
  orderBy?: [field: string, direction: 'asc' | 'desc'];
  pageSize: number;
}

const PAGE = 20;

const feed = <Name extends CollectionName>(
  key: string,
  collection: Name,
  query: Partial<Feed<Name>> = {},
): Feed<Name> => ({ key, collection, pageSize: PAGE, ...query });

const newestFirst: Feed['orderBy'] = ['createdAt', 'desc'];

/** Followed from launch, and their first page is kept on the phone. */
export const standingFeeds = {
  customer: feed('customer', 'customers'),
  subscription: feed('subscription', 'subscriptions'),
  router: feed('router', 'routers'),
  // Two, so that this month is there even if a report for the next came early.
  recentUsage: feed('recentUsage', 'usage', {
    orderBy: ['month', 'desc'],
    pageSize: 2,
  }),
  bills: feed('bills', 'bills', { orderBy: ['period', 'desc'] }),
  owedBills: feed('owedBills', 'bills', {
    where: ['status', 'in', OWED_STATUSES],
    orderBy: ['period', 'asc'],
  }),
  payments: feed('payments', 'payments', { orderBy: newestFirst }),
  openOrders: feed('openOrders', 'orders', {
    where: ['status', '==', 'awaiting_payment'],
  }),
  notices: feed('notices', 'notifications', { orderBy: newestFirst }),
  unreadNotices: feed('unreadNotices', 'notifications', {
    where: ['readAt', '==', null],
    orderBy: newestFirst,
  }),
  latestJob: feed('latestJob', 'wifiJobs', {
    orderBy: newestFirst,
    pageSize: 1,
  }),
  tickets: feed('tickets', 'tickets', { orderBy: ['updatedAt', 'desc'] }),
  openTickets: feed('openTickets', 'tickets', {
    where: ['status', 'in', OPEN_TICKET_STATUSES],
    orderBy: ['updatedAt', 'desc'],
  }),
  signIns: feed('signIns', 'signIns', {
    pageSize: settings.signIn.phonesPerSubscriber,
  }),
};

/** A query and not a read by id: what is missing or someone else's comes back empty. */
export const recordFeed = <Name extends CollectionName>(
  collection: Name,
  id: string,
): Feed<Name> =>
  feed(`${collection}/${id}`, collection, { where: ['id', '==', id] });

export const billPaymentsFeed = (billId: string): Feed<'payments'> =>
  feed(`billPayments/${billId}`, 'payments', {
    where: ['billId', '==', billId],
    orderBy: newestFirst,
  });

export const messagesFeed = (ticketId: string): Feed<'messages'> =>
  feed(`messages/${ticketId}`, 'messages', {
    ticketId,
    orderBy: ['sentAt', 'desc'],
    pageSize: 30,
  });

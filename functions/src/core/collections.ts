import type {
  CollectionReference,
  Firestore,
  Timestamp,
} from 'firebase-admin/firestore';
import type { Instant } from '../../../domain/calendar';
import type * as records from '../../../domain/records';
import type { StoredNotice } from '../notifications/notices';
import type { CodeState } from '../signIn/codeState';

/** Firestore's TTL policy removes the document some time after `deleteAt`. */
export interface Expiring {
  deleteAt: Date | Timestamp;
}

export interface DeviceToken {
  id: string;
  token: string;
  platform: string;
  customerId: string;
  signInId: string;
  registeredAt: Instant;
}

export interface Photo {
  id: string;
  customerId: string;
  url: string;
  /** Null once it is attached to a ticket or a message. */
  discardAt: Instant | null;
}

export type StoredMessage = Omit<records.TicketMessage, 'id' | 'sentAt'> & {
  sentAt: Timestamp;
};

export const collectionsOf = (firestore: Firestore) => {
  const named = <T>(path: string) =>
    firestore.collection(path) as CollectionReference<T>;
  return {
    customers: named<records.Customer>('customers'),
    /** These three hold one document per number, which is what makes it unique. */
    phoneNumbers: named<{ customerId: string }>('phoneNumbers'),
    customerNumbers: named<{ customerId: string }>('customerNumbers'),
    routerSerials: named<{ customerId: string }>('routerSerials'),
    subscriptions: named<records.Subscription>('subscriptions'),
    packages: named<records.Package>('packages'),
    addOns: named<records.AddOn>('addOns'),
    signInCodes: named<CodeState & Expiring>('signInCodes'),
    signIns: named<records.SignIn>('signIns'),
    deviceTokens: named<DeviceToken>('deviceTokens'),
    counters: named<{ count: number } & Expiring>('counters'),
    bills: named<records.Bill>('bills'),
    notifications: named<StoredNotice>('notifications'),
    orders: named<records.Order>('orders'),
    payments: named<records.Payment>('payments'),
    paymentReviews: named<records.PaymentReview>('paymentReviews'),
    usage: named<records.UsageMonth>('usage'),
    routers: named<records.Router>('routers'),
    wifiJobs: named<records.WifiJob>('wifiJobs'),
    tickets: named<records.Ticket>('tickets'),
    messagesOf: (ticketId: string) =>
      named<StoredMessage>(`tickets/${ticketId}/messages`),
    photos: named<Photo>('photos'),
    photoFiles: named<{ jpeg: Buffer }>('photoFiles'),
    installationRequests: named<
      records.Installation & { secretHash: string; customerId: string | null }
    >('installationRequests'),
    networkTasks: named<records.NetworkTask>('networkTasks'),
    changes: named<records.Change>('changes'),
  };
};

export type Collections = ReturnType<typeof collectionsOf>;

import type {
  Customer,
  Installation,
  TicketCategory,
  TicketMessage,
  WifiJob,
} from '../../../domain/records';

// What exists only on the phone. A change here needs a new version and a migration.

export interface Preferences extends Pick<Customer, 'language' | 'theme'> {
  /** The subscriber said "not now" to Home's offer of notifications. */
  permissionPostponed: boolean;
}

export interface Account {
  customerId: string;
  signInId: string;
}

/** Deadlines are on the server's clock, in milliseconds. */
export interface PendingCode {
  phone: string;
  expiresAt: number;
  resendAt: number;
  lockedUntil: number;
  attemptsLeft: number | null;
  /** The code was asked for by another phone, which may have used it. */
  sentEarlier: boolean;
}

export interface Session {
  account: Account | null;
  pendingCode: PendingCode | null;
  /** A link that waits for someone to sign in. */
  pendingLink: string | null;
  /** Signed out here, and still to be ended on the server. */
  signInsToEnd: string[];
  signedOutBecause: 'ended' | 'expired' | null;
  justActivated: boolean;
}

export interface SavedClock {
  /** The server's clock minus the phone's. */
  offset: number;
  /** When the saved data was last known to be current. */
  syncedAt: number | null;
}

export interface DraftPhoto {
  id: string;
  uri: string;
  url: string | null;
  state: 'uploading' | 'ready' | 'failed' | 'gone';
}

export interface Draft {
  text: string;
  photos: DraftPhoto[];
  category: TicketCategory | null;
  /** Changes with every edit, so that only a true retry repeats it. */
  requestId: string;
}

export type OutgoingMessage = Required<
  Pick<
    TicketMessage,
    'clientId' | 'ticketId' | 'text' | 'photoUrl' | 'deliveryState'
  >
>;

/** Never the password. */
export interface RouterRequest
  extends Pick<WifiJob, 'requestId' | 'type' | 'ssid'> {
  sentAt: number;
}

export interface Unsent {
  /** By ticket id, or `new` for a new ticket. */
  drafts: Record<string, Draft>;
  outbox: OutgoingMessage[];
  routerRequest: RouterRequest | null;
}

export interface InstallationDraft
  extends Pick<
    Installation,
    'name' | 'address' | 'lat' | 'lng' | 'packageId' | 'preferredDate'
  > {
  phone: string;
}

export interface SavedInstallation {
  draft: InstallationDraft | null;
  requestId: string;
  /** Its secret is in the keychain. */
  reference: string | null;
  lastSeen: Installation | null;
}

import { isIPv6 } from 'node:net';
import type {
  CallableRequest,
  CallableResponse,
} from 'firebase-functions/https';
import type { Customer } from '../../../domain/records';
import { refusal } from './refusal';
import type { Server } from './server';
import { read } from './transaction';

/** The claims of a verified ID token. */
export interface Claims {
  uid: string;
  signInId?: unknown;
  staff?: unknown;
}

export interface Caller {
  claims: Claims | null;
  address: string | null;
  /** Reaches a caller that asked for a stream; does nothing for any other. */
  reportProgress(progress: object): void;
}

const addressIn = (forwardedFor = ''): string | null => {
  // Google's front end appends the last entry; a caller can forge the others.
  const address = forwardedFor.split(',').at(-1)?.trim() || null;
  if (!address || !isIPv6(address) || address.includes('.')) {
    return address;
  }
  // One IPv6 line owns a whole /64, and can call from any address in it.
  const omitted = 8 - address.split(':').filter(Boolean).length;
  const groups = address.replace('::', `${':0'.repeat(omitted)}:`).split(':');
  return groups.slice(0, 4).join(':');
};

export const callerOf = (
  { auth, rawRequest }: CallableRequest,
  response?: CallableResponse,
): Caller => ({
  claims: auth ? { ...auth.token, uid: auth.uid } : null,
  address: addressIn(rawRequest.get('x-forwarded-for')),
  // The work goes on when its caller has hung up.
  reportProgress: progress => response?.sendChunk(progress).catch(() => {}),
});

export interface Subscriber {
  customer: Customer;
  signInId: string;
}

export const identifySubscriber = async (
  { db }: Server,
  claims: Claims | null,
): Promise<Subscriber> => {
  if (!claims) {
    throw refusal('not-signed-in');
  }
  if (typeof claims.signInId !== 'string') {
    throw refusal('not-allowed');
  }
  const [signIn, customer] = await Promise.all([
    read(db.signIns.doc(claims.signInId)),
    read(db.customers.doc(claims.uid)),
  ]);
  if (!customer || signIn?.customerId !== customer.id) {
    throw refusal('sign-in-ended');
  }
  return { customer, signInId: signIn.id };
};

export interface Staff {
  staffId: string;
  staffEmail: string | null;
}

export const identifyStaff = async (
  { auth }: Server,
  claims: Claims | null,
): Promise<Staff> => {
  if (!claims) {
    throw refusal('not-signed-in');
  }
  // A token keeps its claims for an hour, so ask whether the role still holds.
  const [user] =
    claims.staff === true
      ? (await auth.getUsers([{ uid: claims.uid }])).users
      : [];
  if (!user || user.disabled || user.customClaims?.staff !== true) {
    throw refusal('not-allowed');
  }
  return { staffId: user.uid, staffEmail: user.email ?? null };
};

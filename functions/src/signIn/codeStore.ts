import { DAY, HOUR } from '../../../domain/calendar';
import { settings } from '../../../domain/settings';
import { keyedHash } from '../core/ids';
import type { Rate } from '../core/rateLimit';
import type { Server } from '../core/server';
import type { Transaction } from '../core/transaction';
import { NO_HISTORY, type CodeState } from './codeState';

export const signInCalls: Rate = {
  name: 'signInCalls',
  max: settings.signIn.callsPerAddressPerHour,
  per: HOUR,
};

export const hashCode = (server: Server, phone: string, code: string): string =>
  keyedHash(server.secret(), 'signInCode', phone, code);

/** A transaction on one number's code. */
export const withCodeState = <T>(
  server: Server,
  phone: string,
  work: (tx: Transaction, state: CodeState) => Promise<T>,
): Promise<T> => {
  const stored = server.db.signInCodes.doc(phone);
  return server.transact(
    async tx => work(tx, (await tx.get(stored)) ?? NO_HISTORY),
    { queueOn: stored },
  );
};

export const saveCodeState = (
  { db, now }: Server,
  tx: Transaction,
  phone: string,
  state: CodeState,
): void =>
  tx.set(db.signInCodes.doc(phone), {
    ...state,
    deleteAt: new Date(now() + DAY),
  });

/** Voids the number's code, and lifts its lock and caps. */
export const forgetCodes = (
  { db }: Server,
  tx: Transaction,
  phone: string,
): void => tx.delete(db.signInCodes.doc(phone));

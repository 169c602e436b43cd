import { randomBytes } from 'node:crypto';
import { instant } from '../../../domain/calendar';
import type { SignIn } from '../../../domain/records';
import { settings } from '../../../domain/settings';
import type { Handler, SubscriberCall } from '../core/handlers';
import { refusal } from '../core/refusal';
import type { Server } from '../core/server';
import type { Transaction } from '../core/transaction';

const signInsOf = (
  { db }: Server,
  tx: Transaction,
  customerId: string,
): Promise<SignIn[]> =>
  tx.list(db.signIns.where('customerId', '==', customerId));

const end = async (
  { db }: Server,
  tx: Transaction,
  signIns: SignIn[],
): Promise<void> => {
  for (const { id } of signIns) {
    tx.delete(db.signIns.doc(id));
    const devices = await tx.list(db.deviceTokens.where('signInId', '==', id));
    devices.forEach(device => tx.delete(db.deviceTokens.doc(device.id)));
  }
};

export const endEverySignIn = async (
  server: Server,
  tx: Transaction,
  customerId: string,
): Promise<void> => end(server, tx, await signInsOf(server, tx, customerId));

/** Past the limit of phones, the one unused for longest makes room. */
export const openSignIn = async (
  server: Server,
  tx: Transaction,
  customerId: string,
  deviceName: string,
): Promise<string> => {
  const latestFirst = (await signInsOf(server, tx, customerId)).sort((a, b) =>
    b.lastSeenAt.localeCompare(a.lastSeenAt),
  );
  await end(
    server,
    tx,
    latestFirst.slice(settings.signIn.phonesPerSubscriber - 1),
  );
  const id = randomBytes(20).toString('hex');
  const now = instant(server.now());
  tx.create(server.db.signIns.doc(id), {
    id,
    customerId,
    deviceName,
    createdAt: now,
    lastSeenAt: now,
  });
  return id;
};

/** Reads it again under lock, since it may have ended after the call was admitted. */
export const requireSignIn = async (
  { db, signInId }: Pick<SubscriberCall, 'db' | 'signInId'>,
  tx: Transaction,
): Promise<void> => {
  if (!(await tx.get(db.signIns.doc(signInId)))) {
    throw refusal('sign-in-ended');
  }
};

export const checkSignIn: Handler<'checkSignIn'> = call =>
  call.transact(async tx => {
    await requireSignIn(call, tx);
    tx.update(call.db.signIns.doc(call.signInId), {
      lastSeenAt: instant(call.now()),
    });
  });

export const endSignIn: Handler<'endSignIn'> = (call, { signInId }) =>
  call.transact(async tx => {
    const signIn = await tx.get(call.db.signIns.doc(signInId));
    await end(call, tx, signIn ? [signIn] : []);
  });

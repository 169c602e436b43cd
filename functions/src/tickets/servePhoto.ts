import { HttpsError, type onRequest } from 'firebase-functions/https';
import { identifyStaff, identifySubscriber } from '../core/callers';
import { found, owned } from '../core/refusal';
import type { Server } from '../core/server';
import { read } from '../core/transaction';
import { photoIdIn } from './photos';

type Exchange = Parameters<ReturnType<typeof onRequest>>;

const readFor = async (
  server: Server,
  request: Exchange[0],
): Promise<Buffer> => {
  const { db, auth } = server;
  const token = /^Bearer (.+)$/i.exec(request.get('authorization') ?? '')?.[1];
  const claims = token
    ? await auth.verifyIdToken(token).catch(() => null)
    : null;
  const owner = claims?.staff
    ? await identifyStaff(server, claims).then(() => null)
    : await identifySubscriber(server, claims);
  const id = found(photoIdIn(request.path), 'photo');
  if (owner) {
    owned(await read(db.photos.doc(id)), owner.customer.id, 'photo');
  }
  return found(await read(db.photoFiles.doc(id)), 'photo').jpeg;
};

export const servePhoto = async (
  server: Server,
  ...[request, response]: Exchange
): Promise<void> => {
  // Never stored by the phone's HTTP cache, which signing out cannot wipe.
  response.set({
    'Cache-Control': 'no-store',
    'X-Content-Type-Options': 'nosniff',
  });
  try {
    const jpeg = await readFor(server, request);
    response.type('image/jpeg').send(jpeg);
  } catch (error) {
    if (!(error instanceof HttpsError)) {
      throw error;
    }
    response.status(error.httpErrorCode.status).json({ error });
  }
};

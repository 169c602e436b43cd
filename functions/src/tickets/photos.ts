import { DAY, instant } from '../../../domain/calendar';
import { limits } from '../../../domain/limits';
import type { Handler } from '../core/handlers';
import { stableId } from '../core/ids';
import { spend, type Rate } from '../core/rateLimit';
import type { Server } from '../core/server';
import { read, type Transaction } from '../core/transaction';
import { visitDue, type SweepStep } from '../sweep/steps';
import { encodePhoto, tooLarge } from './encodePhoto';

const photoUploads: Rate = {
  name: 'photoUploads',
  max: limits.perSubscriber.photosPerDay,
  per: DAY,
};

export const photoIdIn = (path: string): string | undefined =>
  /\/([0-9a-f]{32})$/.exec(path)?.[1];

export const uploadPhoto: Handler<'uploadPhoto'> = async (
  call,
  { base64, requestId },
) => {
  const { db } = call;
  if (Buffer.byteLength(base64, 'base64') > limits.photoBytes) {
    tooLarge();
  }
  const customerId = call.customer.id;
  const id = stableId(customerId, requestId);
  const url = `${call.functionsUrl()}/photo/${id}`;
  if (await read(db.photos.doc(id))) {
    return { url };
  }
  await spend(call, photoUploads, customerId);
  const jpeg = await encodePhoto(Buffer.from(base64, 'base64'));
  await call.transact(async tx => {
    if (!(await tx.get(db.photos.doc(id)))) {
      const discardAt = instant(call.now() + limits.unattachedPhotoDays * DAY);
      tx.create(db.photos.doc(id), { id, customerId, url, discardAt });
      tx.create(db.photoFiles.doc(id), { jpeg });
    }
  });
  return { url };
};

/** Keeps a photo for good. False when it is gone, or not this subscriber's. */
export const attachPhoto = async (
  { db }: Server,
  tx: Transaction,
  customerId: string,
  url: string,
): Promise<boolean> => {
  const id = photoIdIn(url);
  const photo = id ? await tx.get(db.photos.doc(id)) : undefined;
  if (photo?.customerId !== customerId || photo.url !== url) {
    return false;
  }
  tx.update(db.photos.doc(photo.id), { discardAt: null });
  return true;
};

// One at a time: a deleted document's size counts towards a transaction's 10 MiB.
export const discardPhotos: SweepStep = sweep =>
  visitDue(
    sweep,
    { among: sweep.db.photos, field: 'discardAt', upTo: instant(sweep.now()) },
    id =>
      sweep.transact(async tx => {
        const ref = sweep.db.photos.doc(id);
        if (!(await tx.get(ref))?.discardAt) {
          return 'photosLeft';
        }
        tx.delete(ref);
        tx.delete(sweep.db.photoFiles.doc(id));
        return 'photosDiscarded';
      }),
  );

import { DAY, instant } from '../../../domain/calendar';
import { limits } from '../../../domain/limits';
import { subjectOf } from '../../../domain/tickets';
import type { Handler } from '../core/handlers';
import { stableId } from '../core/ids';
import { spend, type Rate } from '../core/rateLimit';
import { refusal } from '../core/refusal';
import { read } from '../core/transaction';
import { attachPhoto } from './photos';

const ticketsCreated: Rate = {
  name: 'ticketsCreated',
  max: limits.perSubscriber.ticketsPerDay,
  per: DAY,
};

export const createTicket: Handler<'createTicket'> = async (
  call,
  { category, description, photos, requestId },
) => {
  const customerId = call.customer.id;
  const ref = call.db.tickets.doc(stableId(customerId, requestId));
  if (await read(ref)) {
    return { ticketId: ref.id };
  }
  await spend(call, ticketsCreated, customerId);
  await call.transact(async tx => {
    if (await tx.get(ref)) {
      return;
    }
    for (const [index, url] of photos.entries()) {
      if (!(await attachPhoto(call, tx, customerId, url))) {
        throw refusal('photo-gone', { field: `photos.${index}` });
      }
    }
    const now = instant(call.now());
    tx.create(ref, {
      id: ref.id,
      customerId,
      category,
      subject: subjectOf(description),
      description,
      photos: [...new Set(photos)],
      status: 'open',
      timeline: [{ status: 'open', at: now }],
      lastReplyAt: null,
      createdAt: now,
      updatedAt: now,
    });
  });
  return { ticketId: ref.id };
};

import { HOUR, instant } from '../../../domain/calendar';
import type { Router } from '../../../domain/records';
import type { Handler } from '../core/handlers';
import { refusal } from '../core/refusal';
import type { Server } from '../core/server';
import type { Transaction } from '../core/transaction';
import { deliverAtOnce } from '../notifications/deliver';
import { createNotice } from '../notifications/notices';
import { changeDue, type SweepStep } from '../sweep/steps';
import { OFFLINE } from './routers';

const QUIET_TIME = HOUR;

/**
 * Tells of a change at most once an hour. One that comes sooner is looked at
 * again when the hour is up, so the state that lasts is always told.
 */
const announce = (
  server: Server,
  tx: Transaction,
  { id, announcedOnline, announcedAt }: Router,
  online: boolean | null,
): string | null => {
  const ref = server.db.routers.doc(id);
  const now = server.now();
  if (online === null || online === announcedOnline) {
    tx.update(ref, { announceAt: null });
    return null;
  }
  const quietUntil = announcedAt ? Date.parse(announcedAt) + QUIET_TIME : now;
  if (quietUntil > now) {
    tx.update(ref, { announceAt: instant(quietUntil) });
    return null;
  }
  tx.update(ref, {
    announcedOnline: online,
    announcedAt: instant(now),
    announceAt: null,
  });
  const noticeId = `${id}_router_${now}`;
  createNotice(server, tx, noticeId, id, { kind: 'router', online });
  return noticeId;
};

export const reportRouter: Handler<'reportRouter'> = (
  call,
  { customerId, online },
) =>
  call.transact(async tx => {
    const ref = call.db.routers.doc(customerId);
    const router = await tx.get(ref);
    if (!router) {
      throw refusal('no-router', { field: 'customerId' });
    }
    const now = instant(call.now());
    tx.update(ref, {
      ...(online ? { online, lastSeen: now } : OFFLINE),
      checkedAt: now,
      checkFailed: false,
    });
    const noticeId = announce(call, tx, router, online);
    if (noticeId) {
      tx.afterCommit(() => deliverAtOnce(call, noticeId));
    }
  });

export const announceRouters: SweepStep = sweep =>
  changeDue(
    sweep,
    {
      among: sweep.db.routers,
      field: 'announceAt',
      upTo: instant(sweep.now()),
    },
    (tx, router) =>
      announce(sweep, tx, router, router.online) ? ['routerNotices'] : [],
  );

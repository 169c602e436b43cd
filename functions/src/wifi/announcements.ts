import { HOUR, instant } from '../../../domain/calendar';
import { nextSendingTime } from '../../../domain/notices/sendingHours';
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
 * Tells of a change in sending hours, at most once an hour. Any other change is
 * looked at again when its time comes, so only the state that lasts is told.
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
  const sendAt = nextSendingTime(Math.max(now, quietUntil));
  if (sendAt > now) {
    tx.update(ref, { announcedOnline, announceAt: instant(sendAt) });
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
    // A check from the app may have shown the opposite state with no notice.
    const sawOpposite = router.online === !online && !router.announceAt;
    const announcedOnline = sawOpposite ? !online : router.announcedOnline;
    const noticeId = announce(call, tx, { ...router, announcedOnline }, online);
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

import { instant, MINUTE, type Instant } from '../../../domain/calendar';
import { declarationOf } from '../../../domain/notices/kinds';
import type { Language } from '../../../domain/records';
import type { DeviceToken } from '../core/collections';
import { found } from '../core/refusal';
import type { Server } from '../core/server';
import type { Transaction } from '../core/transaction';
import { reachedAnyone, type Delivery } from './delivery';
import type { StoredNotice } from './notices';
import { earliestSend, objectionTo } from './verdict';

/** Far longer than an adapter may take, so only a crash lets a lease run out. */
const LEASE = 2 * MINUTE;

export interface Claim {
  notice: StoredNotice;
  attempt: number;
  language: Language;
  devices: DeviceToken[];
  whatsAppTo: string | null;
}

/** Checks a due notice once more, and takes the lease or records why not. */
export const claimNotice = async (
  server: Server,
  tx: Transaction,
  id: string,
): Promise<Claim | Delivery['state']> => {
  const { db } = server;
  const now = server.now();
  const ref = db.notifications.doc(id);
  const notice = found(await tx.get(ref), 'notice');
  const { delivery, deliverAt, customerId } = notice;
  if (deliverAt === null || deliverAt > instant(now)) {
    return 'waiting';
  }
  const park = (
    state: Delivery['state'],
    why: Delivery['why'],
    next: Instant | null,
  ) => {
    if (state !== delivery.state || next !== deliverAt) {
      tx.update(ref, {
        delivery: { ...delivery, state, why },
        deliverAt: next,
      });
    }
    return state;
  };
  const stop = (why: Delivery['why']) =>
    reachedAnyone(delivery)
      ? park('sent', null, null)
      : park('dropped', why, null);

  const [objection, customer, allDevices] = await Promise.all([
    objectionTo(server, tx, notice),
    tx.get(db.customers.doc(customerId)),
    tx.list(db.deviceTokens.where('customerId', '==', customerId)),
  ]);
  if (objection === 'payment_pending') {
    // Left due, so that the first sweep after the payment ends picks it up.
    return park('held', objection, deliverAt);
  }
  if (objection) {
    return stop(objection);
  }
  const sendAt = earliestSend(notice, now);
  if (sendAt > now) {
    return park('waiting', 'sending_hours', instant(sendAt));
  }
  const { notificationPrefs, language, phoneE164 } = found(
    customer,
    'customerId',
  );
  const { toggle, whatsapp } = declarationOf(notice);
  if (!notificationPrefs[toggle]) {
    return stop('toggle_off');
  }

  const devices = allDevices.filter(
    device => delivery.phones[device.id] !== 'sent',
  );
  const whatsAppOwed =
    whatsapp &&
    notificationPrefs.whatsapp &&
    (delivery.whatsapp === null || delivery.whatsapp === 'refused');
  const whatsAppTo = whatsAppOwed ? phoneE164 : null;
  if (devices.length === 0 && !whatsAppTo) {
    return stop('no_phone');
  }
  const attempt = delivery.attempts + 1;
  tx.update(ref, {
    deliverAt: instant(now + LEASE),
    delivery: {
      ...delivery,
      state: 'sending',
      why: null,
      attempts: attempt,
      whatsapp: whatsAppTo ? 'unknown' : delivery.whatsapp,
    },
  });
  return { notice, attempt, language, devices, whatsAppTo };
};

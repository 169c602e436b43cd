import { instant } from '../../../domain/calendar';
import { formatDay } from '../../../domain/dateText';
import type { Installation } from '../../../domain/records';
import { enrolSubscriber } from '../accounts/newSubscriber';
import { routerSerialRef } from '../accounts/numbers';
import type { Handler } from '../core/handlers';
import { found, invalid, refusal } from '../core/refusal';
import type { Server } from '../core/server';
import type { Transaction } from '../core/transaction';
import { sendWhatsApp } from '../notifications/whatsApp';

const enrol = async (
  server: Server,
  tx: Transaction,
  request: Installation,
  routerSerial: string,
): Promise<string> => {
  const { db } = server;
  const { id } = db.customers.doc();
  const today = server.today();
  await enrolSubscriber(server, tx, {
    id,
    name: request.name,
    phone: request.phoneE164,
    language: request.language,
    plan: (await tx.get(db.packages.doc(request.packageId))) ?? request.package,
    startDate: today,
    billFrom: today,
    routerSerial,
  });
  // Billed today also on the 29th to the 31st, which renew on the 28th.
  tx.update(db.subscriptions.doc(id), { nextBillDate: today });
  return id;
};

type Change = Parameters<Handler<'setInstallationStatus'>>[1];

/** A visit is off once its request is rejected or goes back to the survey. */
const detailsAfter = (
  { visitDate }: Installation,
  change: Change,
): Pick<Installation, 'visitDate' | 'rejectionReason'> => ({
  visitDate: change.status === 'installed' ? visitDate : null,
  ...(change.status === 'scheduled' && { visitDate: change.visitDate }),
  rejectionReason: change.status === 'rejected' ? change.reason : null,
});

/** The same status with another date, reason or router is not a retry. */
const isRepeat = async (
  server: Server,
  tx: Transaction,
  stored: Installation & { customerId: string | null },
  change: Change,
): Promise<boolean> => {
  if (change.status === 'installed' && stored.customerId) {
    const holder = await tx.get(routerSerialRef(server, change.routerSerial));
    return holder?.customerId === stored.customerId;
  }
  const { visitDate, rejectionReason } = detailsAfter(stored, change);
  return (
    stored.status === change.status &&
    stored.visitDate === visitDate &&
    stored.rejectionReason === rejectionReason
  );
};

/** WhatsApp refuses a line break or a run of spaces, and the template ends the sentence. */
const asClause = (text: string): string =>
  text.replace(/\s+/g, ' ').replace(/(?<=.)[ .,;!?]+$/, '');

export const setInstallationStatus: Handler<'setInstallationStatus'> = async (
  call,
  change,
) => {
  const { reference, status } = change;
  const ref = call.db.installationRequests.doc(reference);
  const { request, changed } = await call.transact(async tx => {
    const stored = found(await tx.get(ref), 'reference');
    if (await isRepeat(call, tx, stored, change)) {
      return { request: stored, changed: false };
    }
    if (stored.status === 'installed') {
      throw refusal('conflict', {
        field: 'status',
        message: 'This request is installed; change the subscriber instead',
      });
    }
    if (status === 'scheduled' && change.visitDate < call.today()) {
      throw invalid('visitDate', 'that day has passed');
    }
    const next = {
      ...stored,
      status,
      timeline: [...stored.timeline, { status, at: instant(call.now()) }],
      ...detailsAfter(stored, change),
      customerId:
        status === 'installed'
          ? await enrol(call, tx, stored, change.routerSerial)
          : null,
    };
    tx.set(ref, next);
    return { request: next, changed: true };
  });

  const { customerId, phoneE164, language, visitDate, rejectionReason } =
    request;
  const outcome =
    changed &&
    (await sendWhatsApp(call, phoneE164, `installation_${status}`, language, {
      reference,
      visitDate: visitDate ? formatDay(visitDate, language, 'weekday') : '',
      reason: asClause(rejectionReason ?? ''),
    }));
  return { customerId, told: outcome === 'accepted' };
};

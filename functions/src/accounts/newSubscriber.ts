import { addOnFields } from '../../../domain/addOns';
import type { Day } from '../../../domain/calendar';
import { renewalDayFor, renewalOnOrAfter } from '../../../domain/periods';
import type { Language, Package } from '../../../domain/records';
import type { Server } from '../core/server';
import type { Transaction } from '../core/transaction';
import { unreadRouter } from '../wifi/routers';
import { freeCustomerNo, numberRefsOf, requireFree } from './numbers';

interface NewSubscriber {
  id: string;
  customerNo: string;
  name: string;
  phone: string;
  language: Language;
  plan: Package;
  startDate: Day;
  renewalDay?: number;
  routerSerial?: string;
  /** The first bill comes on the first renewal day from here, or from the start. */
  billFrom: Day;
}

export const firstBilling = ({
  startDate,
  billFrom,
  renewalDay = renewalDayFor(startDate),
}: Pick<NewSubscriber, 'startDate' | 'billFrom' | 'renewalDay'>): {
  renewalDay: number;
  nextBillDate: Day;
} => ({
  renewalDay,
  nextBillDate: renewalOnOrAfter(
    startDate > billFrom ? startDate : billFrom,
    renewalDay,
  ),
});

/** Only creates, so the commit fails if any of the numbers has been taken. */
export const writeSubscriber = (
  server: Server,
  writer: Pick<Transaction, 'create'>,
  subscriber: NewSubscriber,
): void => {
  const { id, customerNo, phone, plan, startDate } = subscriber;
  const { db } = server;
  for (const { ref } of numberRefsOf(server, subscriber)) {
    writer.create(ref, { customerId: id });
  }
  writer.create(db.customers.doc(id), {
    id,
    customerNo,
    name: subscriber.name,
    phoneE164: phone,
    status: 'pending_activation',
    language: subscriber.language,
    theme: 'system',
    notificationPrefs: {
      billIssued: true,
      billDue: true,
      ticketUpdates: true,
      network: true,
      whatsapp: false,
    },
    activatedAt: null,
  });
  writer.create(db.subscriptions.doc(id), {
    id,
    customerId: id,
    packageId: plan.id,
    package: plan,
    startDate,
    status: 'active',
    ...firstBilling(subscriber),
    ...addOnFields([]),
    suspensionReason: null,
    reconnectingSince: null,
    lastMethodId: null,
  });
  if (subscriber.routerSerial) {
    writer.create(
      db.routers.doc(id),
      unreadRouter(id, subscriber.routerSerial),
    );
  }
};

/** Checks the numbers first, and gives a customer number where none is named. */
export const enrolSubscriber = async (
  server: Server,
  tx: Transaction,
  subscriber: Omit<NewSubscriber, 'customerNo'> & { customerNo?: string },
): Promise<string> => {
  for (const { ref, field } of numberRefsOf(server, subscriber)) {
    await requireFree(tx, ref, field);
  }
  const customerNo =
    subscriber.customerNo ?? (await freeCustomerNo(server, tx));
  writeSubscriber(server, tx, { ...subscriber, customerNo });
  return customerNo;
};

import type { CollectionReference } from 'firebase-admin/firestore';
import { monthOf } from '../../domain/calendar';
import type { Server } from '../../functions/src/core/server';
import { list, read } from '../../functions/src/core/transaction';
import { samplePeople } from '../sample/people';
import type { Stage } from './stage';

const LISTED = 30;

/** The samples first, however many others have been imported. */
const readSubscribers = async ({ db }: Server) => {
  const phones = Object.values(samplePeople).map(({ phone }) => phone);
  const [samples, newest] = await Promise.all([
    list(db.customers.where('phoneE164', 'in', phones).orderBy('phoneE164')),
    list(db.customers.orderBy('customerNo', 'desc').limit(LISTED)),
  ]);
  return [
    ...samples,
    ...newest.filter(({ phoneE164 }) => !phones.includes(phoneE164 ?? '')),
  ];
};

const readThread = async ({ db }: Server, ticketId: string) => {
  const { docs } = await db
    .messagesOf(ticketId)
    .orderBy('sentAt')
    .limitToLast(LISTED)
    .get();
  return docs.map(doc => {
    const { sender, text, photoUrl, status } = doc.data();
    return { id: doc.id, sender, text, photoUrl, status };
  });
};

const readAccount = async ({ fakes }: Stage, server: Server, id: string) => {
  const { db } = server;
  const own = <T>(records: CollectionReference<T>) =>
    records.where('customerId', '==', id);
  const newest = <T>(records: CollectionReference<T>, by = 'createdAt') =>
    list(own(records).orderBy(by, 'desc').limit(LISTED));

  const [
    customer,
    subscription,
    router,
    usage,
    bills,
    notices,
    tickets,
    pending,
    networkTasks,
  ] = await Promise.all([
    read(db.customers.doc(id)),
    read(db.subscriptions.doc(id)),
    read(db.routers.doc(id)),
    read(db.usage.doc(`${id}_${monthOf(server.today())}`)),
    newest(db.bills, 'period'),
    newest(db.notifications),
    newest(db.tickets),
    list(own(db.payments).where('status', '==', 'pending')),
    list(own(db.networkTasks).where('status', '==', 'open')),
  ]);
  if (!customer || !subscription) {
    return null;
  }
  return {
    customer,
    subscription,
    notices,
    networkTasks,
    latestBill: bills[0],
    usageDays: usage?.days ?? [],
    router: router && (await fakes.routers.inspect(router.serial)),
    tickets: await Promise.all(
      tickets.map(async ticket => ({
        ...ticket,
        thread: await readThread(server, ticket.id),
      })),
    ),
    pendingPayments: await Promise.all(
      pending.map(async payment => ({
        ...payment,
        atGateway: (await fakes.payments.find(payment.id))?.outcome,
      })),
    ),
  };
};

/** Everything that the provider console shows. Lists are newest first. */
export const readOverview = async (stage: Stage, customerId?: string) => {
  const server = await stage.server();
  const { db } = server;
  const [subscribers, account, whatsApp, pushes, reviews, installations] =
    await Promise.all([
      readSubscribers(server),
      customerId ? readAccount(stage, server, customerId) : null,
      stage.fakes.whatsApp.sentTo(),
      stage.fakes.push.sentTo(),
      list(db.paymentReviews.where('status', '==', 'open').limit(LISTED)),
      list(db.installationRequests.orderBy('createdAt', 'desc').limit(LISTED)),
    ]);
  return {
    now: server.now(),
    clockOffset: server.now() - Date.now(),
    subscribers,
    account,
    whatsApp: whatsApp.slice(-LISTED).reverse(),
    pushes: pushes.slice(-LISTED).reverse(),
    reviews,
    installations,
  };
};

export type Overview = Awaited<ReturnType<typeof readOverview>>;
export type Account = NonNullable<Overview['account']>;

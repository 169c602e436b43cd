import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod/v3';
import {
  changeSchema,
  networkTaskSchema,
} from '../../../domain/records/backOffice';
import { billSchema } from '../../../domain/records/bill';
import { addOnSchema, packageSchema } from '../../../domain/records/catalogue';
import { customerSchema, signInSchema } from '../../../domain/records/customer';
import { installationSchema } from '../../../domain/records/installation';
import { noticeSchema } from '../../../domain/records/notice';
import { orderSchema } from '../../../domain/records/order';
import {
  paymentReviewSchema,
  paymentSchema,
} from '../../../domain/records/payment';
import { routerSchema, wifiJobSchema } from '../../../domain/records/router';
import { subscriptionSchema } from '../../../domain/records/subscription';
import {
  ticketMessageSchema,
  ticketSchema,
} from '../../../domain/records/ticket';
import { usageMonthSchema } from '../../../domain/records/usage';
import { COLLECTION_IDS } from '../../support/collectionIds';
import { collectionOf, openSample, SAMPLE, sampleOf } from './storedData';

const SCHEMAS: Record<string, z.ZodTypeAny> = {
  addOns: addOnSchema,
  bills: billSchema,
  changes: changeSchema,
  customers: customerSchema,
  installationRequests: installationSchema,
  messages: ticketMessageSchema,
  networkTasks: networkTaskSchema,
  notifications: noticeSchema,
  orders: orderSchema,
  packages: packageSchema,
  paymentReviews: paymentReviewSchema,
  payments: paymentSchema,
  routers: routerSchema,
  signIns: signInSchema,
  subscriptions: subscriptionSchema,
  tickets: ticketSchema,
  usage: usageMonthSchema,
  wifiJobs: wifiJobSchema,
};

// These never leave the server, so they have no schema. storedDataCarriesOn uses them.
const SERVER_COLLECTIONS = [
  'counters',
  'customerNumbers',
  'deviceTokens',
  'phoneNumbers',
  'photoFiles',
  'photos',
  'routerSerials',
  'signInCodes',
];
const SERVER_FIELDS = {
  installationRequests: ['secretHash', 'customerId'],
  notifications: ['delivery', 'deliverAt', 'deleteAt'],
};

/** As the app and staff get them, with timestamps as ISO times. */
const recordsOf = (collection: string) =>
  sampleOf(collection).map(record =>
    Object.fromEntries(
      Object.entries(record)
        .filter(([field]) => !SERVER_FIELDS[collection]?.includes(field))
        .map(([field, value]) => [
          field,
          value instanceof Timestamp ? value.toDate().toISOString() : value,
        ]),
    ),
  );

test('the sample has every collection of release 1.0, and the server still knows each', () => {
  const collections = [...Object.keys(SCHEMAS), ...SERVER_COLLECTIONS];
  expect(new Set(Object.keys(SAMPLE).map(collectionOf))).toEqual(
    new Set(collections),
  );
  expect(COLLECTION_IDS).toEqual(expect.arrayContaining(collections));
});

test.each(Object.entries(SCHEMAS))(
  'all %s pass their schema with nothing dropped',
  (collection, schema) => {
    const records = recordsOf(collection);
    expect(z.array(schema).parse(records)).toMatchObject(records);
  },
);

test("the staff's lists and the catalogue give every record whole", async () => {
  const { backOffice, ani, budi } = await openSample();
  const items = async (action, input = {}) =>
    ((await backOffice(action, input)) as any).items;
  const listed = {
    ...(await ani.api('getCatalogue')),
    customers: await items('listSubscribers'),
    bills: await items('listBills'),
    payments: [
      ...(await items('listPayments', { customerId: ani.customerId })),
      ...(await items('listPayments', { customerId: budi.customerId })),
    ],
    paymentReviews: await items('listPaymentReviews'),
    networkTasks: await items('listNetworkTasks'),
    tickets: await items('listTickets'),
    messages: await items('listTicketMessages', {
      ticketId: sampleOf('tickets')[0].id,
    }),
    installationRequests: await items('listInstallations'),
    changes: await items('listChanges'),
  };
  const byId = (a, b) => a.id.localeCompare(b.id);
  for (const [collection, records] of Object.entries<any>(listed)) {
    expect(records.sort(byId)).toMatchObject(recordsOf(collection).sort(byId));
  }
});

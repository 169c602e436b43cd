import { z } from 'zod/v3';
import { phone } from '../../domain/actions/inputs';
import { instant } from '../../domain/calendar';
import { renewalDayFor } from '../../domain/periods';
import { catalogueSchema } from '../../domain/records/catalogue';
import { customerSchema, languageSchema } from '../../domain/records/customer';
import { day } from '../../domain/records/fields';
import { renewalDaySchema } from '../../domain/records/subscription';
import { enrolSubscriber } from '../../functions/src/accounts/newSubscriber';
import { found } from '../../functions/src/core/refusal';
import type { Server } from '../../functions/src/core/server';
import { read } from '../../functions/src/core/transaction';
import catalogue from './catalogue.json';

export const sampleCatalogue = catalogueSchema.parse(catalogue);

const testSubscriber = z.object({
  phone,
  name: z.string().default('Pelanggan Uji'),
  status: customerSchema.shape.status.default('active'),
  packageId: z.string().default('pijar'),
  renewalDay: renewalDaySchema.optional(),
  language: languageSchema.default('id'),
  startDate: day.optional(),
});

export type TestSubscriber = z.input<typeof testSubscriber>;

export const serialOf = (customerId: string): string => `KNG-${customerId}`;

const loadCatalogueIfEmpty = async ({
  db,
  firestore,
}: Server): Promise<void> => {
  if ((await db.packages.limit(1).get()).empty) {
    const batch = firestore.batch();
    sampleCatalogue.packages.forEach(item =>
      batch.set(db.packages.doc(item.id), item),
    );
    sampleCatalogue.addOns.forEach(item =>
      batch.set(db.addOns.doc(item.id), item),
    );
    await batch.commit();
  }
};

/** A subscriber with a router and no bills yet, in any status. */
export const addTestSubscriber = async (
  server: Server,
  input: TestSubscriber,
): Promise<string> => {
  const { db } = server;
  const { status, packageId, ...details } = testSubscriber.parse(input);
  const { startDate = server.today(), renewalDay = renewalDayFor(startDate) } =
    details;
  await loadCatalogueIfEmpty(server);
  const plan = found(await read(db.packages.doc(packageId)), 'packageId');
  const { id } = db.customers.doc();
  await server.transact(async tx => {
    await enrolSubscriber(server, tx, {
      ...details,
      id,
      plan,
      startDate,
      renewalDay,
      billFrom: startDate,
      routerSerial: serialOf(id),
    });
    if (status !== 'pending_activation') {
      tx.update(db.customers.doc(id), {
        status,
        activatedAt: instant(server.now()),
      });
    }
    if (status === 'suspended') {
      tx.update(db.subscriptions.doc(id), {
        status,
        suspensionReason: 'non_payment',
      });
    }
  });
  return id;
};

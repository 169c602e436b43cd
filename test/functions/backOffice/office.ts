import { randomUUID } from 'node:crypto';
import { sampleCatalogue } from '../../../dev/sample/subscriber';
import { createWorld, newPhone, type World } from '../../support/world';

export const HEADER =
  'customerNo,name,phone,package,startDate,renewalDay,routerSerial';

export const manyRows = (count: number) =>
  Array.from(
    { length: count },
    (_, index) => `N${index},Nama,0813${10_000_000 + index},pijar,2024-03-05`,
  );

/** A provider with a catalogue and no subscribers, on 15 June 2027. */
export const openOffice = async () => {
  const world = await createWorld('2027-06-15 09:00');
  await world.backOffice('saveCatalogue', sampleCatalogue);
  return {
    ...world,
    add: (details: object = {}) =>
      world.backOffice('addSubscriber', {
        name: 'Siti Rahayu',
        phone: newPhone(),
        packageId: 'pijar',
        startDate: '2027-06-15',
        requestId: randomUUID(),
        ...details,
      }),
    account: (customerId: string) =>
      world.backOffice('getSubscriber', { customerId }),
    importRows: (rows: string[], dryRun = false) =>
      world.backOffice('importSubscribers', {
        csv: [HEADER, ...rows].join('\n'),
        dryRun,
      }),
    subscriberCount: async () =>
      (await world.db.customers.count().get()).data().count,
  };
};

export const codeSentTo = async (world: World, phone: string) => {
  await world.call('requestCode', { phone, language: 'id' });
  return (await world.fakes.whatsApp.sentTo(phone)).at(-1)?.code;
};

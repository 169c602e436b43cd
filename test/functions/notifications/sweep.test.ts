import * as logger from 'firebase-functions/logger';
import {
  runScheduledSweep,
  runSweep,
} from '../../../functions/src/sweep/runSweep';
import { visitDue } from '../../../functions/src/sweep/steps';
import { createWorld, list, read } from '../../support/world';
import { addHousehold, createHousehold, ISSUED } from './household';
import { interrupted } from './interrupt';

const errorsLogged = () =>
  jest.mocked(logger.error).mock.calls.map(([message]) => message);

afterEach(() => jest.restoreAllMocks());

test('each scheduled sweep, and no other, logs one line of counts', async () => {
  const { world } = await createHousehold();
  for (const time of [
    '2027-06-15 09:00',
    '2027-06-15 09:15',
    '2027-06-26 09:00',
  ]) {
    await world.at(time);
    await runScheduledSweep(await world.server());
  }
  await world.sweep();
  expect(jest.mocked(logger.info).mock.calls).toEqual([
    ['Sweep', { billsIssued: 1, notices_sent: 1, finished: true }],
    ['Sweep', { finished: true }],
    [
      'Sweep',
      { remindersCreated: 1, billsOverdue: 1, notices_sent: 1, finished: true },
    ],
  ]);
  expect(errorsLogged()).toEqual([]);
});

test.each([
  ['subscriptions', { renewalDay: 'fifteenth' }],
  ['customers', { notificationPrefs: null }],
  ['customers', { language: 'fr' }],
] as const)(
  'a bad record in %s (%j) is logged, stops nobody else, and is served once mended',
  async (collection, damage) => {
    const { world, sweepAt, pushed } = await createHousehold();
    const { customerId } = await addHousehold(world, 'damaged');
    const ref = world.db[collection].doc(customerId);
    const sound = await read(ref);
    await ref.update(damage);

    await sweepAt('2027-06-15 09:00');
    expect(await pushed()).toEqual([ISSUED]);
    expect(errorsLogged()).toEqual([expect.stringContaining(customerId)]);

    await ref.set(sound);
    await sweepAt('2027-06-15 09:15');
    expect(await pushed('damaged')).toEqual([ISSUED]);
  },
);

test('a billing date that was moved back cannot replace a paid bill', async () => {
  const { world, customerId, sweepAt, pay, bills } = await createHousehold();
  await sweepAt('2027-06-15 09:00');
  await pay();
  await world.db.subscriptions
    .doc(customerId)
    .update({ nextBillDate: '2027-06-15' });
  await sweepAt('2027-06-16 09:00');
  expect(await bills()).toMatchObject([{ status: 'paid' }]);
  expect(errorsLogged()).toEqual([expect.stringContaining(customerId)]);
});

const failOnce = (collection: object, method: string) =>
  jest.spyOn(collection as any, method).mockImplementationOnce(() => {
    const failing: any = {
      get: () => Promise.reject(new Error('Unavailable')),
      orderBy: () => failing,
      select: () => failing,
      limit: () => failing,
    };
    return failing;
  });

test('a step that fails does not stop the steps after it', async () => {
  const { world, pushed } = await createHousehold();
  await world.at('2027-06-15 09:00');
  const server = await world.server();
  failOnce(server.db.payments, 'where');
  expect((await runSweep(server)).counts.failed).toBe(1);
  expect(await pushed()).toEqual([ISSUED]);
});

test('one failed read of the catalogue costs nobody their bill', async () => {
  const { world } = await createHousehold();
  await addHousehold(world, 'neighbour');
  await world.at('2027-06-15 00:00');
  const server = await world.server();
  failOnce(server.db.packages, 'orderBy');
  expect((await runSweep(server)).counts).toEqual({ billsIssued: 2 });
});

test('a sweep stops a minute before its time limit, and the next carries on', async () => {
  const { world, customerId } = await createHousehold();
  await world.at('2027-06-15 00:00');
  const server = await world.server();
  const { db } = server;
  const model = await read(db.subscriptions.doc(customerId));
  const batch = server.firestore.batch();
  for (let copies = 0; copies < 409; copies += 1) {
    const ref = db.subscriptions.doc();
    batch.set(ref, { ...model, id: ref.id, customerId: ref.id });
  }
  await batch.commit();

  const realNow = performance.now.bind(performance);
  const takeEightMinutes = async () =>
    jest
      .spyOn(performance, 'now')
      .mockImplementation(() => realNow() + 480_000);
  expect(
    await runSweep(interrupted(server, 'issuing', takeEightMinutes)),
  ).toEqual({
    counts: { billsIssued: 400 },
    finished: false,
  });
  jest.restoreAllMocks();

  expect(await world.sweep()).toEqual({
    counts: { billsIssued: 10 },
    finished: true,
  });
  expect(await list(db.bills.select())).toHaveLength(410);
});

test('records that stay due are each visited once, over more than one page', async () => {
  const server = await (await createWorld()).server();
  const among = server.firestore.collection('stuck');
  const batch = server.firestore.batch();
  const ids = Array.from({ length: 2001 }, () => among.doc().id).sort();
  ids.forEach(id => batch.set(among.doc(id), { checkOn: '2027-06-15' }));
  await batch.commit();

  const visited = [];
  await visitDue(
    {
      ...server,
      recordsPerSecond: Infinity,
      hasTime: () => true,
      count: id => visited.push(id),
    },
    { among, field: 'checkOn', upTo: '2027-06-15' },
    async id => id,
  );
  expect(visited.sort()).toEqual(ids);
});

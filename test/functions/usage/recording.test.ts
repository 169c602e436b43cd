import { addMonths } from '../../../domain/calendar';
import { limits } from '../../../domain/limits';
import { usageMonthSchema } from '../../../domain/records/usage';
import { list, refusalOf } from '../../support/world';
import { meteredHome } from './meter';

test.concurrent(
  'a month is one document, with its reported days in order and no others',
  async () => {
    const { customerId, report, usageIn } = await meteredHome();
    await report('2027-06-14', 8.5, 1.25);
    await report('2027-06-02', 0);

    expect(
      usageMonthSchema.strict().parse(await usageIn('2027-06')),
    ).toMatchObject({
      customerId,
      month: '2027-06',
      days: [
        { date: '2027-06-02', downloadGB: 0, uploadGB: 0 },
        { date: '2027-06-14', downloadGB: 8.5, uploadGB: 1.25 },
      ],
    });
  },
);

test.concurrent(
  'sending a day again replaces it, and moves the last update',
  async () => {
    const { world, report, usageIn } = await meteredHome();
    await report('2027-06-15', 9, 2);
    await world.at('2027-06-15 18:00');
    await report('2027-06-15', 4, 1);

    expect(await usageIn('2027-06')).toMatchObject({
      days: [{ date: '2027-06-15', downloadGB: 4, uploadGB: 1 }],
      updatedAt: expect.stringContaining('2027-06-15T11:0'),
    });
  },
);

test.concurrent(
  'one call fills several subscribers and months, and its last word on a day counts',
  async () => {
    const { world, customerId } = await meteredHome();
    const other = (await world.subscriber()).customerId;
    await world.backOffice('recordUsage', {
      days: [
        { customerId, date: '2027-06-01', downloadGB: 1, uploadGB: 0 },
        { customerId: other, date: '2027-06-01', downloadGB: 2, uploadGB: 0 },
        { customerId, date: '2027-05-31', downloadGB: 3, uploadGB: 0 },
        { customerId, date: '2027-06-01', downloadGB: 4, uploadGB: 0 },
      ],
    });

    const months = await list(world.db.usage);
    expect(
      Object.fromEntries(
        months.map(({ id, days }) => [id, days.map(day => day.downloadGB)]),
      ),
    ).toEqual({
      [`${customerId}_2027-05`]: [3],
      [`${customerId}_2027-06`]: [4],
      [`${other}_2027-06`]: [2],
    });
  },
);

test.concurrent(
  'a call too large for one transaction is stored whole',
  async () => {
    const { world, customerId } = await meteredHome();
    const days = Array.from({ length: 101 }, (_, back) => ({
      customerId,
      date: `${addMonths('2027-06', -back)}-01`,
      downloadGB: 1,
      uploadGB: 0,
    }));
    await world.backOffice('recordUsage', { days });
    expect(await list(world.db.usage)).toHaveLength(101);
  },
);

test.concurrent('two calls at once lose no day', async () => {
  const { report, usageIn } = await meteredHome();
  await Promise.all([report('2027-06-01', 1), report('2027-06-02', 2)]);
  expect((await usageIn('2027-06'))?.days).toHaveLength(2);
});

test.concurrent(
  'one bad entry refuses the whole call, and is named',
  async () => {
    const { world, customerId } = await meteredHome();
    const good = { customerId, date: '2027-06-01', downloadGB: 1, uploadGB: 0 };
    const send = (days: any[]) =>
      refusalOf(world.backOffice('recordUsage', { days }));

    for (const [field, value, reason] of [
      ['customerId', 'nobody', 'not-found'],
      ['date', '2027-06-31', 'invalid-input'],
      ['downloadGB', -1, 'invalid-input'],
      ['downloadGB', 5e9, 'invalid-input'],
      ['uploadGB', '1,5', 'invalid-input'],
    ]) {
      expect(await send([good, { ...good, [field]: value }])).toEqual({
        reason,
        field: `days.1.${field}`,
      });
    }
    expect(await send(Array(limits.usageDaysPerCall + 1).fill(good))).toEqual({
      reason: 'invalid-input',
      field: 'days',
    });
    expect(await list(world.db.usage)).toEqual([]);
  },
);

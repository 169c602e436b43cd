import fc from 'fast-check';
import { dayInMonth } from '../../domain/calendar';
import {
  forecastQuota,
  percentUsed,
  quotaLevel,
  quotaOf,
  sumUsage,
} from '../../domain/usage';

/** One figure for each day from 1 June. */
const june = (...gigabytes: number[]) =>
  gigabytes.map((downloadGB, index) => ({
    date: dayInMonth('2027-06', index + 1),
    downloadGB,
    uploadGB: 0,
  }));
const daily = (gigabytes: number, count: number) =>
  Array(count).fill(gigabytes);

test('totals add download and upload without float error', () => {
  expect(
    sumUsage([
      { date: '2027-06-01', downloadGB: 0.1, uploadGB: 0.7 },
      { date: '2027-06-02', downloadGB: 0.2, uploadGB: 0.1 },
    ]),
  ).toEqual({ downloadGB: 0.3, uploadGB: 0.8, totalGB: 1.1 });
});

test.each([
  [0, 0, 0],
  [239.999, 79, 0],
  [240, 80, 80],
  [298.8, 99, 80],
  [300, 100, 100],
  [450, 150, 100],
])('%d of 300 GB is %d percent, at level %d', (used, percent, level) => {
  expect(percentUsed(used, 300)).toBe(percent);
  expect(quotaLevel(june(used), 300)).toBe(level);
});

test('a whole percent is never rounded down to the one below', () => {
  fc.assert(
    fc.property(
      fc.nat(200),
      fc.integer({ min: 1, max: 5000 }),
      (percent, quota) => {
        expect(percentUsed((quota * percent) / 100, quota)).toBe(percent);
      },
    ),
    { seed: 1 },
  );
});

describe('the quota', () => {
  const endsAt = '2027-06-20T00:00:00.000Z';
  const withAddOns = (quotaGB: number | null): any => ({
    package: { quotaGB },
    addOns: [50, 150, null].map(extra => ({
      addOn: { quotaGB: extra },
      endsAt,
    })),
  });

  test('includes add-ons up to the moment they end', () => {
    expect(quotaOf(withAddOns(300), Date.parse(endsAt) - 1)).toBe(500);
    expect(quotaOf(withAddOns(300), Date.parse(endsAt))).toBe(300);
  });

  test('of an unlimited package is none, and never warns', () => {
    expect(quotaOf(withAddOns(null), 0)).toBeNull();
    expect(quotaLevel(june(9000), null)).toBe(0);
  });
});

describe('the forecast', () => {
  const runsOutOn = (day: string) => ({ lasts: false, runsOutOn: day });

  test('needs a week of data', () => {
    expect(forecastQuota(june(...daily(5, 6)), 300, '2027-06-20')).toBeNull();
    expect(forecastQuota(june(...daily(5, 7)), 300, '2027-06-08')).toEqual({
      lasts: true,
    });
  });

  test('says that a pace which exactly fits will last', () => {
    expect(forecastQuota(june(...daily(10, 7)), 300, '2027-06-08')).toEqual({
      lasts: true,
    });
  });

  test('names the day on which the quota runs out', () => {
    expect(forecastQuota(june(...daily(16, 10)), 300, '2027-06-11')).toEqual(
      runsOutOn('2027-06-19'),
    );
  });

  test('does not take a day with no report for a day of no use', () => {
    const everyOtherDay = june(...daily(15, 14)).filter(
      (_, index) => index % 2,
    );
    expect(forecastQuota(everyOtherDay, 300, '2027-06-15')).toEqual(
      runsOutOn('2027-06-27'),
    );
  });

  test('is not changed by the first part of an ordinary day', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 30 }),
        fc.integer({ min: 7, max: 29 }),
        fc.nat(9),
        (pace, count, tenths) => {
          const today = dayInMonth('2027-06', count + 1);
          const past = daily(pace, count);
          expect(
            forecastQuota(june(...past, (pace * tenths) / 10), 300, today),
          ).toEqual(forecastQuota(june(...past), 300, today));
        },
      ),
      { seed: 1 },
    );
  });

  test('never says that a quota which is used up will last', () => {
    expect(forecastQuota(june(...daily(10, 30)), 300, '2027-06-30')).toEqual(
      runsOutOn('2027-06-30'),
    );
    expect(forecastQuota(june(...daily(0, 7), 300), 300, '2027-06-08')).toEqual(
      runsOutOn('2027-06-08'),
    );
  });

  test('never names a past day when reports have stopped', () => {
    expect(forecastQuota(june(...daily(40, 7)), 300, '2027-06-20')).toEqual(
      runsOutOn('2027-06-20'),
    );
  });

  test('says nothing of a month that is over', () => {
    expect(forecastQuota(june(...daily(5, 30)), 300, '2027-07-01')).toBeNull();
  });
});

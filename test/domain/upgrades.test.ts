import fc from 'fast-check';
import { addDays } from '../../domain/calendar';
import { prorate, quoteUpgrade } from '../../domain/upgrades';

const plan = (tier, monthlyPriceIDR) => ({
  id: `tier${tier}`,
  name: `Tier ${tier}`,
  speedMbps: 20,
  quotaGB: null,
  tier,
  monthlyPriceIDR,
});

const exactly = (difference, remaining, days) => {
  const divisor = BigInt(days) * 100n;
  const product = BigInt(difference) * BigInt(remaining);
  return Number(((product + divisor - 1n) / divisor) * 100n);
};

const seeded = { seed: 4, numRuns: 3000 };

test.each([
  [100_000, 15, 50_000],
  [150_000, 23, 115_000],
  [250_000, 15, 125_000],
  [100_000, 1, 3_400],
  [1, 1, 100],
])('%i with %i of 30 days left costs %i', (difference, remaining, amount) => {
  expect(prorate(difference, remaining, 30)).toBe(amount);
});

test('prorating agrees with BigInt arithmetic on every day of any period', () => {
  // Round prices are the ones that land exactly on a hundred.
  const differences = fc.oneof(
    fc.integer({ min: 1, max: 1_000_000_000 }),
    fc.integer({ min: 1, max: 2000 }).map(thousands => thousands * 1000),
  );
  fc.assert(
    fc.property(differences, fc.integer({ min: 28, max: 31 }), (sum, days) => {
      const each = price =>
        Array.from({ length: days }, (_, gone) =>
          price(sum, days - gone, days),
        );
      expect(each(prorate)).toEqual(each(exactly));
    }),
    seeded,
  );
});

test.each([
  ['2027-06-15', 15, 30, 30],
  ['2027-07-14', 15, 1, 30],
  ['2027-02-28', 28, 28, 28],
  ['2028-02-29', 1, 1, 29],
  ['2027-12-31', 10, 10, 31],
])(
  'on %s, renewing on day %i, %i of %i days remain',
  (today, renewalDay, remainingDays, daysInPeriod) => {
    expect(
      quoteUpgrade(plan(1, 200_000), plan(2, 300_000), renewalDay, today),
    ).toMatchObject({ remainingDays, daysInPeriod });
  },
);

test('a quote counts the days that a walk through the calendar counts', () => {
  const days = fc.nat(3000).map(count => addDays('2026-01-01', count));
  fc.assert(
    fc.property(days, fc.integer({ min: 1, max: 28 }), (today, renewalDay) => {
      const walk = (from, step) =>
        Number(addDays(today, from).slice(8)) === renewalDay
          ? from
          : walk(from + step, step);
      const remainingDays = walk(1, 1);
      const daysInPeriod = remainingDays - walk(0, -1);
      expect(
        quoteUpgrade(plan(1, 200_000), plan(2, 350_000), renewalDay, today),
      ).toMatchObject({
        remainingDays,
        daysInPeriod,
        amountIDR: exactly(150_000, remainingDays, daysInPeriod),
      });
    }),
    { ...seeded, numRuns: 500 },
  );
});

test.each([
  ['a lower tier', plan(1, 400_000)],
  ['the same tier', plan(2, 400_000)],
  ['a higher tier that costs no more', plan(3, 300_000)],
])('%s has no quote', (_, target) => {
  expect(quoteUpgrade(plan(2, 300_000), target, 15, '2027-06-20')).toBeNull();
});

import fc from 'fast-check';
import {
  addDays,
  dayNumber,
  daysBetween,
  daysInMonth,
  monthOf,
} from '../../domain/calendar';
import {
  periodAround,
  renewalDayFor,
  renewalOnOrAfter,
} from '../../domain/periods';
import { anyDay } from './anyDay';

test.each([
  ['2027-06-15', 15, '2027-06-15', '2027-07-14'],
  ['2027-06-14', 15, '2027-05-15', '2027-06-14'],
  ['2028-01-01', 28, '2027-12-28', '2028-01-27'],
  ['2028-02-29', 1, '2028-02-01', '2028-02-29'],
  ['2028-02-29', 28, '2028-02-28', '2028-03-27'],
])(
  'on %s with renewal day %i, the period is %s to %s',
  (day, renewalDay, start, end) => {
    expect(periodAround(day, renewalDay)).toMatchObject({ start, end });
  },
);

test('periods hold their day, last as long as their first month, and leave no gap', () => {
  fc.assert(
    fc.property(anyDay, fc.integer({ min: 1, max: 28 }), (day, renewalDay) => {
      const period = periodAround(day, renewalDay);
      const { start, end, nextStart } = period;
      expect([start, day, end].sort()).toEqual([start, day, end]);
      expect(dayNumber(start)).toBe(renewalDay);
      expect(daysBetween(start, nextStart)).toBe(daysInMonth(monthOf(start)));
      expect(periodAround(end, renewalDay)).toEqual(period);
      expect(periodAround(addDays(end, 1), renewalDay).start).toBe(nextStart);
    }),
    { seed: 62, numRuns: 500 },
  );
});

test('the next renewal may be today', () => {
  expect(renewalOnOrAfter('2027-12-01', 1)).toBe('2027-12-01');
  expect(renewalOnOrAfter('2027-12-02', 1)).toBe('2028-01-01');
  expect(renewalOnOrAfter('2027-01-31', 28)).toBe('2027-02-28');
});

test('a start on the 29th to the 31st renews on the 28th', () => {
  expect(
    ['01', '28', '29', '31'].map(day => renewalDayFor(`2027-01-${day}`)),
  ).toEqual([1, 28, 28, 28]);
});

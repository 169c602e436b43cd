import fc from 'fast-check';
import {
  addDays,
  addMonths,
  dayOf,
  daysBetween,
  daysInMonth,
  hourOf,
  instant,
  isDay,
  secondsUntil,
  startOfDay,
} from '../../domain/calendar';
import { anyDay, anyTime } from './anyDay';

test('a WIB day begins at 17:00 UTC', () => {
  expect(dayOf(Date.parse('2027-12-31T16:59:59.999Z'))).toBe('2027-12-31');
  expect(dayOf(Date.parse('2027-12-31T17:00:00Z'))).toBe('2028-01-01');
  expect(instant(startOfDay('2028-01-01'))).toBe('2027-12-31T17:00:00.000Z');
});

test('the day and the hour are those of the time zone database for Jakarta', () => {
  fc.assert(
    fc.property(anyTime, time => {
      const [day, hour] = new Date(time)
        .toLocaleString('sv', { timeZone: 'Asia/Jakarta' })
        .split(/[ :]/);
      expect([dayOf(time), hourOf(time)]).toEqual([day, Number(hour)]);
    }),
    { seed: 62 },
  );
});

test.each([
  '2027-02-29',
  '2027-04-31',
  '2027-13-01',
  '2027-00-10',
  '2027-6-15',
  '15-06-2027',
  '2027-06-15T00:00:00Z',
  '0027-06-15',
  '9999-12-31',
  '',
])('%j is not a day', text => {
  expect(isDay(text)).toBe(false);
});

test('adding days and counting them agree, and later days sort later as text', () => {
  fc.assert(
    fc.property(anyDay, fc.integer({ min: -800, max: 800 }), (day, count) => {
      const other = addDays(day, count);
      expect(isDay(other)).toBe(true);
      expect(daysBetween(day, other)).toBe(count);
      expect(other > day).toBe(count > 0);
    }),
    { seed: 62 },
  );
});

test("months run over a year's end", () => {
  expect(addMonths('2027-12', 1)).toBe('2028-01');
  expect(addMonths('2028-01', -1)).toBe('2027-12');
  expect(addMonths('2027-03', -25)).toBe('2025-02');
});

test.each([
  ['2027-02', 28],
  ['2028-02', 29],
  ['2027-06', 30],
  ['2027-12', 31],
])('%s has %i days', (month, days) => {
  expect(daysInMonth(month)).toBe(days);
  expect(isDay(`${month}-${days}`)).toBe(true);
});

test('a countdown rounds up, and stops at zero', () => {
  expect([1001, 1000, 1, 0, -5000].map(at => secondsUntil(at, 0))).toEqual([
    2, 1, 1, 0, 0,
  ]);
});

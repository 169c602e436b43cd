import fc from 'fast-check';
import { HOUR } from '../../domain/calendar';
import { formatDay, formatMonth, wallClock } from '../../domain/dateText';
import { anyDay } from './anyDay';

test.each([
  ['short', '1 Des', '1 Dec'],
  ['shortWithYear', '1 Des 2027', '1 Dec 2027'],
  ['long', '1 Desember', '1 December'],
  ['longWithYear', '1 Desember 2027', '1 December 2027'],
  ['weekday', 'Rabu, 1 Desember', 'Wednesday, 1 December'],
] as const)('the %s style is %s, or %s', (style, id, en) => {
  expect(formatDay('2027-12-01', 'id', style)).toBe(id);
  expect(formatDay('2027-12-01', 'en', style)).toBe(en);
});

test('a month is named with or without its year', () => {
  expect(formatMonth('2027-08', 'id')).toBe('Agustus 2027');
  expect(formatMonth('2027-08', 'en', 'month')).toBe('August');
});

test.each([
  ['id', 'id-ID'],
  ['en', 'en-GB'],
] as const)('any day in %s reads as Intl writes it', (language, locale) => {
  const intl = new Intl.DateTimeFormat(locale, {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
  fc.assert(
    fc.property(anyDay, day => {
      expect(formatDay(day, language, 'longWithYear')).toBe(
        intl.format(new Date(day)),
      );
    }),
    { seed: 62 },
  );
});

test.each([
  [7, 'id', '2027-06-15', '23.30'],
  [8, 'id', '2027-06-16', '00.30'],
  [9, 'en', '2027-06-16', '01:30'],
  [0, 'en', '2027-06-15', '16:30'],
  [-3.5, 'en', '2027-06-15', '13:00'],
] as const)(
  '16:30 UTC at %d hours from it, in %s, is %s %s',
  (hours, language, day, time) => {
    expect(
      wallClock('2027-06-15T16:30:00.000Z', language, hours * HOUR),
    ).toEqual({ day, time });
  },
);

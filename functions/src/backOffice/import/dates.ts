import { dayOf, isDay, type Day } from '../../../../domain/calendar';
import { formatMonth } from '../../../../domain/dateText';
import { languageSchema } from '../../../../domain/records/customer';
import type { Reading } from './remarks';

const twoDigits = (number: string | number): string =>
  String(number).padStart(2, '0');

const MONTH_NAMES: [name: string, month: number][] = [
  ...languageSchema.options.flatMap(language =>
    Array.from({ length: 12 }, (_, index): [string, number] => [
      formatMonth(
        `2000-${twoDigits(index + 1)}`,
        language,
        'month',
      ).toLowerCase(),
      index + 1,
    ]),
  ),
  // Older spellings and abbreviations that Indonesian spreadsheets still write.
  ['pebruari', 2],
  ['mrt', 3],
  ['agt', 8],
  ['agst', 8],
  ['nopember', 11],
];

const monthNamed = (word: string): number | undefined =>
  word.length < 3
    ? undefined
    : MONTH_NAMES.find(([name]) => name.startsWith(word))?.[1];

const TIME =
  /(?:t|,? )\d{1,2}[:.]\d\d(?:[:.]\d\d(?:\.\d+)?)? ?(?:[ap]m|wib|z|[+-]\d\d(?::?\d\d)?)?$/;
const UTC_TIME = /^\d{4}-\d\d-\d\d[t ][\d:.]+(?:z|\+00(?::?00)?)$/;
const WEEKDAY =
  /^(?:senin|selasa|rabu|kamis|jum'?at|sabtu|minggu|(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*),? /;
const ORDINAL = /(?<=\d)(?:st|nd|rd|th)\b/;

const ADVICE = 'Write it as 2024-03-25, 25/03/2024 or 25 Maret 2024';

/** Year, month and day, in that order. */
const partsOf = (text: string): string[] => {
  const parts = text
    .replace(TIME, '')
    .replace(WEEKDAY, '')
    .replace(ORDINAL, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .split(/[\s,./\p{Pd}]+/u);
  const [first = '', second = '', third = ''] = parts;
  if (parts.length !== 3) {
    return [];
  }
  if (/^\d{4}$/.test(first)) {
    return parts;
  }
  return monthNamed(first) ? [third, first, second] : [third, second, first];
};

/** Numbers alone are read day first, as Indonesia writes them. */
export const readDate = (cell: string): Reading<Day> => {
  const text = cell.toLowerCase();
  if (/^\d{5}(?:[.,]\d+)?$/.test(text)) {
    return {
      problem:
        "is a spreadsheet's count of days. Format the column as dates and save again",
    };
  }
  const [writtenYear = '', writtenMonth = '', writtenDay = ''] = partsOf(text);
  const year = writtenYear.length === 2 ? `20${writtenYear}` : writtenYear;
  const month = twoDigits(monthNamed(writtenMonth) ?? writtenMonth);
  const day = twoDigits(writtenDay);
  if (isDay(`${year}-${month}-${day}`)) {
    // A database exports midnight in WIB as 17:00 UTC of the day before.
    const time = UTC_TIME.test(text) && Date.parse(cell);
    return { value: time ? dayOf(time) : `${year}-${month}-${day}` };
  }
  return {
    problem: isDay(`${year}-${day}-${month}`)
      ? `has its day and month swapped, as in a month-first date. Others in this column may be swapped unnoticed, so format the whole column as YYYY-MM-DD`
      : `is not a date. ${ADVICE}`,
  };
};

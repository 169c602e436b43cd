import fc from 'fast-check';
import { packages } from '../../../dev/sample/catalogue.json';
import { addDays } from '../../../domain/calendar';
import { formatDay } from '../../../domain/dateText';
import { readDate } from '../../../functions/src/backOffice/import/dates';
import { csvOf, problemAt, readCell, readCsv, SITI } from './sample';

const SAME_AS_CLEAN = {
  customerNo: ['1001.0', "'1001", '="1001"'],
  name: ['Siti  Rahayu', 'Siti\nRahayu'],
  phone: [
    '81234567801',
    '6281234567801',
    '+62 812-3456-7801',
    '0812.3456.7801',
    "'081234567801",
    '="081234567801"',
    '81234567801.0',
    '81234567801,00',
    '81,234,567,801',
    '81.234.567.801,00',
  ],
  package: ['PIJAR', 'Kunang Pijar', 'kunang  pijar'],
  startDate: [
    '05/03/2024',
    '5/3/2024',
    '05-03-2024',
    '5.3.24',
    '2024/03/05',
    '20240305',
    '5 Maret 2024',
    '5 MARCH 2024',
    '05-Mar-24',
    'March 5th, 2024',
    'Selasa, 05 Maret 2024',
    '05/03/2024 14.30',
    '2024-03-05 00:00:00',
    '2024-03-05T00:00:00+08:00',
    '2024-03-04T17:00:00.000Z',
  ],
  renewalDay: ['20.0', '20,00'],
};

describe.each(Object.entries(SAME_AS_CLEAN))('%s', (column, cells) => {
  test.each(cells)('%j means what the clean cell means', cell => {
    expect(readCell(column, cell)).toEqual(readCsv(csvOf([SITI])));
  });
});

test.each([
  ['17 Agt 2024', '2024-08-17'],
  ['17-Ags-24', '2024-08-17'],
  ['1 Nopember 2019', '2019-11-01'],
  ['29 Peb 2024', '2024-02-29'],
  ['3 Sept. 2021', '2021-09-03'],
])('%s is %s', (cell, value) => expect(readDate(cell)).toEqual({ value }));

test('every day reads back, day first or with its month named in either language', () => {
  fc.assert(
    fc.property(
      fc.nat(5000).map(count => addDays('2012-01-01', count)),
      fc.constantFrom('id', 'en'),
      fc.constantFrom('shortWithYear', 'longWithYear'),
      (value, language, style) => {
        expect(readDate(formatDay(value, language, style))).toEqual({ value });
        expect(readDate(value.split('-').reverse().join('/'))).toEqual({
          value,
        });
      },
    ),
    { seed: 7, numRuns: 500 },
  );
});

test.each([
  ['phone', '8.12E+10', 'scientific notation'],
  ['phone', '6,28123E+12', 'scientific notation'],
  ['phone', '0812345', 'too short'],
  ['phone', '0221234567', 'not a mobile number'],
  ['phone', '+6591234567', 'not an Indonesian number'],
  ['phone', '081234567801 / 081234567802', 'one phone number'],
  ['phone', '', 'is empty'],
  ['customerNo', '1.23E+11', 'scientific notation'],
  ['customerNo', '=A1', 'not a customer number'],
  ['customerNo', 'NaN', 'holds only "NaN"'],
  ['name', '#REF!', "spreadsheet's error"],
  ['name', 'AndrÃ©', 'garbled'],
  ['name', '\u001b[2JSiti', 'garbled'],
  ['name', 'a'.repeat(101), 'over 100 characters'],
  ['package', 'Emas', '"Emas" is an unknown package'],
  ['startDate', '03/25/2024', 'month-first'],
  ['startDate', '31/02/2024', 'not a date'],
  ['startDate', 'Maret 2024', 'not a date'],
  ['startDate', '45356', 'count of days'],
  ['startDate', '05/03/2042', 'reads as 2042-03-05'],
  ['startDate', '01/01/1970', 'reads as 1970-01-01'],
  ['renewalDay', '31', 'from 1 to 28'],
  ['renewalDay', '2.5', 'from 1 to 28'],
  ['routerSerial', '4.85754E+15', 'scientific notation'],
])('%s %j is refused: %s', (column, cell, cause) => {
  expect(readCell(column, cell)).toEqual({
    entries: [],
    problems: [problemAt(2, column, cause)],
  });
});

test.each([
  ['customerNo', '007'],
  ['customerNo', '12.001'],
  ['routerSerial', '48575443E1234567'],
  ['name', '<b>Nan</b> & "Co"'],
  ['name', 'Nan'],
])('%s %j stays as it is written', (column, cell) => {
  expect(readCell(column, cell).entries).toMatchObject([{ [column]: cell }]);
});

test('a dash in an optional column means none', () => {
  const { entries } = readCell('routerSerial', '-');
  expect(entries).toEqual(readCell('routerSerial', '').entries);
  expect(entries[0]).not.toHaveProperty('routerSerial');
});

test('a name that two packages share is not guessed', () => {
  const twins = packages.slice(0, 2).map(plan => ({ ...plan, name: 'Rumah' }));
  expect(
    readCsv(csvOf([{ ...SITI, package: 'Rumah' }]), twins).problems,
  ).toEqual([problemAt(2, 'package', 'Use an id: pijar, terang')]);
});

import fc from 'fast-check';
import { readSheet } from '../../../functions/src/backOffice/import/sheet';
import { csvOf, readCsv, TABLE } from './sample';

const CLEAN = csvOf(TABLE);
const [HEADER, ...ROWS] = TABLE;
const INDONESIAN = [
  'No. Pelanggan',
  'Nama',
  'No. HP',
  'Paket',
  'Tanggal Pasang',
  'Tanggal Perpanjangan',
  'No. Seri Router',
];

const eachCell = (change: (cell: string) => string) =>
  TABLE.map(row => row.map(change));

test('a clean file gives its subscribers', () => {
  expect(readCsv(CLEAN)).toEqual({
    problems: [],
    entries: [
      {
        row: 2,
        customerNo: '1001',
        name: 'Siti Rahayu',
        phone: '+6281234567801',
        package: expect.objectContaining({ id: 'pijar' }),
        startDate: '2024-03-05',
        renewalDay: 20,
        routerSerial: 'ZTEG0001',
      },
      {
        row: 3,
        customerNo: 'KN-002',
        name: 'André Santoso, S.Kom',
        phone: '+6285712345602',
        package: expect.objectContaining({ id: 'terang' }),
        startDate: '2023-08-31',
      },
    ],
  });
});

const expectSameAsClean = (csv: string) =>
  expect(readCsv(csv)).toEqual({
    problems: [],
    entries: readCsv(CLEAN).entries.map(entry => ({
      ...entry,
      row: expect.any(Number),
    })),
  });

test.each(
  Object.entries({
    semicolons: csvOf(TABLE, { delimiter: ';' }),
    tabs: csvOf(TABLE, { delimiter: '\t' }),
    'a byte-order mark before a quote': `\ufeff${csvOf(TABLE, {
      quotes: true,
    })}`,
    'mixed line ends': `${CLEAN.replace('\n', '\r')}\r\n`,
    'Indonesian headings': csvOf([INDONESIAN, ...ROWS]),
    'the heading WhatsApp': CLEAN.replace('phone', 'WhatsApp'),
    'headings in capitals': csvOf([
      HEADER.map(cell => cell.toUpperCase()),
      ...ROWS,
    ]),
    'headings in snake case': CLEAN.replace('customerNo', 'customer_no'),
    padding: csvOf(eachCell(cell => ` ${cell}\u00a0`)),
    'padding around quotes': eachCell(cell => ` "${cell}" `).join('\n'),
    'direction marks': csvOf(eachCell(cell => `\u202a${cell}\u202c`)),
    'decomposed accents': CLEAN.normalize('NFD'),
    'empty rows': `\n${CLEAN.replaceAll('\n', '\n\n,,,\n  \n')}\n\n`,
    'a title with another separator': `Nama, paket, dan alamat\n${csvOf(TABLE, {
      delimiter: ';',
    })}`,
    "Excel's sep line": `sep=,\n${CLEAN}`,
    'a separator ending each row': csvOf(TABLE.map(row => [...row, ''])),
    'no separators for empty last cells': CLEAN.replace(/,+$/, ''),
    'a repeated header': csvOf([HEADER, ROWS[0], HEADER, ROWS[1]]),
  }),
)('a file with %s reads like a clean one', (_, csv) => expectSameAsClean(csv));

test('any mix of separator, line end, order, title and quoting reads the same', () => {
  const columns = HEADER.map((_, index) => index);
  fc.assert(
    fc.property(
      fc.record({
        delimiter: fc.constantFrom(',', ';', '\t'),
        newline: fc.constantFrom('\n', '\r\n', '\r'),
        quotes: fc.boolean(),
      }),
      fc.shuffledSubarray(columns, { minLength: columns.length }),
      fc.constantFrom(HEADER, INDONESIAN),
      fc.subarray([['Data "Kunang"; Juni, 2027'], [''], ['Paket', 'semua']]),
      fc.constantFrom('', '\ufeff'),
      (config, order, header, title, mark) => {
        const table = [header, ...ROWS].map(row =>
          order.map(index => row[index]),
        );
        expectSameAsClean(mark + csvOf([...title, ...table], config));
      },
    ),
    { seed: 7, numRuns: 200 },
  );
});

test('other columns are named as ignored, by letter where they have no heading', () => {
  const csv = csvOf([
    ['No', ...HEADER, 'Alamat', '', ''],
    ...ROWS.map(row => ['1', ...row, 'Jl. Melati 5,\nBandung', 'lunas', '']),
  ]);
  expectSameAsClean(csv);
  expect(readSheet(csv).ignoredColumns).toEqual(['No', 'Alamat', 'J']);
});

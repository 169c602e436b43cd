import { limits } from '../../../domain/limits';
import { readSheet } from '../../../functions/src/backOffice/import/sheet';
import { ANDRE, csvOf, problemAt, readCsv, SITI, TABLE } from './sample';

const CLEAN = csvOf(TABLE);
const problemsOf = (csv: string) => readCsv(csv).problems;

test('a problem is placed as the spreadsheet shows it', () => {
  const csv = [
    'Daftar pelanggan',
    '',
    'No. Pelanggan;Nama;No. HP;Paket;Tanggal Pasang;Alamat',
    '1;Siti;081234567801;pijar;5/3/2024;"Jl. Melati\r\nBandung"',
    '',
    '2;Budi;8,12E+10;emas;5/3/2024;',
  ].join('\r\n');
  expect(problemsOf(csv)).toEqual([
    problemAt(6, 'No. HP', '"8,12E+10"'),
    problemAt(6, 'Paket', '"emas"'),
  ]);
});

test.each([
  ['phone', '+62 857-1234-5602'],
  ['customerNo', 'kn-002'],
  ['routerSerial', 'hwtc7'],
])('the same %s twice is refused, however it is written', (column, cell) => {
  const rows = [
    { ...ANDRE, routerSerial: 'HWTC7' },
    { ...SITI, [column]: cell },
  ];
  expect(problemsOf(csvOf(rows))).toEqual([
    problemAt(3, column, 'also in row 2'),
  ]);
});

test.each([
  ['latin1', CLEAN, 3, 'name'],
  ['utf16le', `\ufeff${CLEAN}`, 1, 'A'],
] as const)('%s is refused as not UTF-8', (encoding, text, row, column) => {
  expect(problemsOf(Buffer.from(text, encoding).toString())).toEqual([
    problemAt(row, column, 'not UTF-8'),
  ]);
});

test.each([
  ['nothing', '', problemAt(1, 'A', 'No header row')],
  ['no header', csvOf(TABLE.slice(1)), problemAt(1, 'A', 'No header row')],
  [
    'a column missing',
    CLEAN.replace('phone', 'kontak'),
    problemAt(1, 'phone', 'phone (No. HP) is missing'),
  ],
  [
    'two phone columns',
    CLEAN.replace('routerSerial', 'WhatsApp'),
    problemAt(1, 'WhatsApp', 'both give phone'),
  ],
  [
    'an unquoted separator',
    CLEAN.replace('Rahayu', 'Rahayu, S.E.'),
    problemAt(2, 'H', 'more cells than the header'),
  ],
  [
    'an unclosed quote',
    CLEAN.replace('S.Kom"', 'S.Kom'),
    problemAt(3, 'name', 'quotation mark'),
  ],
  [
    'a quote that swallows a row',
    CLEAN.replace('Siti', '"Siti'),
    problemAt(2, 'name', 'quotation mark'),
  ],
  [
    'a total',
    `${CLEAN}\n,Jumlah: 2`,
    problemAt(4, 'name', 'a note or a total'),
  ],
])('a file with %s gets one message', (_, csv, problem) => {
  expect(problemsOf(csv)).toEqual([problem]);
});

test('the row limit counts neither the title nor empty rows, and is named when passed', () => {
  const full = `Title\n${TABLE[0]}\n${'1\n\n'.repeat(limits.importRows)}`;
  expect(readSheet(full).rows.length).toBe(50_000);
  expect(() => readSheet(`${full}1`)).toThrow('may have 50,000 rows');
});

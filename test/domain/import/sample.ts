import Papa from 'papaparse';
import { packages } from '../../../dev/sample/catalogue.json';
import { readEntries } from '../../../functions/src/backOffice/import/entries';
import { readSheet } from '../../../functions/src/backOffice/import/sheet';

export const SITI = {
  customerNo: '1001',
  name: 'Siti Rahayu',
  phone: '081234567801',
  package: 'pijar',
  startDate: '2024-03-05',
  renewalDay: '20',
  routerSerial: 'ZTEG0001',
};

export const ANDRE = {
  customerNo: 'KN-002',
  name: 'André Santoso, S.Kom',
  phone: '085712345602',
  package: 'Kunang Terang',
  startDate: '2023-08-31',
  renewalDay: '',
  routerSerial: '',
};

export const TABLE = [
  Object.keys(SITI),
  Object.values(SITI),
  Object.values(ANDRE),
];

export const csvOf = (rows: unknown[], config: Papa.UnparseConfig = {}) =>
  Papa.unparse(rows, { newline: '\n', ...config });

export const readCsv = (csv: string, catalogue = packages) =>
  readEntries(readSheet(csv), catalogue, '2027-06-15');

export const readCell = (column: string, cell: string) =>
  readCsv(csvOf([{ ...SITI, [column]: cell }]));

export const problemAt = (row: number, column: string, cause: string) => ({
  row,
  column,
  message: expect.stringContaining(cause),
});

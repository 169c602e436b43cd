/** Each field with the headings, besides its own name, that stand for it. */
const HEADINGS = {
  customerNo: [
    'No. Pelanggan',
    'Nomor Pelanggan',
    'ID Pelanggan',
    'Customer Number',
  ],
  name: ['Nama', 'Nama Pelanggan', 'Nama Lengkap', 'Customer Name'],
  phone: [
    'No. HP',
    'Nomor HP',
    'HP',
    'WhatsApp',
    'No. WhatsApp',
    'Nomor WhatsApp',
    'WA',
    'No. WA',
    'Nomor WA',
    'No. HP/WA',
    'No. HP/WhatsApp',
    'Phone Number',
  ],
  package: ['Paket', 'Nama Paket', 'Package ID', 'Package Name'],
  startDate: ['Tanggal Pasang', 'Tgl. Pasang', 'Tanggal Pemasangan'],
  renewalDay: ['Tanggal Perpanjangan', 'Tgl. Perpanjangan'],
  routerSerial: [
    'No. Seri Router',
    'Nomor Seri Router',
    'Serial Router',
    'SN Router',
  ],
} as const;

export type Field = keyof typeof HEADINGS;

export const FIELDS = Object.keys(HEADINGS) as Field[];

export const isRequired = (field: Field): boolean =>
  field !== 'renewalDay' && field !== 'routerSerial';

export const inBothLanguages = (field: Field): string =>
  `${field} (${HEADINGS[field][0]})`;

const spelling = (heading: string): string =>
  heading.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

const fieldsBySpelling = new Map(
  FIELDS.flatMap(field =>
    [field, ...HEADINGS[field]].map(
      heading => [spelling(heading), field] as const,
    ),
  ),
);

export const fieldOf = (heading: string): Field | undefined =>
  fieldsBySpelling.get(spelling(heading));

/** A, B, … Z, AA, as a spreadsheet names its columns. */
export const columnLetter = (index: number): string =>
  (index < 26 ? '' : columnLetter(Math.floor(index / 26) - 1)) +
  String.fromCharCode(65 + (index % 26));

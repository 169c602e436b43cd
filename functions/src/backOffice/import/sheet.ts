import Papa from 'papaparse';
import {
  IMPORT_TOO_LARGE,
  type Remark,
} from '../../../../domain/actions/backOffice';
import { limits } from '../../../../domain/limits';
import { invalid } from '../../core/refusal';
import {
  columnLetter,
  fieldOf,
  FIELDS,
  inBothLanguages,
  isRequired,
  type Field,
} from './columns';
import { clipped, quoted } from './remarks';

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_SEARCHED_FOR_HEADER = 50;

/** Decoding leaves U+FFFD for a byte that is not UTF-8, and NULs for UTF-16. */
export const isUndecodable = (text: string): boolean =>
  text.includes('\ufffd') || text.includes('\0');

export const NOT_UTF8 = 'is not UTF-8 text. Save the file as "CSV UTF-8"';

export interface SheetRow {
  /** As a spreadsheet numbers it: titles and empty rows count. */
  row: number;
  cells: string[];
  hasBrokenQuote: boolean;
}

export interface Sheet {
  /** Each column's heading, or its letter where it has none. */
  headings: string[];
  positions: Partial<Record<Field, number>>;
  ignoredColumns: string[];
  /** Empty when the header has problems. */
  rows: SheetRow[];
  problems: Remark[];
}

export const headingOf = (sheet: Sheet, field: Field): string =>
  sheet.headings[sheet.positions[field] ?? -1] ?? field;

/** Marks that come along with pasted text. The joiner stays: emoji need it. */
const INVISIBLE = /(?!\u200d)\p{Cf}/gu;

/** Also unwraps '0812 and ="0812", the two ways to keep a number as text. */
const tidy = (cell: string): string =>
  cell
    .normalize('NFC')
    .replace(INVISIBLE, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^'(?=[+\d])|^="(.*)"$/, '$1');

/** Papa Parse takes a quote for plain text unless it starts the cell. */
const unpadQuotedCells = (text: string, delimiter: string): string =>
  text.replace(
    new RegExp(`(^|[${delimiter}]) *((?:"[^"]*")+) *`, 'gm'),
    '$1$2',
  );

/** The first `count` rows that are not empty. */
const split = (text: string, delimiter: string, count: number): SheetRow[] => {
  const rows: SheetRow[] = [];
  let row = 0;
  Papa.parse<string[]>(unpadQuotedCells(text, delimiter), {
    delimiter,
    newline: '\n',
    step: ({ data, errors }, parser) => {
      row += 1;
      const cells = data.map(tidy);
      if (cells.some(Boolean)) {
        rows.push({ row, cells, hasBrokenQuote: errors.length > 0 });
      }
      if (rows.length === count) {
        parser.abort();
      }
    },
  });
  return rows;
};

/** The row and delimiter that give most known headings: a title misleads a guess. */
const findHeader = (text: string) =>
  DELIMITERS.flatMap(delimiter =>
    split(text, delimiter, ROWS_SEARCHED_FOR_HEADER).map((row, index) => ({
      ...row,
      index,
      delimiter,
      known: new Set(row.cells.flatMap(cell => fieldOf(cell) ?? [])).size,
    })),
  )
    .filter(({ known }) => known > 0)
    .sort((a, b) => b.known - a.known)[0];

const headerProblems = ({ row, cells }: SheetRow): Remark[] =>
  FIELDS.flatMap(field => {
    const [first, second] = cells.filter(cell => fieldOf(cell) === field);
    if (first && second) {
      const message = `${quoted(first)} and ${quoted(
        second,
      )} both give ${field}. Rename or delete one of them`;
      return { row, column: clipped(second), message };
    }
    return !first && isRequired(field)
      ? {
          row,
          column: field,
          message: `The column ${inBothLanguages(field)} is missing`,
        }
      : [];
  });

const NO_HEADER = `No header row was found. It needs the columns ${FIELDS.filter(
  isRequired,
)
  .map(inBothLanguages)
  .join(', ')}`;

const withoutRows = (problems: Remark[]): Sheet => ({
  headings: [],
  positions: {},
  ignoredColumns: [],
  rows: [],
  problems,
});

export const readSheet = (csv: string): Sheet => {
  const text = csv.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  if (!header || header.cells.some(isUndecodable)) {
    const message = isUndecodable(text) ? `This ${NOT_UTF8}` : NO_HEADER;
    return withoutRows([{ row: header?.row ?? 1, column: 'A', message }]);
  }
  const problems = headerProblems(header);
  if (problems.length > 0) {
    return withoutRows(problems);
  }

  const above = header.index + 1;
  const below = split(
    text,
    header.delimiter,
    above + limits.importRows + 1,
  ).slice(above);
  if (below.length > limits.importRows) {
    throw invalid('csv', IMPORT_TOO_LARGE);
  }
  // Sheets that were pasted together repeat their header.
  const rows = below.filter(({ cells }) =>
    header.cells.some((heading, index) => heading !== cells[index]),
  );

  const sheet: Sheet = { ...withoutRows([]), rows };
  header.cells.forEach((cell, index) => {
    const field = fieldOf(cell);
    const heading = clipped(cell) || columnLetter(index);
    sheet.headings.push(heading);
    if (field) {
      sheet.positions[field] = index;
    } else if (cell || rows.some(({ cells }) => cells[index])) {
      sheet.ignoredColumns.push(heading);
    }
  });
  return sheet;
};

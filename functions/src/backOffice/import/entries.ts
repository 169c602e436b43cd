import type { Remark } from '../../../../domain/actions/backOffice';
import type { Day } from '../../../../domain/calendar';
import type { Package } from '../../../../domain/records';
import { UNIQUE_FIELDS } from '../../accounts/numbers';
import {
  cellReaders,
  damageOf,
  isBlank,
  type CellReaders,
  type CellValues,
} from './cells';
import { columnLetter, FIELDS, isRequired, type Field } from './columns';
import { quoted } from './remarks';
import { headingOf, type Sheet, type SheetRow } from './sheet';

/** One subscriber, as a sound row describes them. */
export type Entry = { row: number } & Partial<CellValues> &
  Omit<CellValues, 'renewalDay' | 'routerSerial'>;

/** Why the row's cells cannot be trusted to stand under their headings. */
const shapeProblem = (
  { headings }: Sheet,
  { row, cells, hasBrokenQuote }: SheetRow,
): Remark | undefined => {
  const at = (index: number, message: string): Remark => ({
    row,
    column: headings[index] ?? columnLetter(index),
    message,
  });
  const last = cells.findLastIndex(Boolean);
  if (hasBrokenQuote) {
    const withQuote = cells.findIndex(cell => cell.includes('"'));
    return at(
      withQuote < 0 ? last : withQuote,
      'The cell starts with a quotation mark and does not end with one',
    );
  }
  if (last >= headings.length) {
    return at(
      last,
      'The row has more cells than the header. Put quotation marks around a cell that holds the separator',
    );
  }
  return cells.findIndex(Boolean) === last
    ? at(
        last,
        `The row holds only ${quoted(
          cells[last] ?? '',
        )}. Complete it, or delete it if it is a note or a total`,
      )
    : undefined;
};

const readRow = (sheet: Sheet, readers: CellReaders, { cells }: SheetRow) => {
  const values: Partial<CellValues> = {};
  const faults: [Field, string][] = [];
  const readCell = <F extends Field>(field: F): void => {
    const cell = cells[sheet.positions[field] ?? -1] ?? '';
    if (isBlank(cell)) {
      if (isRequired(field)) {
        const state = cell ? `holds only ${quoted(cell)}` : 'is empty';
        faults.push([field, `The cell ${state}, and ${field} is required`]);
      }
      return;
    }
    const { value, problem } = readers[field](cell);
    const cause = damageOf(cell) ?? problem;
    if (cause) {
      faults.push([field, `${quoted(cell)} ${cause}`]);
    } else {
      values[field] = value;
    }
  };
  FIELDS.forEach(readCell);
  return { values, faults };
};

/** Judges the sheet by itself, without looking at who is registered. */
export const readEntries = (
  sheet: Sheet,
  packages: Package[],
  today: Day,
): { entries: Entry[]; problems: Remark[] } => {
  const readers = cellReaders(packages, today);
  const entries: Entry[] = [];
  const problems = [...sheet.problems];
  const firstRows = new Map<string, number>();

  for (const sheetRow of sheet.rows) {
    const { row } = sheetRow;
    const misshapen = shapeProblem(sheet, sheetRow);
    if (misshapen) {
      problems.push(misshapen);
      continue;
    }
    const { values, faults } = readRow(sheet, readers, sheetRow);
    for (const field of UNIQUE_FIELDS) {
      const value = values[field];
      const key = `${field} ${value?.toUpperCase()}`;
      if (value && firstRows.has(key)) {
        faults.push([
          field,
          `${quoted(value)} appears twice: it is also in row ${firstRows.get(
            key,
          )}`,
        ]);
      } else {
        firstRows.set(key, row);
      }
    }
    faults.forEach(([field, message]) =>
      problems.push({ row, column: headingOf(sheet, field), message }),
    );
    if (faults.length === 0) {
      entries.push({ row, ...values } as Entry);
    }
  }
  return { entries, problems };
};

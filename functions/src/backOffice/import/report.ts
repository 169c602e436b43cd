import type {
  ImportReport,
  Remark,
} from '../../../../domain/actions/backOffice';
import type { Day } from '../../../../domain/calendar';
import { firstBilling } from '../../accounts/newSubscriber';
import { newEntries, type Verdict } from './compare';
import { headingOf, type Sheet } from './sheet';

const PREVIEW_ROWS = 10;

/** Keeps the reply under the 10 MB that a function may stream. */
const LONGEST_LIST = 10_000;

const listed = (remarks: Remark[]): Remark[] =>
  remarks.sort((a, b) => a.row - b.row).slice(0, LONGEST_LIST);

const unlisted = (remarks: Remark[]): number =>
  Math.max(0, remarks.length - LONGEST_LIST);

export const reportOf = (
  sheet: Sheet,
  sheetProblems: Remark[],
  verdicts: Verdict[],
  billFrom: Day,
): Omit<ImportReport, 'added'> => {
  const those = (wanted: Verdict['standing']) =>
    verdicts.filter(({ standing }) => standing === wanted);
  const remarksOn = ({ entry: { row }, notes }: Verdict): Remark[] =>
    notes.map(([field, message]) => ({
      row,
      column: headingOf(sheet, field),
      message,
    }));

  const registered = those('registered');
  const differences = registered.flatMap(remarksOn);
  const problems = [...sheetProblems, ...those('refused').flatMap(remarksOn)];
  const newcomers = newEntries(verdicts).map(entry => ({
    ...entry,
    packageId: entry.package.id,
    firstBillDate: firstBilling({ ...entry, billFrom }).nextBillDate,
  }));
  const billDates = newcomers.map(({ firstBillDate }) => firstBillDate).sort();
  const [from, to] = [billDates[0], billDates.at(-1)];

  return {
    unchanged: registered.length,
    differences: listed(differences),
    problems: listed(problems),
    unlisted: {
      differences: unlisted(differences),
      problems: unlisted(problems),
    },
    ignoredColumns: sheet.ignoredColumns,
    newRows: newcomers.length,
    preview: newcomers.slice(0, PREVIEW_ROWS),
    firstBills: from && to ? { from, to } : null,
  };
};

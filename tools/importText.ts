import type { ImportReport, Remark } from '../domain/actions/backOffice';

export const figure = (count: number): string => count.toLocaleString('en');

const counted = (count: number, noun: string): string =>
  `${figure(count)} ${noun}${count === 1 ? '' : 's'}`;

const section = (title: string, lines: string[], more: number): string =>
  [title, ...lines, ...(more > 0 ? [`… and ${figure(more)} more`] : [])].join(
    '\n  ',
  );

const aligned = (rows: string[][]): string[] =>
  rows.map(row =>
    row
      .map((cell, index) =>
        cell.padEnd(Math.max(...rows.map(other => other[index]?.length ?? 0))),
      )
      .join('  ')
      .trimEnd(),
  );

const newSubscribers = ({ preview, newRows }: ImportReport): string | false =>
  newRows > 0 &&
  section(
    `${counted(newRows, 'new subscriber')}:`,
    aligned([
      ['Number', 'Name', 'Phone', 'Package', 'Start', 'First bill', 'Router'],
      ...preview.map(entry => [
        entry.customerNo,
        entry.name,
        entry.phone,
        entry.packageId,
        entry.startDate,
        entry.firstBillDate,
        entry.routerSerial ?? '',
      ]),
    ]),
    newRows - preview.length,
  );

const remarks = (
  noun: string,
  listed: Remark[],
  more: number,
): string | false =>
  listed.length > 0 &&
  section(
    `${counted(listed.length + more, noun)}:`,
    listed.map(
      ({ row, column, message }) => `Row ${row}, column ${column}: ${message}.`,
    ),
    more,
  );

const billing = ({ firstBills }: ImportReport): string | null =>
  firstBills &&
  `Nobody is billed before their first renewal day after the import. First bills: ${
    firstBills.from === firstBills.to
      ? firstBills.from
      : `${firstBills.from} to ${firstBills.to}`
  }.`;

const conclusion = (
  { added, unchanged, problems }: ImportReport,
  dryRun: boolean,
): string => {
  if (problems.length > 0 && added === 0) {
    return 'Nothing was written. Fix the problems and run it again.';
  }
  const counts = `${counted(added, 'subscriber')}; ${figure(
    unchanged,
  )} already registered and left unchanged.`;
  if (!dryRun) {
    return `Added ${counts}`;
  }
  return `Would add ${counts}\nNothing was written.${
    added > 0 ? ' Run it again with --apply to add them.' : ''
  }`;
};

export const describeImport = (report: ImportReport, dryRun: boolean): string =>
  [
    report.ignoredColumns.length > 0 &&
      `Ignored columns: ${report.ignoredColumns.join(', ')}`,
    newSubscribers(report),
    billing(report),
    remarks('difference', report.differences, report.unlisted.differences),
    remarks('problem', report.problems, report.unlisted.problems),
    conclusion(report, dryRun),
  ]
    .filter(Boolean)
    .join('\n\n');

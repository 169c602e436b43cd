import {
  backOfficeActions,
  type ImportProgress,
  type ImportReport,
} from '../domain/actions/backOffice';
import { limits } from '../domain/limits';
import {
  callBackOffice,
  CONNECTION_HELP,
  readConnection,
} from './backOfficeClient';
import { misuse, print, readText, runTool } from './command';
import { describeImport, figure } from './importText';

const help = `Adds the subscribers of a spreadsheet, saved as "CSV UTF-8", to the registry.

Usage:
  npm run import -- FILE.csv           show what would be added and what is refused
  npm run import -- FILE.csv --apply   add them

Columns, in any order. Others are ignored.
  customerNo    or No. Pelanggan
  name          or Nama
  phone         or No. HP, WhatsApp       0812…, 812…, 62812… or +62812…
  package       or Paket                  an id or a name from the catalogue
  startDate     or Tanggal Pasang         2024-03-25, 25/03/2024 or 25 Maret 2024
  renewalDay    or Tanggal Perpanjangan   optional, 1 to 28; else the start's day
  routerSerial  or No. Seri Router        optional

It only adds. A registered customer number is left alone and its differences are
listed, so an interrupted import can be run again. Nobody is billed before their
first renewal day after the import. A file may have ${figure(
  limits.importRows,
)} rows. A file with
problems changes nothing, and the exit code is 1.

${CONNECTION_HELP}`;

const STEP_NAMES = { checking: 'Checking', adding: 'Adding' };
const ROWS_PER_LOG_LINE = 1000;

/** A terminal gets one line that counts up; a log gets a line now and then. */
const showProgress = ({ step, done, total }: ImportProgress): void => {
  const line = `${STEP_NAMES[step]}: ${figure(done)} of ${figure(total)}`;
  if (process.stderr.isTTY) {
    process.stderr.write(`${line}${done === total ? '\n' : '\r'}`);
  } else if (done === total || done % ROWS_PER_LOG_LINE === 0) {
    console.error(line);
  }
};

runTool({
  help,
  flags: ['apply'],
  run: async ([file, ...extra], { apply }) => {
    if (!file || extra.length > 0) {
      throw misuse('Name one CSV file.');
    }
    const input = { csv: await readText(file), dryRun: !apply };
    // Google's front end would turn a huge file away without naming our limit.
    const { error } =
      backOfficeActions.importSubscribers.input.safeParse(input);
    if (error) {
      throw new Error(`${error.issues[0]?.message}.`);
    }
    const connection = readConnection();
    print(
      `${
        apply ? 'Importing' : 'Dry run of importing'
      } ${file} into the project ${connection.project} (${
        connection.functionsUrl
      })`,
    );
    const report = await callBackOffice<ImportReport, ImportProgress>(
      connection,
      'importSubscribers',
      input,
      showProgress,
    );
    print(`\n${describeImport(report, input.dryRun)}`);
    process.exitCode = report.problems.length > 0 ? 1 : 0;
  },
});

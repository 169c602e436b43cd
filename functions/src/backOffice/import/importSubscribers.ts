import { GrpcStatus } from 'firebase-admin/firestore';
import { addDays, type Day } from '../../../../domain/calendar';
import { writeSubscriber } from '../../accounts/newSubscriber';
import type { Call, Handler } from '../../core/handlers';
import { refusal } from '../../core/refusal';
import { readPackages } from '../../orders/catalogue';
import { inBatches, paced } from './batches';
import {
  cheapestComparison,
  compareRowByRow,
  newEntries,
  type Verdict,
} from './compare';
import { readEntries, type Entry } from './entries';
import { reportOf } from './report';
import { readSheet } from './sheet';

const write = (call: Call, entries: Entry[], billFrom: Day): Promise<void> =>
  paced(
    call.transact(async tx =>
      entries.forEach(entry =>
        writeSubscriber(call, tx, {
          ...entry,
          id: call.db.customers.doc().id,
          plan: entry.package,
          language: 'id',
          billFrom,
        }),
      ),
    ),
    () => entries,
  );

/**
 * A number can be taken after the check, most often by an earlier run of this
 * import that outlived its caller. The batch is then judged again.
 */
const add = async (
  call: Call,
  batch: Verdict[],
  billFrom: Day,
): Promise<Verdict[]> => {
  const entries = newEntries(batch);
  try {
    await write(call, entries, billFrom);
    return batch;
  } catch (error) {
    if ((error as { code?: unknown }).code !== GrpcStatus.ALREADY_EXISTS) {
      throw error;
    }
    const again = await compareRowByRow(
      call,
      batch.map(({ entry }) => entry),
    );
    if (newEntries(again).length >= entries.length) {
      throw error;
    }
    return add(call, again, billFrom);
  }
};

export const importSubscribers: Handler<'importSubscribers'> = async (
  call,
  { csv, dryRun },
) => {
  const sheet = readSheet(csv);
  const packages = await readPackages(call);
  if (packages.length === 0) {
    throw refusal('conflict', {
      message: 'There are no packages yet; call saveCatalogue first',
    });
  }
  const today = call.today();
  // The provider's old system has billed a period that starts today.
  const billFrom = addDays(today, 1);
  const { entries, problems } = readEntries(sheet, packages, today);
  const report = (verdicts: Verdict[]) =>
    reportOf(sheet, problems, verdicts, billFrom);

  const compare = await cheapestComparison(call, entries.length);
  const checked = await inBatches(call, 'checking', entries, compare);
  const forecast = report(checked);
  const addable = forecast.problems.length > 0 ? 0 : forecast.newRows;
  if (dryRun || addable === 0) {
    return { ...forecast, added: addable };
  }

  // The first transaction records who imports, so it must not be one that can clash.
  await call.transact(async () => {});
  const written = await inBatches(
    call,
    'adding',
    checked.filter(({ standing }) => standing === 'new'),
    batch => add(call, batch, billFrom),
  );
  const outcome = report([
    ...checked.filter(({ standing }) => standing !== 'new'),
    ...written,
  ]);
  return { ...outcome, added: outcome.newRows };
};

import { instant, monthOf, type Month } from '../../../domain/calendar';
import type {
  Subscription,
  UsageDay,
  UsageMonth,
} from '../../../domain/records';
import { quotaLevel, quotaOf } from '../../../domain/usage';
import { chunksOf } from '../core/chunks';
import type { Handler } from '../core/handlers';
import { found } from '../core/refusal';
import type { Server } from '../core/server';
import { readAll, type Transaction } from '../core/transaction';
import { createNotice } from '../notifications/notices';

const MONTHS_PER_TRANSACTION = 100;

interface Report {
  id: string;
  subscription: Subscription;
  month: Month;
  days: UsageDay[];
}

const readSubscriptions = async (
  { db }: Server,
  customerIds: string[],
): Promise<Map<string, Subscription | undefined>> => {
  const ids = [...new Set(customerIds)];
  const subscriptions = await readAll(ids.map(id => db.subscriptions.doc(id)));
  return new Map(ids.map((id, index) => [id, subscriptions[index]]));
};

const mergeReport = (
  server: Server,
  tx: Transaction,
  { id, subscription, month, days: reported }: Report,
  stored: UsageMonth | undefined,
): void => {
  const { customerId } = subscription;
  const byDate = new Map(
    [...(stored?.days ?? []), ...reported].map(day => [day.date, day]),
  );
  const days = [...byDate.values()].sort((a, b) =>
    a.date.localeCompare(b.date),
  );
  const warnedLevel = stored?.warnedLevel ?? 0;
  const level =
    month === monthOf(server.today())
      ? quotaLevel(days, quotaOf(subscription, server.now()))
      : 0;
  if (level !== 0 && level > warnedLevel) {
    createNotice(server, tx, `${id}_quota_${level}`, customerId, {
      kind: 'quota',
      month,
      level,
    });
  }
  tx.set(server.db.usage.doc(id), {
    id,
    customerId,
    month,
    days,
    warnedLevel: Math.max(level, warnedLevel),
    updatedAt: instant(server.now()),
  });
};

export const recordUsage: Handler<'recordUsage'> = async (call, { days }) => {
  const subscriptions = await readSubscriptions(
    call,
    days.map(day => day.customerId),
  );
  const reports = new Map<string, Report>();
  days.forEach(({ customerId, ...day }, index) => {
    const subscription = found(
      subscriptions.get(customerId),
      `days.${index}.customerId`,
    );
    const month = monthOf(day.date);
    const id = `${customerId}_${month}`;
    const report = reports.get(id) ?? { id, subscription, month, days: [] };
    report.days.push(day);
    reports.set(id, report);
  });
  for (const chunk of chunksOf([...reports.values()], MONTHS_PER_TRANSACTION)) {
    await call.transact(async tx => {
      const stored = await tx.getAll(
        chunk.map(({ id }) => call.db.usage.doc(id)),
      );
      chunk.forEach((report, index) =>
        mergeReport(call, tx, report, stored[index]),
      );
    });
  }
};

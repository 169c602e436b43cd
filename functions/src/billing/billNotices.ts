import type { Bill, BillStage } from '../../../domain/records';
import type { Server } from '../core/server';
import type { Transaction } from '../core/transaction';
import { createNotice } from '../notifications/notices';

/** The id comes from the bill and the stage, so neither can be told twice. */
export const createBillNotice = (
  server: Server,
  tx: Transaction,
  { id, customerId, period, dueDate, totalIDR }: Bill,
  kind: BillStage,
): void =>
  createNotice(server, tx, `${id}_${kind}`, customerId, {
    kind,
    billId: id,
    period,
    dueDate,
    totalIDR,
  });

import {
  isLaterStage,
  nextCheckDay,
  openStatus,
  stageOn,
} from '../../../domain/bills';
import type { Bill } from '../../../domain/records';
import type { Server } from '../core/server';
import type { Transaction } from '../core/transaction';
import { changeDue, type SweepStep } from '../sweep/steps';
import { createBillNotice } from './billNotices';

/**
 * Brings a bill with no live payment up to today: its status, and the one
 * reminder that is owed. Stages missed in a hold or an outage are skipped.
 */
export const catchUpBill = (
  server: Server,
  tx: Transaction,
  bill: Bill,
): string[] => {
  const today = server.today();
  const stage = stageOn(bill, today);
  const reminds = isLaterStage(stage, bill.noticeStage);
  const status = openStatus(bill, today);
  if (reminds) {
    createBillNotice(server, tx, bill, stage);
  }
  tx.update(server.db.bills.doc(bill.id), {
    status,
    paymentId: null,
    noticeStage: reminds ? stage : bill.noticeStage,
    checkOn: nextCheckDay(bill, today),
  });
  return [
    ...(reminds ? ['remindersCreated'] : []),
    ...(status === 'overdue' ? ['billsOverdue'] : []),
  ];
};

export const remindOfBills: SweepStep = sweep =>
  changeDue(
    sweep,
    { among: sweep.db.bills, field: 'checkOn', upTo: sweep.today() },
    (tx, bill) =>
      bill.status === 'unpaid' ? catchUpBill(sweep, tx, bill) : [],
  );

import { z } from 'zod/v3';
import { day, id, instant, month, rupiah } from './fields';

export const billStageSchema = z.enum([
  'bill_issued',
  'bill_due_soon',
  'bill_due',
]);

export const billSchema = z.object({
  id,
  customerId: id,
  period: month,
  periodStart: day,
  periodEnd: day,
  issueDate: day,
  dueDate: day,
  items: z.array(z.object({ label: z.string(), amountIDR: rupiah })),
  subtotalIDR: rupiah,
  taxPercent: z.number(),
  taxIDR: rupiah,
  totalIDR: rupiah,
  status: z.enum(['unpaid', 'pending', 'paid', 'overdue', 'void']),
  /** The live payment, or the one that paid it. */
  paymentId: id.nullable(),
  paidAt: instant.nullable(),
  /** The latest stage that has a notice. */
  noticeStage: billStageSchema,
  /** The day the sweep next has something to do for it. */
  checkOn: day.nullable(),
});

export type BillStage = z.infer<typeof billStageSchema>;
export type Bill = z.infer<typeof billSchema>;
export type BillStatus = Bill['status'];

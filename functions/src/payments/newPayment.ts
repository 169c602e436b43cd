import { instant } from '../../../domain/calendar';
import type { Payment } from '../../../domain/records';
import { readableCode } from '../core/ids';

export type PaidFor = Pick<
  Payment,
  'customerId' | 'billId' | 'orderId' | 'purpose' | 'amountIDR'
>;
type PaidBy = Pick<Payment, 'method' | 'methodKind' | 'methodName'>;

export const newPayment = (
  id: string,
  { customerId, billId, orderId, purpose, amountIDR }: PaidFor,
  { method, methodKind, methodName }: PaidBy,
  now: number,
): Payment => ({
  id,
  customerId,
  billId,
  orderId,
  purpose,
  amountIDR,
  method,
  methodKind,
  methodName,
  reference: `KN-${readableCode(4, id, 'left')}-${readableCode(
    4,
    id,
    'right',
  )}`,
  providerRef: '',
  vaNumber: null,
  pageUrl: null,
  status: 'pending',
  cancelled: false,
  received: null,
  reviewCause: null,
  createdAt: instant(now),
  expiresAt: null,
  paidAt: null,
  checkAt: instant(now),
});

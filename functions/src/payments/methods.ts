import type { BillOrOrder, OfferedMethod } from '../../../domain/actions/api';
import type { PaymentMethod } from '../../../domain/records';
import { askAdapter } from '../core/askAdapter';
import type { Handler, SubscriberCall } from '../core/handlers';
import { owned, refusal } from '../core/refusal';
import type { Server } from '../core/server';
import { read, type Transaction } from '../core/transaction';
import { loadPayable, type Payable } from './payable';
import { transactFor } from './transactFor';

export const readMethods = async (server: Server): Promise<PaymentMethod[]> => {
  const answer = await askAdapter(server, 'payments', gateway =>
    gateway.listMethods(),
  );
  if (!answer.answered) {
    throw refusal('unavailable');
  }
  return answer.value;
};

export const methodRefusal = (
  { minIDR, maxIDR }: PaymentMethod,
  amountIDR: number,
): OfferedMethod['refusal'] => {
  if (amountIDR < minIDR) {
    return 'below_minimum';
  }
  return amountIDR > maxIDR ? 'above_maximum' : null;
};

/** The caller's own bill or order, if they may still pay it. */
export const loadOpenPayable = async (
  call: SubscriberCall,
  tx: Transaction,
  target: BillOrOrder,
): Promise<Payable> => {
  const payable = owned(
    await loadPayable(call, tx, target),
    call.customer.id,
    target.billId ? 'billId' : 'orderId',
  );
  if (payable.closedBecause) {
    throw refusal(payable.closedBecause);
  }
  if (payable.orderId && call.customer.status === 'suspended') {
    throw refusal('suspended');
  }
  if (!payable.livePaymentId && !payable.takesNewPayment) {
    throw refusal('price-expired');
  }
  // Money that could only go under review is not asked for.
  if (await payable.obstacle()) {
    throw refusal('order-closed');
  }
  return payable;
};

export const readOpenPayable = (
  call: SubscriberCall,
  target: BillOrOrder,
): Promise<Payable> =>
  transactFor(call, call.customer.id, tx => loadOpenPayable(call, tx, target));

export const listPaymentMethods: Handler<'listPaymentMethods'> = async (
  call,
  target,
) => {
  const [methods, { amountIDR, purpose }, subscription] = await Promise.all([
    readMethods(call),
    readOpenPayable(call, target),
    read(call.db.subscriptions.doc(call.customer.id)),
  ]);
  return {
    amountIDR,
    purpose,
    lastMethodId: subscription?.lastMethodId ?? null,
    methods: methods.map(method => ({
      ...method,
      refusal: methodRefusal(method, amountIDR),
    })),
  };
};

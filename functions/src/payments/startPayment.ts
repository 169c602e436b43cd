import type { BillOrOrder } from '../../../domain/actions/api';
import { HOUR, instant } from '../../../domain/calendar';
import { limits } from '../../../domain/limits';
import type { Payment, PaymentMethod } from '../../../domain/records';
import { askAdapter } from '../core/askAdapter';
import type { Handler, SubscriberCall } from '../core/handlers';
import { stableId } from '../core/ids';
import { spend, type Rate } from '../core/rateLimit';
import { refusal } from '../core/refusal';
import { read, type Transaction } from '../core/transaction';
import { cancelPayment, closeAtGateway } from './cancel';
import {
  loadOpenPayable,
  methodRefusal,
  readMethods,
  readOpenPayable,
} from './methods';
import { newPayment } from './newPayment';
import { reconcileLive } from './reconcile';
import { closeUnpaid } from './settle';
import { changePayment, failedToOpen } from './storedPayment';
import { transactFor } from './transactFor';

const paymentStarts: Rate = {
  name: 'paymentStarts',
  max: limits.perSubscriber.paymentStartsPerHour,
  per: HOUR,
};

interface Reserved {
  payment: Payment;
  notAfter: number | null;
}

/** Our record comes before the gateway's, so that no callback can beat it. */
const reserve = async (
  call: SubscriberCall,
  tx: Transaction,
  id: string,
  target: BillOrOrder,
  method: PaymentMethod,
): Promise<Reserved> => {
  const { db } = call;
  const payable = await loadOpenPayable(call, tx, target);
  const { livePaymentId, notAfter } = payable;
  const [own, live] = await tx.getAll(
    [id, livePaymentId ?? id].map(each => db.payments.doc(each)),
  );
  if (live?.status === 'pending' && live.method === method.id) {
    return { payment: live, notAfter };
  }
  if (own && !failedToOpen(own)) {
    return { payment: own, notAfter };
  }
  if (!payable.takesNewPayment) {
    throw refusal('price-expired');
  }
  if (methodRefusal(method, payable.amountIDR)) {
    throw refusal('method-unavailable', { field: 'methodId' });
  }
  const paidBy = {
    method: method.id,
    methodKind: method.kind,
    methodName: method.name,
  };
  const payment = newPayment(id, payable, paidBy, call.now());
  cancelPayment(call, tx, livePaymentId);
  tx.set(db.payments.doc(id), payment);
  payable.awaitPayment(id);
  return { payment, notAfter };
};

/** False when it could not be opened; the bill is then payable again. */
const openAtGateway = async (
  call: SubscriberCall,
  { payment: reserved, notAfter }: Reserved,
): Promise<boolean> => {
  const { db, customer } = call;
  const { id, method, amountIDR } = reserved;
  const { value: opened } = await askAdapter(call, 'payments', gateway =>
    gateway.openPayment({
      paymentId: id,
      methodId: method,
      amountIDR,
      customerName: customer.name,
      notAfter,
    }),
  );
  return changePayment(call, reserved, async (tx, payment) => {
    if (opened) {
      tx.update(db.payments.doc(id), {
        providerRef: opened.providerRef,
        vaNumber: opened.vaNumber ?? null,
        pageUrl: opened.pageUrl ?? null,
        expiresAt: instant(Math.min(opened.expiresAt, notAfter ?? Infinity)),
      });
      tx.update(db.subscriptions.doc(customer.id), { lastMethodId: method });
      // It ended here while the gateway had nothing to cancel yet.
      if (payment.status !== 'pending' && !payment.received) {
        closeAtGateway(call, tx, id);
      }
    } else if (!payment.providerRef && !payment.received) {
      await closeUnpaid(call, tx, payment, 'failed');
      return false;
    }
    return true;
  });
};

export const startPayment: Handler<'startPayment'> = async (
  call,
  { methodId, requestId, ...target },
) => {
  const customerId = call.customer.id;
  // With the method: the gateway answers one id with the same instructions forever.
  const id = stableId(
    customerId,
    requestId,
    target.billId ?? target.orderId ?? '',
    methodId,
  );
  const [methods, earlier] = await Promise.all([
    readMethods(call),
    read(call.db.payments.doc(id)),
    spend(call, paymentStarts, customerId),
  ]);
  if (earlier?.providerRef) {
    return { paymentId: id };
  }
  const method = methods.find(each => each.id === methodId);
  if (!method) {
    throw refusal('method-unavailable', { field: 'methodId' });
  }
  const { livePaymentId } = await readOpenPayable(call, target);
  await reconcileLive(call, livePaymentId);
  const reserved = await transactFor(call, customerId, tx =>
    reserve(call, tx, id, target, method),
  );
  const { payment } = reserved;
  const unopened = payment.status === 'pending' && !payment.providerRef;
  if (unopened && !(await openAtGateway(call, reserved))) {
    throw refusal('unavailable');
  }
  return { paymentId: payment.id };
};

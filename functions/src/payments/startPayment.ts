import type { BillOrOrder } from '../../../domain/actions/api';
import { HOUR, instant } from '../../../domain/calendar';
import { limits } from '../../../domain/limits';
import type { Payment, PaymentMethod } from '../../../domain/records';
import { askAdapter } from '../core/askAdapter';
import type { Handler, SubscriberCall } from '../core/handlers';
import { stableId } from '../core/ids';
import { spend, type Rate } from '../core/rateLimit';
import { found, refusal } from '../core/refusal';
import { read, type Transaction } from '../core/transaction';
import { cancelPayment } from './cancel';
import { loadOpenPayable, methodRefusal, readMethods } from './methods';
import { newPayment } from './newPayment';
import { readPayment, reconcile } from './reconcile';
import { closeUnpaid } from './settle';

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
  // Only a try that never reached the subscriber may be started over.
  if (own && (own.status !== 'failed' || own.providerRef)) {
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
  tx.update(db.subscriptions.doc(payable.customerId), {
    lastMethodId: method.id,
  });
  payable.awaitPayment(id);
  return { payment, notAfter };
};

/** False when it could not be opened; the bill is then payable again. */
const openAtGateway = async (
  call: SubscriberCall,
  { payment: { id, method, amountIDR }, notAfter }: Reserved,
): Promise<boolean> => {
  const { value: opened } = await askAdapter(call, 'payments', gateway =>
    gateway.openPayment({
      paymentId: id,
      methodId: method,
      amountIDR,
      customerName: call.customer.name,
      notAfter,
    }),
  );
  const ref = call.db.payments.doc(id);
  return call.transact(async tx => {
    const payment = found(await tx.get(ref), 'paymentId');
    if (opened) {
      tx.update(ref, {
        providerRef: opened.providerRef,
        vaNumber: opened.vaNumber ?? null,
        pageUrl: opened.pageUrl ?? null,
        expiresAt: instant(Math.min(opened.expiresAt, notAfter ?? Infinity)),
        // If it was cancelled meanwhile, the sweep must close it at the gateway.
        checkAt: payment.received ? null : payment.createdAt,
      });
    } else if (!payment.providerRef && !payment.received) {
      await closeUnpaid(call, tx, payment, 'failed');
      // Nobody has its number, so there is nothing more to hear of it.
      tx.update(ref, { checkAt: null });
      return false;
    }
    return true;
  });
};

/** A payment whose webhook was lost must be found before another one starts. */
const checkLivePayment = async (
  call: SubscriberCall,
  target: BillOrOrder,
): Promise<void> => {
  const { livePaymentId } = await call.transact(tx =>
    loadOpenPayable(call, tx, target),
  );
  if (livePaymentId) {
    await reconcile(call, await readPayment(call, livePaymentId));
  }
};

export const startPayment: Handler<'startPayment'> = async (
  call,
  { methodId, requestId, ...target },
) => {
  const customerId = call.customer.id;
  const id = stableId(
    customerId,
    requestId,
    target.billId ?? target.orderId ?? '',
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
  await checkLivePayment(call, target);
  const reserved = await call.transact(tx =>
    reserve(call, tx, id, target, method),
  );
  const { payment } = reserved;
  const unopened = payment.status === 'pending' && !payment.providerRef;
  if (unopened && !(await openAtGateway(call, reserved))) {
    throw refusal('unavailable');
  }
  return { paymentId: payment.id };
};

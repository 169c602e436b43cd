import { randomUUID } from 'node:crypto';
import { issueDueBills } from '../../../functions/src/billing/issue';
import { receiveCallback } from '../../../functions/src/payments/webhook';
import { gatewayEvent, signedCallback } from '../../fakes/paymentGateway';
import { createWorld, list, read } from '../../support/world';

/** A subscriber on Pijar whose June bill, of 200,000, falls due on 25 June. */
export const addPayer = async (world, details = {}) => {
  const { db } = world;
  const { customerId, api } = await world.subscriber({
    renewalDay: 15,
    ...details,
  });
  const subscription = () => read(db.subscriptions.doc(customerId));
  const [server, unbilled] = await Promise.all([
    world.server(),
    subscription(),
  ]);
  await server.transact(async tx => issueDueBills(server, tx, unbilled, []));
  const billId = `${customerId}_2027-06`;
  const own = collection =>
    list<any>(collection.where('customerId', '==', customerId));

  const start = async (methodId = 'va_bca', target: object = { billId }) => {
    const input = { methodId, requestId: randomUUID(), ...target };
    return (await api('startPayment', input)).paymentId;
  };
  const pay = async (target?: object) => {
    const paymentId = await start('qris', target);
    await world.concludePayment(paymentId, 'paid');
    return paymentId;
  };
  const place = async (type, refId, requestId = randomUUID()) =>
    (await api('createOrder', { type, refId, requestId })).orderId;

  return {
    world,
    customerId,
    api,
    billId,
    julyBillId: `${customerId}_2027-07`,
    start,
    pay,
    place,
    buy: async (type, refId) => pay({ orderId: await place(type, refId) }),
    /** A signed `paid` for the June bill's amount, unless `changes` say otherwise. */
    callBack: async (paymentId, changes = {}) =>
      receiveCallback(
        await world.server(),
        signedCallback({
          ...gatewayEvent(paymentId, 'paid', 200_000),
          ...changes,
        }),
      ),
    payWithoutWebhook: paymentId =>
      world.fakes.payments.conclude(paymentId, 'paid'),
    setStatus: (status, reason?) =>
      world.backOffice('setAccountStatus', { customerId, status, reason }),
    subscription,
    customer: () => read<any>(db.customers.doc(customerId)),
    bill: (id = billId) => read<any>(db.bills.doc(id)),
    payment: id => read<any>(db.payments.doc(id)),
    order: id => read<any>(db.orders.doc(id)),
    payments: () => own(db.payments),
    orders: () => own(db.orders),
    atGateway: async id =>
      (await world.fakes.payments.readPayment(id))?.outcome,
    reviews: async () =>
      (await world.backOffice('listPaymentReviews', {})).items,
    /** What the network has yet to do, as `type refId`. */
    tasks: async () =>
      (await world.backOffice('listNetworkTasks', {})).items.map(
        ({ type, refId }) => (refId ? `${type} ${refId}` : type),
      ),
  };
};

/** The same in a world of their own, on 15 June. */
export const newPayer = async (details = {}) =>
  addPayer(await createWorld('2027-06-15 09:00'), details);

export const breakGateway = (world, call) =>
  jest.spyOn(world.fakes.payments, call).mockRejectedValue(new Error('down'));

/** Runs `around` in place of the gateway's next `openPayment`. */
export const interceptOpen = (world, around) => {
  const { openPayment } = world.fakes.payments;
  jest
    .spyOn(world.fakes.payments, 'openPayment')
    .mockImplementationOnce((request: any) =>
      around(() => openPayment(request), request.paymentId),
    );
};

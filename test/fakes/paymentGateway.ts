import { createHmac, randomInt } from 'node:crypto';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { DAY, MINUTE } from '../../domain/calendar';
import type { PaymentMethod } from '../../domain/records';
import { read } from '../../functions/src/core/transaction';
import type {
  Clock,
  GatewayEvent,
  OpenedPayment,
  PaymentGateway,
  PaymentRequest,
} from '../../functions/src/ports';

const bank = (name: string): PaymentMethod => ({
  id: `va_${name.toLowerCase()}`,
  kind: 'virtual_account',
  name,
  minIDR: 10_000,
  maxIDR: 50_000_000,
});

const METHODS: PaymentMethod[] = [
  bank('BCA'),
  bank('BNI'),
  bank('BRI'),
  { id: 'qris', kind: 'qris', name: 'QRIS', minIDR: 1, maxIDR: 10_000_000 },
  {
    id: 'gopay',
    kind: 'e_wallet',
    name: 'GoPay',
    minIDR: 1,
    maxIDR: 2_000_000,
  },
  {
    id: 'card',
    kind: 'card',
    name: 'Visa, Mastercard',
    minIDR: 10_000,
    maxIDR: 50_000_000,
  },
];

interface FakePayment {
  request: PaymentRequest;
  opened: OpenedPayment;
  outcome: GatewayEvent['outcome'];
  amountIDR: number;
  cancelled?: boolean;
}

const signatureOf = (body: Buffer): string =>
  createHmac('sha256', 'fake gateway').update(body).digest('hex');

export const signedCallback = (event: GatewayEvent) => {
  const rawBody = Buffer.from(JSON.stringify(event));
  return {
    rawBody,
    headers: {
      'content-type': 'application/json',
      'x-signature': signatureOf(rawBody),
    },
  };
};

/** Reporting the same amount again is the same transfer; another amount is a second. */
export const gatewayEvent = (
  paymentId: string,
  outcome: GatewayEvent['outcome'],
  amountIDR: number,
): GatewayEvent => ({
  paymentId,
  outcome,
  amount: amountIDR.toFixed(2),
  currency: 'IDR',
  transactionRef: `${paymentId}-${amountIDR}`,
});

export const fakePaymentGateway = (
  firestore: Firestore,
  clock: Clock,
  hostedPageUrl: string,
) => {
  const payments = firestore.collection(
    'fakes/gateway/opened',
  ) as CollectionReference<FakePayment>;

  const find = async (paymentId: string): Promise<FakePayment | undefined> => {
    const payment = await read(payments.doc(paymentId));
    const closed =
      payment?.outcome === 'pending' &&
      (payment.cancelled || payment.opened.expiresAt <= (await clock.now()));
    return closed ? { ...payment, outcome: 'expired' } : payment;
  };

  const instructionsFor = (
    request: PaymentRequest,
    now: number,
  ): OpenedPayment => {
    const byBank = request.methodId.startsWith('va_');
    return {
      providerRef: `TEST-${randomInt(1e9, 1e10)}`,
      expiresAt: Math.min(
        now + (byBank ? DAY : 15 * MINUTE),
        request.notAfter ?? Infinity,
      ),
      ...(byBank
        ? { vaNumber: `8077${randomInt(1e11, 1e12)}` }
        : { pageUrl: `${hostedPageUrl}?paymentId=${request.paymentId}` }),
    };
  };

  const gateway: PaymentGateway = {
    listMethods: async () => METHODS,
    openPayment: async request => {
      const ref = payments.doc(request.paymentId);
      const opened = instructionsFor(request, await clock.now());
      const { amountIDR } = request;
      return ref
        .create({ request, opened, outcome: 'pending', amountIDR })
        .then(
          () => opened,
          async error => (await read(ref))?.opened ?? Promise.reject(error),
        );
    },
    // A flag of its own, so that it cannot overwrite a payment made just then.
    cancelPayment: async paymentId => {
      const ref = payments.doc(paymentId);
      if (await read(ref)) {
        await ref.update({ cancelled: true });
      }
    },
    readPayment: async paymentId => {
      const payment = await find(paymentId);
      return payment
        ? gatewayEvent(paymentId, payment.outcome, payment.amountIDR)
        : null;
    },
    readCallback: async ({ rawBody, headers }) =>
      headers['x-signature'] === signatureOf(rawBody)
        ? JSON.parse(rawBody.toString())
        : null,
  };

  return {
    ...gateway,
    find,
    /** Ends a payment at the gateway, and gives the callback that it would send. */
    conclude: async (
      paymentId: string,
      outcome: GatewayEvent['outcome'],
      paidIDR?: number,
    ) => {
      const payment = await find(paymentId);
      const amountIDR = paidIDR ?? payment?.request.amountIDR ?? 0;
      if (payment && payment.outcome !== 'paid' && outcome !== 'pending') {
        await payments.doc(paymentId).update({ outcome, amountIDR });
      }
      return signedCallback(gatewayEvent(paymentId, outcome, amountIDR));
    },
  };
};

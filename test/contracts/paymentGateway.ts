import { randomUUID } from 'node:crypto';
import { MINUTE } from '../../domain/calendar';
import { parseGatewayAmount } from '../../domain/money';
import type { PaymentMethod } from '../../domain/records';
import { paymentMethodSchema } from '../../domain/records/payment';
import { stableId } from '../../functions/src/core/ids';
import type {
  GatewayCallback,
  GatewayEvent,
  OpenedPayment,
  PaymentGateway,
  PaymentRequest,
} from '../../functions/src/ports';

export interface PaymentSandbox {
  gateway: PaymentGateway;
  /** Pays in full by the first method listed, and gives the callback as it was sent. */
  pay(request: PaymentRequest, opened: OpenedPayment): Promise<GatewayCallback>;
  /** The gateway's time, when it is not this computer's. */
  now?(): Promise<number>;
}

const asRead = (event: GatewayEvent | null) =>
  event && {
    ...event,
    amount: parseGatewayAmount(event.amount),
    currency: event.currency.toUpperCase(),
  };

/** What the server relies on from a `PaymentGateway`. Call it in a Jest test file. */
export const paymentGatewayContract = (
  name: string,
  connect: () => Promise<PaymentSandbox>,
): void =>
  describe(`${name} as a PaymentGateway`, () => {
    let sandbox: PaymentSandbox;
    let gateway: PaymentGateway;
    let methods: PaymentMethod[];

    beforeAll(async () => {
      sandbox = await connect();
      gateway = sandbox.gateway;
      methods = await gateway.listMethods();
    });

    const now = async () => (await sandbox.now?.()) ?? Date.now();
    const newId = () => stableId(randomUUID());
    const outcomeOf = async ({ paymentId }: PaymentRequest) =>
      (await gateway.readPayment(paymentId))?.outcome;

    const open = async (
      { id, minIDR, maxIDR } = methods[0]!,
      notAfter: number | null = null,
    ) => {
      const request: PaymentRequest = {
        paymentId: newId(),
        methodId: id,
        amountIDR: Math.min(Math.max(123_400, minIDR), maxIDR),
        customerName: "Siti Nur'aini & Putra",
        notAfter,
      };
      return { request, opened: await gateway.openPayment(request) };
    };

    const openAndPay = async () => {
      const { request, opened } = await open();
      return { request, callback: await sandbox.pay(request, opened) };
    };

    test('lists well-formed methods, each with an id of its own', () => {
      expect(methods).not.toHaveLength(0);
      expect(new Set(methods.map(({ id }) => id)).size).toBe(methods.length);
      for (const method of methods) {
        const { minIDR, maxIDR } = paymentMethodSchema.parse(method);
        expect(minIDR).toBeLessThanOrEqual(maxIDR);
      }
    });

    test('opens every method: a virtual account with digits, the others with a page', async () => {
      for (const method of methods) {
        const { request, opened } = await open(method);
        expect(opened).toMatchObject(
          method.kind === 'virtual_account'
            ? { vaNumber: expect.stringMatching(/^\d+$/) }
            : { pageUrl: expect.stringMatching(/^https?:\/\//) },
        );
        expect(opened.providerRef).toMatch(/./);
        expect(opened.expiresAt).toBeGreaterThan(await now());
        expect(await outcomeOf(request)).toBe('pending');
      }
    });

    test('opens one payment for one id, also when asked twice at once', async () => {
      const request = { ...(await open()).request, paymentId: newId() };
      const ask = () => gateway.openPayment(request);
      const [first, second] = await Promise.all([ask(), ask()]);
      expect(second).toEqual(first);
      expect(await ask()).toEqual(first);
    });

    test('keeps no payment open past notAfter', async () => {
      for (const method of methods) {
        const notAfter = (await now()) + 10 * MINUTE;
        const { opened } = await open(method, notAfter);
        expect(opened.expiresAt).toBeLessThanOrEqual(notAfter);
      }
    });

    test('cancels a pending payment, and can be asked again', async () => {
      const { request } = await open();
      await gateway.cancelPayment(request.paymentId);
      await gateway.cancelPayment(request.paymentId);
      expect(await outcomeOf(request)).toMatch(/^(expired|failed)$/);
    });

    test('takes an unknown payment for no error', async () => {
      const paymentId = newId();
      await gateway.cancelPayment(paymentId);
      expect(await gateway.readPayment(paymentId)).toBeNull();
    });

    test('reports a transfer alike in its callback and when asked', async () => {
      const { request, callback } = await openAndPay();
      const event = asRead(await gateway.readCallback(callback));
      expect(event).toEqual({
        paymentId: request.paymentId,
        outcome: 'paid',
        amount: request.amountIDR,
        currency: 'IDR',
        transactionRef: expect.stringMatching(/./),
      });
      expect(asRead(await gateway.readCallback(callback))).toEqual(event);
      expect(asRead(await gateway.readPayment(request.paymentId))).toEqual(
        event,
      );
    });

    test('leaves a paid payment paid when it is cancelled', async () => {
      const { request } = await openAndPay();
      await gateway.cancelPayment(request.paymentId);
      expect(await outcomeOf(request)).toBe('paid');
    });

    test('gives null for a callback that was altered or is none at all', async () => {
      const { request, callback } = await openAndPay();
      const unpaid = (await open()).request;
      const altered = callback.rawBody
        .toString()
        .replaceAll(request.paymentId, unpaid.paymentId);
      for (const [body, headers] of [
        [altered, callback.headers],
        ['{', callback.headers],
        ['{}', {}],
        ['', {}],
      ] as const) {
        const rawBody = Buffer.from(body);
        expect(await gateway.readCallback({ rawBody, headers })).toBeNull();
      }
    });
  });

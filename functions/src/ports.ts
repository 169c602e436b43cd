import type {
  ConnectedDevice,
  Language,
  PaymentMethod,
  Router,
} from '../../domain/records';

export interface Clock {
  /** Milliseconds since 1970. */
  now(): Promise<number>;
}

export interface WhatsAppMessage {
  to: string;
  template: string;
  language: Language;
  parameters: Record<string, string>;
  /** The template filled in. */
  text: string;
}

export interface WhatsAppSender {
  /** `refused` only when it certainly did not go. Throw when that is not known. */
  send(message: WhatsAppMessage): Promise<'accepted' | 'refused'>;
}

export interface Push {
  token: string;
  platform: string;
  /** The same for every try, so that the phone replaces a repeat. */
  key: string;
  title: string;
  body: string;
  link: string;
}

export interface PushSender {
  /** `dead` when the token will never work again. Throw to have it retried. */
  send(push: Push): Promise<'sent' | 'dead'>;
}

export interface PaymentRequest {
  paymentId: string;
  methodId: string;
  amountIDR: number;
  customerName: string;
  /** The payment must not stay open past this time. */
  notAfter: number | null;
}

export type OpenedPayment = { providerRef: string; expiresAt: number } & (
  | { vaNumber: string; pageUrl?: undefined }
  | { vaNumber?: undefined; pageUrl: string }
);

export interface GatewayEvent {
  paymentId: string;
  outcome: 'pending' | 'paid' | 'failed' | 'expired';
  /** As the gateway wrote it, such as "200000.00". */
  amount: string | number;
  currency: string;
  /** The same in every report of one transfer, and different for a second. */
  transactionRef: string;
}

export interface GatewayCallback {
  rawBody: Buffer;
  headers: Record<string, string | string[] | undefined>;
}

export interface PaymentGateway {
  listMethods(): Promise<PaymentMethod[]>;
  /** Asking again with the same `paymentId` gives the same payment. */
  openPayment(request: PaymentRequest): Promise<OpenedPayment>;
  /** Does nothing to a payment that is unknown, paid or already closed. */
  cancelPayment(paymentId: string): Promise<void>;
  /** Null when the gateway has no such payment. */
  readPayment(paymentId: string): Promise<GatewayEvent | null>;
  /** Checks the signature over the raw body. Null when it is wrong. */
  readCallback(callback: GatewayCallback): Promise<GatewayEvent | null>;
}

export type RouterReading =
  | { online: false; lastSeen: number | null }
  | {
      online: true;
      rssiDbm: number;
      /** The adapter judges it: on fibre the dBm may be optical power. */
      quality: NonNullable<Router['quality']>;
      ssid: string;
      devices: ConnectedDevice[];
    };

export type RouterCommand =
  | { type: 'change'; ssid: string; password: string }
  | { type: 'restart' };

export interface RouterGateway {
  /** Throw when the gateway cannot be reached; that is not "offline". */
  readRouter(serial: string): Promise<RouterReading>;
  /** Hands the job over without waiting for the router. Runs each `jobId` once. */
  startJob(
    serial: string,
    jobId: string,
    command: RouterCommand,
  ): Promise<'accepted' | 'refused'>;
  readJob(
    serial: string,
    jobId: string,
  ): Promise<'unknown' | 'applying' | 'done' | 'failed'>;
}

/** What needs a missing one is refused with `unavailable`. */
export interface Adapters {
  whatsApp?: WhatsAppSender;
  push?: PushSender;
  payments?: PaymentGateway;
  routers?: RouterGateway;
}

export interface Ports extends Adapters {
  clock: Clock;
}

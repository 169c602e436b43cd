import { z } from 'zod/v3';
import { id, instant, month, rupiah } from './fields';

const methodKindSchema = z.enum([
  'virtual_account',
  'qris',
  'e_wallet',
  'card',
]);

export const paymentMethodSchema = z.object({
  id,
  kind: methodKindSchema,
  /** The bank's or wallet's own name, such as BCA. */
  name: z.string(),
  minIDR: rupiah,
  maxIDR: rupiah,
});

export const purposeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('bill'), period: month }),
  z.object({ type: z.enum(['upgrade', 'addon']), name: z.string() }),
]);

const reviewCauseSchema = z.enum([
  'wrong_amount',
  'already_paid',
  'bill_void',
  'order_unfit',
  'unknown_payment',
]);

const receiptSchema = z.object({
  amount: z.number(),
  currency: z.string(),
  /** The gateway's id for this movement of money. */
  transactionRef: z.string(),
});

export const paymentSchema = z.object({
  id,
  customerId: id,
  billId: id.nullable(),
  orderId: id.nullable(),
  purpose: purposeSchema,
  method: z.string(),
  methodKind: z.enum([...methodKindSchema.options, 'office']),
  methodName: z.string(),
  amountIDR: rupiah,
  /** Ours, for the receipt. */
  reference: z.string(),
  /** The gateway's. Empty until the gateway has opened the payment. */
  providerRef: z.string(),
  vaNumber: z.string().nullable(),
  pageUrl: z.string().nullable(),
  status: z.enum([
    'pending',
    'paid',
    'failed',
    'expired',
    'under_review',
    'refunded',
  ]),
  /** Expired early, because it was replaced or no longer needed. */
  cancelled: z.boolean(),
  received: receiptSchema.nullable(),
  reviewCause: reviewCauseSchema.nullable(),
  createdAt: instant,
  expiresAt: instant.nullable(),
  paidAt: instant.nullable(),
  /** When the sweep next asks the gateway about it. */
  checkAt: instant.nullable(),
});

/** Money that paid for nothing and waits for staff. It shares its payment's id. */
export const paymentReviewSchema = z.object({
  id,
  /** Null when the gateway names a payment that we never started. */
  customerId: id.nullable(),
  cause: reviewCauseSchema,
  expectedIDR: rupiah.nullable(),
  received: receiptSchema,
  status: z.enum(['open', 'applied', 'refunded']),
  createdAt: instant,
});

export type PaymentMethod = z.infer<typeof paymentMethodSchema>;
export type Purpose = z.infer<typeof purposeSchema>;
export type ReviewCause = z.infer<typeof reviewCauseSchema>;
export type Receipt = z.infer<typeof receiptSchema>;
export type Payment = z.infer<typeof paymentSchema>;
export type PaymentReview = z.infer<typeof paymentReviewSchema>;

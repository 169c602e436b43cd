import { z } from 'zod/v3';
import { addOnSchema, packageSchema } from './catalogue';
import { day, id, instant, rupiah } from './fields';

const common = z.object({
  id,
  customerId: id,
  refId: id,
  amountIDR: rupiah,
  /** Orders are paid by themselves and never put on a bill. */
  billId: z.null(),
  status: z.enum(['awaiting_payment', 'paid', 'applied', 'failed']),
  paymentId: id.nullable(),
  pricedOn: day,
  /** The day it lapses. Null while a payment is live, and once it is closed. */
  checkOn: day.nullable(),
  createdAt: instant,
});

export const orderSchema = z.discriminatedUnion('type', [
  common.extend({
    type: z.literal('upgrade'),
    item: packageSchema,
    fromPackageId: id,
    periodEnd: day,
  }),
  common.extend({ type: z.literal('addon'), item: addOnSchema }),
]);

export type Order = z.infer<typeof orderSchema>;

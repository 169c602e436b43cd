import { z } from 'zod/v3';
import { LAST_RENEWAL_DAY } from '../periods';
import { addOnSchema, packageSchema } from './catalogue';
import { day, id, instant } from './fields';

export const renewalDaySchema = z.number().int().min(1).max(LAST_RENEWAL_DAY);
export const suspensionReasonSchema = z.enum(['non_payment', 'other']);

const ownedAddOnSchema = z.object({
  orderId: id,
  addOn: addOnSchema,
  endsAt: instant,
});

/** Its id is the customer's. */
export const subscriptionSchema = z.object({
  id,
  customerId: id,
  packageId: id,
  package: packageSchema,
  startDate: day,
  renewalDay: renewalDaySchema,
  status: z.enum(['active', 'suspended', 'terminated']),
  /** Null once terminated. */
  nextBillDate: day.nullable(),
  addOns: z.array(ownedAddOnSchema),
  nextAddOnEndsAt: instant.nullable(),
  suspensionReason: suspensionReasonSchema.nullable(),
  /** Set from a lifted suspension until the network has restored the line. */
  reconnectingSince: instant.nullable(),
  lastMethodId: id.nullable(),
});

export type OwnedAddOn = z.infer<typeof ownedAddOnSchema>;
export type Subscription = z.infer<typeof subscriptionSchema>;

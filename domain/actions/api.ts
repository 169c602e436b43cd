import { z } from 'zod/v3';
import { limits } from '../limits';
import { catalogueSchema, packageSchema } from '../records/catalogue';
import { languageSchema } from '../records/customer';
import { id, instant, rupiah } from '../records/fields';
import { installationSchema } from '../records/installation';
import {
  paymentMethodSchema,
  paymentSchema,
  purposeSchema,
} from '../records/payment';
import { action } from './declare';
import {
  installationForm,
  nothing,
  requestId,
  ticketForm,
  wifiForm,
} from './inputs';

const billOrOrder = z
  .object({ billId: id.nullish(), orderId: id.nullish() })
  .refine(({ billId, orderId }) => !billId !== !orderId, {
    message: 'Give either billId or orderId',
    path: ['billId'],
  });

export type BillOrOrder = z.infer<typeof billOrOrder>;

const quoteSchema = z.object({
  packageId: id,
  package: packageSchema,
  amountIDR: rupiah,
  monthlyDifferenceIDR: rupiah,
  remainingDays: z.number(),
  daysInPeriod: z.number(),
});

const offeredMethodSchema = paymentMethodSchema.extend({
  refusal: z.enum(['below_minimum', 'above_maximum']).nullable(),
});

export type OfferedMethod = z.infer<typeof offeredMethodSchema>;

/** Everything that the app asks of the `api` callable. */
export const apiActions = {
  getTime: action('anyone', nothing, z.object({ now: instant })),
  getCatalogue: action('anyone', nothing, catalogueSchema),

  checkSignIn: action('subscriber', nothing, nothing),
  // The random id is proof enough: a phone that signed out offline has no token.
  endSignIn: action('anyone', z.object({ signInId: id }), nothing),
  registerDevice: action(
    'subscriber',
    z.object({
      token: z.string().min(1).max(4096),
      platform: z.string().min(1).max(20),
    }),
    nothing,
  ),

  listPaymentMethods: action(
    'subscriber',
    billOrOrder,
    z.object({
      amountIDR: rupiah,
      purpose: purposeSchema,
      methods: z.array(offeredMethodSchema),
      lastMethodId: id.nullable(),
    }),
  ),
  startPayment: action(
    'subscriber',
    billOrOrder.and(z.object({ methodId: id, requestId })),
    z.object({ paymentId: id }),
  ),
  getPaymentStatus: action(
    'subscriber',
    z.object({ paymentId: id }),
    paymentSchema.pick({ status: true }),
  ),

  quoteUpgrades: action(
    'subscriber',
    nothing,
    z.object({ quotes: z.array(quoteSchema) }),
  ),
  createOrder: action(
    'active',
    z.object({ type: z.enum(['upgrade', 'addon']), refId: id, requestId }),
    z.object({ orderId: id }),
  ),
  cancelOrder: action('subscriber', z.object({ orderId: id }), nothing),

  refreshRouter: action('subscriber', nothing, nothing),
  changeWifi: action(
    'active',
    wifiForm.extend({ requestId }),
    z.object({ jobId: id }),
  ),
  restartRouter: action(
    'active',
    z.object({ requestId }),
    z.object({ jobId: id }),
  ),

  uploadPhoto: action(
    'active',
    z.object({ base64: z.string().min(1), requestId }),
    z.object({ url: z.string() }),
  ),
  createTicket: action(
    'active',
    ticketForm.extend({
      photos: z
        .array(z.string().max(500))
        .max(limits.photosPerTicket)
        .default([]),
      requestId,
    }),
    z.object({ ticketId: id }),
  ),

  requestInstallation: action(
    'anyone',
    installationForm
      .extend({ language: languageSchema.default('id'), requestId })
      .refine(({ lat, lng }) => (lat === null) === (lng === null), {
        message: 'Give both lat and lng, or neither',
        path: ['lat'],
      }),
    z.object({ reference: id, secret: z.string() }),
  ),
  getInstallation: action(
    'anyone',
    z.object({ secret: z.string().min(1).max(128) }),
    installationSchema,
  ),
};

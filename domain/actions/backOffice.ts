import { z } from 'zod/v3';
import { limits } from '../limits';
import { changeSchema, networkTaskSchema } from '../records/backOffice';
import { billSchema } from '../records/bill';
import { catalogueSchema } from '../records/catalogue';
import { customerSchema, languageSchema } from '../records/customer';
import { day, id, rupiah } from '../records/fields';
import { installationSchema } from '../records/installation';
import { paymentReviewSchema, paymentSchema } from '../records/payment';
import {
  renewalDaySchema,
  subscriptionSchema,
  suspensionReasonSchema,
} from '../records/subscription';
import {
  ticketMessageSchema,
  ticketSchema,
  ticketStatusSchema,
} from '../records/ticket';
import { usageDaySchema } from '../records/usage';
import { action } from './declare';
import { messageText, nothing, personName, phone, requestId } from './inputs';

export const customerNo = z
  .string()
  .trim()
  .regex(/^[A-Za-z0-9][\w ./-]{0,39}$/, 'Use up to 40 letters and digits');
export const routerSerial = z.string().trim().min(1).max(64);
const note = z.string().trim().min(1).max(limits.noteLength);

const staff = <Input extends z.ZodTypeAny, Output extends z.ZodTypeAny>(
  input: Input,
  output: Output,
) => action('staff', input, output);

/** A misspelt field is refused: ignoring it would look like success. */
const exactly = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.object(shape).strict();

const paging = {
  after: id.nullish(),
  limit: z.number().int().min(1).max(limits.staffPageSize).default(50),
};

export type Paging = z.infer<z.ZodObject<typeof paging>>;

const list = <Filter extends z.ZodRawShape, Item extends z.ZodTypeAny>(
  filter: Filter,
  item: Item,
) =>
  staff(
    exactly({ ...filter, ...paging }),
    z.object({ items: z.array(item), next: id.nullable() }),
  );

export const IMPORT_TOO_LARGE = `A file may have ${limits.importRows.toLocaleString(
  'en',
)} rows and ${limits.importMegabytes} MB at most. Split this one`;

const remark = z.object({
  row: z.number(),
  /** The heading as the file has it. */
  column: z.string(),
  message: z.string(),
});

const importReport = z.object({
  /** In a dry run, how many would be. A file with problems adds none. */
  added: z.number(),
  /** Registered already, with or without differences. */
  unchanged: z.number(),
  differences: z.array(remark),
  problems: z.array(remark),
  /** How many more there are than the two lists hold. */
  unlisted: z.object({ differences: z.number(), problems: z.number() }),
  ignoredColumns: z.array(z.string()),
  /** Sound rows of new subscribers, also where other rows have problems. */
  newRows: z.number(),
  /** The first of those, as they were understood. */
  preview: z.array(
    z.object({
      row: z.number(),
      customerNo: z.string(),
      name: z.string(),
      phone: z.string(),
      packageId: id,
      startDate: day,
      firstBillDate: day,
      routerSerial: z.string().optional(),
    }),
  ),
  firstBills: z.object({ from: day, to: day }).nullable(),
});

export type Remark = z.infer<typeof remark>;
export type ImportReport = z.infer<typeof importReport>;

/** What an import streams while it runs. */
export interface ImportProgress {
  step: 'checking' | 'adding';
  done: number;
  total: number;
}

/** Everything that the provider's systems ask of the `backOffice` callable. */
export const backOfficeActions = {
  saveCatalogue: staff(catalogueSchema.strict(), nothing),

  addSubscriber: staff(
    exactly({
      customerNo: customerNo.optional(),
      name: personName,
      phone,
      packageId: id,
      startDate: day,
      renewalDay: renewalDaySchema.optional(),
      routerSerial: routerSerial.optional(),
      language: languageSchema.default('id'),
      requestId,
    }),
    z.object({ customerId: id, customerNo: z.string() }),
  ),
  importSubscribers: staff(
    exactly({
      csv: z.string().max(limits.importMegabytes * 1_000_000, IMPORT_TOO_LARGE),
      dryRun: z.boolean(),
    }),
    importReport,
  ),
  updateSubscriber: staff(
    exactly({
      customerId: id,
      customerNo: customerNo.optional(),
      name: personName.optional(),
      packageId: id.optional(),
      startDate: day.optional(),
      renewalDay: renewalDaySchema.optional(),
      routerSerial: routerSerial.nullish(),
    }),
    nothing,
  ),
  getSubscriber: staff(
    z.union([
      exactly({ customerId: id }),
      exactly({ customerNo }),
      exactly({ phone }),
    ]),
    z.object({
      customer: customerSchema,
      subscription: subscriptionSchema,
      routerSerial: z.string().nullable(),
    }),
  ),
  listSubscribers: list({}, customerSchema),
  setAccountStatus: staff(
    exactly({
      customerId: id,
      status: subscriptionSchema.shape.status,
      reason: suspensionReasonSchema.optional(),
      note: note.optional(),
    }).refine(({ status, reason }) => status !== 'suspended' || reason, {
      message: 'A suspension needs a reason',
      path: ['reason'],
    }),
    nothing,
  ),
  changePhone: staff(exactly({ customerId: id, phone }), nothing),
  endSignIns: staff(exactly({ customerId: id }), nothing),
  clearSignInLock: staff(exactly({ customerId: id }), nothing),

  listBills: list(
    { customerId: id.optional(), status: billSchema.shape.status.optional() },
    billSchema,
  ),
  voidBill: staff(exactly({ billId: id, note: note.optional() }), nothing),
  recordOfficePayment: staff(
    exactly({ billId: id, amountIDR: rupiah, requestId }),
    z.object({ paymentId: id }),
  ),
  listPayments: list({ customerId: id }, paymentSchema),
  listPaymentReviews: list({}, paymentReviewSchema),
  settlePaymentReview: staff(
    exactly({
      paymentId: id,
      resolution: z.enum(['applied', 'refunded']),
      /** For `applied`: another bill of the same subscriber. */
      billId: id.optional(),
      note: note.optional(),
    }),
    nothing,
  ),

  recordUsage: staff(
    exactly({
      days: z
        .array(usageDaySchema.extend({ customerId: id }))
        .max(limits.usageDaysPerCall),
    }),
    nothing,
  ),
  reportRouter: staff(
    exactly({ customerId: id, online: z.boolean() }),
    nothing,
  ),
  listNetworkTasks: list({}, networkTaskSchema),
  completeNetworkTask: staff(exactly({ taskId: id }), nothing),

  listTickets: list({ status: ticketStatusSchema.optional() }, ticketSchema),
  listTicketMessages: list({ ticketId: id }, ticketMessageSchema),
  replyToTicket: staff(
    exactly({ ticketId: id, text: messageText, requestId }),
    z.object({ messageId: id }),
  ),
  setTicketStatus: staff(
    exactly({ ticketId: id, status: ticketStatusSchema }),
    nothing,
  ),

  listInstallations: list(
    { status: installationSchema.shape.status.optional() },
    installationSchema,
  ),
  setInstallationStatus: staff(
    z.discriminatedUnion('status', [
      exactly({ reference: id, status: z.literal('surveyed') }),
      exactly({
        reference: id,
        status: z.literal('scheduled'),
        visitDate: day,
      }),
      exactly({ reference: id, status: z.literal('installed'), routerSerial }),
      exactly({ reference: id, status: z.literal('rejected'), reason: note }),
    ]),
    z.object({ customerId: id.nullable(), told: z.boolean() }),
  ),

  listChanges: list({}, changeSchema),
};

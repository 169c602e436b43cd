import { z } from 'zod/v3';
import { day, id, instant, month } from './fields';

const gigabytes = z.number().nonnegative().max(200_000);

export const usageDaySchema = z.object({
  date: day,
  downloadGB: gigabytes,
  uploadGB: gigabytes,
});

export const usageMonthSchema = z.object({
  id,
  customerId: id,
  month,
  days: z.array(usageDaySchema),
  /** The highest warning level that has a notice, or 0. */
  warnedLevel: z.number(),
  updatedAt: instant,
});

export type UsageDay = z.infer<typeof usageDaySchema>;
export type UsageMonth = z.infer<typeof usageMonthSchema>;

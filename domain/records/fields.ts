import { z } from 'zod/v3';
import { isDay } from '../calendar';

/** Safe as a Firestore document id, which may not start with two underscores. */
export const id = z
  .string()
  .regex(/^[A-Za-z0-9][\w-]{0,127}$/, 'Use letters, digits, - and _');
export const day = z.string().refine(isDay, 'Use a real date as YYYY-MM-DD');
export const month = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
export const instant = z
  .string()
  .refine(text => !Number.isNaN(Date.parse(text)));
export const rupiah = z.number().int().nonnegative().max(1_000_000_000);

import { z } from 'zod/v3';
import { limits } from '../limits';
import { id, rupiah } from './fields';

const name = z.string().trim().min(1).max(limits.nameLength);
const count = z.number().int().positive().max(1_000_000);

export const packageSchema = z.object({
  id,
  name,
  speedMbps: count,
  /** Null is unlimited. */
  quotaGB: count.nullable(),
  monthlyPriceIDR: rupiah.positive(),
  tier: count,
});

export const addOnSchema = z.object({
  id,
  name,
  type: z.enum(['quota', 'static_ip', 'other']),
  priceIDR: rupiah.positive(),
  quotaGB: count.nullable(),
  validDays: count.max(3660),
});

export const catalogueSchema = z.object({
  packages: z.array(packageSchema).max(100),
  addOns: z.array(addOnSchema).max(100),
});

export type Package = z.infer<typeof packageSchema>;
export type AddOn = z.infer<typeof addOnSchema>;
export type Catalogue = z.infer<typeof catalogueSchema>;

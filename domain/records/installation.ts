import { z } from 'zod/v3';
import { packageSchema } from './catalogue';
import { languageSchema } from './customer';
import { day, id, instant } from './fields';

const installationStatusSchema = z.enum([
  'submitted',
  'surveyed',
  'scheduled',
  'installed',
  'rejected',
]);

/** Its id is the short reference that the person sees. */
export const installationSchema = z.object({
  id,
  name: z.string(),
  phoneE164: z.string(),
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  packageId: id,
  package: packageSchema,
  preferredDate: day,
  language: languageSchema,
  status: installationStatusSchema,
  timeline: z.array(
    z.object({ status: installationStatusSchema, at: instant }),
  ),
  visitDate: day.nullable(),
  rejectionReason: z.string().nullable(),
  createdAt: instant,
});

export type Installation = z.infer<typeof installationSchema>;
export type InstallationStatus = Installation['status'];

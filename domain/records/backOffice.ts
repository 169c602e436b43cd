import { z } from 'zod/v3';
import { id, instant } from './fields';

/** Something that the provider's network must carry out. */
export const networkTaskSchema = z.object({
  id,
  customerId: id,
  type: z.enum(['set_package', 'start_addon', 'end_addon', 'reconnect']),
  /** The package or add-on. */
  refId: id.nullable(),
  status: z.enum(['open', 'done', 'withdrawn']),
  createdAt: instant,
});

export const changeSchema = z.object({
  id,
  staffId: z.string(),
  staffEmail: z.string().nullable(),
  action: z.string(),
  /** The action's input as JSON, cut short when it is bulky. */
  input: z.string(),
  createdAt: instant,
});

export type NetworkTask = z.infer<typeof networkTaskSchema>;
export type Change = z.infer<typeof changeSchema>;

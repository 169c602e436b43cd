import { z } from 'zod/v3';
import { id, instant } from './fields';

const connectedDeviceSchema = z.object({
  mac: z.string(),
  hostname: z.string().nullable(),
  band: z.enum(['2.4', '5']),
  ip: z.string(),
});

/** Its id is the customer's. What has never been read is null. */
export const routerSchema = z.object({
  id,
  customerId: id,
  serial: z.string(),
  online: z.boolean().nullable(),
  rssiDbm: z.number().nullable(),
  quality: z.enum(['good', 'fair', 'poor']).nullable(),
  ssid: z.string().nullable(),
  lastSeen: instant.nullable(),
  devices: z.array(connectedDeviceSchema),
  checkedAt: instant.nullable(),
  /** The last try did not reach the gateway, so the rest dates from `checkedAt`. */
  checkFailed: z.boolean(),
  jobId: id.nullable(),
  /** What the subscriber was last told, when, and when to tell a held change. */
  announcedOnline: z.boolean(),
  announcedAt: instant.nullable(),
  announceAt: instant.nullable(),
});

export const wifiJobSchema = z.object({
  id,
  customerId: id,
  requestId: z.string(),
  type: z.enum(['change', 'restart']),
  ssid: z.string(),
  status: z.enum(['queued', 'applying', 'done', 'failed']),
  error: z.enum(['timeout', 'refused']).nullable(),
  createdAt: instant,
  deadline: instant,
});

export type ConnectedDevice = z.infer<typeof connectedDeviceSchema>;
export type Router = z.infer<typeof routerSchema>;
export type WifiJob = z.infer<typeof wifiJobSchema>;

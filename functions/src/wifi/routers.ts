import { instant } from '../../../domain/calendar';
import type { Router } from '../../../domain/records';
import type { RouterReading } from '../ports';

/** An offline router has no signal and no devices, whatever it last had. */
export const OFFLINE: Pick<
  Router,
  'online' | 'rssiDbm' | 'quality' | 'devices'
> = {
  online: false,
  rssiDbm: null,
  quality: null,
  devices: [],
};

export const unreadRouter = (customerId: string, serial: string): Router => ({
  ...OFFLINE,
  id: customerId,
  customerId,
  serial,
  online: null,
  ssid: null,
  lastSeen: null,
  checkedAt: null,
  checkFailed: false,
  jobId: null,
  announcedOnline: true,
  announcedAt: null,
  announceAt: null,
});

export const fieldsOfReading = (
  reading: RouterReading,
  readAt: number,
): Partial<Router> => {
  const checked = { checkedAt: instant(readAt), checkFailed: false };
  if (!reading.online) {
    const { lastSeen } = reading;
    return {
      ...checked,
      ...OFFLINE,
      ...(lastSeen !== null && { lastSeen: instant(lastSeen) }),
    };
  }
  // Field by field, so that nothing else an adapter returns is ever stored.
  return {
    ...checked,
    online: true,
    rssiDbm: Math.round(reading.rssiDbm),
    quality: reading.quality,
    ssid: reading.ssid,
    lastSeen: checked.checkedAt,
    devices: reading.devices.map(({ mac, hostname, band, ip }) => ({
      mac,
      hostname,
      band,
      ip,
    })),
  };
};

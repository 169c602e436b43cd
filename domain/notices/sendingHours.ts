import { addDays, dayOf, HOUR, hourOf, startOfDay } from '../calendar';
import { settings } from '../settings';

/** `time` itself within the sending hours, otherwise their next start. */
export const nextSendingTime = (time: number): number => {
  const { from, until } = settings.billing.sendingHours;
  const hour = hourOf(time);
  if (hour >= from && hour < until) {
    return time;
  }
  return startOfDay(addDays(dayOf(time), hour < from ? 0 : 1)) + from * HOUR;
};

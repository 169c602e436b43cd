/** `YYYY-MM-DD` in WIB, whatever the zone of the phone or the server. */
export type Day = string;
/** `YYYY-MM` in WIB. */
export type Month = string;
/** An ISO time in UTC. These sort as text. */
export type Instant = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
/** WIB has no daylight saving. */
export const WIB_OFFSET = 7 * HOUR;

export const instant = (time: number): Instant => new Date(time).toISOString();

export const dayOf = (time: number): Day =>
  instant(time + WIB_OFFSET).slice(0, 10);

export const hourOf = (time: number): number =>
  new Date(time + WIB_OFFSET).getUTCHours();

export const startOfDay = (day: Day): number =>
  Date.parse(`${day}T00:00:00Z`) - WIB_OFFSET;

/** A year outside 1900 to 2199 is a slip of the hand. */
export const isDay = (text: string): boolean =>
  /^(19|20|21)\d\d-\d\d-\d\d$/.test(text) &&
  !Number.isNaN(startOfDay(text)) &&
  dayOf(startOfDay(text)) === text;

export const addDays = (day: Day, count: number): Day =>
  dayOf(startOfDay(day) + count * DAY);

export const daysBetween = (from: Day, to: Day): number =>
  (startOfDay(to) - startOfDay(from)) / DAY;

export const monthOf = (day: Day): Month => day.slice(0, 7);

export const dayNumber = (day: Day): number => Number(day.slice(8));

export const dayInMonth = (month: Month, number: number): Day =>
  `${month}-${String(number).padStart(2, '0')}`;

export const addMonths = (month: Month, count: number): Month => {
  const first = new Date(`${month}-01T00:00:00Z`);
  return monthOf(instant(first.setUTCMonth(first.getUTCMonth() + count)));
};

export const daysInMonth = (month: Month): number =>
  daysBetween(dayInMonth(month, 1), dayInMonth(addMonths(month, 1), 1));

export const secondsUntil = (deadline: number, now: number): number =>
  Math.max(0, Math.ceil((deadline - now) / SECOND));

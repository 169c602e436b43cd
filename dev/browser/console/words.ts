import { WIB_OFFSET, type Day, type Instant } from '../../../domain/calendar';
import { formatDay, wallClock } from '../../../domain/dateText';
import { formatRupiah } from '../../../domain/money';

/** `in_progress` reads "In progress". */
export const inWords = (name: string): string =>
  name.replace(/[_-]/g, ' ').replace(/^./, first => first.toUpperCase());

export const rupiah = (amount: number): string => formatRupiah(amount, 'en');

export const shortDay = (day: Day): string => formatDay(day, 'en', 'short');

export const dayAndTime = (at: Instant): string => {
  const { day, time } = wallClock(at, 'en', WIB_OFFSET);
  return `${shortDay(day)}, ${time}`;
};

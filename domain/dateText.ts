import moment from 'moment';
import 'moment/locale/id';
import { MINUTE, startOfDay, WIB_OFFSET } from './calendar';
import type { Day, Instant, Month } from './calendar';
import type { Language } from './records/customer';

const PATTERNS = {
  short: 'D MMM',
  shortWithYear: 'D MMM YYYY',
  long: 'D MMMM',
  longWithYear: 'D MMMM YYYY',
  weekday: 'dddd, D MMMM',
  month: 'MMMM',
  monthWithYear: 'MMMM YYYY',
} as const;

export type DateStyle = keyof typeof PATTERNS;

const inZone = (time: number, language: Language, offset: number) =>
  moment(time)
    .utcOffset(offset / MINUTE)
    .locale(language);

export const formatDay = (
  day: Day,
  language: Language,
  style: DateStyle,
): string =>
  inZone(startOfDay(day), language, WIB_OFFSET).format(PATTERNS[style]);

export const formatMonth = (
  month: Month,
  language: Language,
  style: 'month' | 'monthWithYear' = 'monthWithYear',
): string => formatDay(`${month}-01`, language, style);

/** The calendar day and the clock's face at an offset from UTC. */
export const wallClock = (
  at: Instant,
  language: Language,
  offset: number,
): { day: Day; time: string } => {
  const local = inZone(Date.parse(at), language, offset);
  return {
    day: local.format('YYYY-MM-DD'),
    time: local.format(language === 'id' ? 'HH.mm' : 'HH:mm'),
  };
};

import type { TFunction } from 'i18next';
import {
  daysBetween,
  instant,
  MINUTE,
  WIB_OFFSET,
  type Day,
  type Instant,
  type Month,
} from '../../domain/calendar';
import {
  formatDay,
  formatMonth,
  wallClock,
  type DateStyle,
} from '../../domain/dateText';
import { formatNumber, formatRupiah } from '../../domain/money';
import type { Language } from '../../domain/records';

type Zone = 'wib' | 'local';

const phoneOffset = (at: Instant): number =>
  -new Date(at).getTimezoneOffset() * MINUTE;

export const localDayOf = (time: number): Day =>
  wallClock(instant(time), 'en', phoneOffset(instant(time))).day;

/** Figures and dates in the reader's language. */
export const createFormat = (
  t: TFunction,
  language: Language,
  todayIn: Record<Zone, Day>,
) => {
  const describe = (at: Instant, zone: Zone = 'local') => {
    const { day, time } = wallClock(
      at,
      language,
      zone === 'wib' ? WIB_OFFSET : phoneOffset(at),
    );
    const today = todayIn[zone];
    const sameYear = day.slice(0, 4) === today.slice(0, 4);
    return {
      when:
        (['today', 'yesterday'] as const)[daysBetween(day, today)] ??
        ('other' as const),
      date: formatDay(day, language, sameYear ? 'short' : 'shortWithYear'),
      time,
    };
  };
  const momentOf = ({
    when,
    date,
    time,
  }: ReturnType<typeof describe>): string =>
    t(`time.moment.${when}`, { date, time });
  return {
    rupiah: (amount: number): string => formatRupiah(amount, language),
    number: (value: number): string => formatNumber(value, language),
    /** Rounded down, so that a quota never looks used up before it is. */
    gigabytes: (value: number): string => {
      const step = value < 1000 ? 10 : 1;
      return `${formatNumber(
        Math.floor(value * step + 1e-6) / step,
        language,
      )} GB`;
    },
    day: (day: Day, style: DateStyle = 'longWithYear'): string =>
      formatDay(day, language, style),
    month: (month: Month): string => formatMonth(month, language),
    /** These four follow the phone's own zone. */
    clock: (at: Instant): string => describe(at).time,
    moment: (at: Instant): string => momentOf(describe(at)),
    clockOrDate: (at: Instant): string => {
      const { when, date, time } = describe(at);
      return when === 'today' ? time : date;
    },
    dayHeading: (at: Instant): string => {
      const { when, date } = describe(at);
      return when === 'other' ? date : t(`time.${when}`);
    },
    /** Billing times are in WIB, and say so. */
    wibMoment: (at: Instant): string => `${momentOf(describe(at, 'wib'))} WIB`,
    wibStamp: (at: Instant): string => {
      const { day, time } = wallClock(at, language, WIB_OFFSET);
      return `${formatDay(day, language, 'shortWithYear')}, ${time} WIB`;
    },
    wait: (seconds: number): string => {
      if (seconds < 60) {
        return t('time.seconds', { count: seconds });
      }
      const minutes = Math.ceil(seconds / 60);
      return minutes <= 90
        ? t('time.minutes', { count: minutes })
        : t('time.hours', { count: Math.ceil(minutes / 60) });
    },
  };
};

export type Format = ReturnType<typeof createFormat>;

export const onSameLocalDay = (a: Instant, b: Instant): boolean =>
  new Date(a).toDateString() === new Date(b).toDateString();

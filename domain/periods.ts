import {
  addDays,
  addMonths,
  dayInMonth,
  dayNumber,
  monthOf,
  type Day,
} from './calendar';

/** The last day that every month has. */
export const LAST_RENEWAL_DAY = 28;

export interface Period {
  start: Day;
  /** The period's last day. */
  end: Day;
  nextStart: Day;
}

export const renewalDayFor = (startDate: Day): number =>
  Math.min(dayNumber(startDate), LAST_RENEWAL_DAY);

export const periodAround = (day: Day, renewalDay: number): Period => {
  const month = addMonths(monthOf(day), dayNumber(day) < renewalDay ? -1 : 0);
  const nextStart = dayInMonth(addMonths(month, 1), renewalDay);
  return {
    start: dayInMonth(month, renewalDay),
    end: addDays(nextStart, -1),
    nextStart,
  };
};

export const renewalOnOrAfter = (day: Day, renewalDay: number): Day =>
  periodAround(addDays(day, -1), renewalDay).nextStart;

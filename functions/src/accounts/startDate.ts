import { addDays, type Day } from '../../../domain/calendar';
import { limits } from '../../../domain/limits';

const EARLIEST_START = '1990-01-01';

/** A mistyped year in the future would leave the subscriber unbilled until then. */
export const startDateProblem = (
  startDate: Day,
  today: Day,
): string | undefined => {
  const latest = addDays(today, limits.startDaysAhead);
  return startDate < EARLIEST_START || startDate > latest
    ? `is not between ${EARLIEST_START} and ${latest}`
    : undefined;
};

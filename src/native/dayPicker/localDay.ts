import moment from 'moment';

const DAY_FORMAT = 'YYYY-MM-DD';

/** The pickers draw a Date in the phone's own zone. Noon is clear of every clock change. */
export const dateOfDay = (day: string): Date =>
  moment(day, DAY_FORMAT).hour(12).toDate();

export const dayOfDate = (date: Date): string =>
  moment(date).format(DAY_FORMAT);

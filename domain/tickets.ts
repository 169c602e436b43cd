import { limits } from './limits';
import type { Language, TicketStatus } from './records';

export const OPEN_TICKET_STATUSES: TicketStatus[] = [
  'open',
  'in_progress',
  'waiting_customer',
];

/** For pushes and for the app's own translations. */
export const ticketStatusWords: Record<
  Language,
  Record<TicketStatus, string>
> = {
  id: {
    open: 'Diterima',
    in_progress: 'Sedang ditangani',
    waiting_customer: 'Menunggu balasan Anda',
    resolved: 'Teratasi',
    closed: 'Ditutup',
  },
  en: {
    open: 'Open',
    in_progress: 'In progress',
    waiting_customer: 'Waiting for you',
    resolved: 'Resolved',
    closed: 'Closed',
  },
};

export const subjectOf = (description: string): string => {
  const [firstLine = ''] = description.trim().split(/[\r\n]/, 1);
  // By code point, so that an emoji is never cut in half.
  const characters = Array.from(firstLine.trim());
  return characters.length > limits.subjectLength
    ? `${characters
        .slice(0, limits.subjectLength - 1)
        .join('')
        .trimEnd()}…`
    : characters.join('');
};

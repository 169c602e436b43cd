import type { Day } from '../calendar';
import { formatDay, formatMonth } from '../dateText';
import type { Language, NoticeTopic } from '../records';
import { ticketStatusWords } from '../tickets';

interface NoticeText {
  title: string;
  body: string;
}

// A lock screen shows these, so they hold no name, amount or ticket text.
const id = {
  bill_issued: ['Tagihan {month} sudah terbit', 'Jatuh tempo {dueDate}.'],
  bill_due_soon: [
    'Tagihan {month} jatuh tempo {dueDay}',
    'Bayar paling lambat {dueDate} agar internet tetap lancar.',
  ],
  bill_due_today: [
    'Tagihan {month} jatuh tempo hari ini',
    'Bayar hari ini, {dueDate}, agar internet tetap lancar.',
  ],
  bill_was_due: [
    'Tagihan {month} telah jatuh tempo pada {dueDay}',
    'Jatuh tempo pada {dueDate}. Bayar sekarang agar internet tetap lancar.',
  ],
  ticket_reply: [
    'Balasan baru dari tim kami',
    'Buka laporan Anda untuk membacanya.',
  ],
  ticket_status: [
    'Status laporan: {status}',
    'Buka laporan Anda untuk rinciannya.',
  ],
  quota_80: [
    'Kuota {month} sudah terpakai 80%',
    'Anda bisa menambah kuota atau naik paket.',
  ],
  quota_100: [
    'Kuota {month} sudah habis',
    'Tambah kuota atau naik paket untuk melanjutkan.',
  ],
  router_online: [
    'Router Anda online kembali',
    'Router sudah terhubung ke jaringan kami.',
  ],
  router_offline: [
    'Router Anda offline',
    'Periksa listrik dan kabelnya, atau buat laporan.',
  ],
};

type Wording = keyof typeof id;

const en: Record<Wording, string[]> = {
  bill_issued: ['Your {month} bill is ready', 'It is due on {dueDate}.'],
  bill_due_soon: [
    'Your {month} bill is due on {dueDay}',
    'Pay by {dueDate} to keep your internet running.',
  ],
  bill_due_today: [
    'Your {month} bill is due today',
    'Pay today, {dueDate}, to keep your internet running.',
  ],
  bill_was_due: [
    'Your {month} bill was due on {dueDay}',
    'It was due on {dueDate}. Pay now to keep your internet running.',
  ],
  ticket_reply: ['New reply from our team', 'Open your ticket to read it.'],
  ticket_status: [
    'Ticket status: {status}',
    'Open your ticket for the details.',
  ],
  quota_80: [
    '80% of your {month} quota is used',
    'You can add quota or upgrade.',
  ],
  quota_100: [
    'Your {month} quota is used up',
    'Add quota or upgrade to carry on.',
  ],
  router_online: [
    'Your router is back online',
    'It is connected to our network again.',
  ],
  router_offline: [
    'Your router is offline',
    'Check its power and cable, or open a ticket.',
  ],
};

interface NoticeWording {
  /** Also the name of the WhatsApp template. */
  name: Wording;
  parameters: Record<string, string>;
}

/** Chooses the words by the day they are read, so "today" is never yesterday. */
export const wordingOf = (
  topic: NoticeTopic,
  language: Language,
  today: Day,
): NoticeWording => {
  switch (topic.kind) {
    case 'ticket_reply':
      return { name: topic.kind, parameters: {} };
    case 'ticket_status':
      return {
        name: topic.kind,
        parameters: { status: ticketStatusWords[language][topic.status] },
      };
    case 'quota':
      return {
        name: `quota_${topic.level}`,
        parameters: { month: formatMonth(topic.month, language, 'month') },
      };
    case 'router':
      return {
        name: topic.online ? 'router_online' : 'router_offline',
        parameters: {},
      };
    default: {
      const due = today > topic.dueDate ? 'bill_was_due' : 'bill_due_today';
      return {
        name: topic.kind === 'bill_due' ? due : topic.kind,
        parameters: {
          month: formatMonth(topic.period, language, 'month'),
          dueDay: formatDay(topic.dueDate, language, 'long'),
          dueDate: formatDay(topic.dueDate, language, 'longWithYear'),
        },
      };
    }
  }
};

export const fillIn = (
  pattern: string,
  parameters: Record<string, string>,
): string =>
  pattern.replace(/\{(\w+)\}/g, (_, key: string) => parameters[key] ?? '');

export const noticeText = (
  topic: NoticeTopic,
  language: Language,
  today: Day,
): NoticeText => {
  const { name, parameters } = wordingOf(topic, language, today);
  const [title = '', body = ''] = { id, en }[language][name];
  return { title: fillIn(title, parameters), body: fillIn(body, parameters) };
};

import { fillIn } from '../../../domain/notices/texts';
import type { Language } from '../../../domain/records';
import { settings } from '../../../domain/settings';
import { askAdapter } from '../core/askAdapter';
import type { Server } from '../core/server';
import type { WhatsAppMessage } from '../ports';

const { brand } = settings;

/** The provider has WhatsApp approve each of these, under its name. */
const templates = {
  sign_in_code: {
    id: `{code} adalah kode masuk ${brand} Anda. Berlaku {minutes} menit. Jangan bagikan kode ini kepada siapa pun, termasuk petugas kami.`,
    en: `{code} is your ${brand} sign-in code. It is valid for {minutes} minutes. Never share this code with anyone, including our staff.`,
  },
  bill_issued: {
    id: `Tagihan ${brand} bulan {month} sudah terbit dan jatuh tempo {dueDate}. Bayar lewat aplikasi ${brand}.`,
    en: `Your ${brand} bill for {month} is ready and is due on {dueDate}. Pay in the ${brand} app.`,
  },
  bill_due_soon: {
    id: `Tagihan ${brand} bulan {month} jatuh tempo {dueDate}. Bayar lewat aplikasi ${brand}.`,
    en: `Your ${brand} bill for {month} is due on {dueDate}. Pay in the ${brand} app.`,
  },
  bill_due_today: {
    id: `Tagihan ${brand} bulan {month} jatuh tempo hari ini, {dueDate}. Bayar lewat aplikasi ${brand}.`,
    en: `Your ${brand} bill for {month} is due today, {dueDate}. Pay in the ${brand} app.`,
  },
  bill_was_due: {
    id: `Tagihan ${brand} bulan {month} telah jatuh tempo pada {dueDate}. Bayar lewat aplikasi ${brand}.`,
    en: `Your ${brand} bill for {month} was due on {dueDate}. Pay in the ${brand} app.`,
  },
  installation_surveyed: {
    id: `Alamat untuk pengajuan ${brand} {reference} sudah kami survei. Jadwal pemasangan segera menyusul.`,
    en: `We have surveyed the address for your ${brand} request {reference}. An installation date comes next.`,
  },
  installation_scheduled: {
    id: `Pemasangan ${brand} {reference} dijadwalkan pada {visitDate}. Mohon ada yang menunggu di rumah.`,
    en: `Your ${brand} installation {reference} is scheduled for {visitDate}. Please have someone at home.`,
  },
  installation_installed: {
    id: `Pemasangan ${brand} {reference} selesai. Masuk ke aplikasi ${brand} dengan nomor WhatsApp ini.`,
    en: `Your ${brand} installation {reference} is complete. Sign in to the ${brand} app with this WhatsApp number.`,
  },
  installation_rejected: {
    id: `Maaf, pengajuan ${brand} {reference} belum dapat kami penuhi. Alasan: {reason}. Hubungi kami jika ada pertanyaan.`,
    en: `We are sorry that we cannot fulfil your ${brand} request {reference}. Reason: {reason}. Contact us with any questions.`,
  },
} satisfies Record<string, Record<Language, string>>;

type WhatsAppTemplate = keyof typeof templates;

export const WHATSAPP_TEMPLATES = Object.keys(templates) as WhatsAppTemplate[];

export const isWhatsAppTemplate = (name: string): name is WhatsAppTemplate =>
  name in templates;

export type WhatsAppOutcome = 'accepted' | 'refused' | 'unknown';

export const whatsAppMessage = (
  to: string,
  template: WhatsAppTemplate,
  language: Language,
  values: Record<string, string>,
): WhatsAppMessage => {
  const pattern = templates[template][language];
  // WhatsApp refuses a parameter that the template does not have.
  const parameters = Object.fromEntries(
    Object.entries(values).filter(([name]) => pattern.includes(`{${name}}`)),
  );
  const text = fillIn(pattern, parameters);
  return { to, template, language, parameters, text };
};

export const sendWhatsApp = async (
  server: Server,
  ...content: Parameters<typeof whatsAppMessage>
): Promise<WhatsAppOutcome> => {
  const message = whatsAppMessage(...content);
  const answer = await askAdapter(server, 'whatsApp', sender =>
    sender.send(message),
  );
  if (answer.answered) {
    return answer.value;
  }
  return answer.missing ? 'refused' : 'unknown';
};

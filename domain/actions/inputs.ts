import { z } from 'zod/v3';
import { SERVICE_AREA } from '../installation';
import { limits } from '../limits';
import { parsePhone, type PhoneProblem } from '../phone';
import { day, id } from '../records/fields';
import { ticketCategorySchema } from '../records/ticket';

/** Rules that forms and the server share. A message names a problem that the app words. */
export type InputProblem =
  | PhoneProblem
  | 'name-missing'
  | 'address-short'
  | 'description-missing'
  | 'too-long'
  | 'ssid-length'
  | 'password-length'
  | 'not-ascii';

const problem = (message: InputProblem): { message: string } => ({ message });

export const nothing = z.object({});

export const requestId = z.string().min(1).max(128);

export const phone = z
  .string()
  .max(64, problem('phone-too-long'))
  .transform((text, context) => {
    const parsed = parsePhone(text);
    if (parsed.problem) {
      context.addIssue({ code: 'custom', ...problem(parsed.problem) });
    }
    return parsed.e164 ?? z.NEVER;
  });

const text = (min: number, max: number, whenShort: InputProblem) =>
  z.string().trim().min(min, problem(whenShort)).max(max, problem('too-long'));

export const personName = text(1, limits.nameLength, 'name-missing');
export const messageText = text(1, limits.messageLength, 'description-missing');

export const firstNonAscii = (value: string): string | undefined =>
  /[^\x20-\x7e]/u.exec(value)?.[0];

// Never trimmed: a space at either end is part of what the router is given.
const printable = (min: number, max: number, wrongLength: InputProblem) =>
  z
    .string()
    .refine(value => !firstNonAscii(value), problem('not-ascii'))
    .refine(
      ({ length }) => length >= min && length <= max,
      problem(wrongLength),
    );

export const wifiForm = z.object({
  ssid: printable(1, 32, 'ssid-length'),
  password: printable(8, 63, 'password-length'),
});

export const phoneForm = z.object({ phone });

export const ticketForm = z.object({
  category: ticketCategorySchema,
  description: messageText,
});

const coordinate = ({ min, max }: { min: number; max: number }) =>
  z.number().min(min).max(max).nullable().default(null);

export const installationForm = z.object({
  name: personName,
  phone,
  address: text(10, limits.addressLength, 'address-short'),
  lat: coordinate(SERVICE_AREA.lat),
  lng: coordinate(SERVICE_AREA.lng),
  packageId: id,
  preferredDate: day,
});

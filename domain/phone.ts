/** How many digits follow +62. */
export const NATIONAL_DIGITS = { min: 10, max: 13 } as const;

export type PhoneProblem =
  | 'phone-empty'
  | 'phone-not-digits'
  | 'phone-too-short'
  | 'phone-too-long'
  | 'phone-landline'
  | 'phone-foreign';

type ParsedPhone =
  | { e164: string; problem?: undefined }
  | { e164?: undefined; problem: PhoneProblem };

// Spaces, dots, brackets, every dash, and the invisible direction marks and
// joiners that come along when a number is copied from a chat or a contact.
const DECORATION = /[\s.()[\]\u2043\p{Dash}\p{Default_Ignorable_Code_Point}]/gu;

const undecorate = (text: string): string =>
  text.normalize('NFKC').replace(DECORATION, '');

const withoutPrefixes = (compact: string): string =>
  compact.replace(/^(?:\+62)?(?:(?:\+|00)?62)?0?/, '');

const findProblem = (compact: string): PhoneProblem | undefined => {
  if (compact === '') {
    return 'phone-empty';
  }
  if (/^(?:\+|00)(?!62)\d/.test(compact)) {
    return 'phone-foreign';
  }
  const national = withoutPrefixes(compact);
  if (/\D/.test(national)) {
    return 'phone-not-digits';
  }
  if (/^[^8]/.test(national)) {
    return 'phone-landline';
  }
  if (national.length < NATIONAL_DIGITS.min) {
    return 'phone-too-short';
  }
  return national.length > NATIONAL_DIGITS.max ? 'phone-too-long' : undefined;
};

export const parsePhone = (text: string): ParsedPhone => {
  const compact = undecorate(text);
  const problem = findProblem(compact);
  return problem ? { problem } : { e164: `+62${withoutPrefixes(compact)}` };
};

/** 812-3456-7890: what stands after a field's fixed +62. */
export const formatNational = (e164: string): string =>
  e164.slice(3).replace(/^(\d{3})(\d{4})/, '$1-$2-');

export const formatPhone = (e164: string): string =>
  `+62 ${formatNational(e164)}`;

/** Drops a typed or pasted 0 or +62, so that a fixed +62 is never doubled. */
export const afterFixedPrefix = (text: string): string => {
  const compact = undecorate(text);
  const national = withoutPrefixes(compact);
  return national !== compact && /^8\d*$/.test(national) ? national : text;
};

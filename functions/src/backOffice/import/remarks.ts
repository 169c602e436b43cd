const LONGEST_QUOTE = 60;

export const clipped = (text: string): string =>
  text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text;

export const quoted = (value: string | number): string =>
  JSON.stringify(clipped(String(value)));

/** What a cell holds, or why it cannot be used. */
export type Reading<T> =
  | { value: T; problem?: undefined }
  | { value?: undefined; problem: string };

export const CODE_LENGTH = 6;

const WHOLE_CODE = /(?:^|\D)(\d{6})(?!\d)/;
const CODE_IN_HALVES = /(?:^|\D)(\d{3}[ -]\d{3})(?!\d)/;

/** The digits typed so far, or the code inside a pasted message. */
export const extractCode = (text: string): string => {
  const found = WHOLE_CODE.exec(text) ?? CODE_IN_HALVES.exec(text);
  return (found?.[1] ?? text).replace(/\D/g, '').slice(0, CODE_LENGTH);
};

export const CODE_LENGTH = 6;

const WHOLE_CODE = /(?:^|\D)(\d{6})(?!\d)/;
const CODE_IN_HALVES = /(?:^|\D)(\d{3}[\s-]\d{3})(?!\d)/;
// Seven bare digits are a key pressed in a full field, not a paste.
const PASTED_AFTER_TYPING = /^(?!\d{7}$)\d{1,6}(\d{6})(?!\d)/;
const TYPED = /^([\d\s-]*)/;

/** The digits typed so far, or the code inside a pasted message. */
export const extractCode = (text: string): string => {
  const [, found = ''] =
    WHOLE_CODE.exec(text) ??
    CODE_IN_HALVES.exec(text) ??
    PASTED_AFTER_TYPING.exec(text) ??
    TYPED.exec(text) ??
    [];
  return found.replace(/\D/g, '').slice(0, CODE_LENGTH);
};

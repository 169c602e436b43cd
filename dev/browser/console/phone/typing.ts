import { SECOND } from '../../../../domain/calendar';
import { formatNational } from '../../../../domain/phone';
import en from '../../../../src/i18n/translations/en';
import id from '../../../../src/i18n/translations/id';
import { frame, handset, restartApp } from './frame';
import { readPhoneSession, SESSION_KEY } from './usePhone';

type Label = (words: typeof id) => string;

const SIGN_IN: Label = words => words.welcome.signIn;
const NUMBER: Label = words => words.phone.label;
const SEND: Label = words => words.phone.send;
const CODE: Label = words => words.code.label;

const PATIENCE = 30 * SECOND;

/** Finds a control as a person does: by its label, on the screen in front. */
const find = (label: Label): HTMLElement | undefined =>
  Array.from(
    frame.contentDocument!.querySelectorAll<HTMLElement>(
      ':is(input, [role="button"]):not([aria-hidden="true"] *)',
    ),
  ).find(
    control =>
      control.checkVisibility() &&
      [id, en].map(label).includes(control.ariaLabel ?? control.innerText),
  );

const pause = (): Promise<unknown> =>
  new Promise(resume => setTimeout(resume, 100));

const waitFor = async <T>(
  look: () => T | undefined,
  name: string,
): Promise<T> => {
  const deadline = Date.now() + PATIENCE;
  while (Date.now() < deadline) {
    await pause();
    const result = look();
    if (result) {
      return result;
    }
  }
  throw new Error(`The phone does not show ${name}.`);
};

const control = (label: Label): Promise<HTMLElement> =>
  waitFor(() => find(label), `“${label(en)}”`);

const type = async (label: Label, text: string): Promise<void> => {
  const field = await control(label);
  // Through the prototype's setter, or React takes the value for its own.
  Reflect.set(Object.getPrototypeOf(field), 'value', text, field);
  field.dispatchEvent(new Event('input', { bubbles: true }));
};

const bringAppForward = async (): Promise<void> => {
  (await waitFor(handset, 'the app')).set({ app: 'foreground' });
  await pause();
};

/** Asks for a code for this number, from whichever screen the app is on. */
export const typeNumber = async (phone: string): Promise<void> => {
  await bringAppForward();
  const { account, pendingCode } = readPhoneSession();
  // An app that remembers a code would not ask for another yet.
  if (account || pendingCode || !(find(NUMBER) ?? find(SIGN_IN))) {
    await restartApp(() => localStorage.removeItem(SESSION_KEY));
  }
  if (!find(NUMBER)) {
    (await control(SIGN_IN)).click();
  }
  await type(NUMBER, formatNational(phone));
  (await control(SEND)).click();
};

export const typeCode = async (code: string): Promise<void> => {
  await bringAppForward();
  if (!find(CODE)) {
    // The app resumes a sign-in at its code.
    await restartApp();
  }
  await type(CODE, code);
};

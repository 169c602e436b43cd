import type { backOfficeActions } from '../../../domain/actions/backOffice';
import type { SentTo } from '../../../domain/actions/declare';
import { HOUR, instant, startOfDay, type Day } from '../../../domain/calendar';
import { devApi } from '../../devApi';
import type { BackOfficeReply } from '../../functions/consoleRoutes';
import { nudgeApp } from './phone/frame';
import { typeNumber } from './phone/typing';
import { inWords } from './words';

type Actions = typeof backOfficeActions;
export type InputOf<Name extends keyof Actions> = SentTo<Actions[Name]>;

export const backOffice = async <Name extends keyof Actions>(
  action: Name,
  input: InputOf<Name>,
): Promise<void> => {
  const { refusal } = await devApi<BackOfficeReply>('/console/back-office', {
    action,
    input,
  });
  if (refusal) {
    const { reason, message } = refusal;
    throw new Error(
      `The server refused. ${message === reason ? inWords(reason) : message}.`,
    );
  }
};

/** Earlier codes are forgotten first, so that no wait or lock holds the new one back. */
export const startSignIn = async (
  customerId: string,
  phone: string,
): Promise<void> => {
  await backOffice('clearSignInLock', { customerId });
  await typeNumber(phone);
};

export const sweep = (): Promise<unknown> => devApi('/sweep', {});

/** Null is real time. */
export const moveClock = async (time: number | null): Promise<void> => {
  await devApi('/clock', { now: time === null ? null : instant(time) });
  nudgeApp();
  await sweep();
};

/** 09:00 WIB, which is within the sending hours. */
export const morningOf = (day: Day): number => startOfDay(day) + 9 * HOUR;

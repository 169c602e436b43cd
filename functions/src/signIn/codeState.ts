import { timingSafeEqual } from 'node:crypto';
import { DAY, HOUR, SECOND, secondsUntil } from '../../../domain/calendar';
import type { Reason, RefusalDetails } from '../../../domain/reasons';
import { settings } from '../../../domain/settings';

const rules = settings.signIn;

/** One number's code and its last day of history. Times are in milliseconds. */
export interface CodeState {
  codeHash: string | null;
  expiresAt: number;
  sentAt: number[];
  wrongAt: number[];
  /** Those of `wrongAt` since the last lock or sign-in. A resend keeps it. */
  attempts: number;
  lockedUntil: number;
}

export const NO_HISTORY: CodeState = {
  codeHash: null,
  expiresAt: 0,
  sentAt: [],
  wrongAt: [],
  attempts: 0,
  lockedUntil: 0,
};

const withinADay = (times: number[], now: number): number[] =>
  times.filter(time => time > now - DAY);

/** When a sliding window next has room. */
const roomAt = (times: number[], max: number, window: number): number =>
  (times.at(-max) ?? -Infinity) + window;

type Wait = [reason: Reason, until: number];

/** Names the first wait that holds, with the time at which all have passed. */
const refusalFor = (waits: Wait[], now: number): RefusalDetails | null => {
  const first = waits.find(([, until]) => until > now);
  const last = Math.max(...waits.map(([, until]) => until));
  return first
    ? { reason: first[0], retryAfterSeconds: secondsUntil(last, now) }
    : null;
};

const guessWaits = (state: CodeState): Wait[] => [
  ['locked', state.lockedUntil],
  ['rate-limited', roomAt(state.wrongAt, rules.wrongGuessesPerDay, DAY)],
];

export const refusalToSend = (
  state: CodeState,
  now: number,
): RefusalDetails | null =>
  refusalFor(
    [
      ...guessWaits(state),
      ['rate-limited', roomAt(state.sentAt, rules.codesPerDay, DAY)],
      ['rate-limited', roomAt(state.sentAt, rules.codesPerHour, HOUR)],
      [
        'resend-too-soon',
        roomAt(state.sentAt, 1, rules.resendSeconds * SECOND),
      ],
    ],
    now,
  );

export const withNewCode = (
  state: CodeState,
  codeHash: string,
  now: number,
): CodeState => ({
  ...state,
  codeHash,
  expiresAt: now + rules.codeSeconds * SECOND,
  sentAt: [...withinADay(state.sentAt, now), now],
});

/** A code that certainly never left is void, and counts against nothing. */
export const withoutUnsentCode = (state: CodeState): CodeState => ({
  ...state,
  codeHash: null,
  sentAt: state.sentAt.slice(0, -1),
});

export const refusalToJudge = (
  state: CodeState,
  now: number,
): RefusalDetails | null =>
  refusalFor(guessWaits(state), now) ??
  (state.codeHash && now < state.expiresAt ? null : { reason: 'code-expired' });

export const judgeGuess = (
  state: CodeState,
  guessHash: string,
  now: number,
): { next: CodeState; refused: RefusalDetails | null } => {
  const spent = { ...state, codeHash: null, attempts: 0 };
  if (
    state.codeHash &&
    timingSafeEqual(Buffer.from(state.codeHash), Buffer.from(guessHash))
  ) {
    return { next: spent, refused: null };
  }
  const wrongAt = [...withinADay(state.wrongAt, now), now];
  const attempts = Math.min(state.attempts + 1, wrongAt.length);
  const attemptsLeft = Math.min(
    rules.guessesBeforeLock - attempts,
    rules.wrongGuessesPerDay - wrongAt.length,
  );
  const next =
    attempts < rules.guessesBeforeLock
      ? { ...state, wrongAt, attempts }
      : { ...spent, wrongAt, lockedUntil: now + rules.lockSeconds * SECOND };
  const wait = refusalFor(guessWaits(next), now);
  return { next, refused: { reason: 'wrong-code', ...wait, attemptsLeft } };
};

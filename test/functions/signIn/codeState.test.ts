import fc from 'fast-check';
import { DAY, HOUR, MINUTE, SECOND } from '../../../domain/calendar';
import {
  judgeGuess,
  NO_HISTORY,
  refusalToJudge,
  refusalToSend,
  withNewCode,
} from '../../../functions/src/signIn/codeState';

const START = Date.parse('2027-06-15T02:00:00Z');

/** Someone who asks for codes and never guesses right. Each move gives its refusal. */
const guesser = () => {
  let state = NO_HISTORY;
  const sent: number[] = [];
  const judged: number[] = [];
  const request = (now: number) => {
    const refused = refusalToSend(state, now);
    if (!refused) {
      state = withNewCode(state, 'right', now);
      sent.push(now);
    }
    return refused;
  };
  const guess = (now: number) => {
    const unjudged = refusalToJudge(state, now);
    if (unjudged) {
      return unjudged;
    }
    const { next, refused } = judgeGuess(state, 'wrong', now);
    state = next;
    judged.push(now);
    return refused;
  };
  return { request, guess, sent, judged };
};

const mostWithin = (window: number, times: number[]) =>
  Math.max(
    0,
    ...times.map(
      from => times.filter(time => time >= from && time < from + window).length,
    ),
  );

test('each wait ends at its very millisecond', () => {
  const { request, guess } = guesser();
  request(START);
  expect(request(START + MINUTE - 1)).toEqual({
    reason: 'resend-too-soon',
    retryAfterSeconds: 1,
  });
  expect(request(START + MINUTE)).toBeNull();
  expect(guess(START + 6 * MINUTE - 1)).toMatchObject({ reason: 'wrong-code' });
  expect(guess(START + 6 * MINUTE)).toEqual({ reason: 'code-expired' });

  const lockedAt = START + 10 * MINUTE;
  request(lockedAt);
  [2, 3, 4, 5].forEach(() => guess(lockedAt));
  expect(request(lockedAt + 15 * MINUTE - 1)).toEqual({
    reason: 'locked',
    retryAfterSeconds: 1,
  });
  expect(request(lockedAt + 15 * MINUTE)).toBeNull();
});

test('wrong guesses older than a day no longer count towards a lock', () => {
  const { request, guess } = guesser();
  request(START);
  [1, 2, 3, 4].forEach(() => guess(START));
  request(START + DAY);
  expect(guess(START + DAY)).toEqual({ reason: 'wrong-code', attemptsLeft: 4 });
});

test('a year of guessing at every first chance has 15 tries a day', () => {
  const { request, guess, judged } = guesser();
  for (let now = START; now < START + 365 * DAY; ) {
    const wait = guess(now)?.reason === 'wrong-code' ? null : request(now);
    now += (wait?.retryAfterSeconds ?? 0) * SECOND;
  }
  expect(judged).toHaveLength(15 * 365);
});

test('no order of requests and guesses gets past a cap, and every stated wait is enough', () => {
  const move = fc.record({
    after: fc.constantFrom(
      0,
      SECOND,
      MINUTE,
      4 * MINUTE,
      15 * MINUTE,
      2 * HOUR,
    ),
    guesses: fc.nat(6),
    waitsAsTold: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(move, { minLength: 30, maxLength: 60 }), moves => {
      const { request, guess, sent, judged } = guesser();
      let now = START;
      for (const { after, guesses, waitsAsTold } of moves) {
        now += after;
        const refused = request(now);
        if (refused && waitsAsTold) {
          now += refused.retryAfterSeconds! * SECOND;
          expect(request(now)).toBeNull();
        }
        Array.from({ length: guesses }, () => guess(now));
      }
      expect(mostWithin(MINUTE, sent)).toBe(1);
      expect(mostWithin(HOUR, sent)).toBeLessThanOrEqual(5);
      expect(mostWithin(DAY, sent)).toBeLessThanOrEqual(10);
      expect(mostWithin(15 * MINUTE, judged)).toBeLessThanOrEqual(5);
      expect(mostWithin(DAY, judged)).toBeLessThanOrEqual(15);
    }),
    { seed: 62 },
  );
});

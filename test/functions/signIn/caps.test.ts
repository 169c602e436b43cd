import { refusalOf } from '../../support/world';
import { aboutSeconds, signingIn } from './signingIn';

const refusedFor = (reason: string, seconds: number) => ({
  reason,
  retryAfterSeconds: aboutSeconds(seconds),
});

test.each([
  {
    cap: 'one code a minute',
    sentAt: ['09:00'],
    again: '09:00:20',
    refused: refusedFor('resend-too-soon', 40),
    freeAt: '2027-06-15 09:01:10',
  },
  {
    cap: '5 codes an hour',
    sentAt: ['09:00', '09:02', '09:04', '09:06', '09:08'],
    again: '09:10',
    refused: refusedFor('rate-limited', 50 * 60),
    freeAt: '2027-06-15 10:00:10',
  },
  {
    cap: '10 codes a day',
    sentAt: ['09', '10', '11', '12', '13'].flatMap(hour => [
      `${hour}:00`,
      `${hour}:58`,
    ]),
    again: '14:00',
    refused: refusedFor('rate-limited', 19 * 3600),
    freeAt: '2027-06-16 09:00:10',
  },
])(
  '$cap: the next is told when to try again, and the last code stays valid',
  async ({ sentAt, again, refused, freeAt }) => {
    const { world, at, request, verify, messages, lastCode } =
      await signingIn();
    for (const time of sentAt) {
      await at(time);
      await request();
    }
    await at(again);
    expect(await refusalOf(request())).toEqual(refused);
    expect(await messages()).toHaveLength(sentAt.length);
    expect(await verify(await lastCode())).toHaveProperty('token');

    await world.at(freeAt);
    await request();
    expect(await messages()).toHaveLength(sentAt.length + 1);
  },
);

test('15 wrong guesses a day, however many sign-ins come between them', async () => {
  const { world, at, getCode, guessWrong, verify, request } = await signingIn();
  for (const time of ['09:00', '10:00', '11:00']) {
    await at(time);
    const code = await getCode();
    await guessWrong(code, 4);
    await verify(code);
  }
  await at('12:00');
  const code = await getCode();
  const untilTomorrow = refusedFor('rate-limited', 21 * 3600);
  expect(await guessWrong(code, 3)).toEqual([
    { reason: 'wrong-code', attemptsLeft: 2 },
    { reason: 'wrong-code', attemptsLeft: 1 },
    { ...untilTomorrow, attemptsLeft: 0 },
  ]);
  expect(await refusalOf(verify(code))).toEqual(untilTomorrow);
  expect(await refusalOf(request())).toEqual(untilTomorrow);

  await world.at('2027-06-16 09:01');
  expect(await verify(await getCode())).toHaveProperty('token');
});

import { refusalOf } from '../../support/world';
import { aboutSeconds, personIn, signingIn } from './signingIn';

test('wrong codes count down, and the fifth says that the lock has started', async () => {
  const { getCode, guessWrong } = await signingIn();
  expect(await guessWrong(await getCode(), 5)).toEqual([
    ...[4, 3, 2, 1].map(attemptsLeft => ({
      reason: 'wrong-code',
      attemptsLeft,
    })),
    { reason: 'locked', attemptsLeft: 0, retryAfterSeconds: 900 },
  ]);
});

test('a resend does not reset the count', async () => {
  const { at, getCode, guessWrong } = await signingIn();
  await guessWrong(await getCode(), 4);
  await at('09:02');
  expect(await guessWrong(await getCode(), 1)).toMatchObject([
    { reason: 'locked' },
  ]);
});

test('signing in resets the count', async () => {
  const { at, getCode, guessWrong, verify } = await signingIn();
  const code = await getCode();
  await guessWrong(code, 4);
  await verify(code);
  await at('09:02');
  expect(await guessWrong(await getCode(), 1)).toMatchObject([
    { attemptsLeft: 4 },
  ]);
});

test('for 15 minutes the right code and new requests are refused, with the seconds left', async () => {
  const { at, getCode, guessWrong, verify, request, messages } =
    await signingIn();
  const code = await getCode();
  await guessWrong(code, 5);

  await at('09:02');
  const locked = { reason: 'locked', retryAfterSeconds: aboutSeconds(13 * 60) };
  expect(await refusalOf(verify(code))).toEqual(locked);
  expect(await refusalOf(request())).toEqual(locked);
  expect(await messages()).toHaveLength(1);

  await at('09:15:15');
  const fresh = await getCode();
  expect(await guessWrong(fresh, 1)).toMatchObject([{ attemptsLeft: 4 }]);
  expect(await verify(fresh)).toHaveProperty('token');
});

test('a guess with no live code, or one that is not six digits, is not counted', async () => {
  const { at, getCode, guessWrong, verify } = await signingIn();
  expect(await guessWrong('123456', 1)).toEqual([{ reason: 'code-expired' }]);
  const expired = await getCode();
  await at('09:06');
  expect(await guessWrong(expired, 1)).toEqual([{ reason: 'code-expired' }]);
  const code = await getCode();
  expect(await refusalOf(verify('12345'))).toEqual({
    reason: 'invalid-input',
    field: 'code',
  });
  expect(await guessWrong(code, 1)).toMatchObject([{ attemptsLeft: 4 }]);
});

test('a lock touches neither a phone that is signed in nor another number', async () => {
  const { world, api, getCode, guessWrong } = await signingIn();
  const other = await personIn(world);
  await guessWrong(await getCode(), 5);
  expect(await api('checkSignIn')).toEqual({});
  expect(await other.verify(await other.getCode())).toHaveProperty('token');
});

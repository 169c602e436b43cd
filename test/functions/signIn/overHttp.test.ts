import { randomInt } from 'node:crypto';
import { initializeApp as initializeAdmin } from 'firebase-admin/app';
import { AUTH_URL, FUNCTIONS_URL, PROJECT_ID } from '../../../dev/addresses';
import { devApi } from '../../../dev/devApi';
import { createStage } from '../../../dev/functions/stage';
import { HOUR } from '../../../domain/calendar';
import { counterOf } from '../../../functions/src/core/rateLimit';
import { signInCalls } from '../../../functions/src/signIn/codeStore';
import { newPhone } from '../../support/world';
import { claimsIn, otherThan } from './signingIn';

const post = async (url: string, body: object, headers = {}): Promise<any> => {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
};

/** A callable's result, or the details of its refusal. */
const call = async (name: string, data: object, headers?: object) => {
  const { result, error } = await post(
    `${FUNCTIONS_URL}/${name}`,
    { data },
    headers,
  );
  return result ?? error.details;
};

const subscriberWithCode = async () => {
  const phone = newPhone();
  await devApi('/subscribers', { phone });
  await call('requestCode', { phone });
  const [{ code }] = await devApi<[{ code: string }]>(
    `/whatsapp?to=${encodeURIComponent(phone)}`,
  );
  return { phone, code };
};

test('each of 50 simultaneous guesses gets a true answer, and only 5 are judged', async () => {
  const { phone, code } = await subscriberWithCode();
  const answers = await Promise.all(
    Array.from({ length: 50 }, () =>
      call('verifyCode', { phone, code: otherThan(code) }),
    ),
  );
  expect(
    answers.flatMap(({ attemptsLeft = [] }) => attemptsLeft).sort(),
  ).toEqual([0, 1, 2, 3, 4]);
  expect(answers.filter(({ reason }) => reason === 'locked')).toHaveLength(46);
  expect(await call('verifyCode', { phone, code })).toMatchObject({
    reason: 'locked',
  });
});

test('a refreshed token still names its sign-in, and is useless once that has ended', async () => {
  const { token } = await call('verifyCode', await subscriberWithCode());
  const { refreshToken } = await post(
    `${AUTH_URL}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=any`,
    { token, returnSecureToken: true },
  );
  const refreshed = await post(
    `${AUTH_URL}/securetoken.googleapis.com/v1/token?key=any`,
    {
      grant_type: 'refresh_token',
      refresh_token: refreshToken,
    },
  );
  const api = (action: string, input = {}) =>
    call(
      'api',
      { action, input },
      { Authorization: `Bearer ${refreshed.id_token}` },
    );

  expect(await api('checkSignIn')).toEqual({});
  await api('endSignIn', claimsIn(token).claims);
  expect(await api('checkSignIn')).toEqual({ reason: 'sign-in-ended' });
});

test('an address has 300 calls an hour, by the last X-Forwarded-For entry', async () => {
  // Only ever a header's text, and new in each run, since the counters outlive it.
  const network = `10.${randomInt(256)}.${randomInt(256)}`;
  const [busy, quiet] = [`${network}.1`, `${network}.2`];
  const server = await createStage(
    initializeAdmin({ projectId: PROJECT_ID }),
  ).server();
  // The next hour too, in case it begins during the test.
  const setCallsMade = (count: number) =>
    Promise.all(
      [server.now(), server.now() + HOUR].map(time => {
        const { counter, windowEnd } = counterOf(
          server.db,
          signInCalls,
          busy,
          time,
        );
        return counter.set({ count, deleteAt: new Date(windowEnd) });
      }),
    );
  const from = (forwardedFor: string, name = 'requestCode') =>
    call(
      name,
      { phone: newPhone(), code: '123456' },
      { 'X-Forwarded-For': forwardedFor },
    );
  const limited = {
    reason: 'rate-limited',
    retryAfterSeconds: expect.any(Number),
  };

  await setCallsMade(299);
  expect(await from(busy)).toEqual({ reason: 'not-registered' });
  await setCallsMade(300);
  expect(await from(busy)).toEqual(limited);
  expect(await from(busy, 'verifyCode')).toEqual(limited);
  expect(await from(`${quiet}, ${busy}`)).toEqual(limited);
  expect(await from(`${busy}, ${quiet}`)).toEqual({ reason: 'not-registered' });
});

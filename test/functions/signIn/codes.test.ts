import crypto from 'node:crypto';
import { endpoints } from '../../../functions/src/endpoints';
import { everyDocument, everythingLogged } from '../../support/traces';
import { newPhone, read, refusalOf } from '../../support/world';
import { otherThan, personIn, signingIn } from './signingIn';

const A_TOKEN = { token: expect.any(String) };

const nextDrawIs = (number: number) =>
  jest.spyOn(crypto, 'randomInt').mockImplementationOnce(() => number);

afterEach(() => jest.restoreAllMocks());

test('a code is six digits from the secure source, leading zeros included', async () => {
  const { getCode, verify } = await signingIn();
  const draw = nextDrawIs(42);
  expect(await getCode()).toBe('000042');
  expect(draw).toHaveBeenCalledWith(1_000_000);
  expect(await verify('000042')).toMatchObject(A_TOKEN);
});

test('a request says how long the code lasts and when another may be sent', async () => {
  const { request } = await signingIn();
  expect(await request()).toEqual({
    expiresInSeconds: 300,
    resendInSeconds: 60,
  });
});

test('every way of writing a number shares one code and one count', async () => {
  const { request, verify, lastCode } = await signingIn({
    phone: '+6281234567890',
  });
  await request({ phone: '0812-3456-7890' });
  expect(await refusalOf(request({ phone: '6281234567890' }))).toMatchObject({
    reason: 'resend-too-soon',
  });
  expect(
    await verify(await lastCode(), {
      phone: '\u202a+62 812\u20113456\u20117890\u202c',
    }),
  ).toMatchObject(A_TOKEN);
});

test('an unknown number is told so, and nothing is sent or kept', async () => {
  const { world, request } = await signingIn();
  const before = await everyDocument(world);
  expect(await refusalOf(request({ phone: newPhone() }))).toEqual({
    reason: 'not-registered',
  });
  expect(await world.fakes.whatsApp.sentTo()).toEqual([]);
  expect(await everyDocument(world)).toEqual(before);
});

test('a code works once', async () => {
  const { getCode, verify } = await signingIn();
  const code = await getCode();
  await verify(code);
  expect(await refusalOf(verify(code))).toEqual({ reason: 'code-expired' });
});

test('a code works for 5 minutes', async () => {
  const { at, getCode, verify } = await signingIn();
  const late = await getCode();
  await at('09:05:10');
  expect(await refusalOf(verify(late))).toEqual({ reason: 'code-expired' });
  const inTime = await getCode();
  await at('09:10:00');
  expect(await verify(inTime)).toMatchObject(A_TOKEN);
});

test('a new code voids the old', async () => {
  const { at, request, verify } = await signingIn();
  nextDrawIs(111111);
  await request();
  await at('09:02');
  nextDrawIs(222222);
  await request();
  expect(await refusalOf(verify('111111'))).toMatchObject({
    reason: 'wrong-code',
  });
  expect(await verify('222222')).toMatchObject(A_TOKEN);
});

test("what is stored for one number does not open another's account", async () => {
  const { world, phone, getCode } = await signingIn();
  const other = await personIn(world);
  const code = await getCode();
  const { signInCodes } = world.db;
  await signInCodes.doc(other.phone).set((await read(signInCodes.doc(phone)))!);
  expect(await refusalOf(other.verify(code))).toMatchObject({
    reason: 'wrong-code',
  });
});

test("what is stored matches nothing without the server's secret", async () => {
  const { world, phone, getCode } = await signingIn();
  const code = await getCode();
  const underAnotherSecret = endpoints.verifyCode(
    { ...(await world.server()), secret: () => 'another secret' },
    { claims: null, address: null, reportProgress: () => {} },
    { phone, code },
  );
  expect(await refusalOf(underAnotherSecret)).toMatchObject({
    reason: 'wrong-code',
  });
});

test('the constant-time comparison is what decides', async () => {
  const { getCode, verify } = await signingIn();
  const code = await getCode();
  jest.spyOn(crypto, 'timingSafeEqual').mockReturnValueOnce(false);
  expect(await refusalOf(verify(code))).toMatchObject({ reason: 'wrong-code' });
});

test('no code, guess or token reaches a document or a log', async () => {
  const { world, getCode, guessWrong, verify } = await signingIn();
  const code = await getCode();
  await guessWrong(code, 1);
  const whileLive = await everyDocument(world);
  const { token } = await verify(code);
  const traces =
    JSON.stringify([whileLive, await everyDocument(world)]) +
    everythingLogged();
  expect(traces).toContain('codeHash');
  expect(traces).not.toMatch(new RegExp(`\\b(${code}|${otherThan(code)})\\b`));
  expect(traces).not.toContain(token);
});

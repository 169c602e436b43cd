import * as logger from 'firebase-functions/logger';
import type { WhatsAppMessage } from '../../../functions/src/ports';
import { everythingLogged } from '../../support/traces';
import { list, refusalOf } from '../../support/world';
import { signingIn } from './signingIn';

type Send = (message: WhatsAppMessage) => Promise<'accepted' | 'refused'>;

const withSender = async (send: Send) => {
  const person = await signingIn();
  const sender = jest
    .spyOn(person.world.fakes.whatsApp, 'send')
    .mockImplementation(send);
  const codeHandedOver = () => sender.mock.lastCall![0].parameters.code!;
  return { ...person, sender, codeHandedOver };
};

/** A sender that refuses after that long, by the timer that its caller sets next. */
const refusingAfter =
  (milliseconds: number): Send =>
  async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    await Promise.resolve();
    jest.advanceTimersByTime(milliseconds);
    jest.useRealTimers();
    return 'refused';
  };

test.each([
  ['id', /Kunang.*5 menit.*Jangan bagikan/],
  ['en', /Kunang.*5 minutes.*Never share/],
])(
  'the sender gets a template, the language %s and parameters',
  async (language, words) => {
    const { phone, request, messages, lastCode } = await signingIn();
    await request({ language });
    expect(await messages()).toMatchObject([
      {
        to: phone,
        template: 'sign_in_code',
        language,
        parameters: { code: await lastCode(), minutes: '5' },
        text: expect.stringMatching(words),
      },
    ]);
  },
);

test('a code is committed before it is sent, so it works the moment it arrives', async () => {
  let reply;
  const { request, verify } = await withSender(async ({ parameters }) => {
    reply = await verify(parameters.code!);
    return 'accepted';
  });
  await request();
  expect(reply).toHaveProperty('token');
});

test('a refused code is void, and the caller and the log are told', async () => {
  const { request, verify, codeHandedOver } = await withSender(
    async () => 'refused',
  );
  expect(await refusalOf(request())).toEqual({ reason: 'unavailable' });
  expect(await refusalOf(verify(codeHandedOver()))).toEqual({
    reason: 'code-expired',
  });
  expect(logger.warn).toHaveBeenCalledWith(expect.stringContaining('refused'));
});

test('a refused code can be asked for again at once, and counts against no cap', async () => {
  const { request, getCode, verify, sender } = await withSender(
    async () => 'refused',
  );
  for (let tries = 0; tries < 6; tries += 1) {
    expect(await refusalOf(request())).toEqual({ reason: 'unavailable' });
  }
  sender.mockRestore();
  expect(await verify(await getCode())).toHaveProperty('token');
});

test('a refused code forgives neither earlier codes nor wrong guesses', async () => {
  const { world, at, request, getCode, guessWrong } = await signingIn();
  await guessWrong(await getCode(), 3);
  await at('09:02');
  jest.spyOn(world.fakes.whatsApp, 'send').mockResolvedValueOnce('refused');
  await refusalOf(request());
  expect(await guessWrong(await getCode(), 1)).toMatchObject([
    { attemptsLeft: 1 },
  ]);
  expect((await list(world.db.signInCodes))[0]!.sentAt).toHaveLength(2);
});

test('the sender has 10 seconds to answer', async () => {
  const { request } = await withSender(refusingAfter(9_999));
  expect(await refusalOf(request())).toEqual({ reason: 'unavailable' });
});

test.each<[string, Send]>([
  ['times out', refusingAfter(10_000)],
  [
    'fails, quoting the message',
    ({ text }) => Promise.reject(new Error(`502 for ${text}`)),
  ],
])(
  'when the sender %s the code may yet arrive, so it is kept, counted and not logged',
  async (_, send) => {
    const { request, verify, codeHandedOver } = await withSender(send);
    expect(await request()).toHaveProperty('expiresInSeconds');
    expect(await refusalOf(request())).toMatchObject({
      reason: 'resend-too-soon',
    });
    expect(await verify(codeHandedOver())).toHaveProperty('token');
    expect(everythingLogged()).toContain('whatsApp adapter gave no answer');
    expect(everythingLogged()).not.toContain(codeHandedOver());
  },
);

test('with no sender, nothing pretends to succeed and the log names the adapter', async () => {
  const { world, request } = await signingIn();
  Object.assign(world.fakes, { whatsApp: undefined });
  expect(await refusalOf(request())).toEqual({ reason: 'unavailable' });
  expect(logger.error).toHaveBeenCalledWith(
    expect.stringContaining('whatsApp'),
  );
  expect(await list(world.db.signInCodes)).toEqual([]);
});

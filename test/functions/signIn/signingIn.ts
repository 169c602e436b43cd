import type { TestSubscriber } from '../../../dev/sample/subscriber';
import { createWorld, refusalOf, type World } from '../../support/world';

export const otherThan = (code: string) =>
  code === '000000' ? '000001' : '000000';

export const claimsIn = (token: string) =>
  JSON.parse(Buffer.from(token.split('.')[1]!, 'base64url').toString());

/** The world's clock runs on while a test works, so a wait is a little shorter. */
export const aboutSeconds = (seconds: number) => ({
  asymmetricMatch: (actual: number) =>
    actual <= seconds + 10 && actual >= seconds - 10,
  toAsymmetricMatcher: () => `about ${seconds}`,
});

/** A subscriber at the sign-in screen. */
export const personIn = async (
  world: World,
  details: Partial<TestSubscriber> = {},
) => {
  const subscriber = await world.subscriber(details);
  const { phone } = subscriber;
  const messages = () => world.fakes.whatsApp.sentTo(phone);
  const request = (input = {}) =>
    world.call('requestCode', { phone, ...input });
  const verify = (code: string, input = {}) =>
    world.call<{ token: string; activated: boolean }>('verifyCode', {
      phone,
      code,
      ...input,
    });
  const lastCode = async () => (await messages()).at(-1)!.code!;
  const getCode = () => request().then(lastCode);
  /** Gives the refusals, in order. */
  const guessWrong = async (code: string, times: number) => {
    const refusals = [];
    while (refusals.length < times) {
      refusals.push(await refusalOf(verify(otherThan(code))));
    }
    return refusals;
  };
  return {
    ...subscriber,
    messages,
    request,
    verify,
    lastCode,
    getCode,
    guessWrong,
  };
};

/** The same in a world of their own, at 09:00. `at` takes a time of that day. */
export const signingIn = async (details?: Partial<TestSubscriber>) => {
  const world = await createWorld();
  const at = (time: string) => world.at(`2027-06-15 ${time}`);
  const person = await personIn(world, details);
  await at('09:00');
  return { world, at, ...person };
};

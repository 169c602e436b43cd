import * as logger from 'firebase-functions/logger';
import { checkSignIn } from '../../../functions/src/signIn/signIns';
import { list, newPhone, read, refusalOf } from '../../support/world';
import { claimsIn, signingIn } from './signingIn';

const ENDED = { reason: 'sign-in-ended' };

test('a token names the customer and a sign-in of its own, and nothing else', async () => {
  const { world, customerId, getCode, verify } = await signingIn();
  const { token } = await verify(await getCode(), {
    deviceName: 'Redmi 12',
    staff: true,
  });
  const { uid, claims } = claimsIn(token);
  expect(uid).toBe(customerId);
  expect(claims).toEqual({ signInId: expect.stringMatching(/^[0-9a-f]{40}$/) });
  expect(await read(world.db.signIns.doc(claims.signInId))).toMatchObject({
    customerId,
    deviceName: 'Redmi 12',
  });
});

test('an ended sign-in loses its access and its pushes at once, and other phones keep theirs', async () => {
  const { world, customerId, api } = await signingIn();
  const lost = await world.signIn(customerId);
  await api('registerDevice', { token: 'kept', platform: 'android' });
  await lost.api('registerDevice', { token: 'lost', platform: 'android' });

  await api('endSignIn', { signInId: lost.signInId });
  expect(await refusalOf(lost.api('checkSignIn'))).toEqual(ENDED);
  expect(await api('checkSignIn')).toEqual({});
  expect(await list(world.db.deviceTokens)).toMatchObject([{ token: 'kept' }]);
});

test('its id alone ends a sign-in, for a phone that signed out offline, and twice is harmless', async () => {
  const { world, signInId, api } = await signingIn();
  const end = () =>
    world.call('api', { action: 'endSignIn', input: { signInId } });
  expect([await end(), await end()]).toEqual([{}, {}]);
  expect(await refusalOf(api('checkSignIn'))).toEqual(ENDED);
});

test('a sign-in that ends while it is being checked is reported as ended', async () => {
  const { world, signInId, api } = await signingIn();
  const admitted = { ...(await world.server()), signInId };
  await api('endSignIn', { signInId });
  expect(await refusalOf(checkSignIn(admitted as never, {}))).toEqual(ENDED);
  expect(logger.error).not.toHaveBeenCalled();
});

test("a token needs a sign-in of its own customer's, and no token is not an ended sign-in", async () => {
  const { world, customerId: uid } = await signingIn();
  const { signInId } = await world.subscriber();
  const check = (claims: Parameters<typeof world.call>[2]) =>
    refusalOf(world.call('api', { action: 'checkSignIn' }, claims));
  expect(await check({ uid, signInId })).toEqual(ENDED);
  expect(await check({ uid })).toEqual({ reason: 'not-allowed' });
  expect(await check(null)).toEqual({ reason: 'not-signed-in' });
});

test('the 21st phone ends the sign-in that has gone unused for longest', async () => {
  const { world, customerId, at, api } = await signingIn();
  await at('10:00');
  const unused = await world.signIn(customerId);
  await at('11:00');
  await api('checkSignIn');
  for (let phones = 2; phones < 21; phones += 1) {
    await world.signIn(customerId);
  }
  expect(await list(world.db.signIns)).toHaveLength(20);
  expect(await refusalOf(unused.api('checkSignIn'))).toEqual(ENDED);
});

test("a code sent to a number's last holder does not open its next holder's account", async () => {
  const { world, customerId, phone, api, getCode, verify } = await signingIn();
  const code = await getCode();
  await world.backOffice('changePhone', { customerId, phone: newPhone() });
  await world.subscriber({ phone });
  expect(await refusalOf(verify(code))).toEqual({ reason: 'code-expired' });
  expect(await refusalOf(api('checkSignIn'))).toEqual(ENDED);
});

import { list, refusalOf, type World } from '../../support/world';
import { addHousehold, createHousehold, ISSUED } from './household';

const tokensIn = async ({ db }: World) =>
  (await list(db.deviceTokens)).map(({ token }) => token).sort();

test('every phone of a household gets one push, however often it registers', async () => {
  const { api, addPhone, sweepAt, pushed } = await createHousehold();
  await addPhone('web/token:with.any_characters');
  await api('registerDevice', { token: 'phone', platform: 'android' });
  await sweepAt('2027-06-15 09:00');
  expect(await pushed('phone')).toEqual([ISSUED]);
  expect(await pushed('web/token:with.any_characters')).toEqual([ISSUED]);
});

test('a token belongs to the last subscriber to register it', async () => {
  const { world, api, signInId, sweepAt } = await createHousehold();
  await sweepAt('2027-06-15 00:05');
  const next = await addHousehold(world, 'phone');
  await sweepAt('2027-06-15 08:00');
  expect(await world.fakes.push.sentTo('phone')).toMatchObject([
    { link: `kunang://bills/${next.billId}` },
  ]);

  await api('endSignIn', { signInId });
  expect(await tokensIn(world)).toEqual(['phone']);
});

test('a token goes when its sign-in ends, and cannot come back under it', async () => {
  const { world, addPhone, sweepAt, pushed } = await createHousehold();
  const { api, signInId } = await addPhone('tablet');
  await sweepAt('2027-06-15 00:05');
  await api('endSignIn', { signInId });
  expect(
    await refusalOf(
      api('registerDevice', { token: 'tablet', platform: 'ios' }),
    ),
  ).toEqual({ reason: 'sign-in-ended' });

  await sweepAt('2027-06-15 08:00');
  expect(await tokensIn(world)).toEqual(['phone']);
  expect(await pushed('tablet')).toEqual([]);
});

test('a token goes when the sender calls it dead, with no retry', async () => {
  const { world, addPhone, sweepAt, notice } = await createHousehold();
  await addPhone('dead-tablet');
  await sweepAt('2027-06-15 09:00');
  expect(await tokensIn(world)).toEqual(['phone']);
  expect(await notice('bill_issued')).toMatchObject({
    delivery: { state: 'sent' },
    deliverAt: null,
  });
});

test('a sign-in keeps only its three latest tokens', async () => {
  const { world, api } = await createHousehold();
  for (const token of ['v2', 'v3', 'v4']) {
    await api('registerDevice', { token, platform: 'android' });
  }
  expect(await tokensIn(world)).toEqual(['v2', 'v3', 'v4']);
});

test('with no phone the notice still reaches the inbox', async () => {
  const { api, signInId, sweepAt, notice } = await createHousehold();
  await api('endSignIn', { signInId });
  await sweepAt('2027-06-15 09:00');
  expect(await notice('bill_issued')).toMatchObject({
    readAt: null,
    delivery: { state: 'dropped', why: 'no_phone' },
  });
});

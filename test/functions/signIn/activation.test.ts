import { getAuth } from 'firebase-admin/auth';
import { everyDocument } from '../../support/traces';
import { read, refusalOf } from '../../support/world';
import { signingIn } from './signingIn';

test('a pending account becomes active with the right code and not before, and is welcomed once', async () => {
  const { world, customerId, at, getCode, guessWrong, verify } =
    await signingIn({ status: 'pending_activation' });
  const customer = () => read(world.db.customers.doc(customerId));
  const code = await getCode();
  await guessWrong(code, 1);
  expect(await customer()).toMatchObject({
    status: 'pending_activation',
    activatedAt: null,
  });

  expect(await verify(code)).toMatchObject({ activated: true });
  const activated = await customer();
  expect(activated).toMatchObject({
    status: 'active',
    activatedAt: expect.stringContaining('2027-06-15T02:00'),
  });

  await at('09:02');
  expect(await verify(await getCode())).toMatchObject({ activated: false });
  expect(await customer()).toEqual(activated);
});

test('a suspended subscriber can sign in, and stays suspended', async () => {
  const { world, customerId, getCode, verify } = await signingIn({
    status: 'pending_activation',
  });
  await world.backOffice('setAccountStatus', {
    customerId,
    status: 'suspended',
    reason: 'other',
  });
  expect(await verify(await getCode())).toEqual({
    token: expect.any(String),
    activated: false,
  });
  expect(await read(world.db.customers.doc(customerId))).toMatchObject({
    status: 'suspended',
  });
  expect(await read(world.db.subscriptions.doc(customerId))).toMatchObject({
    status: 'suspended',
  });
});

test('when no token can be signed nothing changes, and the same code works on a retry', async () => {
  const { world, getCode, verify } = await signingIn({
    status: 'pending_activation',
  });
  const code = await getCode();
  const before = await everyDocument(world);
  jest
    .spyOn(getAuth(world.app), 'createCustomToken')
    .mockRejectedValueOnce(new Error('signBlob failed'));
  expect(await refusalOf(verify(code))).toEqual({ reason: 'unavailable' });
  expect(await everyDocument(world)).toEqual(before);
  expect(await verify(code)).toMatchObject({ activated: true });
});

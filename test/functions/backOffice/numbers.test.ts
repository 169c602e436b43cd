import { list, refusalOf } from '../../support/world';
import { codeSentTo, openOffice } from './office';

const PHONE = '+6281234567801';
const OTHER_PHONE = '+6281234567802';

describe('two subscribers never hold one number', () => {
  test('by adding, correcting or changing', async () => {
    const office = await openOffice();
    await office.add({ phone: PHONE, customerNo: 'KN-1' });
    const { customerId } = await office.add();
    const attempts = [
      ['phone', () => office.add({ phone: '0812 3456 7801' })],
      [
        'phone',
        () => office.backOffice('changePhone', { customerId, phone: PHONE }),
      ],
      ['customerNo', () => office.add({ customerNo: 'kn-1' })],
      [
        'customerNo',
        () =>
          office.backOffice('updateSubscriber', {
            customerId,
            customerNo: 'KN-1',
          }),
      ],
    ] as const;
    for (const [field, attempt] of attempts) {
      expect(await refusalOf(attempt())).toEqual({
        reason: 'already-subscriber',
        field,
      });
    }
  });

  test('also when they ask at once', async () => {
    const office = await openOffice();
    const { customerId } = await office.add();
    await Promise.allSettled([
      office.add({ phone: PHONE }),
      office.backOffice('changePhone', { customerId, phone: PHONE }),
      office.importRows([`1,Budi,${PHONE},pijar,2024-03-05`]),
    ]);
    const { customer } = await office.backOffice('getSubscriber', {
      phone: PHONE,
    });
    expect(
      await list(office.db.customers.where('phoneE164', '==', PHONE)),
    ).toEqual([customer]);
  });

  test('and a corrected customer number is free again', async () => {
    const office = await openOffice();
    const { customerId } = await office.add({ customerNo: '1' });
    await office.backOffice('updateSubscriber', {
      customerId,
      customerNo: '2',
    });
    expect(await office.add({ customerNo: '1' })).toMatchObject({
      customerNo: '1',
    });
    expect(
      await office.backOffice('getSubscriber', { customerNo: '2' }),
    ).toMatchObject({ customer: { id: customerId } });
  });
});

test.each([
  ['changePhone', { phone: OTHER_PHONE }],
  ['setAccountStatus', { status: 'terminated' }],
] as const)(
  '%s %j ends every sign-in, voids the code and frees the number',
  async (action, input) => {
    const office = await openOffice();
    const { customerId, api } = await office.subscriber({ phone: PHONE });
    const secondPhone = await office.signIn(customerId);
    await api('registerDevice', { token: 'phone', platform: 'android' });
    const code = await codeSentTo(office, PHONE);

    await office.backOffice(action, { customerId, ...input });

    for (const signedIn of [api, secondPhone.api]) {
      expect(await refusalOf(signedIn('checkSignIn'))).toEqual({
        reason: 'sign-in-ended',
      });
    }
    expect(await list(office.db.deviceTokens)).toEqual([]);
    expect(await refusalOf(codeSentTo(office, PHONE))).toEqual({
      reason: 'not-registered',
    });
    await office.add({ phone: PHONE });
    expect(
      await refusalOf(office.call('verifyCode', { phone: PHONE, code })),
    ).toEqual({ reason: 'code-expired' });
  },
);

test('the new number signs in to the same account, and a retried change ends nothing', async () => {
  const office = await openOffice();
  const { customerId } = await office.add({ phone: PHONE });
  const change = () =>
    office.backOffice('changePhone', { customerId, phone: OTHER_PHONE });
  await change();
  const code = await codeSentTo(office, OTHER_PHONE);
  await office.call('verifyCode', { phone: OTHER_PHONE, code });
  await change();
  expect(await list(office.db.signIns)).toMatchObject([{ customerId }]);
});

test('termination stops billing, keeps what is owed, and is final', async () => {
  const office = await openOffice();
  const { customerId } = await office.add({ phone: PHONE });
  await office.sweep();
  const terminate = () =>
    office.backOffice('setAccountStatus', { customerId, status: 'terminated' });
  await terminate();
  const successor = await office.add({ phone: PHONE });
  await terminate();
  expect(
    await office.backOffice('getSubscriber', { phone: PHONE }),
  ).toMatchObject({ customer: { id: successor.customerId } });

  await office.at('2027-08-20 09:00');
  await office.sweep();
  expect(
    (await office.backOffice('listBills', { customerId })).items,
  ).toMatchObject([{ period: '2027-06', status: 'overdue' }]);
  expect(
    await refusalOf(
      office.backOffice('setAccountStatus', { customerId, status: 'active' }),
    ),
  ).toMatchObject({ reason: 'conflict' });
  expect(
    await refusalOf(
      office.backOffice('changePhone', { customerId, phone: OTHER_PHONE }),
    ),
  ).toMatchObject({ reason: 'conflict' });
});

test('clearing a lock lets the subscriber sign in at once', async () => {
  const office = await openOffice();
  const { customerId } = await office.add({ phone: PHONE });
  const verify = (code?: string) =>
    office.call('verifyCode', { phone: PHONE, code });
  const wrong =
    (await codeSentTo(office, PHONE)) === '000000' ? '111111' : '000000';
  for (let guess = 0; guess < 5; guess += 1) {
    await refusalOf(verify(wrong));
  }
  expect(await refusalOf(codeSentTo(office, PHONE))).toMatchObject({
    reason: 'locked',
  });

  await office.backOffice('clearSignInLock', { customerId });
  expect(await verify(await codeSentTo(office, PHONE))).toMatchObject({
    activated: true,
  });
});

test('ending the sign-ins shuts out a lost phone and nobody else, and the number signs in again', async () => {
  const office = await openOffice();
  const { customerId, api } = await office.subscriber({ phone: PHONE });
  const neighbour = await office.subscriber();
  await api('registerDevice', { token: 'lost', platform: 'android' });

  await office.backOffice('endSignIns', { customerId });

  expect(await refusalOf(api('checkSignIn'))).toEqual({
    reason: 'sign-in-ended',
  });
  expect(await list(office.db.deviceTokens)).toEqual([]);
  expect(await neighbour.api('checkSignIn')).toEqual({});
  const code = await codeSentTo(office, PHONE);
  expect(
    await office.call('verifyCode', { phone: PHONE, code }),
  ).toHaveProperty('token');
  expect(
    await refusalOf(office.backOffice('endSignIns', { customerId: 'nobody' })),
  ).toEqual({ reason: 'not-found', field: 'customerId' });
});

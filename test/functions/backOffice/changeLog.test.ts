import { getAuth } from 'firebase-admin/auth';
import { list, refusalOf } from '../../support/world';
import { openOffice } from './office';

test('a change records who made it, when, and what they asked', async () => {
  const office = await openOffice();
  const { customerId } = await office.add();
  await getAuth(office.app).importUsers([
    { uid: 'desk', email: 'desk@example.com', customClaims: { staff: true } },
  ]);
  await office.at('2027-06-16 14:00');
  const input = { customerId, status: 'terminated', note: 'Moved away' };
  await office.call(
    'backOffice',
    { action: 'setAccountStatus', input },
    { uid: 'desk', staff: true },
  );

  expect((await office.backOffice('listChanges', {})).items).toMatchObject([
    {
      action: 'setAccountStatus',
      staffId: 'desk',
      staffEmail: 'desk@example.com',
      input: JSON.stringify(input),
      createdAt: expect.stringMatching(/^2027-06-16T07:0/),
    },
    { action: 'addSubscriber', staffId: 'test-staff' },
    { action: 'saveCatalogue' },
  ]);
});

test('every correction is recorded once; a read or a refused change never', async () => {
  const office = await openOffice();
  const { customerId } = await office.subscriber();
  await office.backOffice('updateSubscriber', { customerId, name: 'Budi' });
  await office.backOffice('changePhone', { customerId, phone: '081234567801' });
  await office.backOffice('clearSignInLock', { customerId });
  await office.account(customerId);
  await office.backOffice('listSubscribers', {});
  await refusalOf(office.add({ phone: '081234567801' }));

  expect(
    (await list(office.db.changes)).map(({ action }) => action).sort(),
  ).toEqual([
    'changePhone',
    'clearSignInLock',
    'saveCatalogue',
    'updateSubscriber',
  ]);
});

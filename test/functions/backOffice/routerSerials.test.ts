import { list, refusalOf } from '../../support/world';
import { applicant } from '../installation/applicant';
import { openOffice } from './office';

const TAKEN = { reason: 'already-subscriber', field: 'routerSerial' };

const link = (office, customerId: string, routerSerial: string | null) =>
  office.backOffice('updateSubscriber', { customerId, routerSerial });

describe('two subscribers never hold one router', () => {
  test('by adding or correcting, in any letter case or padding', async () => {
    const office = await openOffice();
    await office.add({ routerSerial: 'ZTEG1' });
    const { customerId } = await office.add({ routerSerial: 'ZTEG2' });
    expect(await refusalOf(link(office, customerId, ' zteg1 '))).toEqual(TAKEN);
    for (const routerSerial of ['ZTEG1', ' zteg1\t', 'ZTEG2']) {
      expect(await refusalOf(office.add({ routerSerial }))).toEqual(TAKEN);
    }
    expect((await office.account(customerId)).routerSerial).toBe('ZTEG2');
    expect(await office.subscriberCount()).toBe(2);
  });

  test('by an installation, which stays open for the right serial', async () => {
    const { world, set, seen } = await applicant();
    await link(world, (await world.subscriber()).customerId, 'ZTEG1');
    const install = routerSerial => set('installed', { routerSerial });
    expect(await refusalOf(install('zteg1'))).toEqual(TAKEN);
    expect((await seen()).status).toBe('submitted');
    const { customerId } = await install('ZTEG2');
    expect(await install('zteg2')).toEqual({ customerId, told: false });
  });

  test('by an import', async () => {
    const office = await openOffice();
    await office.add({ routerSerial: 'ZTEG1' });
    expect(
      await office.importRows(['1,Ayu,081234567803,pijar,2024-03-20,, zteg1 ']),
    ).toMatchObject({
      added: 0,
      problems: [
        {
          row: 2,
          column: 'routerSerial',
          message: expect.stringContaining('"zteg1" already belongs'),
        },
      ],
    });
  });

  test('also when they ask at once', async () => {
    const office = await openOffice();
    await Promise.allSettled([
      office.add({ routerSerial: 'ZTEG1' }),
      office.importRows(['1,Ayu,081234567803,pijar,2024-03-20,,zteg1']),
    ]);
    expect(await list(office.db.routers)).toHaveLength(1);
  });

  test('nor after its letter case is corrected', async () => {
    const office = await openOffice();
    const { customerId } = await office.add({ routerSerial: 'zteg1' });
    await link(office, customerId, 'ZTEG1');
    expect((await office.account(customerId)).routerSerial).toBe('ZTEG1');
    expect(await refusalOf(office.add({ routerSerial: 'zteg1' }))).toEqual(
      TAKEN,
    );
  });
});

test.each([
  ['updateSubscriber', { routerSerial: 'ZTEG2' }],
  ['updateSubscriber', { routerSerial: null }],
  ['setAccountStatus', { status: 'terminated' }],
] as const)(
  '%s %j frees the router for another home',
  async (action, input) => {
    const office = await openOffice();
    const { customerId } = await office.add({ routerSerial: 'ZTEG1' });
    await office.backOffice(action, { customerId, ...input });
    const next = await office.add({ routerSerial: 'ZTEG1' });

    await office.backOffice(action, { customerId, ...input });
    expect(await refusalOf(office.add({ routerSerial: 'ZTEG1' }))).toEqual(
      TAKEN,
    );
    expect(
      await list(office.db.routers.where('serial', '==', 'ZTEG1')),
    ).toMatchObject([{ customerId: next.customerId }]);
  },
);

test('a terminated subscriber is given no router', async () => {
  const office = await openOffice();
  const { customerId } = await office.add();
  await office.backOffice('setAccountStatus', {
    customerId,
    status: 'terminated',
  });
  expect(await refusalOf(link(office, customerId, 'ZTEG1'))).toMatchObject({
    reason: 'conflict',
  });
});

import { refusalOf } from '../../support/world';
import { newPayer } from './payer';

const suspendedPayer = async (reason = 'non_payment') => {
  const payer = await newPayer();
  await payer.world.at('2027-06-26 06:00');
  await payer.setStatus('suspended', reason);
  return payer;
};

const expectStatus = async ({ customer, subscription }, status) =>
  expect([await customer(), await subscription()]).toMatchObject([
    { status },
    { status },
  ]);

test('non-payment needs a bill past its due date, and a pending one counts', async () => {
  const payer = await newPayer();
  const suspend = () => payer.setStatus('suspended', 'non_payment');
  await payer.world.at('2027-06-25 23:50');
  const paymentId = await payer.start();
  expect((await refusalOf(suspend())).reason).toBe('nothing-overdue');

  await payer.world.at('2027-06-26 00:00');
  await suspend();
  await expectStatus(payer, 'suspended');

  await payer.callBack(paymentId);
  expect((await refusalOf(suspend())).reason).toBe('nothing-overdue');
  await expectStatus(payer, 'active');
});

test('a suspended subscriber is refused orders, router jobs and tickets', async () => {
  const { api, place, setStatus } = await newPayer();
  const orderId = await place('upgrade', 'terang');
  await setStatus('suspended', 'other');
  for (const [action, input] of Object.entries({
    createOrder: { type: 'addon', refId: 'static_ip' },
    listPaymentMethods: { orderId },
    startPayment: { orderId, methodId: 'qris' },
    changeWifi: { ssid: 'Rumah', password: 'rahasia123' },
    restartRouter: {},
    createTicket: { category: 'billing', description: 'Tolong' },
  })) {
    expect(
      await refusalOf(api(action, { ...input, requestId: 'one' })),
    ).toEqual({ reason: 'suspended' });
  }
});

test('a suspended subscriber still hears of bills, and can sign out', async () => {
  const { world, customerId, julyBillId } = await suspendedPayer();
  const { api, signInId } = await world.signIn(customerId);
  await api('registerDevice', { token: 'phone', platform: 'android' });
  await world.at('2027-07-15 09:00');
  await world.sweep();
  expect(await world.fakes.push.sentTo('phone')).toContainEqual(
    expect.objectContaining({ link: `kunang://bills/${julyBillId}` }),
  );
  await api('endSignIn', { signInId });
  expect(await refusalOf(api('checkSignIn'))).toEqual({
    reason: 'sign-in-ended',
  });
});

test.each([
  ['paying in the app', ({ pay }) => pay()],
  [
    'paying at the office',
    ({ world, billId }) =>
      world.backOffice('recordOfficePayment', {
        billId,
        amountIDR: 200_000,
        requestId: 'till-1',
      }),
  ],
  ['voiding', ({ world, billId }) => world.backOffice('voidBill', { billId })],
])('%s lifts it, and the network reconnects the line', async (_, settle) => {
  const payer = await suspendedPayer();
  const { world, customerId, subscription, tasks } = payer;
  await settle(payer);
  await expectStatus(payer, 'active');
  expect(await subscription()).toMatchObject({
    suspensionReason: null,
    reconnectingSince: expect.any(String),
  });

  const { items } = await world.backOffice('listNetworkTasks', {});
  expect(items).toMatchObject([{ type: 'reconnect', customerId }]);
  await world.backOffice('completeNetworkTask', { taskId: items[0].id });
  expect((await subscription()).reconnectingSince).toBeNull();
  expect(await tasks()).toEqual([]);
});

test('money under review lifts it only once staff apply it', async () => {
  const payer = await suspendedPayer();
  const paymentId = await payer.start();
  await payer.callBack(paymentId, { amount: 199_000 });
  await expectStatus(payer, 'suspended');
  await payer.world.backOffice('settlePaymentReview', {
    paymentId,
    resolution: 'applied',
  });
  await expectStatus(payer, 'active');
});

describe('with a second bill', () => {
  const owingTwo = async time => {
    const payer = await suspendedPayer();
    await payer.world.at('2027-07-15 06:00');
    expect((await payer.world.sweep()).counts.billsIssued).toBe(1);
    await payer.world.at(time);
    const june = await payer.start();
    const july = await payer.start('va_bca', { billId: payer.julyBillId });
    return { ...payer, june, july };
  };

  test('that is not past due, paying the first lifts it', async () => {
    const payer = await owingTwo('2027-07-25 09:00');
    await payer.callBack(payer.june);
    await expectStatus(payer, 'active');
  });

  test('that is past due and pending, it holds', async () => {
    const payer = await owingTwo('2027-07-26 09:00');
    await payer.callBack(payer.june);
    await expectStatus(payer, 'suspended');
  });

  test('paying both at the same moment lifts it once', async () => {
    const payer = await owingTwo('2027-07-26 09:00');
    await Promise.all([payer.callBack(payer.june), payer.callBack(payer.july)]);
    await expectStatus(payer, 'active');
    expect(await payer.tasks()).toEqual(['reconnect']);
  });
});

test('only staff lift a suspension for another reason', async () => {
  const payer = await suspendedPayer('other');
  await payer.pay();
  await expectStatus(payer, 'suspended');
  await payer.setStatus('active');
  await expectStatus(payer, 'active');
  expect(await payer.tasks()).toEqual(['reconnect']);
});

test('a new suspension withdraws a reconnection that has not happened', async () => {
  const { setStatus, subscription, tasks } = await suspendedPayer();
  await setStatus('active');
  await setStatus('suspended', 'other');
  expect(await tasks()).toEqual([]);
  expect((await subscription()).reconnectingSince).toBeNull();
});

test('nothing brings a terminated line back, not even its last payment', async () => {
  const { world, buy, start, callBack, setStatus, bill, subscription, tasks } =
    await newPayer();
  await buy('upgrade', 'terang');
  await world.at('2027-06-26 06:00');
  await setStatus('suspended', 'non_payment');
  const paymentId = await start();
  await setStatus('terminated');
  await callBack(paymentId);
  expect((await bill()).status).toBe('paid');
  expect((await subscription()).status).toBe('terminated');
  expect(await tasks()).toEqual([]);
});

import { dayOf } from '../../../domain/calendar';
import { quotaOf } from '../../../domain/usage';
import { refusalOf } from '../../support/world';
import { newPayer } from './payer';

const endDays = ({ addOns }) =>
  addOns.map(({ endsAt }) => dayOf(Date.parse(endsAt)));

test('the catalogue gives each add-on with its price and validity', async () => {
  const { api } = await newPayer();
  expect((await api('getCatalogue')).addOns).toMatchObject([
    { id: 'booster_50', priceIDR: 25_000, validDays: 30 },
    { id: 'booster_150', priceIDR: 60_000, validDays: 30 },
    { id: 'static_ip', priceIDR: 75_000, validDays: 30 },
  ]);
});

test('extra quota stacks, and each purchase ends on its own day', async () => {
  const { world, buy, subscription, tasks } = await newPayer();
  const quota = async () =>
    quotaOf(await subscription(), await world.fakes.clock.now());
  await buy('addon', 'booster_50');
  await world.at('2027-06-20 09:00');
  await buy('addon', 'booster_50');
  expect(await quota()).toBe(400);
  expect(endDays(await subscription())).toEqual(['2027-07-15', '2027-07-20']);

  await world.at('2027-07-15 09:15');
  expect(await quota()).toBe(350);
  await world.sweep();
  await world.sweep();
  expect(endDays(await subscription())).toEqual(['2027-07-20']);
  await buy('addon', 'booster_50');
  expect(await tasks()).toEqual([
    'start_addon booster_50',
    'start_addon booster_50',
    'end_addon booster_50',
    'start_addon booster_50',
  ]);
});

test('an upgrade to unlimited ends the sale of extra quota, open orders included', async () => {
  const { place, start, buy, order, atGateway } = await newPayer();
  const orderId = await place('addon', 'booster_50');
  const paymentId = await start('va_bca', { orderId });
  const staticIp = await place('addon', 'static_ip');
  await buy('upgrade', 'terang');

  expect((await refusalOf(place('addon', 'booster_50'))).reason).toBe(
    'not-offered',
  );
  expect((await order(orderId)).status).toBe('failed');
  expect(await atGateway(paymentId)).toBe('expired');
  expect((await order(staticIp)).status).toBe('awaiting_payment');
});

test('a static IP bought again runs for longer, with no new task', async () => {
  const { world, buy, payment, subscription, tasks } = await newPayer();
  await buy('addon', 'static_ip');
  await world.at('2027-07-01 09:00');
  const paymentId = await buy('addon', 'static_ip');
  expect((await payment(paymentId)).amountIDR).toBe(75_000);
  await world.at('2027-07-16 06:00');
  await world.sweep();
  expect(endDays(await subscription())).toEqual(['2027-08-14']);
  expect(await tasks()).toEqual(['start_addon static_ip']);
});

test('of a static IP that ends and is bought anew, only the last task stands', async () => {
  const { world, buy, subscription, tasks } = await newPayer();
  await buy('addon', 'static_ip');
  await world.at('2027-07-16 06:00');
  await world.sweep();
  expect(await tasks()).toEqual(['end_addon static_ip']);

  await buy('addon', 'static_ip');
  expect(endDays(await subscription())).toEqual(['2027-08-15']);
  expect(await tasks()).toEqual(['start_addon static_ip']);
});

test('an order whose payment failed can be paid again that day', async () => {
  const { world, place, start, pay, subscription } = await newPayer();
  const orderId = await place('addon', 'static_ip');
  await world.concludePayment(await start('card', { orderId }), 'failed');
  expect((await subscription()).addOns).toEqual([]);
  await pay({ orderId });
  expect((await subscription()).addOns).toMatchObject([{ orderId }]);
  expect(await refusalOf(start('card', { orderId }))).toEqual({
    reason: 'already-paid',
  });
});

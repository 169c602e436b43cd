import { list } from '../support/world';
import { expect, provider, test } from './support/fixtures';

test('paying on the hosted page, after a first try fails', async ({
  app,
  context,
}) => {
  const subscriber = await provider.subscriber();
  await provider.sweep();
  await app.signIn(subscriber);
  for (const [start, button, result] of [
    ['Pay', 'Fail', 'Payment failed'],
    ['Try again', 'Pay', 'Payment successful'],
  ]) {
    await app.tap(start);
    const opening = context.waitForEvent('page');
    await app.payWith('GoPay');
    const hosted = await opening;
    await hosted.getByRole('button', { name: button, exact: true }).click();
    await app.shows(result);
    await hosted.close();
  }
});

test('a pending payment can be read offline, changed, and healed when its webhook is lost', async ({
  app,
}) => {
  const subscriber = await provider.subscriber();
  await provider.sweep();
  await app.signIn(subscriber);
  await app.tap('Pay');
  await app.payWith('BNI');
  const { vaNumber } = await provider.livePayment(subscriber);
  await expect
    .poll(async () => (await app.saved())['kunang.cache'])
    .toContain(vaNumber);

  await app.restartOffline('airplane');
  await app.tap('Continue payment');
  await app.shows(vaNumber.match(/.{4}/g).join(' '));
  await expect(app.button('Change method')).toBeDisabled();
  await app.reconnect();
  await app.tap('Change method');
  await expect(app.control('radio', /^BNI/)).toBeChecked();
  await app.payWith('BRI');

  await provider.fakes.payments.conclude(
    (
      await provider.livePayment(subscriber)
    ).id,
    'paid',
  );
  await app.shows('Payment successful', 'BRI virtual account');
});

test('an expired payment leaves the bill overdue by the date, and offers another try', async ({
  app,
}) => {
  const subscriber = await provider.subscriber();
  await provider.sweep();
  await app.signIn(subscriber);
  await app.tap('Pay');
  await app.payWith('BCA');
  await app.timePassesTo('2027-06-26 02:00');
  await app.shows('Payment expired', 'Try again');
  await app.back();
  await app.shows('Overdue', '1 day late');
});

test('buying extra quota lifts the warning, and an order can be cancelled', async ({
  app,
}) => {
  const subscriber = await provider.subscriber();
  await provider.usage(subscriber, '2027-06-14', 250);
  await app.signIn(subscriber);
  await app.shows('You have used 83%');
  await app.tap('Add quota');
  await app.choose(/^Kunang IP/);
  await app.tap('Buy for Rp75,000');
  await app.shows('Payment method');
  await app.back();
  await app.tap('Cancel');
  await app.tap('Cancel order');
  await app.showsNo('Continue payment');

  await app.choose(/^Booster 50 GB/);
  await app.tap('Buy for Rp25,000');
  await app.payWith('BCA');
  await provider.settle(subscriber);
  await app.tap('Done');
  await app.shows('of 350 GB');
  await app.showsNo('You have used');
  await app.tap('Add-ons');
  await app.shows('Until 15 Jul 2027');
});

test("paying one's way out of a suspension", async ({ app }) => {
  const subscriber = await provider.subscriber();
  await provider.sweep();
  await provider.at('2027-06-28 09:00');
  await provider.backOffice('setAccountStatus', {
    customerId: subscriber.customerId,
    status: 'suspended',
    reason: 'non_payment',
  });
  await app.signIn(subscriber);
  await expect(app.control('tab', 'Bills')).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await app.restart();
  await expect(app.control('tab', 'Bills')).toHaveAttribute(
    'aria-selected',
    'true',
  );
  for (const tab of ['Account', 'Help', 'Wifi', 'Home'] as const) {
    await app.tab(tab);
    await app.shows(/^Service suspended$/, 'Contact us');
  }
  await app.tap('Pay Rp200,000');
  await app.payWith('BCA');
  await provider.settle(subscriber);
  await app.tap('Done');
  await app.shows('Your line is being reconnected', 'Your package');
  expect(await list(provider.db.networkTasks)).toMatchObject([
    { type: 'reconnect' },
  ]);
});

test('Home shows the oldest bill owed, and the filters and pages show the rest', async ({
  app,
  page,
}) => {
  const subscriber = await provider.subscriber({ startDate: '2025-05-15' });
  await provider.sweep();
  const bills = await list(provider.db.bills.orderBy('period', 'desc'));
  await provider.backOffice('voidBill', { billId: bills[2].id });
  for (const { id } of bills.slice(3)) {
    await provider.backOffice('recordOfficePayment', {
      billId: id,
      amountIDR: 200_000,
      requestId: id,
    });
  }
  await app.signIn(subscriber);
  await app.shows('May 2027 bill');
  await app.tap('1 more bill to pay');
  await app.shows('Void');
  await app.choose('Unpaid');
  await expect(app.text(/^\w+ 202\d$/)).toHaveText(['May 2027', 'June 2027']);
  await app.choose('Paid');
  await app.shows('March 2027');
  await app.showsNo(/Void|June 2027/);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(app.text('May 2025')).toBeInViewport({ timeout: 300 });
  }).toPass();
  await app.tap(/^May 2025/);
  await app.back();
  await expect(app.text('May 2025')).toBeInViewport();
});

import { list, read } from '../support/world';
import { expect, provider, test } from './support/fixtures';

for (const state of ['foreground', 'background', 'closed'] as const) {
  test(`a push leads to a paid bill with the app ${state}`, async ({ app }) => {
    const subscriber = await provider.subscriber({ language: 'en' });
    await app.signIn(subscriber);
    await app.handset({ app: state });
    await provider.sweep();
    await app.tap(/^Your June bill is ready/);
    await app.tap('Pay Rp200,000');
    await app.payWith('BCA');
    await provider.settle(subscriber);
    await app.shows('Payment successful');
    await app.back();
    await app.shows('Bill details', /^Paid$/);
    await app.back();
    await expect(app.control('tab', 'Bills')).toHaveAttribute(
      'aria-selected',
      'true',
    );
  });
}

test("a link waits for sign-in, and someone else's or an unknown one is met calmly", async ({
  app,
}) => {
  const { phone, customerId } = await provider.subscriber();
  const other = await provider.subscriber();
  await provider.sweep();
  await app.launch();
  await app.openLink(`kunang://bills/${customerId}_2027-06`);
  await app.requestCode(phone);
  await app.enterCode(phone);
  await app.shows('Bill details', 'Pay Rp200,000');

  await app.openLink(`kunang://bills/${other.customerId}_2027-06`);
  await app.shows('We could not find that bill');
  await app.openLink('kunang://nowhere');
  await app.shows('We do not recognise that link');
});

test('the inbox counts, groups and marks notices, and knows when a bill is paid', async ({
  app,
}) => {
  const subscriber = await provider.subscriber();
  for (const day of [15, 22, 25]) {
    await provider.at(`2027-06-${day} 09:00`);
    await provider.sweep();
  }
  await app.signIn(subscriber);
  await app.tap('Notifications, 3 unread');
  await app.shows(
    /^Today$/,
    'is due today',
    /^22 Jun$/,
    'is due on 25 June',
    /^15 Jun$/,
    'is ready',
  );
  await app.tap('Allow notifications');
  await app.showsNo('Never miss a due date');
  await app.tap('Mark all read');
  await expect
    .poll(() => list(provider.db.notifications.where('readAt', '==', null)))
    .toEqual([]);

  const billId = `${subscriber.customerId}_2027-06`;
  await provider.backOffice('recordOfficePayment', {
    billId,
    amountIDR: 200_000,
    requestId: 'till',
  });
  await expect(app.text(/^Paid$/)).toHaveCount(3);

  await app.timePassesTo('2027-06-26 00:01');
  await app.shows(/^Yesterday$/, 'was due on 25 June');
});

test('a toggle saves at once, says when it has not, and is disabled offline', async ({
  app,
}) => {
  const subscriber = await provider.subscriber();
  const saved = async () =>
    (await read(provider.db.customers.doc(subscriber.customerId)))
      .notificationPrefs;
  await app.signIn(subscriber);
  await app.tab('Account');
  await app.control('switch', /^On WhatsApp/).click();
  await expect.poll(saved).toMatchObject({ whatsapp: true, billDue: true });

  await app.handset({ network: 'noInternet' });
  await app.control('switch', /^Bill due/).click();
  await app.shows('Not saved yet');
  await app.handset({ network: 'airplane' });
  await expect(app.control('switch', /^New bill/)).toBeDisabled();
  await app.handset({ network: 'online' });
  await app.showsNo('Not saved yet');
  expect(await saved()).toMatchObject({ whatsapp: true, billDue: false });
});

test('two pushes that arrive together each get their banner', async ({
  app,
}) => {
  const subscriber = await provider.subscriber({ language: 'en' });
  await provider.sweep();
  await provider.at('2027-07-15 09:00');
  await app.signIn(subscriber);
  await provider.sweep();
  await Promise.all([
    app.shows('Your July bill is ready'),
    app.shows('Your June bill was due on 25 June'),
  ]);
});

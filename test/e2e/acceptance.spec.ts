import { list, read } from '../support/world';
import { expect, provider, test } from './support/fixtures';

test('1. Unknown number', async ({ app }) => {
  await app.launch();
  await app.requestCode('0812 0000 0404');
  await app.shows('Number not registered');
  await app.tap(/^Request installation/);
  await expect(app.field('WhatsApp number')).toHaveValue('812-0000-0404');
  await expect(app.field('Installation address')).toBeVisible();
});

test('2. Account activation', async ({ app }) => {
  const subscriber = await provider.subscriber({
    status: 'pending_activation',
  });
  await app.signIn(subscriber);
  await app.shows(
    'Your account is now active',
    'Kunang Pijar',
    'Rp200,000',
    '15 July 2027',
  );
  expect(
    await read(provider.db.customers.doc(subscriber.customerId)),
  ).toMatchObject({ status: 'active' });
});

test('3. Code lockout', async ({ app, otherPhone }) => {
  const { phone } = await provider.subscriber();
  for (const each of [app, otherPhone]) {
    await each.launch();
    await each.requestCode(phone);
    await each.shows('Check your WhatsApp');
  }
  const { code } = await app.lastMessage(phone);
  for (const verdict of [
    '4 attempts',
    '3 attempts',
    '2 attempts',
    '1 attempt',
    'locked for 15 minutes',
  ]) {
    await app
      .field('6-digit code')
      .fill(code === '000000' ? '111111' : '000000');
    await app.shows(verdict);
  }
  await expect(app.field('6-digit code')).not.toBeEditable();
  await app.shows(/Try again in 1[45]:\d\d/, 'Contact us');

  // A sixth try, with the right code, from a phone that does not know of the lock.
  await otherPhone.field('6-digit code').fill(code);
  await otherPhone.shows('locked for 15 minutes');
});

test('4. Bill payment', async ({ app }) => {
  const subscriber = await provider.subscriber();
  await provider.sweep();
  await app.signIn(subscriber);
  await app.tap('Pay');
  await app.tap('Pay with BCA');
  await app.shows('Virtual account number', /Waiting for payment · 2[34]:/);

  const { vaNumber, reference } = await provider.livePayment(subscriber);
  await app.tap('Copy Virtual account number');
  expect(await app.clipboard()).toBe(vaNumber);
  await app.tap('Copy Amount');
  expect(await app.clipboard()).toBe('200000');

  await provider.settle(subscriber);
  await app.shows('Payment successful');
  await app.tap('Share receipt');
  expect(await app.clipboard()).toContain(`Reference: ${reference}`);
  await app.tap('Done');
  await app.shows('All bills are paid');
  await app.tab('Bills');
  await expect(app.button(/^June 2027/)).toContainText('Paid');
  await app.tap('History');
  await app.shows(
    'June 2027 bill',
    'Rp200,000',
    'BCA virtual account',
    '15 Jun 2027',
    reference,
  );
});

test('5. Package upgrade', async ({ app }) => {
  await provider.at('2027-06-16 09:00');
  const subscriber = await provider.subscriber({ renewalDay: 1 });
  await app.signIn(subscriber);
  await app.tap('Upgrade');
  await app.choose(/^Kunang Terang/);
  await app.shows(
    '15 of 30 days',
    /^Rp50,000$/,
    'From 1 July 2027 your bill is Rp300,000',
  );
  await app.tap('Continue to payment');
  await app.shows('Payment method', 'Upgrade to Kunang Terang', 'Rp50,000');
  await app.payWith('BCA');
  await provider.settle(subscriber);
  await app.tap('Done');
  await app.shows('Your package', 'Kunang Terang', 'Rp300,000', 'unlimited');
});

test('6. Router offline', async ({ app }) => {
  const subscriber = await provider.subscriber();
  await provider.router(subscriber, { online: false });
  await app.signIn(subscriber);
  await app.shows('Router offline');
  await app.tab('Wifi');
  await app.shows(
    /^Offline$/,
    'The router is offline, so it cannot be changed.',
  );
  await expect(app.button('Edit WiFi')).toBeDisabled();
});

test('7. Short password', async ({ app }) => {
  await app.signIn(await provider.subscriber());
  await app.editWifi('Rumah Baru', '1234567');
  await app.shows('The password must be 8 to 63 characters.');
  await app.showsNo('Change it now');
  expect(await list(provider.db.wifiJobs)).toEqual([]);
});

test('8. WiFi change', async ({ app }) => {
  await app.signIn(await provider.subscriber());
  await app.editWifi("A&B's <Net>", 'long enough');
  await app.tap('Change it now');
  await app.shows('Applying…', 'WiFi changed');
  await app.tap('Done');
  await app.shows('Connected devices (5)', /^A&B's <Net>$/);
});

test('9. Ticket with photos', async ({ app, page }) => {
  await app.signIn(await provider.subscriber());
  await app.startTicket('No internet since morning\nThe LOS light is red.');
  await app.addPhotos(3);
  await app.shows('Photos (3 of 3)');
  await app.tap('Add a photo');
  await app.shows('at most 3 photos');
  await app.tap('Submit ticket');
  await app.shows(/^Open$/, /^No internet since morning$/);

  // After a restart they can only come from the server.
  await app.restart();
  await app.tap(/^1 open ticket/);
  await expect(
    page.getByRole('button', { name: 'Open photo' }).locator('img'),
  ).toHaveCount(3);
});

test('10. Agent reply', async ({ app, page }) => {
  const subscriber = await provider.subscriber();
  const ticketId = await provider.ticket(subscriber);
  await app.signIn(subscriber);
  await app.tap(/^1 open ticket/);
  await provider.reply(ticketId, 'We are looking into it.');
  await app.shows('We are looking into it.');
  await page.waitForFunction(() => localStorage['dev.push.seen']);
  expect(await app.text('New reply from our team').count()).toBe(0);

  await app.back();
  await app.handset({ app: 'background' });
  await provider.reply(ticketId, 'A technician is on the way.');
  await app.tap(/^New reply from our team/);
  await app.shows('A technician is on the way.');
});

test('11. Offline payment', async ({ app }) => {
  const subscriber = await provider.subscriber();
  await provider.sweep();
  await app.signIn(subscriber);
  await app.restartOffline('airplane');
  await app.tab('Bills');
  await app.tap(/^June 2027/);
  await app.shows(
    /Offline, last updated today at 09:0\d/,
    'Rp180,180',
    'Rp19,820',
    'Connect to pay',
  );
  await expect(app.button('Pay Rp200,000')).toBeDisabled();
});

test('12. Language and theme', async ({ app, page }) => {
  const subscriber = await provider.subscriber();
  await app.in('id').signIn(subscriber);
  await app.in('id').tab('Account');
  await app.choose('English');
  await app.choose('Dark');
  await expect
    .poll(() => read(provider.db.customers.doc(subscriber.customerId)))
    .toMatchObject({ language: 'en', theme: 'dark' });

  // Another phone's choices must not come back down.
  await provider.db.customers
    .doc(subscriber.customerId)
    .update({ language: 'id', theme: 'light' });
  await app.restart();
  await app.tab('Account');
  await expect(app.control('radio', 'English')).toBeChecked();
  await expect(app.control('radio', 'Dark')).toBeChecked();
  await expect(page.getByRole('tablist')).toHaveCSS(
    'background-color',
    'rgb(26, 32, 43)',
  );
});

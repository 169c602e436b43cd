import { list } from '../support/world';
import { expect, provider, test } from './support/fixtures';

test('the code step survives a restart and a lost network, and takes a pasted message', async ({
  app,
}) => {
  const { phone } = await provider.subscriber();
  await app.launch();
  await app.requestCode(phone);
  const { text, code } = await app.lastMessage(phone);

  await app.restart();
  await app.shows(/Resend in [01]:\d\d/, /The code expires in [45]:\d\d/);
  await app.tap('Change number');
  await app.tap('Send code');
  await app.shows('Check your WhatsApp');
  expect(await provider.whatsAppTo(phone)).toHaveLength(1);

  await app.handset({ network: 'airplane' });
  await app.field('6-digit code').fill(text);
  await app.shows('We could not connect');
  await expect(app.field('6-digit code')).toHaveValue(code);
  await app.handset({ network: 'online' });
  await app.tap('Try again');
  await app.shows('Your package');
});

test('an expired code says so, and a resent one works', async ({ app }) => {
  const { phone } = await provider.subscriber();
  await app.launch();
  await app.requestCode(phone);
  await app.shows('Check your WhatsApp');
  await app.timePassesTo('2027-06-15 09:07');
  await app.shows('This code has expired');
  await app.tap('Resend code');
  await app.shows(/Resend in/);
  await app.enterCode(phone);
  await app.shows('Your package');
});

test('a phone that is ended from another loses its access at once', async ({
  app,
  otherPhone,
}) => {
  const subscriber = await provider.subscriber();
  await otherPhone.signIn(subscriber);
  await provider.at('2027-06-15 09:05');
  await app.signIn(subscriber);
  await app.tab('Account');
  await app.tap('Signed-in phones');
  await app.shows('This phone', 'Last used today');
  await app.tap('Sign out Browser');
  await app.tap('Sign out');

  await otherPhone.shows('This phone was signed out');
  await app.showsNo('Last used today');
  expect(await list(provider.db.deviceTokens)).toHaveLength(1);
});

test('signing out offline wipes the phone, and ends the sign-in later', async ({
  app,
}) => {
  const subscriber = await provider.subscriber({ name: 'Rahasia Uji' });
  await app.signIn(subscriber);
  await app.startTicket('A private draft');
  await app.back();
  await app.handset({ network: 'airplane' });
  await app.signOut();
  await expect
    .poll(async () => JSON.stringify(await app.saved()))
    .not.toMatch(
      new RegExp(
        `Rahasia|private|refreshToken|${
          subscriber.customerId
        }|${subscriber.phone.slice(1)}`,
      ),
    );
  expect(await list(provider.db.signIns)).toHaveLength(1);

  await app.restart();
  await app.handset({ network: 'online' });
  await expect.poll(() => list(provider.db.signIns)).toEqual([]);
});

test('the next person to sign in never glimpses the last', async ({
  app,
  page,
}) => {
  await app.signIn(await provider.subscriber({ name: 'Rahasia Uji' }));
  await app.signOut();
  await page.evaluate(() =>
    new MutationObserver(() => {
      document.title = document.body.textContent.includes('Rahasia')
        ? 'glimpsed'
        : document.title;
    }).observe(document.body, { subtree: true, childList: true }),
  );
  const next = await provider.subscriber({ name: 'Berikutnya Uji' });
  await app.requestCode(next.phone);
  await app.enterCode(next.phone);
  await app.shows('Berikutnya Uji');
  expect(await page.title()).toBe('Kunang');
  await expect
    .poll(() => list(provider.db.deviceTokens))
    .toMatchObject([{ customerId: next.customerId }]);
});

test('only a refresh that the server rejects signs the subscriber out', async ({
  app,
  page,
}) => {
  const subscriber = await provider.subscriber();
  await app.signIn(subscriber);
  const restartWithExpiredToken = async () => {
    await page.evaluate(() => {
      const key = Object.keys(localStorage).find(name =>
        name.startsWith('firebase:authUser'),
      );
      localStorage[key] = localStorage[key].replace(
        /"expirationTime":\d+/,
        '"expirationTime":1',
      );
    });
    await app.restart();
  };

  await page.route('**/securetoken.googleapis.com/**', route => route.abort());
  await restartWithExpiredToken();
  await app.tap('Upgrade');
  await app.shows('We could not confirm your account');
  await page.unrouteAll();
  await app.tap('Try again');
  await app.shows('Kunang Terang');

  await provider.auth.updateUser(subscriber.customerId, { disabled: true });
  await restartWithExpiredToken();
  await app.shows('Your session has ended');
});

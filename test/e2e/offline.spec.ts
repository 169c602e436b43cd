import { expect, provider, test } from './support/fixtures';
import { signInAsSample } from './tour/sample';

test('a cold start in airplane mode shows everything saved, and recovers by itself', async ({
  app,
}) => {
  await signInAsSample(app, 'regular');
  await app.restartOffline('airplane');
  const banner = /Offline, last updated today at 09:0\d/;
  await app.shows(banner, 'Kunang Pijar', 'June 2027 bill');
  await app.tap(/^Notifications/);
  await app.shows(banner, 'Your May bill is ready');
  await app.back();
  await app.tap('History');
  await app.shows(banner, 'May 2027 bill');
  await app.back();
  await app.tab('Help');
  await app.shows(banner, 'Internet lambat setiap malam');
  await app.tab('Bills');
  await app.tap(/^May 2027/);
  await app.shows(banner, 'BCA virtual account');
  await app.back();

  await app.reconnect();
  await app.tab('Home');
  await expect(app.button('Pay')).toBeEnabled();
});

test('WiFi with no internet looks offline, and the guide ends in a draft', async ({
  app,
}) => {
  const subscriber = await provider.subscriber();
  await provider.router(subscriber, { online: false });
  await app.signIn(subscriber);
  await expect
    .poll(async () => (await app.saved())['kunang.cache'])
    .toContain('"online":false');
  await app.restartOffline('noInternet');
  await app.shows('Offline, last updated');
  await app.tab('Help');
  await app.tap(/^Internet down/);
  await app.shows('Your router looks offline');
  await app.control('checkbox', /^Check the power/).click();
  await app.tap('Still down? Report it');
  await expect(app.field('Describe the problem')).toHaveValue(
    'My internet is down.\nMy router is offline.\nI checked the power.',
  );
  await app.shows('Turn WiFi off and use mobile data');
  await expect(app.button('Submit ticket')).toBeDisabled();

  // The phone reports no change of link, so only the app's own asking can notice.
  await app.reconnect();
  await app.tap('Submit ticket');
  await app.shows(/^Received$/);
});

test.describe('a phone in WIT whose clock is an hour fast', () => {
  test.use({ timezoneId: 'Asia/Jayapura' });

  test('still shows the right due date and countdown', async ({
    app,
    page,
  }) => {
    const subscriber = await provider.subscriber();
    await provider.sweep();
    await provider.at('2027-06-25 23:30');
    await page.clock.setSystemTime('2027-06-26T00:30:00+07:00');
    await app.signIn(subscriber);
    await app.shows(/^Unpaid$/, 'Due today');
    await app.tap('Pay');
    await app.payWith('BCA');
    await app.shows(
      /(23:59:\d\d|24:00:0\d) left/,
      /Deadline: 26 Jun, 23:3\d WIB/,
    );
  });
});

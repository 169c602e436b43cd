import { expect, provider, test } from './support/fixtures';

const PASSWORD = 'rahasia-sekali';

test('a WiFi change that cuts the phone off is picked up after a restart', async ({
  app,
  page,
}) => {
  const logged = [];
  page.on('console', message => logged.push(message.text()));
  await app.signIn(await provider.subscriber());
  // The server gets the request, and the reply never comes.
  await page.route('**/api', async route => {
    if (!route.request().postData()?.includes('changeWifi')) {
      return route.fallback();
    }
    await route.fetch();
    await app.handset({ network: 'airplane' });
    await route.abort();
  });
  await app.editWifi('Rumah Baru', PASSWORD);
  await app.tap('Change it now');
  await app.shows('The result is not known yet', 'How to rejoin');
  await app.tap('Show');
  await app.shows(PASSWORD);
  await app.tap('Copy New password');
  expect(await app.clipboard()).toBe(PASSWORD);
  expect(JSON.stringify([await app.saved(), logged])).not.toContain(PASSWORD);

  await provider.at('2027-06-15 09:05');
  await app.restart();
  await app.tab('Wifi');
  await app.shows('The result is not known yet');
  await app.reconnect();
  await app.shows('WiFi changed', /^Rumah Baru$/);
});

test('a job that takes over 120 s fails and can be retried with what was typed', async ({
  app,
}) => {
  const subscriber = await provider.subscriber();
  await provider.router(subscriber, { slow: true });
  await app.signIn(subscriber);
  await app.editWifi('Rumah Baru', PASSWORD);
  await app.tap('Change it now');
  await expect
    .poll(async () => (await provider.db.wifiJobs.get()).docs[0]?.get('status'))
    .toBe('applying');
  const deadline = (await provider.db.wifiJobs.get()).docs[0].get('deadline');
  await provider.setTime(deadline);
  await app.leaveAndReturn();
  await app.shows('The WiFi change failed');

  await provider.router(subscriber, { slow: false });
  await app.tap('Try again');
  await expect(app.field('New password')).toHaveValue(PASSWORD);
  await app.back();
  await app.tap('Not now');
  await app.tap('Save');
  await app.tap('Change it now');
  await app.shows('WiFi changed');
});

test('usage shows a tapped day, and last month is not this month on the 1st', async ({
  app,
}) => {
  await provider.at('2027-06-30 23:00');
  const subscriber = await provider.subscriber();
  await provider.usage(subscriber, '2027-06-30', 298.9);
  await app.signIn(subscriber);
  await app.shows('298 GB', 'You have used 99%');
  await app.tap('Usage');
  await app.shows('30 Jun · 298.9 GB');
  await app.control('img', /^GB per day/).click();
  await app.shows(/1\d Jun · no data/);

  await app.timePassesTo('2027-07-01 00:01');
  await app.shows('July 2027', 'No data yet');
  await app.tap('Previous month');
  await app.shows('298.9 GB');
  await app.back();
  await expect(app.button(/^Used this month: no data/)).toBeVisible();
  await app.showsNo('You have used');
});

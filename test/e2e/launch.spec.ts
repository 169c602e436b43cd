import type { Route } from '@playwright/test';
import { provider, test } from './support/fixtures';

/** Restarts to Home, and gives the function that lets the navigator load. */
const launchSlowly = async app => {
  await app.signIn(await provider.subscriber());
  let hold;
  const held = new Promise<Route>(resolve => (hold = resolve));
  await app.page.route('**/AppNavigator-*.js', hold);
  await app.restart();
  return async () => {
    const route = await held;
    await route.continue();
    await app.page.evaluate(
      `import('${route.request().url()}').then(() => {})`,
    );
    await app.settled();
  };
};

test('a tap made before the navigator has loaded is not lost', async ({
  app,
}) => {
  const loadNavigator = await launchSlowly(app);
  await app.tap('Upgrade');
  await loadNavigator();
  await app.shows('Kunang Terang');
});

test('nor is one whose finger is still down when it loads', async ({
  app,
  page,
}) => {
  const loadNavigator = await launchSlowly(app);
  await app.control('tab', 'Help').hover();
  await page.mouse.down();
  await loadNavigator();
  await page.mouse.up();
  await app.shows('No tickets');
});

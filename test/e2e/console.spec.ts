import AxeBuilder from '@axe-core/playwright';
import { expect, provider, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 720 } });

test('the console takes a newcomer from sign-in to a paid bill', async ({
  app: { page, t },
}) => {
  const name = '<b>Budi</b> & Co';
  await provider.subscriber({ name, renewalDay: 20 });
  const phone = page.frameLocator('iframe');
  const region = (label: string) => page.getByRole('region', { name: label });
  const click = (label: string | RegExp) =>
    page.getByRole('button', { name: label, exact: true }).click();
  const tap = (label: string | RegExp) =>
    phone.getByRole('button', { name: label }).last().click();

  await page.goto('/');
  await expect(page.locator('iframe')).toBeInViewport({ ratio: 1 });
  await phone.getByRole('radio', { name: 'EN' }).click();
  await click('Sign in on the phone');
  await click('Type the code');
  await expect(phone.getByText(t('home.yourPackage'))).toBeVisible();
  await expect(region('Subscriber')).toContainText(
    `Signed in on the phone${name}`,
  );
  await page.waitForFunction(() => localStorage['dev.push.registered']);

  await click(/^Issue a bill/);
  await expect(region('Clock')).toContainText('20 Jun 2027, 09:00 WIB');
  await expect(region('Pushes')).toContainText('Your June bill is ready');
  await expect(region('Delivery of notices')).toContainText('To 1 phone');

  await click('Suspend for non-payment');
  await expect(page.getByRole('alert')).toContainText('past its due date');

  await click('Open on the phone');
  await tap(/^Pay Rp200/);
  await phone.getByRole('radio', { name: /^BCA/ }).click();
  await tap(t('payment.payWith', { name: 'BCA' }));
  await expect(region('Settle a payment of Rp200,000')).toBeVisible();
  await click('Paid');
  await expect(phone.getByText(t('payment.outcome.paid.title'))).toBeVisible();
  await expect(region('June 2027 bill')).toContainText('Paid');

  const { violations } = await new AxeBuilder({ page })
    .include('#console')
    .analyze();
  expect(violations).toEqual([]);
});

import { test as base, expect, type Page } from '@playwright/test';
import { appOnPhone, type AppOnPhone } from './appOnPhone';
import { provider } from './provider';

/** Any error that the app leaves uncaught fails the test. */
const withApp = async (page: Page, run: (app: AppOnPhone) => Promise<void>) => {
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  await run(appOnPhone(page));
  expect(errors).toEqual([]);
};

export const test = base.extend<{ app: AppOnPhone; otherPhone: AppOnPhone }>({
  app: async ({ page }, run) => {
    await provider.reset();
    await withApp(page, run);
  },
  otherPhone: async ({ browser }, run) => {
    const context = await browser.newContext();
    await withApp(await context.newPage(), run);
    await context.close();
  },
});

export { expect, provider };

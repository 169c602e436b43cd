import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { PAGE_URL } from '../../../dev/addresses';
import type { HandsetState } from '../../../dev/browser/handset';
import type { Language } from '../../../domain/records';
import { createI18n } from '../../../src/i18n';
import { provider, type Subscriber } from './provider';

type Words = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

const picture = async (index: number) => ({
  name: `photo-${index}.jpg`,
  mimeType: 'image/jpeg',
  buffer: await sharp(
    Buffer.from(
      `<svg width="2000" height="1500" viewBox="0 0 40 30"><rect width="40" height="30" fill="hsl(${
        30 + index * 70
      },22%,62%)"/>
       <path d="M13 16V7M27 16V7" stroke="#fff" stroke-linecap="round"/><rect x="10" y="15" width="20" height="7" rx="2" fill="#fff"/>
       <circle cx="14" cy="18.500" r="1" fill="#2a5"/><circle cx="18" cy="18.500" r="1" fill="#d33"/></svg>`,
    ),
  )
    .jpeg()
    .toBuffer(),
});

/** Drives the app by what a person sees on it. */
export const appOnPhone = (page: Page, language: Language = 'en') => {
  const { t } = createI18n(language);
  const control = (role: Role, name: Words) =>
    page.getByRole(role, { name, exact: true }).last();
  // Screens underneath stay in the page, hidden from screen readers.
  const text = (words: Words) =>
    page
      .getByText(words)
      .and(page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });

  const app = {
    page,
    t,
    text,
    control,
    button: (name: Words) => control('button', name),
    field: (name: Words) =>
      page
        .getByLabel(name, { exact: true })
        .and(page.locator('input, textarea'))
        .last(),
    tap: (name: Words) => control('button', name).click(),
    choose: (name: Words) => control('radio', name).click(),
    tab: (name: 'Home' | 'Bills' | 'Wifi' | 'Help' | 'Account') =>
      control('tab', t(`tabs.${name}`)).click(),
    back: () => control('button', t('common.back')).click(),

    shows: async (...all: Words[]) => {
      for (const words of all) {
        await expect(text(words).first()).toBeVisible({ timeout: 20_000 });
      }
    },
    showsNo: (words: Words) => expect(text(words)).toHaveCount(0),

    handset: (change: Partial<HandsetState>) =>
      page.evaluate(state => window.handset.set(state), change),
    openLink: (url: string) =>
      page.evaluate(link => window.handset.links.emit(link), url),
    clipboard: () => page.evaluate(() => navigator.clipboard.readText()),
    saved: () =>
      page.evaluate(() => ({ ...localStorage } as Record<string, string>)),
    restart: () => page.reload(),
    /** Lists measure themselves over a few frames. */
    settled: async () => {
      for (let frame = 0; frame < 4; frame += 1) {
        await page.evaluate(() => new Promise(requestAnimationFrame));
      }
    },

    in: (other: Language) => appOnPhone(page, other),

    leaveAndReturn: async () => {
      await app.handset({ app: 'background' });
      await app.handset({ app: 'foreground' });
    },

    timePassesTo: async (time: string) => {
      await provider.at(time);
      await app.leaveAndReturn();
    },

    /** Also cuts the browser's own requests, so that Auth is offline too. */
    restartOffline: async (network: 'airplane' | 'noInternet') => {
      await app.handset({ network });
      await page.route(
        ({ origin }) => origin !== PAGE_URL,
        route => route.abort(),
      );
      await app.restart();
    },

    reconnect: async () => {
      await page.unrouteAll();
      await app.handset({ network: 'online' });
      await app.showsNo(/^Offline[,.]/);
    },

    launch: async () => {
      await page.goto('/app.html');
      await app.choose(language.toUpperCase());
    },

    requestCode: async (typed: string) => {
      await app.tap(t('welcome.signIn'));
      await app.field(t('phone.label')).fill(typed);
      await app.tap(t('phone.send'));
    },

    lastMessage: async (phone: string) => {
      await app.shows(t('code.heading'));
      return (await provider.whatsAppTo(phone)).at(-1)!;
    },

    enterCode: async (phone: string) => {
      await app
        .field(t('code.label'))
        .fill((await app.lastMessage(phone)).code);
    },

    /** From a fresh install to the tabs, with this phone registered for pushes. */
    signIn: async ({ phone }: Pick<Subscriber, 'phone'>) => {
      await app.launch();
      await app.requestCode(phone);
      await app.enterCode(phone);
      await page.waitForFunction(
        () =>
          localStorage['dev.push.registered'] &&
          localStorage['kunang.cache']?.includes('signIns') &&
          /"syncedAt":\d/.test(localStorage['kunang.clock']),
      );
    },

    signOut: async () => {
      await app.tab('Account');
      await app.tap(t('account.signOut'));
      await page
        .getByRole('dialog')
        .getByRole('button', { name: t('account.signOut') })
        .click();
      await app.shows(t('welcome.text'));
    },

    payWith: async (name: string) => {
      await app.choose(new RegExp(`^${name}`));
      await app.tap(t('payment.payWith', { name }));
      await app.shows(t('payment.howTo'));
    },

    editWifi: async (ssid: string, password: string) => {
      await app.tab('Wifi');
      await app.tap(t('wifi.edit'));
      await app.field(t('wifi.name')).fill(ssid);
      await app.field(t('wifi.password')).fill(password);
      await app.tap(t('wifi.save'));
    },

    startTicket: async (description: string) => {
      await app.tab('Help');
      await app.tap(t('tickets.new'));
      await app.choose(t('tickets.category.no_internet'));
      await app.field(t('tickets.describe')).fill(description);
    },

    addPhotos: async (count: number) => {
      await app.tap(t('photos.add'));
      const chooser = page.waitForEvent('filechooser');
      await app.tap(t('photos.gallery'));
      await (
        await chooser
      ).setFiles(
        await Promise.all(
          Array.from({ length: count }, (_, index) => picture(index)),
        ),
      );
    },
  };
  return app;
};

export type AppOnPhone = ReturnType<typeof appOnPhone>;

import type { Tour } from '.';
import { sampleCatalogue } from '../../../dev/sample/subscriber';
import { provider } from '../support/provider';

const LONG_NAME = 'Pelanggan Uji Dengan Nama Yang Sangat Panjang Sekali';
const TOP_PACKAGE = {
  id: 'usaha',
  name: 'Kunang Cemerlang Usaha Rumahan',
  tier: 9,
  speedMbps: 1000,
  quotaGB: null,
  monthlyPriceIDR: 2_750_000,
};

/** Empty, loading, failed, offline and suspended, with a long name and seven-digit amounts. */
export const tourStates: Tour = async (app, stop) => {
  const { t, page } = app;
  await provider.backOffice('saveCatalogue', {
    ...sampleCatalogue,
    packages: [TOP_PACKAGE],
  });
  const subscriber = await provider.subscriber({
    name: LONG_NAME,
    packageId: TOP_PACKAGE.id,
  });
  const { customerId } = subscriber;
  await app.signIn(subscriber);
  const visit = async (button: string, name: string, landmark: string) => {
    await app.tap(button);
    await stop(name, landmark);
    await app.back();
  };

  await app.handset({ notifications: 'denied' });
  await app.restart();
  await visit(
    t('notices.title'),
    'notifications-empty',
    t('permission.denied.title'),
  );
  await visit(t('home.menu.Usage'), 'usage-empty', t('usage.emptyText'));
  await visit(t('home.menu.Upgrade'), 'upgrade-empty', t('upgrade.atTheTop'));
  await visit(
    t('home.menu.PaymentHistory'),
    'payment-history-empty',
    t('payment.none'),
  );

  let refuse = () => {};
  await page.route('**/api', route =>
    route.request().postData()?.includes('getCatalogue')
      ? (refuse = () => route.abort())
      : route.fallback(),
  );
  await app.tap(t('home.menu.AddOns'));
  await stop('loading', t('addOns.title'));
  refuse();
  await stop('failed', t('reasons.network'));
  await page.unrouteAll();
  await app.back();
  await app.tab('Bills');
  await stop('bills-empty', t('bills.empty.all.text'));
  await provider.backOffice('updateSubscriber', {
    customerId,
    routerSerial: null,
  });
  await app.tab('Wifi');
  await stop('wifi-no-router', t('wifi.noneText'));

  for (const night of ['2027-06-15 22:00', '2027-07-15 22:00']) {
    await provider.at(night);
    await provider.sweep();
  }
  await app.restart();
  await app.shows(t('bills.status.overdue'));
  await visit(t('bills.pay'), 'payment-method-limits', 'Rp2');
  await app.handset({ network: 'airplane' });
  await stop('home-offline', t('offline.pay'));
  await visit(
    t('home.menu.AddOns'),
    'needs-connection',
    t('offline.needsInternet'),
  );
  await app.tab('Bills');
  await stop('bills-offline', t('bills.status.overdue'));
  await app.tap(/^Jun\w 2027/);
  await stop('bill-offline', t('offline.pay'));
  await app.back();
  await app.handset({ network: 'online' });

  await app.tab('Account');
  await app.tap(t('common.openSettings'));
  await app.showsNo(/^Offline/);
  await stop('account', t('toggles.whatsappHint'));
  await visit(t('phones.title'), 'signed-in-phones', t('phones.intro'));
  await app.tap(t('account.signOut'));
  await stop('sign-out', t('account.signOutText'));
  await app.tap(t('common.notNow'));

  await provider.backOffice('setAccountStatus', {
    customerId,
    status: 'suspended',
    reason: 'non_payment',
  });
  await stop('suspended-bills', t('bills.status.overdue'));
  await app.tab('Home');
  await stop('suspended', t('contact.title'));
  await app.tab('Account');
  await stop('suspended-account', t('account.theme'));
  await provider.backOffice('changePhone', {
    customerId,
    phone: '+6281200000009',
  });
  await stop('welcome-signed-out', t('welcome.ended'));
};

import type { Tour } from '.';
import { provider } from '../support/provider';
import { signInAsSample } from './sample';

export const tourNetwork: Tour = async (app, stop) => {
  const { t } = app;
  const subscriber = await signInAsSample(app, 'regular');
  await app.tap(t('home.menu.Usage'));
  await stop('usage', t('usage.lasts'));
  await app.tap(t('usage.previousMonth'));
  await stop('usage-earlier', /31 M\w\w ·/);
  await app.tap(t('usage.nextMonth'));
  await provider.usage(subscriber, '2027-06-21', 110);
  await stop('usage-warning', /8\d%/);
  await app.back();
  await provider.usage(subscriber, '2027-06-20', 90);
  await stop('home-quota-used-up', t('usage.usedUp'));

  await app.tab('Wifi');
  await stop('wifi', 'Galaxy-A15');
  await app.tap(t('wifi.edit'));
  await app.field(t('wifi.name')).fill('Rumah Kita’s');
  await app.field(t('wifi.password')).fill('pendek ');
  await app.tap(t('wifi.save'));
  await stop('wifi-edit-invalid', t('problems.password-length'));
  await app.field(t('wifi.name')).fill('Rumah Baru');
  await app.field(t('wifi.password')).fill('kunang-kunang');
  await app.tap(t('wifi.save'));
  await stop('wifi-edit-confirm', t('wifi.confirmTitle'));
  await provider.router(subscriber, { slow: true });
  await app.tap(t('wifi.confirm'));
  await stop('wifi-applying', t('jobs.change.applying.title'));
  await app.handset({ network: 'airplane' });
  await stop('wifi-cut-off', t('jobs.change.unknown.title'));
  await provider.at('2027-06-22 09:08');
  await app.handset({ network: 'online' });
  await stop('wifi-changed', t('jobs.change.done.title'));
  await app.tap(t('common.done'));

  await provider.router(subscriber, { slow: false, failing: true });
  await app.tap(t('wifi.restart'));
  await app.tap(t('wifi.restartConfirm'));
  await stop('wifi-restart-failed', t('jobs.restart.refused.title'));
  await app.tap(t('common.close'));
  await provider.router(subscriber, { unreachable: true });
  await app.tap(t('common.refresh'));
  await stop('wifi-unchecked', t('wifi.checkFailed'));
  await provider.router(subscriber, { unreachable: false, online: false });
  await app.tap(t('common.refresh'));
  await stop('wifi-offline', t('wifi.offlineHelp'));
  await app.tap(t('guide.open'));
  await app
    .control('checkbox', new RegExp(t('guide.checks.power.title')))
    .click();
  await stop('guide', t('guide.routerOffline'));
};

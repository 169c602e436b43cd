import type { Tour } from '.';
import { list } from '../../support/world';
import { provider } from '../support/provider';

const NEWCOMER = '+6281200000404';

export const tourVisitor: Tour = async (app, stop) => {
  const { t } = app;
  const { phone } = await provider.subscriber({ phone: '+6281200000001' });
  await app.launch();
  await stop('welcome', t('welcome.headline'));
  await app.tap(t('contact.title'));
  await stop('contact', t('contact.heading'));
  await app.back();

  await app.requestCode(phone);
  await stop('code', t('code.heading'));
  await app.tap(t('code.help'));
  await stop('code-help', t('common.gotIt'));
  await app.tap(t('common.gotIt'));
  const wrong =
    (await app.lastMessage(phone)).code === '000000' ? '111111' : '000000';
  for (const count of [4, 3, 2, 1]) {
    await app.field(t('code.label')).fill(wrong);
    await app.shows(t('code.attemptsLeft', { count }));
  }
  await app.field(t('code.label')).fill('481');
  await stop('code-wrong', t('reasons.wrong-code'));
  await app.field(t('code.label')).fill(wrong);
  await stop('code-locked', t('code.locked', { minutes: 15 }));

  await app.back();
  await app.field(t('phone.label')).fill(NEWCOMER);
  await app.tap(t('phone.send'));
  await stop('phone-unknown', t('reasons.not-registered'));
  await app.tap(new RegExp(t('installation.request')));
  await app.field(t('installation.name')).fill('Pelanggan Baru');
  await app.field(t('installation.address')).fill('Jl. Contoh No. 12, Bandung');
  await app.control('img', t('installation.mapLabel')).click();
  await stop('installation', 'Kunang Gemilang');
  await app.choose(/Kunang Terang/);
  await app.tap(t('installation.submit'));
  await app.button(t('installation.chooseDate')).scrollIntoViewIfNeeded();
  await stop('installation-incomplete', t('installation.dateMissing'));
  await app.tap(t('installation.chooseDate'));
  await stop('installation-date', /16 Jun/);
  await app.tap(/^\w+ 16 Jun\w$/);
  await app.tap(t('installation.submit'));
  await stop('request-submitted', t('installation.status.submitted.headline'));

  const [request] = await list(provider.db.installationRequests);
  const move = async (change: object) => {
    await provider.backOffice('setInstallationStatus', {
      reference: request!.id,
      ...change,
    } as never);
    await app.tap(t('common.refresh'));
  };
  await move({ status: 'surveyed' });
  await move({
    status: 'rejected',
    reason: 'Jaringan kami belum menjangkau jalan ini.',
  });
  await stop('request-rejected', t('installation.again'));
  await move({ status: 'scheduled', visitDate: '2027-06-26' });
  await stop('request-scheduled', t('installation.beHome'));
  await move({ status: 'installed', routerSerial: 'KNG-NEW' });
  await stop('request-installed', t('installation.status.installed.headline'));

  await app.tap(t('welcome.signIn'));
  await app.tap(t('phone.send'));
  await app.enterCode(NEWCOMER);
  await stop('home-activated', t('wifi.routerState.online'));
};

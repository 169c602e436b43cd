import { expect } from '@playwright/test';
import type { Tour } from '.';
import { list } from '../../support/world';
import { provider } from '../support/provider';

export const tourHelp: Tour = async (app, stop) => {
  const { t } = app;
  // Messages carry Firestore's own time, so this walk keeps the real clock.
  await provider.setTime(null);
  await app.signIn(await provider.subscriber());
  await app.tab('Help');
  await stop('help-empty', t('tickets.none'));
  await app.tap(t('tickets.new'));
  await app.tap(t('tickets.submit'));
  await app.handset({ photosDenied: true });
  await app.tap(t('photos.add'));
  await stop('photo-source', t('photos.gallery'));
  await app.tap(t('photos.camera'));
  await stop('new-ticket-problems', t('photos.denied.camera'));
  await app.tap(t('common.openSettings'));

  await app.choose(t('tickets.category.no_internet'));
  await app
    .field(t('tickets.describe'))
    .fill('Internet mati sejak pagi\nLampu LOS di router berkedip merah.');
  await app.addPhotos(2);
  await expect(
    app.page.getByRole('button', { name: t('photos.open') }),
  ).toHaveCount(2);
  await stop('new-ticket', t('guide.teaser'));
  await app.tap(t('tickets.submit'));
  await app.shows(t('tickets.stage.resolved'));

  const ticketId = (await list(provider.db.tickets))[0]!.id;
  await provider.backOffice('setTicketStatus', {
    ticketId,
    status: 'in_progress',
  });
  await provider.reply(
    ticketId,
    'Ada kabel putus di area Anda. Teknisi kami sedang menuju lokasi.',
  );
  await stop('ticket', 'Ada kabel putus');
  await app.tap(t('photos.open'));
  await stop('photo', 'Ada kabel putus');
  await app.tap(t('common.close'));
  await app.handset({ network: 'airplane' });
  await app.field(t('chat.write')).fill('Baik, saya ada di rumah.');
  await app.tap(t('chat.send'));
  await stop('ticket-offline', t('chat.notSentOffline'));
  await app.handset({ network: 'online' });
  await app.tap(t('chat.notSent'));
  await app.showsNo(t('chat.sending'));
  await provider.backOffice('setTicketStatus', { ticketId, status: 'closed' });
  await stop('ticket-closed', t('reasons.ticket-closed'));
  await app.back();
  await provider.backOffice('setTicketStatus', {
    ticketId,
    status: 'waiting_customer',
  });
  await stop('help-with-push', /Status laporan: Men|Ticket status: Wait/);
};

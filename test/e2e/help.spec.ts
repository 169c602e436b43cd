import { list } from '../support/world';
import { expect, provider, test } from './support/fixtures';

const openChat = async app => {
  const subscriber = await provider.subscriber();
  const ticketId = await provider.ticket(subscriber);
  await app.signIn(subscriber);
  await app.tap(/^1 open ticket/);
  return {
    ticketId,
    send: async text => {
      await app.field('Write a message').fill(text);
      await app.tap('Send message');
    },
    stored: async () =>
      (await list(provider.db.messagesOf(ticketId).orderBy('sentAt'))).filter(
        ({ sender }) => sender === 'customer',
      ),
  };
};

test('a message sent as the connection drops, and retried after a restart, arrives once', async ({
  app,
}) => {
  const chat = await openChat(app);
  await app.handset({ network: 'noInternet' });
  await chat.send('Still down');
  await app.shows('Sending…');
  await app.restartOffline('airplane');
  await app.tap(/^1 open ticket/);
  await app.shows('Still down');
  await expect(app.button(/^Not sent/)).toBeDisabled();

  await app.reconnect();
  await app.tap('Not sent. Retry');
  await app.showsNo(/Not sent|Sending…/);
  expect(await chat.stored()).toMatchObject([{ text: 'Still down' }]);
  await expect(app.text('Still down')).toHaveCount(1);
});

test('a message that arrived unacknowledged is found in the thread, not sent again', async ({
  app,
}) => {
  const chat = await openChat(app);
  await app.handset({ network: 'noInternet' });
  await chat.send('Did you get this?');
  const [message] = JSON.parse((await app.saved())['kunang.unsent']).data
    .outbox;
  await provider.db.messagesOf(chat.ticketId).add({
    ...message,
    sender: 'customer',
    deliveryState: 'sent',
    sentAt: new Date(),
  });

  await app.restartOffline('airplane');
  await app.reconnect();
  await app.tap(/^1 open ticket/);
  await app.shows('Did you get this?');
  await app.showsNo('Not sent');
  await expect(app.text('Did you get this?')).toHaveCount(1);
  expect(await chat.stored()).toHaveLength(1);
});

test('a reply with a photo reopens a resolved ticket, and a closed one takes none', async ({
  app,
}) => {
  const { ticketId, send, stored } = await openChat(app);
  await provider.backOffice('setTicketStatus', {
    ticketId,
    status: 'resolved',
  });
  await app.shows('Status: Resolved');
  await app.addPhotos(2);
  await app.shows('only 1 photo');
  await send('<b>Not</b> fixed {{brand}}');
  await app.shows('<b>Not</b> fixed {{brand}}', 'Status: In progress');
  expect(await stored()).toMatchObject([
    { photoUrl: expect.stringContaining('/photo/') },
  ]);

  await provider.backOffice('setTicketStatus', { ticketId, status: 'closed' });
  await expect(app.field('Write a message')).not.toBeEditable();
  await app.tap('New ticket');
  await app.shows('What is wrong?');
});

test('a long thread opens at its end and pages back to its start', async ({
  app,
  page,
}) => {
  const { ticketId } = await openChat(app);
  await app.back();
  for (let number = 1; number <= 35; number += 1) {
    const message = {
      ticketId,
      sender: 'agent',
      text: `Reply ${number}.`,
      photoUrl: null,
      deliveryState: 'sent',
    };
    await provider.db
      .messagesOf(ticketId)
      .add({ ...message, sentAt: new Date() });
  }
  await app.openLink(`kunang://tickets/${ticketId}`);
  await expect(app.text('Reply 35.')).toBeInViewport();
  await provider.reply(ticketId, 'The newest.');
  await expect(app.text('The newest.')).toBeInViewport();
  await app.text('Reply 35.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(app.text('Reply 1.')).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 20_000 });
});

test('a draft outlives a restart, and says when its photo has gone', async ({
  app,
}) => {
  const subscriber = await provider.subscriber({ renewalDay: 1 });
  await provider.ticket(subscriber);
  await app.signIn(subscriber);
  await app.startTicket('Half written');
  await app.handset({ network: 'airplane' });
  await app.addPhotos(1);
  await app.shows('Retry upload', 'Connect to send');
  await app.reconnect();
  await app.tap('Retry upload');
  await expect(app.button('Open photo')).toBeVisible();
  await app.choose('Slow');
  await app.shows('A ticket like this is still open', 'Slow at night');

  await provider.at('2027-06-23 09:00');
  await provider.sweep();
  await app.restart();
  await app.tab('Help');
  await app.tap('New ticket');
  await expect(app.field('Describe the problem')).toHaveValue('Half written');
  await app.shows('Photo gone');
  await app.tap('Submit ticket');
  await app.shows('A photo is no longer available');
  await app.tap('Remove photo 1');
  await app.button('Submit ticket').dblclick();
  await app.shows(/^Received$/);
  expect(await list(provider.db.tickets)).toHaveLength(2);
});

test('from an unknown number, through a request, to an activated Home', async ({
  app,
}) => {
  const phone = '+6281200000404';
  const existing = await provider.subscriber();
  await app.launch();
  await app.requestCode(phone);
  await app.tap(/^Request installation/);
  await app.field('Full name').fill('Calon Pelanggan');
  await app.field('Installation address').fill('Jl. Contoh No. 12, Bandung');
  await app.field('Coordinates').fill('-6,9147 107,6098');
  await app.choose(/^Kunang Terang/);
  await app.tap('Choose a date');
  await expect(app.button('15 June 2027')).toBeDisabled();
  await app.tap('18 June 2027');
  await app.tap('Use 18 June');
  await app.field('WhatsApp number').fill(existing.phone);
  await app.tap('Submit request');
  await app.shows(
    'This number already has a subscription',
    'Sign in / Activate',
  );

  await app.restart();
  await app.tap('Request installation');
  await app.field('WhatsApp number').fill(phone);
  await app.tap('Submit request');
  await app.shows('Request received', 'Friday, 18 June');
  const [request] = await list(provider.db.installationRequests);
  expect(request).toMatchObject({
    name: 'Calon Pelanggan',
    lat: -6.9147,
    lng: 107.6098,
  });
  const reference = request.id;

  await provider.backOffice('setInstallationStatus', {
    reference,
    status: 'scheduled',
    visitDate: '2027-06-19',
  });
  await app.restart();
  await app.tap('See your request');
  await app.shows('Saturday, 19 June', reference);
  await provider.backOffice('setInstallationStatus', {
    reference,
    status: 'installed',
    routerSerial: 'NEW-1',
  });
  await app.tap('Refresh');
  await app.tap('Sign in / Activate');
  await app.tap('Send code');
  await app.enterCode(phone);
  await app.shows(
    'Your account is now active',
    'Calon Pelanggan',
    'Kunang Terang',
    'Router online',
  );
  expect(JSON.stringify(await app.saved())).not.toContain('Jl. Contoh');
});

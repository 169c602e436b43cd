import { pushSenderContract } from '../../contracts/pushSender';
import { whatsAppSenderContract } from '../../contracts/whatsAppSender';
import { createWorld } from '../../support/world';

pushSenderContract('the fake', async () => {
  const { push } = (await createWorld()).fakes;
  return {
    sender: push,
    phone: { token: 'phone', platform: 'android' },
    deadToken: 'dead-phone',
    received: () => push.sentTo('phone'),
  };
});

whatsAppSenderContract('the fake', async () => {
  const { whatsApp } = (await createWorld()).fakes;
  const to = '+6281234567890';
  return { sender: whatsApp, to, received: () => whatsApp.sentTo(to) };
});

import { messagesFeed } from '../../../src/services/feeds';
import {
  refreshInstallation,
  sendInstallationRequest,
} from '../../../src/services/installationRequest';
import { sendMessage } from '../../../src/services/outbox';
import { uploadPhoto } from '../../../src/services/photos';
import { requestCode } from '../../../src/services/signIn';
import { installationChanged } from '../../../src/store/installation';
import { pendingLinkChanged, signedOut } from '../../../src/store/session';
import { draftEdited, routerRequestChanged } from '../../../src/store/unsent';
import { refusal } from './fakeBackend';
import { ani, budi, sampleOf } from './sample';
import { pass, signIn, start, usedBy } from './services';

const photo = (id, state) => ({
  id,
  uri: `file:///cache/${id}.jpg`,
  url: null,
  state,
});

/** Has the app fill in everything that it saves, and gives that phone. */
export const fillPhone = async () => {
  const services = await usedBy(budi, {
    theme: 'dark',
    permissionPostponed: true,
  });
  const { backend, phone } = services;
  const { ticketId, account } = ani;
  backend.replies.getTime = () => ({
    now: new Date(Date.now() + 45_000).toISOString(),
  });
  backend.replies.endSignIn = refusal('unavailable');
  for (const collection of ['orders', 'payments']) {
    sampleOf(collection).forEach(({ id }) =>
      backend.put(collection, { id, customerId: account.customerId }),
    );
  }
  const app = await start(services);
  const { dispatch } = app.store;

  dispatch(signedOut(null));
  await signIn(app, ani);
  app.feeds.follow(messagesFeed(ticketId));
  await requestCode(app, budi.phoneE164);
  dispatch(pendingLinkChanged('kunang://usage'));

  await sendInstallationRequest(app, {});
  await refreshInstallation(app);
  const [{ name, address, lat, lng, packageId, preferredDate }] = sampleOf(
    'installationRequests',
  );
  const draft = {
    name,
    phone: '800-0000-1005',
    address,
    lat,
    lng,
    packageId,
    preferredDate,
  };
  dispatch(installationChanged({ draft, requestId: 'installation-1' }));

  const photos = [
    photo('uploaded', 'uploading'),
    photo('refused', 'failed'),
    photo('cleared', 'gone'),
  ];
  dispatch(
    draftEdited('new', {
      category: 'slow',
      text: 'Lambat sejak “kemarin” 🐌\nTolong cek',
      photos,
    }),
  );
  await uploadPhoto(app, photos[0]);
  dispatch(
    routerRequestChanged({
      requestId: 'sample',
      type: 'change',
      ssid: 'Kunang Baru',
      sentAt: app.now(),
    }),
  );
  await pass();

  phone.connectivity.set('none');
  const [
    {
      photos: [photoUrl],
    },
  ] = sampleOf('tickets');
  await sendMessage(app, {
    clientId: 'unsent-1',
    ticketId,
    text: 'Ini fotonya',
    photoUrl,
  });
  dispatch(draftEdited(ticketId, { text: 'Kapan teknisi datang?' }));
  await pass(2000);
  app.stop();
  return phone;
};

import { initializeApp } from 'firebase-admin/app';
import { projectID } from 'firebase-functions/params';
import { settings } from '../../domain/settings';
import { adapters, adapterSecrets } from './adapters';
import { createFunctions } from './createFunctions';

export const {
  requestCode,
  verifyCode,
  api,
  backOffice,
  paymentWebhook,
  photo,
  sweep,
  ticketMessageCreated,
} = createFunctions(
  { ...adapters, clock: { now: async () => Date.now() } },
  {
    app: initializeApp(),
    adapterSecrets,
    functionsUrl: () =>
      `https://${settings.region}-${projectID.value()}.cloudfunctions.net`,
  },
);

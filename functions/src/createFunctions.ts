import type { App } from 'firebase-admin/app';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import type { CallableOptions } from 'firebase-functions/https';
import { defineSecret } from 'firebase-functions/params';
import { onSchedule } from 'firebase-functions/scheduler';
import { settings } from '../../domain/settings';
import { callerOf } from './core/callers';
import type { Endpoint } from './core/dispatch';
import { openServer } from './core/server';
import { endpoints } from './endpoints';
import { receiveCallback } from './payments/webhook';
import type { Ports } from './ports';
import { runScheduledSweep, SWEEP_TIMEOUT_SECONDS } from './sweep/runSweep';
import { noteCustomerMessage } from './tickets/customerMessage';
import { servePhoto } from './tickets/servePhoto';

interface Deployment {
  app: App;
  /** Where these functions answer; photo addresses start with it. */
  functionsUrl(): string;
  adapterSecrets: string[];
}

export const createFunctions = (ports: Ports, deployment: Deployment) => {
  const secret = defineSecret('KUNANG_SECRET');
  const open = () =>
    openServer({ ...deployment, ports, secret: () => secret.value() });
  const options = {
    region: settings.region,
    secrets: [secret, ...deployment.adapterSecrets],
    memory: '512MiB' as const,
    timeoutSeconds: 60,
    maxInstances: 10,
  };
  const callable = (endpoint: Endpoint, own: CallableOptions = {}) =>
    onCall({ ...options, ...own }, async (request, response) =>
      endpoint(await open(), callerOf(request, response), request.data),
    );

  return {
    requestCode: callable(endpoints.requestCode),
    verifyCode: callable(endpoints.verifyCode),
    // Decoding a photo is what needs the memory.
    api: callable(endpoints.api, { memory: '1GiB', concurrency: 40 }),
    // An import holds its whole file in memory.
    backOffice: callable(endpoints.backOffice, {
      memory: '1GiB',
      concurrency: 20,
      timeoutSeconds: 1800,
      maxInstances: 3,
    }),
    paymentWebhook: onRequest(options, async (request, response) => {
      response.sendStatus(
        request.method === 'POST'
          ? await receiveCallback(await open(), request)
          : 405,
      );
    }),
    photo: onRequest({ ...options, cors: true }, async (request, response) =>
      servePhoto(await open(), request, response),
    ),
    sweep: onSchedule(
      {
        ...options,
        schedule: '*/15 * * * *',
        timeZone: 'Asia/Jakarta',
        timeoutSeconds: SWEEP_TIMEOUT_SECONDS,
        maxInstances: 1,
      },
      async () => runScheduledSweep(await open()),
    ),
    ticketMessageCreated: onDocumentCreated(
      {
        ...options,
        document: 'tickets/{ticketId}/messages/{messageId}',
        retry: true,
      },
      async ({ data, params }) => {
        if (data?.get('sender') === 'customer') {
          await noteCustomerMessage(await open(), params.ticketId, data.id);
        }
      },
    ),
  };
};

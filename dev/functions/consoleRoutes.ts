import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod/v3';
import type { RefusalDetails } from '../../domain/reasons';
import { id } from '../../domain/records/fields';
import { found } from '../../functions/src/core/refusal';
import { read } from '../../functions/src/core/transaction';
import { photoIdIn } from '../../functions/src/tickets/photos';
import { readOverview } from './overview';
import type { Routes } from './routes';

export interface BackOfficeReply {
  refusal?: RefusalDetails & { message: string };
}

export const consoleRoutes: Routes = {
  'GET /console/overview': (stage, input) =>
    readOverview(
      stage,
      z.object({ customerId: id.optional() }).parse(input).customerId,
    ),

  'GET /console/photo': async (stage, input) => {
    const { url } = z.object({ url: z.string() }).parse(input);
    const { db } = await stage.server();
    const file = db.photoFiles.doc(found(photoIdIn(url), 'url'));
    return found(await read(file), 'url').jpeg;
  },

  'POST /console/back-office': async (
    stage,
    body,
  ): Promise<BackOfficeReply> => {
    // The real dispatcher checks both.
    const { action, input } = z
      .object({ action: z.any(), input: z.any() })
      .parse(body);
    try {
      await stage.backOffice(action, input);
      return {};
    } catch (error) {
      if (!(error instanceof HttpsError)) {
        throw error;
      }
      const { message, details } = error;
      return { refusal: { ...(details as RefusalDetails), message } };
    }
  },

  'POST /console/lost-webhook': async ({ fakes }, input) => {
    const { paymentId } = z.object({ paymentId: id }).parse(input);
    await fakes.payments.conclude(paymentId, 'paid');
  },
};

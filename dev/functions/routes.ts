import { z } from 'zod/v3';
import { phone } from '../../domain/actions/inputs';
import { id, instant } from '../../domain/records/fields';
import { found } from '../../functions/src/core/refusal';
import { read } from '../../functions/src/core/transaction';
import { runSweep } from '../../functions/src/sweep/runSweep';
import { fieldsOfReading } from '../../functions/src/wifi/routers';
import { FUNCTIONS_URL } from '../addresses';
import { loadSample } from '../sample/load';
import {
  addTestSubscriber,
  serialOf,
  type TestSubscriber,
} from '../sample/subscriber';
import type { Stage } from './stage';

/** `input` is a POST's body or a GET's query. A string reply is a web page. */
export type Routes = Record<
  `${'GET' | 'POST'} /${string}`,
  (stage: Stage, input: unknown) => Promise<object | string | void>
>;

const paymentOutcome = z.object({
  paymentId: id,
  outcome: z.enum(['paid', 'failed', 'expired', 'pending']),
  amountIDR: z.coerce.number().optional(),
});

const routerControls = z
  .object({
    online: z.boolean(),
    slow: z.boolean(),
    failing: z.boolean(),
    unreachable: z.boolean(),
    rssiDbm: z.number(),
    deviceCount: z.number().int().min(0).max(200),
  })
  .partial()
  .extend({ customerId: id });

export const routes: Routes = {
  'POST /sample': (stage, input) =>
    loadSample(
      stage,
      z.object({ only: z.string().optional() }).parse(input).only,
    ),

  'POST /subscribers': async (stage, input) => {
    const server = await stage.server();
    const customerId = await addTestSubscriber(server, input as TestSubscriber);
    const reading = await stage.fakes.routers.readRouter(serialOf(customerId));
    await server.db.routers
      .doc(customerId)
      .update(fieldsOfReading(reading, server.now()));
    return { customerId };
  },

  'POST /clock': async (stage, input) => {
    await stage.setTime(z.object({ now: instant.nullable() }).parse(input).now);
  },

  'POST /sweep': async stage =>
    runSweep(await stage.server(), {
      milliseconds: Infinity,
      recordsPerSecond: Infinity,
    }),

  'POST /payments': async ({ fakes }, input) => {
    const { paymentId, outcome, amountIDR } = paymentOutcome.parse(input);
    const { rawBody, headers } = await fakes.payments.conclude(
      paymentId,
      outcome,
      amountIDR,
    );
    const { status } = await fetch(`${FUNCTIONS_URL}/paymentWebhook`, {
      method: 'POST',
      headers,
      body: rawBody.toString(),
    });
    return { webhookStatus: status };
  },

  'POST /routers': async (stage, input) => {
    const { customerId, ...controls } = routerControls.parse(input);
    const { db } = await stage.server();
    const { serial } = found(
      await read(db.routers.doc(customerId)),
      'customerId',
    );
    await stage.fakes.routers.control(serial, controls);
  },

  'POST /staff-token': async stage => ({ token: await stage.staffToken() }),

  'GET /whatsapp': ({ fakes }, input) =>
    fakes.whatsApp.sentTo(z.object({ to: phone }).parse(input).to),

  'GET /pushes': ({ fakes }, input) =>
    fakes.push.sentTo(
      z.object({ token: z.string().min(1) }).parse(input).token,
    ),
};

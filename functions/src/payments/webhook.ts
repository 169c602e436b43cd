import * as logger from 'firebase-functions/logger';
import { askAdapter } from '../core/askAdapter';
import type { Server } from '../core/server';
import type { GatewayCallback } from '../ports';
import { settle } from './settle';

/** Gives the HTTP status. A 5xx makes the gateway send the callback again. */
export const receiveCallback = async (
  server: Server,
  {
    rawBody = Buffer.alloc(0),
    headers,
  }: Partial<GatewayCallback> & Pick<GatewayCallback, 'headers'>,
): Promise<number> => {
  const answer = await askAdapter(server, 'payments', gateway =>
    gateway.readCallback({ rawBody, headers }),
  );
  if (!answer.answered) {
    return 503;
  }
  if (!answer.value) {
    return 401;
  }
  try {
    await settle(server, answer.value);
    return 200;
  } catch (error) {
    logger.error('A signed payment callback could not be settled', error);
    return 500;
  }
};

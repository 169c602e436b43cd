import * as logger from 'firebase-functions/logger';
import pTimeout from 'p-timeout';
import { SECOND } from '../../../domain/calendar';
import type { Adapters } from '../ports';
import { refusal } from './refusal';
import type { Server } from './server';

const ADAPTER_TIMEOUT = 10 * SECOND;

export type Answer<T> =
  | { answered: true; value: T }
  | { answered: false; value?: undefined; missing: boolean };

const logMissing = (adapter: keyof Adapters): void =>
  logger.error(`The ${adapter} adapter is missing from adapters.ts`);

/** Refuses before anything is written for an adapter that is not there. */
export const requireAdapter = (server: Server, name: keyof Adapters): void => {
  if (!server.adapters[name]) {
    logMissing(name);
    throw refusal('unavailable');
  }
};

/** Calls an adapter within the time limit, and never throws. */
export const askAdapter = async <Name extends keyof Adapters, T>(
  server: Server,
  name: Name,
  ask: (adapter: NonNullable<Adapters[Name]>) => Promise<T>,
): Promise<Answer<T>> => {
  const adapter = server.adapters[name];
  if (!adapter) {
    logMissing(name);
    return { answered: false, missing: true };
  }
  try {
    const value = await pTimeout(ask(adapter), ADAPTER_TIMEOUT);
    return { answered: true, value };
  } catch (error) {
    // Only its name: a vendor's error often quotes the request, with its code,
    // token or WiFi password.
    logger.warn(`The ${name} adapter gave no answer`, {
      error: (error as Error | undefined)?.name,
    });
    return { answered: false, missing: false };
  }
};

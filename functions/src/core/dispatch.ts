import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod/v3';
import type { Action } from '../../../domain/actions/declare';
import { identifyStaff, identifySubscriber, type Caller } from './callers';
import { recordingChanges } from './changeLog';
import type { Call, CallBy, HandlerOf, Handlers } from './handlers';
import { parseInput } from './input';
import { invalid, refusal } from './refusal';
import type { Server } from './server';

export type Endpoint = (
  server: Server,
  caller: Caller,
  data: unknown,
) => Promise<unknown>;

/** Checks who calls before looking at what they sent. */
const admit = async (
  name: string,
  { access, input: schema }: Action,
  call: Call,
  data: unknown,
): Promise<[Call, unknown]> => {
  if (access === 'anyone') {
    return [call, parseInput(schema, data)];
  }
  if (access === 'staff') {
    const staff = await identifyStaff(call, call.claims);
    const input = parseInput(schema, data);
    const transact = recordingChanges(call, staff, name, input);
    return [{ ...call, transact }, input];
  }
  const subscriber = await identifySubscriber(call, call.claims);
  if (access === 'active' && subscriber.customer.status === 'suspended') {
    throw refusal('suspended');
  }
  return [{ ...call, ...subscriber }, parseInput(schema, data)];
};

export const endpoint =
  <A extends Action>(name: string, action: A, handle: HandlerOf<A>): Endpoint =>
  async (server, caller, data) => {
    try {
      const [call, input] = await admit(
        name,
        action,
        { ...server, ...caller },
        data,
      );
      const reply = await handle(call as CallBy[A['access']], input);
      // Parsing drops whatever the action does not declare.
      return action.output.parse(reply ?? {});
    } catch (error) {
      if (error instanceof HttpsError) {
        throw error;
      }
      logger.error(`${name} failed`, error);
      throw refusal('unavailable');
    }
  };

const envelope = z.object({ action: z.string(), input: z.unknown() });

export const dispatcher = <Table extends Record<string, Action>>(
  actions: Table,
  handlers: Handlers<Table>,
): Endpoint => {
  const byName = new Map(
    Object.entries(actions).map(([name, action]) => [
      name,
      endpoint(name, action, handlers[name] as unknown as HandlerOf<Action>),
    ]),
  );
  return async (server, caller, data) => {
    const { action, input } = parseInput(envelope, data);
    const run = byName.get(action);
    if (!run) {
      throw invalid('action', 'there is none by that name');
    }
    return run(server, caller, input);
  };
};

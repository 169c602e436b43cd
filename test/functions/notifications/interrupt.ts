import type { Server } from '../../../functions/src/core/server';
import type { Transaction } from '../../../functions/src/core/transaction';

/** The moments, in order, just before a sweep commits or sends something. */
export const MOMENTS = [
  'issuing',
  'reminding',
  'claiming',
  'sending',
  'recording',
] as const;

export type Moment = (typeof MOMENTS)[number];

const ROLLED_BACK = new Error('Interrupted before the commit');

/**
 * A server that, from `moment` on, waits for `interruption` before each commit
 * and each send. If that rejects, none of them happens, as after a crash.
 */
export const interrupted = (
  server: Server,
  moment: Moment,
  interruption: () => Promise<unknown>,
): Server => {
  const reached = (at: Moment) =>
    MOMENTS.indexOf(at) >= MOMENTS.indexOf(moment);
  let begun: Promise<unknown> | undefined;
  const interrupt = () => (begun ??= interruption());

  const written = new Set<string>();
  const momentOf = (path: string): Moment => {
    if (path.startsWith('notifications/')) {
      return written.has(path) ? 'recording' : 'claiming';
    }
    return path.startsWith('bills/') ? 'reminding' : 'issuing';
  };

  const transact = async <T>(work: (tx: Transaction) => Promise<T>) => {
    const paths: string[] = [];
    try {
      const committed = await server.transact(async tx => {
        const result = await work({
          ...tx,
          update: (ref, fields) => {
            paths.push(ref.path);
            tx.update(ref, fields);
          },
        });
        return paths.map(momentOf).some(reached)
          ? Promise.reject(ROLLED_BACK)
          : result;
      });
      paths.forEach(path => written.add(path));
      return committed;
    } catch (error) {
      if (error !== ROLLED_BACK) {
        throw error;
      }
      // Waiting inside the transaction would keep its locks.
      await interrupt();
      return server.transact(work);
    }
  };

  const gated = <Message, Result>(sender: {
    send(message: Message): Promise<Result>;
  }) => ({
    send: async (message: Message) => {
      if (reached('sending')) {
        await interrupt();
      }
      return sender.send(message);
    },
  });

  const { push, whatsApp } = server.adapters;
  return {
    ...server,
    transact,
    adapters: {
      ...server.adapters,
      push: gated(push!),
      whatsApp: gated(whatsApp!),
    },
  };
};

export const crashing = (server: Server, moment: Moment): Server =>
  interrupted(server, moment, () => Promise.reject(new Error('Crashed')));

import { randomInt, randomUUID } from 'node:crypto';
import { deleteApp, getApps, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { createStage } from '../../dev/functions/stage';
import {
  addTestSubscriber,
  type TestSubscriber,
} from '../../dev/sample/subscriber';
import { pointAdminAtEmulators } from '../../dev/tooling/environment';
import { collectionsOf } from '../../functions/src/core/collections';
import { openSignIn } from '../../functions/src/signIn/signIns';
import { runSweep, type SweepBudget } from '../../functions/src/sweep/runSweep';

export { list, read } from '../../functions/src/core/transaction';

pointAdminAtEmulators();

/** `wib('2027-06-15 09:00')` as an ISO time. */
export const wib = (time: string) =>
  new Date(`${time.replace(' ', 'T')}+07:00`).toISOString();

export const newPhone = () => `+628${randomInt(1e9, 1e10)}`;

/**
 * A provider of its own: an empty project on the emulators with its own clock
 * and fakes, so tests never meet. To make a port misbehave, spy on `fakes`.
 */
export const createWorld = async (startsAt = '2027-06-15 09:00') => {
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  const app = initializeApp({ projectId }, projectId);
  const stage = createStage(app);
  const at = (time: string) => stage.setTime(wib(time));
  await at(startsAt);

  /** A signed-in phone, without the detour through a code. */
  const signIn = async (uid: string) => {
    const server = await stage.server();
    const signInId = await server.transact(tx =>
      openSignIn(server, tx, uid, 'Test phone'),
    );
    const api = (action: string, input: object = {}) =>
      stage.call<any>('api', { action, input }, { uid, signInId });
    return { signInId, api };
  };

  return {
    ...stage,
    app,
    projectId,
    db: collectionsOf(getFirestore(app)),
    at,
    signIn,
    subscriber: async (details: Partial<TestSubscriber> = {}) => {
      const { phone = newPhone() } = details;
      const customerId = await addTestSubscriber(await stage.server(), {
        ...details,
        phone,
      });
      return { customerId, phone, ...(await signIn(customerId)) };
    },
    sweep: async (budget?: Partial<SweepBudget>) =>
      runSweep(await stage.server(), budget),
  };
};

export type World = Awaited<ReturnType<typeof createWorld>>;

export const closeWorlds = () =>
  Promise.all(
    getApps().map(async app => {
      await getFirestore(app).terminate();
      await deleteApp(app);
    }),
  );

/** The `details` of a refusal. Fails if the call succeeds. */
export const refusalOf = (call: Promise<unknown>) =>
  call.then(
    reply => Promise.reject(new Error(`Not refused: ${JSON.stringify(reply)}`)),
    error => error.details ?? Promise.reject(error),
  );

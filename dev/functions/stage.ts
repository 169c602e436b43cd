import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { apiActions } from '../../domain/actions/api';
import type { backOfficeActions } from '../../domain/actions/backOffice';
import type { OutputOf, SentTo } from '../../domain/actions/declare';
import type { Claims } from '../../functions/src/core/callers';
import { openServer } from '../../functions/src/core/server';
import { endpoints } from '../../functions/src/endpoints';
import { receiveCallback } from '../../functions/src/payments/webhook';
import type { GatewayEvent } from '../../functions/src/ports';
import { openSignIn } from '../../functions/src/signIn/signIns';
import { createFakes } from '../../test/fakes';
import { FUNCTIONS_URL } from '../addresses';

type Api = typeof apiActions;
type BackOffice = typeof backOfficeActions;

const STAFF = { uid: 'test-staff', staff: true };

/** The real server on fake ports, driven from inside one process. */
export const createStage = (app: App) => {
  const fakes = createFakes(getFirestore(app), `${FUNCTIONS_URL}/dev/pay`);
  const server = () =>
    openServer({
      app,
      ports: fakes,
      secret: () => 'stage secret',
      functionsUrl: () => FUNCTIONS_URL,
    });

  const call = async <Reply>(
    name: keyof typeof endpoints,
    data: unknown,
    claims: Claims | null = null,
    address: string | null = null,
  ) =>
    endpoints[name](
      await server(),
      { claims, address, reportProgress: () => {} },
      data,
    ) as Promise<Reply>;

  let staffAccount: Promise<unknown> | undefined;
  /** Importing a user is an upsert, so this is safe to repeat. */
  const ensureStaff = () =>
    getAuth(app).importUsers([
      { uid: STAFF.uid, customClaims: { staff: true } },
    ]);

  return {
    fakes,
    server,
    call,
    setTime: (time: number | string | null) =>
      fakes.clock.set(time === null ? null : new Date(time).toISOString()),

    staffToken: async () => {
      await ensureStaff();
      return getAuth(app).createCustomToken(STAFF.uid, { staff: true });
    },

    backOffice: async <Name extends keyof BackOffice>(
      action: Name,
      input: SentTo<BackOffice[Name]>,
    ) => {
      await (staffAccount ??= ensureStaff());
      return call<OutputOf<BackOffice[Name]>>(
        'backOffice',
        { action, input },
        STAFF,
      );
    },

    /** One action, under a sign-in that lasts only as long as the call. */
    asSubscriber: async <Name extends keyof Api>(
      uid: string,
      action: Name,
      input: SentTo<Api[Name]>,
    ) => {
      const opened = await server();
      const signInId = await opened.transact(tx =>
        openSignIn(opened, tx, uid, ''),
      );
      return call<OutputOf<Api[Name]>>(
        'api',
        { action, input },
        { uid, signInId },
      ).finally(() => opened.db.signIns.doc(signInId).delete());
    },

    /** Gives the webhook's HTTP status. */
    concludePayment: async (
      paymentId: string,
      outcome: GatewayEvent['outcome'],
      amountIDR?: number,
    ) =>
      receiveCallback(
        await server(),
        await fakes.payments.conclude(paymentId, outcome, amountIDR),
      ),
  };
};

export type Stage = ReturnType<typeof createStage>;

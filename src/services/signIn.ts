import pTimeout from 'p-timeout';
import { SECOND } from '../../domain/calendar';
import { limits } from '../../domain/limits';
import { settings } from '../../domain/settings';
import { codeStepChanged, signedIn } from '../store/session';
import type { ActionOutput } from './backend';
import { detailsOf } from './failure';
import { forgetInstallation } from './installationRequest';
import type { Runtime } from './runtime';
import type { PendingCode } from './saved/formats';

const { codeSeconds, resendSeconds } = settings.signIn;
const SIGN_IN_WITHIN = 20 * SECOND;

const codeStep = ({ store, now }: Runtime, phone: string) => ({
  after: (seconds: number) => now() + seconds * SECOND,
  note: (change: Partial<PendingCode>) =>
    store.dispatch(codeStepChanged({ ...change, phone })),
});

/** Resolves when a code is on its way, also if it is the one from a moment ago. */
export const requestCode = async (
  runtime: Runtime,
  phone: string,
): Promise<void> => {
  const { store, call, connection } = runtime;
  const { after, note } = codeStep(runtime, phone);
  const { preferences, device } = store.getState();
  // The deadlines are on the server's clock, so ours is set before they are.
  const clockSet = device.reachable || connection.check();
  try {
    const reply = await call('requestCode', {
      phone,
      language: preferences.language,
    }).finally(() => clockSet);
    note({
      expiresAt: after(reply.expiresInSeconds),
      resendAt: after(reply.resendInSeconds),
      lockedUntil: 0,
      sentEarlier: false,
    });
  } catch (error) {
    const { reason, retryAfterSeconds: wait = 0 } = detailsOf(error);
    if (reason !== 'resend-too-soon') {
      throw error;
    }
    note({
      expiresAt: after(wait - resendSeconds + codeSeconds),
      resendAt: after(wait),
      sentEarlier: true,
    });
  }
};

export type AcceptedCode = ActionOutput<'verifyCode'>;

export const verifyCode = async (
  runtime: Runtime,
  phone: string,
  code: string,
): Promise<AcceptedCode> => {
  const { after, note } = codeStep(runtime, phone);
  const deviceName = runtime.phone.deviceName().slice(0, limits.nameLength);
  try {
    return await runtime.call('verifyCode', { phone, code, deviceName });
  } catch (error) {
    const {
      reason,
      attemptsLeft = null,
      retryAfterSeconds = 0,
    } = detailsOf(error);
    if (reason === 'wrong-code') {
      note({ attemptsLeft });
    } else if (reason === 'code-expired') {
      note({ expiresAt: after(0) });
    } else if (reason === 'locked') {
      note({
        lockedUntil: after(retryAfterSeconds),
        expiresAt: after(0),
        attemptsLeft: null,
      });
    }
    throw error;
  }
};

export const completeSignIn = async (
  runtime: Runtime,
  phone: string,
  { token, activated }: AcceptedCode,
): Promise<void> => {
  const { store, loadBackend } = runtime;
  const account = await pTimeout(
    (await loadBackend()).signIn(token),
    SIGN_IN_WITHIN,
  );
  store.dispatch(signedIn({ account, activated }));
  // Their request has become their account, and its address must not outlast a sign-out.
  if (store.getState().installation.lastSeen?.phoneE164 === phone) {
    await forgetInstallation(runtime);
  }
};

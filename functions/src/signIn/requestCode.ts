import { randomInt } from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import { CODE_LENGTH } from '../../../domain/code';
import { settings } from '../../../domain/settings';
import { holderOfPhone } from '../accounts/numbers';
import { requireAdapter } from '../core/askAdapter';
import type { Handler } from '../core/handlers';
import { spend } from '../core/rateLimit';
import { refusal } from '../core/refusal';
import { sendWhatsApp } from '../notifications/whatsApp';
import { refusalToSend, withNewCode, withoutUnsentCode } from './codeState';
import {
  hashCode,
  saveCodeState,
  signInCalls,
  withCodeState,
} from './codeStore';

const { codeSeconds, resendSeconds } = settings.signIn;

const newCode = (): string =>
  String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

export const requestCode: Handler<'requestCode'> = async (
  call,
  { phone, language },
) => {
  requireAdapter(call, 'whatsApp');
  await spend(call, signInCalls, call.address);
  const code = newCode();
  const codeHash = hashCode(call, phone, code);

  await withCodeState(call, phone, async (tx, state) => {
    if (!(await holderOfPhone(call, tx, phone))) {
      throw refusal('not-registered');
    }
    const refused = refusalToSend(state, call.now());
    if (refused) {
      throw refusal(refused.reason, refused);
    }
    saveCodeState(call, tx, phone, withNewCode(state, codeHash, call.now()));
  });

  const outcome = await sendWhatsApp(call, phone, 'sign_in_code', language, {
    code,
    minutes: String(codeSeconds / 60),
  });
  // When the outcome is unknown the code may yet arrive, so it stays valid.
  if (outcome === 'refused') {
    logger.warn('The WhatsApp sender refused a sign-in code');
    await withCodeState(call, phone, async (tx, state) => {
      if (state.codeHash === codeHash) {
        saveCodeState(call, tx, phone, withoutUnsentCode(state));
      }
    });
    throw refusal('unavailable');
  }
  return { expiresInSeconds: codeSeconds, resendInSeconds: resendSeconds };
};

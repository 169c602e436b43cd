import { instant } from '../../../domain/calendar';
import type { Customer } from '../../../domain/records';
import { holderOfPhone } from '../accounts/numbers';
import type { Handler } from '../core/handlers';
import { spend } from '../core/rateLimit';
import { refusal } from '../core/refusal';
import type { Server } from '../core/server';
import type { Transaction } from '../core/transaction';
import { judgeGuess, refusalToJudge } from './codeState';
import {
  hashCode,
  saveCodeState,
  signInCalls,
  withCodeState,
} from './codeStore';
import { openSignIn } from './signIns';

/** True when this sign-in made the account active. It never lifts a suspension. */
const activate = (
  { db, now }: Server,
  tx: Transaction,
  customer: Customer,
): boolean => {
  const pending = customer.status === 'pending_activation';
  if (pending || !customer.activatedAt) {
    tx.update(db.customers.doc(customer.id), {
      status: pending ? 'active' : customer.status,
      activatedAt: instant(now()),
    });
  }
  return pending;
};

export const verifyCode: Handler<'verifyCode'> = async (
  call,
  { phone, code, deviceName },
) => {
  await spend(call, signInCalls, call.address);
  const guessHash = hashCode(call, phone, code);

  const verdict = await withCodeState(call, phone, async (tx, state) => {
    const unjudged = refusalToJudge(state, call.now());
    if (unjudged) {
      return { refused: unjudged };
    }
    const { next, refused } = judgeGuess(state, guessHash, call.now());
    saveCodeState(call, tx, phone, next);
    // Returned and not thrown, or the wrong guess would be rolled back.
    if (refused) {
      return { refused };
    }
    const holder = await holderOfPhone(call, tx, phone);
    const customer = holder && (await tx.get(call.db.customers.doc(holder)));
    if (!customer) {
      throw refusal('not-registered');
    }
    const signInId = await openSignIn(call, tx, customer.id, deviceName ?? '');
    return {
      activated: activate(call, tx, customer),
      // Signing changes nothing, and if it fails here the code is not spent.
      token: await call.auth.createCustomToken(customer.id, { signInId }),
    };
  });

  if (verdict.refused) {
    throw refusal(verdict.refused.reason, verdict.refused);
  }
  return verdict;
};

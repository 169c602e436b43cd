import type { Customer } from '../../../domain/records';
import {
  loadAccount,
  loadSubscription,
  requireNotTerminated,
} from '../accounts/account';
import { linkRouter } from '../accounts/linkRouter';
import { phoneRef, requireFree } from '../accounts/numbers';
import { restoreService, stopService } from '../accounts/suspension';
import type { Handler } from '../core/handlers';
import type { Server } from '../core/server';
import type { Transaction } from '../core/transaction';
import { transactFor } from '../payments/transactFor';
import { forgetCodes } from '../signIn/codeStore';
import { endEverySignIn } from '../signIn/signIns';

/** Carriers give old numbers to new people, so nothing of it may go on working. */
const releaseNumber = async (
  server: Server,
  tx: Transaction,
  { id, phoneE164 }: Customer,
  replacement: string | null,
): Promise<void> => {
  if (phoneE164) {
    tx.delete(phoneRef(server, phoneE164));
    forgetCodes(server, tx, phoneE164);
  }
  tx.update(server.db.customers.doc(id), { phoneE164: replacement });
  await endEverySignIn(server, tx, id);
};

export const setAccountStatus: Handler<'setAccountStatus'> = (
  call,
  { customerId, status, reason = null },
) =>
  transactFor(call, customerId, async tx => {
    const account = await loadAccount(call, tx, customerId);
    if (status === account.subscription.status && status !== 'suspended') {
      return;
    }
    requireNotTerminated(account);
    if (status === 'active') {
      restoreService(call, tx, account);
    } else if (status === 'suspended') {
      await stopService(call, tx, customerId, {
        status,
        suspensionReason: reason,
      });
    } else {
      await stopService(call, tx, customerId, {
        status,
        suspensionReason: null,
        nextBillDate: null,
      });
      await releaseNumber(call, tx, account.customer, null);
      await linkRouter(call, tx, customerId, null);
    }
  });

export const changePhone: Handler<'changePhone'> = (
  call,
  { customerId, phone },
) =>
  transactFor(call, customerId, async tx => {
    const account = await loadAccount(call, tx, customerId);
    requireNotTerminated(account);
    if (account.customer.phoneE164 !== phone) {
      await requireFree(tx, phoneRef(call, phone), 'phone');
      tx.create(phoneRef(call, phone), { customerId });
      await releaseNumber(call, tx, account.customer, phone);
    }
  });

export const endSignIns: Handler<'endSignIns'> = (call, { customerId }) =>
  transactFor(call, customerId, async tx => {
    await loadSubscription(call, tx, customerId);
    await endEverySignIn(call, tx, customerId);
  });

export const clearSignInLock: Handler<'clearSignInLock'> = (
  call,
  { customerId },
) =>
  transactFor(call, customerId, async tx => {
    const { phoneE164 } = (await loadAccount(call, tx, customerId)).customer;
    if (phoneE164) {
      forgetCodes(call, tx, phoneE164);
    }
  });

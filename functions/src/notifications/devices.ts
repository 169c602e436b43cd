import { instant } from '../../../domain/calendar';
import type { Handler } from '../core/handlers';
import { stableId } from '../core/ids';
import { requireSignIn } from '../signIn/signIns';

/** A replaced token can outlive its successor's arrival; past this it goes. */
const TOKENS_PER_SIGN_IN = 3;

export const registerDevice: Handler<'registerDevice'> = (
  { db, now, transact, customer, signInId },
  { token, platform },
) =>
  transact(async tx => {
    await requireSignIn({ db, signInId }, tx);
    // The id comes from the token alone, so the last to register it owns it.
    const id = stableId(token);
    (await tx.list(db.deviceTokens.where('signInId', '==', signInId)))
      .filter(device => device.id !== id)
      .sort((a, b) => b.registeredAt.localeCompare(a.registeredAt))
      .slice(TOKENS_PER_SIGN_IN - 1)
      .forEach(device => tx.delete(db.deviceTokens.doc(device.id)));
    tx.set(db.deviceTokens.doc(id), {
      id,
      token,
      platform,
      customerId: customer.id,
      signInId,
      registeredAt: instant(now()),
    });
  });

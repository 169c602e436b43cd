import { DAY, HOUR, instant } from '../../../domain/calendar';
import { preferredDateRange } from '../../../domain/installation';
import { limits } from '../../../domain/limits';
import { phoneRef } from '../accounts/numbers';
import type { Handler } from '../core/handlers';
import { keyedHash, readableCode, stableId } from '../core/ids';
import { spend, type Rate } from '../core/rateLimit';
import { found, invalid, refusal } from '../core/refusal';
import type { Server } from '../core/server';
import { list, read } from '../core/transaction';

const byAddress: Rate = {
  name: 'installationsByAddress',
  max: limits.installationsPerAddressPerHour,
  per: HOUR,
};

const byNumber: Rate = {
  name: 'installationsByNumber',
  max: limits.installationsPerNumberPerDay,
  per: DAY,
};

const findBySecret = async ({ db }: Server, secret: string) => {
  const [request] = await list(
    db.installationRequests
      .where('secretHash', '==', stableId(secret))
      .limit(1),
  );
  return request;
};

export const requestInstallation: Handler<'requestInstallation'> = async (
  call,
  input,
) => {
  const { db } = call;
  const { requestId, phone, ...form } = input;
  // Derived from the whole request, so only its own retry gets this secret again.
  const secret = keyedHash(
    call.secret(),
    'installation',
    requestId,
    phone,
    JSON.stringify(form),
  );
  const earlier = await findBySecret(call, secret);
  if (earlier) {
    return { reference: earlier.id, secret };
  }

  const { min, max } = preferredDateRange(call.today());
  if (form.preferredDate < min || form.preferredDate > max) {
    throw invalid('preferredDate', `choose a day from ${min} to ${max}`);
  }
  const plan = found(await read(db.packages.doc(form.packageId)), 'packageId');
  // Counted first, as the next refusal tells whether a number is registered.
  await spend(call, byAddress, call.address);
  if (await read(phoneRef(call, phone))) {
    throw refusal('already-subscriber', { field: 'phone' });
  }
  await spend(call, byNumber, phone);

  const secretHash = stableId(secret);
  const reference = await call.transact(async tx => {
    for (let draw = 0; ; draw += 1) {
      const id = `PS-${readableCode(5, secret, String(draw))}`;
      const holder = await tx.get(db.installationRequests.doc(id));
      if (!holder) {
        const now = instant(call.now());
        tx.create(db.installationRequests.doc(id), {
          ...form,
          id,
          phoneE164: phone,
          package: plan,
          status: 'submitted',
          timeline: [{ status: 'submitted', at: now }],
          visitDate: null,
          rejectionReason: null,
          createdAt: now,
          secretHash,
          customerId: null,
        });
      }
      if (!holder || holder.secretHash === secretHash) {
        return id;
      }
    }
  });
  return { reference, secret };
};

export const getInstallation: Handler<'getInstallation'> = async (
  call,
  { secret },
) => found(await findBySecret(call, secret), 'secret');

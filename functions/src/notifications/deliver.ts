import * as logger from 'firebase-functions/logger';
import { HOUR, instant, MINUTE } from '../../../domain/calendar';
import { linkTo } from '../../../domain/links';
import { destinationOf } from '../../../domain/notices/kinds';
import { noticeText, wordingOf } from '../../../domain/notices/texts';
import { askAdapter } from '../core/askAdapter';
import { stableId } from '../core/ids';
import { found } from '../core/refusal';
import type { Server } from '../core/server';
import type { Transaction } from '../core/transaction';
import { visitDue, type SweepStep } from '../sweep/steps';
import { claimNotice, type Claim } from './claim';
import { missedAnyone, reachedAnyone, type Delivery } from './delivery';
import { isWhatsAppTemplate, sendWhatsApp } from './whatsApp';

const ATTEMPTS_BEFORE_ALARM = 5;

const retryWait = (attempt: number): number =>
  Math.min(5 * MINUTE * 2 ** (attempt - 1), 4 * HOUR);

type Results = Pick<Delivery, 'phones' | 'whatsapp'>;

const sendPushes = async (
  server: Server,
  { notice, language, devices }: Claim,
): Promise<Results['phones']> => {
  const push = {
    ...noticeText(notice, language, server.today()),
    // Hashed, since Apple refuses a collapse id of more than 64 bytes.
    key: stableId(notice.id),
    link: linkTo(destinationOf(notice)),
  };
  return Object.fromEntries(
    await Promise.all(
      devices.map(async ({ id, token, platform }) => {
        const answer = await askAdapter(server, 'push', sender =>
          sender.send({ ...push, token, platform }),
        );
        return [id, answer.value ?? 'failed'];
      }),
    ),
  );
};

const sendMessage = async (
  server: Server,
  { notice, language, whatsAppTo }: Claim,
): Promise<Results['whatsapp']> => {
  const { name, parameters } = wordingOf(notice, language, server.today());
  return whatsAppTo && isWhatsAppTemplate(name)
    ? sendWhatsApp(server, whatsAppTo, name, language, parameters)
    : null;
};

const record = async (
  { db, now }: Server,
  tx: Transaction,
  { notice, attempt }: Claim,
  { phones, whatsapp }: Results,
): Promise<Delivery['state']> => {
  const ref = db.notifications.doc(notice.id);
  const stored = found(await tx.get(ref), 'notice').delivery;
  const delivery = {
    ...stored,
    phones: { ...stored.phones },
    whatsapp: whatsapp ?? stored.whatsapp,
  };
  for (const [deviceId, result] of Object.entries(phones)) {
    if (stored.phones[deviceId] !== 'sent') {
      delivery.phones[deviceId] = result;
    }
    if (result === 'dead') {
      tx.delete(db.deviceTokens.doc(deviceId));
    }
  }
  const settle = (state: Delivery['state'], why: Delivery['why']) => {
    tx.update(ref, {
      delivery: { ...delivery, state, why },
      deliverAt:
        state === 'retrying' ? instant(now() + retryWait(attempt)) : null,
    });
    return state;
  };
  if (stored.state === 'sending' && stored.attempts !== attempt) {
    // Our lease ran out, and the claim that holds it now decides what is next.
    tx.update(ref, { delivery });
    return stored.state;
  }
  if (missedAnyone(delivery)) {
    return settle('retrying', 'send_failed');
  }
  return reachedAnyone(delivery)
    ? settle('sent', null)
    : settle('dropped', 'no_phone');
};

const deliver = async (
  server: Server,
  id: string,
): Promise<Delivery['state']> => {
  const claim = await server.transact(tx => claimNotice(server, tx, id));
  if (typeof claim === 'string') {
    return claim;
  }
  const [phones, whatsapp] = await Promise.all([
    sendPushes(server, claim),
    sendMessage(server, claim),
  ]);
  if (whatsapp === 'unknown') {
    logger.error(
      `Notice ${id} may not have reached WhatsApp, and is not sent there again`,
    );
  }
  const state = await server.transact(tx =>
    record(server, tx, claim, { phones, whatsapp }),
  );
  if (state === 'retrying' && claim.attempt === ATTEMPTS_BEFORE_ALARM) {
    logger.error(
      `Notice ${id} has failed ${claim.attempt} times; check the senders`,
    );
  }
  return state;
};

/** The notice is already stored, so a failure here is left to the next sweep. */
export const deliverAtOnce = (server: Server, id: string): Promise<unknown> =>
  deliver(server, id).catch((error: unknown) =>
    logger.warn(`Notice ${id} is left for the sweep`, error),
  );

export const deliverNotices: SweepStep = sweep =>
  visitDue(
    sweep,
    {
      among: sweep.db.notifications,
      field: 'deliverAt',
      upTo: instant(sweep.now()),
    },
    async id => `notices_${await deliver(sweep, id)}`,
  );

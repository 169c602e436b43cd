import { randomUUID } from 'node:crypto';
import type { TestSubscriber } from '../../../dev/sample/subscriber';
import { dayOf } from '../../../domain/calendar';
import type { BillStage, NotificationPrefs } from '../../../domain/records';
import type { Server } from '../../../functions/src/core/server';
import { createWorld, list, read, type World } from '../../support/world';

/** An English-speaking subscriber with one phone, whose push token is `token`. */
export const addHousehold = async (
  world: World,
  token: string,
  details: Partial<TestSubscriber> = {},
) => {
  const { db, fakes } = world;
  const subscriber = await world.subscriber({
    renewalDay: 15,
    language: 'en',
    ...details,
  });
  const { customerId, api } = subscriber;
  await api('registerDevice', { token, platform: 'android' });
  const billId = `${customerId}_2027-06`;

  const startPayment = async (period = '2027-06'): Promise<string> => {
    const started = await api('startPayment', {
      billId: `${customerId}_${period}`,
      methodId: 'va_bca',
      requestId: randomUUID(),
    });
    return started.paymentId;
  };

  return {
    ...subscriber,
    world,
    billId,
    startPayment,
    pay: async (period?: string) =>
      world.concludePayment(await startPayment(period), 'paid'),
    sweepAt: async (...times: string[]) => {
      for (const time of times) {
        await world.at(time);
        await world.sweep();
      }
    },
    addPhone: async (other: string) => {
      const phone = await world.signIn(customerId);
      await phone.api('registerDevice', { token: other, platform: 'ios' });
      return phone;
    },
    toggle: (name: keyof NotificationPrefs, on: boolean) =>
      db.customers
        .doc(customerId)
        .update({ [`notificationPrefs.${name}`]: on }),
    bill: () => read(db.bills.doc(billId)),
    bills: () => list(db.bills.where('customerId', '==', customerId)),
    notice: (stage: BillStage) =>
      read(db.notifications.doc(`${billId}_${stage}`)),
    inbox: async () => {
      const own = db.notifications.where('customerId', '==', customerId);
      return (await list(own.orderBy('createdAt'))).map(({ kind }) => kind);
    },
    pushed: async (to = token) =>
      (await fakes.push.sentTo(to)).map(({ title }) => title),
  };
};

/** In a world of its own, on the eve of a bill issued 15 June and due 25 June. */
export const createHousehold = async (details?: Partial<TestSubscriber>) =>
  addHousehold(await createWorld('2027-06-14 09:00'), 'phone', details);

/** The same server, with a clock that stands still. */
export const stoppedAt = (server: Server, time: number): Server => ({
  ...server,
  now: () => time,
  today: () => dayOf(time),
});

export const ISSUED = 'Your June bill is ready';
export const DUE_SOON = 'Your June bill is due on 25 June';
export const DUE_TODAY = 'Your June bill is due today';
export const WAS_DUE = 'Your June bill was due on 25 June';

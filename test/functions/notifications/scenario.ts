import fc from 'fast-check';
import { DAY, HOUR, MINUTE } from '../../../domain/calendar';
import { runSweep } from '../../../functions/src/sweep/runSweep';
import { createWorld, list, wib } from '../../support/world';
import { addHousehold, stoppedAt } from './household';
import { crashing, interrupted, MOMENTS } from './interrupt';

export const SEED = 20280229;
export const PHONES = ['phone', 'tablet'];
const START = '2028-02-28 00:00';

const mostly = <T>(usual: T, ...others: T[]) =>
  fc.oneof(
    { arbitrary: fc.constant(usual), weight: 3 },
    { arbitrary: fc.constantFrom(...others), weight: 1 },
  );

const step = fc.record({
  // Around the days and hours that matter. Every sweep in between is skipped.
  day: fc.oneof(
    fc.constantFrom(0, 7, 10),
    fc.constantFrom(0, 1, 6, 8, 9, 11, 12, 30, 65),
  ),
  hour: fc.constantFrom(0, 7.75, 8, 8.25, 12.5, 17, 19.75, 20),
  before: fc.constantFrom('nothing', 'startPayment', 'endPayment'),
  payment: fc.constantFrom('failed', 'failed', 'paid', 'paidWithLostWebhook'),
  toggledOff: mostly(null, 'billIssued', 'billDue', 'whatsapp'),
  failingPhone: mostly(null, ...PHONES),
  whatsApp: mostly('accepted', 'refused', 'refused', 'unknown'),
  sweep: fc.constantFrom(
    'once',
    'repeated',
    'overlapping',
    'crashed',
    'crashed',
  ),
  moment: fc.constantFrom(...MOMENTS, 'sending', 'recording'),
});

const timeOf = ({ day, hour }) =>
  Date.parse(wib(START)) + day * DAY + hour * HOUR;

export const scenarios = fc
  .noBias(
    fc.uniqueArray(step, { selector: timeOf, minLength: 16, maxLength: 20 }),
  )
  .map(steps => [...steps].sort((a, b) => timeOf(a) - timeOf(b)));

/**
 * Plays the steps for one household with two phones and WhatsApp. It gives what
 * an onlooker would note after each.
 */
export const play = async steps => {
  const world = await createWorld(START);
  const { db, fakes } = world;
  // A month behind, so that two bills run together and paying one leaves the other.
  const household = await addHousehold(world, 'phone', {
    renewalDay: 28,
    startDate: '2028-01-28',
  });
  await household.addPhone('tablet');
  const payments = [];
  const diary = [];
  let time: number;

  const act = async ({ before, payment: outcome }) => {
    // Off the quarter hour, so that no expiry ties with a sweep or a later start.
    const actsAt = time - (14 - payments.length / 2) * MINUTE;
    await world.setTime(actsAt);
    const open = payments.filter(each => !each.outcome && each.expires > time);
    if (before === 'endPayment' && open[0]) {
      open[0].outcome = outcome === 'failed' ? 'failed' : 'paid';
      await (outcome === 'paidWithLostWebhook'
        ? fakes.payments.conclude(open[0].id, 'paid')
        : world.concludePayment(open[0].id, outcome));
    }
    const taken = [
      ...open,
      ...payments.filter(each => each.outcome === 'paid'),
    ];
    const owed = diary
      .at(-1)
      ?.bills.findLast(
        ({ period }) => !taken.some(each => each.period === period),
      );
    if (before === 'startPayment' && owed) {
      const id = await household.startPayment(owed.period);
      payments.push({
        id,
        period: owed.period,
        expires: actsAt + DAY,
      });
    }
  };

  const sweep = async ({ sweep: how, moment, failingPhone, whatsApp }) => {
    const sent = [];
    await world.setTime(time);
    const server = {
      ...stoppedAt(await world.server(), time),
      adapters: {
        payments: fakes.payments,
        push: {
          send: async ({ token, title, body, key }) => {
            if (token === failingPhone) {
              throw new Error('Unreachable');
            }
            sent.push({ to: token, text: `${title}. ${body}`, key });
            return 'sent' as const;
          },
        },
        whatsApp: {
          send: async ({ text }) => {
            if (whatsApp !== 'refused') {
              sent.push({ to: 'whatsapp', text });
            }
            return whatsApp === 'unknown'
              ? Promise.reject(new Error('Timed out'))
              : whatsApp;
          },
        },
      },
    };
    const once = () => runSweep(server);
    await {
      once,
      repeated: () => once().then(once),
      overlapping: () => runSweep(interrupted(server, moment, once)),
      crashed: () => runSweep(crashing(server, moment)),
    }[how]();
    return sent.sort((a, b) => (a.to + a.text).localeCompare(b.to + b.text));
  };

  const periodsOf = matches =>
    payments.filter(matches).map(({ period }) => period);

  for (const each of steps) {
    time = timeOf(each);
    await db.customers.doc(household.customerId).update({
      'notificationPrefs.billIssued': each.toggledOff !== 'billIssued',
      'notificationPrefs.billDue': each.toggledOff !== 'billDue',
      'notificationPrefs.whatsapp': each.toggledOff !== 'whatsapp',
    });
    await act(each);
    const sent = await sweep(each);
    const [bills, notices] = await Promise.all([
      household.bills(),
      list(db.notifications),
    ]);
    const now = time;
    diary.push({
      ...each,
      time,
      sent,
      paid: periodsOf(({ outcome }) => outcome === 'paid'),
      pending: periodsOf(({ outcome, expires }) => !outcome && expires > now),
      bills: bills.map(({ period, issueDate, dueDate, status }) => ({
        period,
        issueDate,
        dueDate,
        status,
      })),
      inbox: notices.map(({ period, kind }) => `${period} ${kind}`),
    });
  }
  return diary;
};

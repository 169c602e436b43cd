import {
  addDays,
  addMonths,
  dayInMonth,
  dayNumber,
  daysBetween,
  HOUR,
  MINUTE,
  monthOf,
  startOfDay,
  type Day,
} from '../../domain/calendar';
import { periodAround, renewalDayFor } from '../../domain/periods';
import { loadSubscription } from '../../functions/src/accounts/account';
import { issueDueBills } from '../../functions/src/billing/issue';
import { runSweep } from '../../functions/src/sweep/runSweep';
import type { Stage } from '../functions/stage';
import { samplePeople } from './people';
import { addTestSubscriber, serialOf, type TestSubscriber } from './subscriber';

interface History extends TestSubscriber {
  months: number;
  renewedDaysAgo: number;
  owesLatest: boolean;
  gigabytesPerDay: number;
}

/** Lives through the months on the real billing and payment code. */
const liveThroughBills = async (
  stage: Stage,
  customerId: string,
  issueDays: Day[],
  owesLatest: boolean,
): Promise<void> => {
  const offset = (await stage.fakes.clock.now()) - Date.now();
  for (const issueDay of issueDays) {
    const billId = `${customerId}_${monthOf(issueDay)}`;
    await stage.setTime(startOfDay(issueDay) + 8 * HOUR);
    const server = await stage.server();
    await server.transact(async tx =>
      issueDueBills(
        server,
        tx,
        await loadSubscription(server, tx, customerId),
        [],
      ),
    );
    await server.db.notifications
      .doc(`${billId}_bill_issued`)
      .update({ readAt: new Date(server.now()) });
    if (!owesLatest || issueDay !== issueDays.at(-1)) {
      await stage.setTime(
        startOfDay(addDays(issueDay, 2)) + 19 * HOUR + 4 * MINUTE,
      );
      const { paymentId } = await stage.asSubscriber(
        customerId,
        'startPayment',
        {
          billId,
          methodId: 'va_bca',
          requestId: billId,
        },
      );
      await stage.concludePayment(paymentId, 'paid');
    }
  }
  await stage.setTime(Date.now() + offset);
};

const recordUsage = (
  stage: Stage,
  customerId: string,
  today: Day,
  perDay: number,
) => {
  const first = dayInMonth(addMonths(monthOf(today), -3), 1);
  const days = Array.from(
    { length: daysBetween(first, today) + 1 },
    (_, index) => {
      const date = addDays(first, index);
      const total =
        perDay *
        (date === today ? 0.3 : 0.6 + ((dayNumber(date) * 7) % 10) / 11);
      return {
        customerId,
        date,
        downloadGB: Number((total * 0.87).toFixed(2)),
        uploadGB: Number((total * 0.13).toFixed(2)),
      };
    },
  );
  return stage.backOffice('recordUsage', { days });
};

const addWithHistory = async (
  stage: Stage,
  history: History,
): Promise<string> => {
  const server = await stage.server();
  const today = server.today();
  const renewalDay = renewalDayFor(addDays(today, -history.renewedDaysAgo));
  const latest = monthOf(periodAround(today, renewalDay).start);
  const issueDays = Array.from({ length: history.months }, (_, index) =>
    dayInMonth(addMonths(latest, index + 1 - history.months), renewalDay),
  );
  const customerId = await addTestSubscriber(server, {
    ...history,
    startDate: issueDays[0],
  });
  await liveThroughBills(stage, customerId, issueDays, history.owesLatest);
  await recordUsage(stage, customerId, today, history.gigabytesPerDay);
  return customerId;
};

const openTicket = async (stage: Stage, customerId: string): Promise<void> => {
  const { ticketId } = await stage.asSubscriber(customerId, 'createTicket', {
    category: 'slow',
    description:
      'Internet lambat setiap malam\nSekitar pukul 20.00 video sering tersendat.',
    requestId: 'sample',
  });
  await stage.backOffice('setTicketStatus', {
    ticketId,
    status: 'in_progress',
  });
  await stage.backOffice('replyToTicket', {
    ticketId,
    text: 'Terima kasih atas laporannya. Kami sedang memeriksa jaringan di area Anda.',
    requestId: 'sample',
  });
};

type Person = keyof typeof samplePeople;

const LIVES: Record<
  Person,
  (stage: Stage, person: TestSubscriber) => Promise<unknown>
> = {
  regular: async (stage, person) => {
    const history = {
      months: 13,
      renewedDaysAgo: 5,
      owesLatest: true,
      gigabytesPerDay: 7,
    };
    await openTicket(
      stage,
      await addWithHistory(stage, { ...person, ...history }),
    );
  },
  newcomer: async (stage, person) =>
    addTestSubscriber(await stage.server(), {
      ...person,
      status: 'pending_activation',
      packageId: 'terang',
    }),
  suspended: (stage, person) =>
    addWithHistory(stage, {
      ...person,
      status: 'suspended',
      months: 1,
      renewedDaysAgo: 18,
      owesLatest: true,
      gigabytesPerDay: 3,
    }),
  unlimited: async (stage, person) => {
    const history = {
      months: 3,
      renewedDaysAgo: 12,
      owesLatest: false,
      gigabytesPerDay: 31,
    };
    const customerId = await addWithHistory(stage, {
      ...person,
      ...history,
      packageId: 'benderang',
    });
    await stage.fakes.routers.control(serialOf(customerId), {
      deviceCount: 14,
      rssiDbm: -66,
    });
  },
};

/** Dates are relative to today, so the sample never ages. */
export const loadSample = async (
  stage: Stage,
  only?: string,
): Promise<void> => {
  for (const [who, person] of Object.entries(samplePeople)) {
    if (!only || only === who) {
      await LIVES[who as Person](stage, person);
    }
  }
  await runSweep(await stage.server());
};

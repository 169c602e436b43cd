import fc from 'fast-check';
import { PHONES, play, scenarios, SEED } from './scenario';

// The rules are restated here with none of the product's calendar code.
const HOUR = 3_600_000;
const LONGEST_RETRY_WAIT = 4 * HOUR;
const MONTHS = ['January', 'February', 'March', 'April'];
const PERIODS = MONTHS.map((_, index) => `2028-0${index + 1}`);

const inJakarta = time => {
  const [day, clock] = new Date(time)
    .toLocaleString('sv', { timeZone: 'Asia/Jakarta' })
    .split(' ');
  return { day, inSendingHours: clock >= '08' && clock < '20' };
};

const daysFrom = (from, to) => (Date.parse(to) - Date.parse(from)) / 24 / HOUR;
const daysLeft = (bill, time) => daysFrom(inJakarta(time).day, bill.dueDate);

const stageOf = (bill, time) => {
  const left = daysLeft(bill, time);
  if (left > 3) {
    return { name: 'bill_issued', toggle: 'billIssued', says: 'is ready' };
  }
  if (left > 0) {
    return {
      name: 'bill_due_soon',
      toggle: 'billDue',
      says: /(bill|for \w+) is due on/,
    };
  }
  return {
    name: 'bill_due',
    toggle: 'billDue',
    says: left < 0 ? 'was due on' : 'is due today',
  };
};

const sendsOf = entry =>
  entry.sent.map(send => {
    const [month] = send.text.match(MONTHS.join('|'));
    const bill = entry.bills.find(
      ({ period }) => period === PERIODS[MONTHS.indexOf(month)],
    );
    const stage = stageOf(bill, entry.time);
    return {
      ...send,
      entry,
      bill,
      stage,
      what: `${bill.period} ${stage.name} ${send.to}`,
    };
  });

const crashedAt = (entry, ...moments) =>
  entry.sweep === 'crashed' && moments.includes(entry.moment);

const expectOnlyTrueAndWanted = sends => {
  for (const { entry, bill, stage, to, text } of sends) {
    expect([...entry.paid, ...entry.pending]).not.toContain(bill.period);
    expect([stage.toggle, to]).not.toContain(entry.toggledOff);
    expect(inJakarta(entry.time).inSendingHours).toBe(true);
    expect(text).toMatch(stage.says);
  }
};

const expectNothingDoubled = (sends, { inbox }) => {
  expect(inbox).toEqual([...new Set(inbox)]);
  // A push that a crash left unrecorded may repeat, and replaces itself.
  const final = sends
    .filter(
      ({ to, entry }) => to === 'whatsapp' || !crashedAt(entry, 'recording'),
    )
    .map(({ what }) => what);
  expect(final).toEqual([...new Set(final)]);
  for (const { what, key } of sends) {
    expect(key).toBe(sends.find(first => first.what === what).key);
  }
};

const expectEveryBill = ({ time, bills, paid }) => {
  expect(bills.map(({ period }) => period)).toEqual(
    PERIODS.filter(period => `${period}-28` <= inJakarta(time).day),
  );
  for (const bill of bills) {
    expect(daysFrom(bill.issueDate, bill.dueDate)).toBe(10);
    const open = daysLeft(bill, time) < 0 ? 'overdue' : 'unpaid';
    expect(['pending', paid.includes(bill.period) ? 'paid' : open]).toContain(
      bill.status,
    );
  }
};

/** Who must have been told of this stage, given every sweep since it began. */
const owedTo = (stage, sweeps) => {
  const { time } = sweeps.at(-1);
  const wasOff = name => sweeps.some(({ toggledOff }) => toggledOff === name);
  if (wasOff(stage.toggle) || !inJakarta(time).inSendingHours) {
    return [];
  }
  const leftLease = entry => crashedAt(entry, 'sending', 'recording');
  const mayBeWaiting = sweeps
    .slice(0, -1)
    .some(
      entry =>
        time - entry.time < LONGEST_RETRY_WAIT &&
        (entry.failingPhone || entry.whatsApp === 'refused'),
    );
  const { failingPhone, whatsApp } = sweeps.at(-1);
  const owedWhatsApp =
    !wasOff('whatsapp') && whatsApp !== 'refused' && !sweeps.some(leftLease);
  return mayBeWaiting
    ? []
    : [
        ...PHONES.filter(phone => phone !== failingPhone),
        ...(owedWhatsApp ? ['whatsapp'] : []),
      ];
};

const expectNothingLost = diary => {
  const { time, bills, paid, pending, inbox } = diary.at(-1);
  const told = diary.flatMap(sendsOf).map(({ what }) => what);
  return bills
    .filter(({ period }) => ![...paid, ...pending].includes(period))
    .flatMap(bill => {
      const stage = stageOf(bill, time);
      const notice = `${bill.period} ${stage.name}`;
      expect(inbox).toContain(notice);
      const sweeps = diary.filter(entry => entry.inbox.includes(notice));
      const owed = owedTo(stage, sweeps).map(to => `${notice} ${to}`);
      expect(told).toEqual(expect.arrayContaining(owed));
      return owed;
    });
};

test('in any mix of sweeps, crashes, payments, toggles and failures, nothing is doubled, lost or sent after paying', async () => {
  const seen = new Set<string>();
  await fc.assert(
    fc.asyncProperty(scenarios, async steps => {
      const diary = await play(steps);
      const sends = diary.flatMap(sendsOf);
      expectOnlyTrueAndWanted(sends);
      expectNothingDoubled(sends, diary.at(-1));
      diary.forEach((entry, index) => {
        if (entry.sweep !== 'crashed') {
          expectEveryBill(entry);
          expectNothingLost(diary.slice(0, index + 1))
            .flatMap(owed => owed.split(' '))
            .forEach(word => seen.add(word));
        }
        entry.bills.forEach(({ status }) => seen.add(status));
      });
      sends.forEach(({ entry }) => seen.add(entry.sweep));
    }),
    {
      seed: SEED,
      numRuns: Number(process.env.SWEEP_SCENARIOS ?? 6),
      endOnFailure: true,
    },
  );
  // The seed must really reach the cases that the rules are about.
  const cases = [
    ...['bill_issued', 'bill_due_soon', 'bill_due', 'tablet', 'whatsapp'],
    ...['pending', 'paid', 'overdue', 'repeated', 'overlapping', 'crashed'],
  ];
  expect(cases.filter(each => !seen.has(each))).toEqual([]);
}, 600_000);

import { runSweep } from '../../../functions/src/sweep/runSweep';
import { createWorld, wib } from '../../support/world';
import { addHousehold, stoppedAt } from './household';

// Every date is written out, so that none comes from the code under test.
// The last three columns are for renewal day 28, whose dates cross a month's end.
const MONTHS = [
  // period, name, last day, next period, reminded, due, due in words
  ['2027-03', 'March', 31, '2027-04', '04', '07', '7 April 2027'],
  ['2027-04', 'April', 30, '2027-05', '05', '08', '8 May 2027'],
  ['2027-05', 'May', 31, '2027-06', '04', '07', '7 June 2027'],
  ['2027-06', 'June', 30, '2027-07', '05', '08', '8 July 2027'],
  ['2027-07', 'July', 31, '2027-08', '04', '07', '7 August 2027'],
  ['2027-08', 'August', 31, '2027-09', '04', '07', '7 September 2027'],
  ['2027-09', 'September', 30, '2027-10', '05', '08', '8 October 2027'],
  ['2027-10', 'October', 31, '2027-11', '04', '07', '7 November 2027'],
  ['2027-11', 'November', 30, '2027-12', '05', '08', '8 December 2027'],
  ['2027-12', 'December', 31, '2028-01', '04', '07', '7 January 2028'],
  ['2028-01', 'January', 31, '2028-02', '04', '07', '7 February 2028'],
  ['2028-02', 'February', 29, '2028-03', '06', '09', '9 March 2028'],
  ['2028-03', 'March', 31, '2028-04', '04', '07', '7 April 2028'],
  ['2028-04', 'April', 30, '2028-05', '05', '08', '8 May 2028'],
] as const;

const DAYS = MONTHS.flatMap(([period, , length]) =>
  Array.from({ length }, (_, i) => `${period}-${`${i + 1}`.padStart(2, '0')}`),
);

const NEVER_PAYS = MONTHS.map(([period, name, lastDay]) => ({
  period,
  name,
  issued: `${period}-01`,
  reminded: `${period}-08`,
  due: `${period}-11`,
  inWords: `11 ${name} ${period.slice(0, 4)}`,
  ends: `${period}-${lastDay}`,
  paid: 'never',
}));

const PAYS_EARLY = MONTHS.map(([period, name, , next], index) => ({
  period,
  name,
  issued: `${period}-15`,
  reminded: `${period}-22`,
  due: `${period}-25`,
  inWords: `25 ${name} ${period.slice(0, 4)}`,
  ends: `${next}-14`,
  paid: `${period}-${index % 2 ? 21 : 24}`,
}));

const PAYS_LATE = MONTHS.map(
  ([period, name, , next, reminded, due, inWords]) => ({
    period,
    name,
    issued: `${period}-28`,
    reminded: `${next}-${reminded}`,
    due: `${next}-${due}`,
    inWords,
    ends: `${next}-27`,
    paid: `${next}-12`,
  }),
);

const expectedPushes = (
  customerId,
  { period, name, issued, reminded, due, inWords, paid },
) =>
  [
    [issued, `Your ${name} bill is ready`],
    [reminded, `Your ${name} bill is due on ${inWords.slice(0, -5)}`],
    [due, `Your ${name} bill is due today`],
  ]
    .filter(([day]) => DAYS.includes(day) && (paid === 'never' || day <= paid))
    .map(([day, title]) => ({
      day,
      title,
      body: expect.stringContaining(inWords),
      link: `kunang://bills/${customerId}_${period}`,
    }));

const expectedBill = ({ period, issued, due, ends, paid }) => {
  const open = DAYS.includes(due) ? 'overdue' : 'unpaid';
  return {
    period,
    periodStart: issued,
    periodEnd: ends,
    issueDate: issued,
    dueDate: due,
    totalIDR: 200_000,
    status: DAYS.includes(paid) ? 'paid' : open,
  };
};

test('fourteen months, day by day, give exactly the expected bills and pushes', async () => {
  const world = await createWorld('2027-03-01 00:00');
  const households = [];
  for (const [renewalDay, year] of [
    [1, NEVER_PAYS],
    [15, PAYS_EARLY],
    [28, PAYS_LATE],
  ] as const) {
    const token = `renews-${renewalDay}`;
    households.push({
      ...(await addHousehold(world, token, { renewalDay })),
      token,
      year,
    });
  }

  const server = await world.server();
  const pushes = [];
  const send = jest.spyOn(world.fakes.push, 'send');
  for (const day of DAYS) {
    send.mockImplementation(async push => {
      pushes.push({ day, ...push });
      return 'sent';
    });
    await runSweep(stoppedAt(server, Date.parse(wib(`${day} 08:00`))));
    for (const { year, pay } of households) {
      const month = year.find(({ paid }) => paid === day);
      if (month) {
        await world.at(`${day} 12:00`);
        await pay(month.period);
      }
    }
  }

  for (const { customerId, token, year, bills, inbox } of households) {
    const expected = year.flatMap(month => expectedPushes(customerId, month));
    expect(await bills()).toMatchObject(year.map(expectedBill));
    expect(pushes.filter(push => push.token === token)).toMatchObject(expected);
    expect(await inbox()).toHaveLength(expected.length);
  }
  expect(pushes).toHaveLength(42 + 21 + 40);
});

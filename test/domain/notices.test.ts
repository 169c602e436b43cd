import { linkTo } from '../../domain/links';
import { declarationOf, destinationOf } from '../../domain/notices/kinds';
import { nextSendingTime } from '../../domain/notices/sendingHours';
import { fillIn, noticeText } from '../../domain/notices/texts';
import { settings } from '../../domain/settings';

const aboutBill = kind => ({
  kind,
  billId: 'b1',
  period: '2027-12',
  dueDate: '2028-01-07',
  totalIDR: 345_000,
});
const aboutTicket = { ticketId: 't1', subject: 'Private words' };
const inWib = time => Date.parse(`${time}+07:00`);

afterEach(() => jest.restoreAllMocks());

test.each([
  ['2027-12-31T00:00', '2027-12-31T08:00'],
  ['2027-12-31T07:59:59.999', '2027-12-31T08:00'],
  ['2027-12-31T08:00', '2027-12-31T08:00'],
  ['2027-12-31T19:59:59.999', '2027-12-31T19:59:59.999'],
  ['2027-12-31T20:00', '2028-01-01T08:00'],
])('a notice from %s WIB may be pushed at %s', (time, sendAt) => {
  expect(nextSendingTime(inWib(time))).toBe(inWib(sendAt));
});

test('the sending hours are a setting', () => {
  jest.replaceProperty(settings.billing, 'sendingHours', {
    from: 9,
    until: 17,
  });
  expect(nextSendingTime(inWib('2027-06-15T17:00'))).toBe(
    inWib('2027-06-16T09:00'),
  );
});

test.each([
  ['bill_issued', '2027-12-28', 'is ready', 'sudah terbit'],
  [
    'bill_due_soon',
    '2028-01-06',
    'is due on 7 January',
    'jatuh tempo 7 Januari',
  ],
  ['bill_due', '2028-01-07', 'is due today', 'jatuh tempo hari ini'],
  [
    'bill_due',
    '2028-01-08',
    'was due on 7 January',
    'telah jatuh tempo pada 7 Januari',
  ],
])('%s on %s names the month and the due date', (kind, today, en, id) => {
  expect(noticeText(aboutBill(kind), 'en', today)).toEqual({
    title: `Your December bill ${en}`,
    body: expect.stringContaining('7 January 2028'),
  });
  expect(noticeText(aboutBill(kind), 'id', today)).toEqual({
    title: `Tagihan Desember ${id}`,
    body: expect.stringContaining('7 Januari 2028'),
  });
});

describe.each([
  [aboutBill('bill_issued'), 'billIssued', 'bills/b1'],
  [aboutBill('bill_due_soon'), 'billDue', 'bills/b1'],
  [aboutBill('bill_due'), 'billDue', 'bills/b1'],
  [{ kind: 'ticket_reply', ...aboutTicket }, 'ticketUpdates', 'tickets/t1'],
  [
    { kind: 'ticket_status', status: 'resolved', ...aboutTicket },
    'ticketUpdates',
    'tickets/t1',
  ],
  [{ kind: 'quota', month: '2027-12', level: 80 }, 'network', 'usage'],
  [{ kind: 'router', online: false }, 'network', 'wifi'],
])('%j', (topic, toggle, path) => {
  test(`follows ${toggle} and opens ${path}`, () => {
    expect(declarationOf(topic).toggle).toBe(toggle);
    expect(linkTo(destinationOf(topic))).toBe(`kunang://${path}`);
  });

  test('shows no amount and no ticket text on a lock screen', () => {
    for (const language of ['id', 'en']) {
      for (const today of ['2028-01-07', '2028-01-08']) {
        const { title, body } = noticeText(topic, language, today);
        expect(`${title} ${body}`).not.toMatch(/345|Rp|Private|[{}]| [ .]/);
      }
    }
  });
});

test('a value that looks like a pattern stays text', () => {
  expect(fillIn('{a} {b}', { a: '{b} $&', b: 'x' })).toBe('{b} $& x');
});

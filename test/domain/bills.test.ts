import fc from 'fast-check';
import {
  billStatusOn,
  draftBill,
  nextCheckDay,
  stageOn,
} from '../../domain/bills';
import { dayOf } from '../../domain/calendar';
import { settings } from '../../domain/settings';

const billOf = (monthlyPriceIDR = 200_000, today = '2027-06-15') =>
  draftBill(
    {
      customerId: 'sari',
      renewalDay: 15,
      package: { name: 'Kunang Pijar', speedMbps: 20, monthlyPriceIDR },
    },
    '2027-06-15',
    today,
  );

afterEach(() => jest.restoreAllMocks());

test('the items and the tax add up to the price, in whole rupiah', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1_000_000_000 }), price => {
      const { items, subtotalIDR, taxIDR, totalIDR } = billOf(price);
      expect(items.reduce((sum, item) => sum + item.amountIDR, 0)).toBe(
        subtotalIDR,
      );
      expect([subtotalIDR + taxIDR, totalIDR]).toEqual([price, price]);
      expect(Number.isInteger(taxIDR)).toBe(true);
      expect(Math.abs(taxIDR - subtotalIDR * 0.11)).toBeLessThan(1);
    }),
    { seed: 11 },
  );
});

test('a late bill keeps its period and its ten days', () => {
  expect(billOf(200_000, '2027-07-02')).toMatchObject({
    id: 'sari_2027-06',
    periodStart: '2027-06-15',
    periodEnd: '2027-07-14',
    dueDate: '2027-07-12',
  });
});

test.each([
  ['unpaid', '2027-06-25T16:59:59.999Z', 'unpaid'],
  ['unpaid', '2027-06-25T17:00:00.000Z', 'overdue'],
  ['pending', '2027-07-01T00:00:00.000Z', 'pending'],
  ['paid', '2027-07-01T00:00:00.000Z', 'paid'],
  ['void', '2027-07-01T00:00:00.000Z', 'void'],
])('a cached %s bill due 25 June shows at %s as %s', (status, time, shown) => {
  expect(billStatusOn({ ...billOf(), status }, dayOf(Date.parse(time)))).toBe(
    shown,
  );
});

test.each([
  ['2027-06-15', 'bill_issued', '2027-06-22'],
  ['2027-06-21', 'bill_issued', '2027-06-22'],
  ['2027-06-22', 'bill_due_soon', '2027-06-25'],
  ['2027-06-24', 'bill_due_soon', '2027-06-25'],
  ['2027-06-25', 'bill_due', '2027-06-26'],
  ['2027-06-26', 'bill_due', null],
])('on %s the stage is %s and the next check is %s', (today, stage, next) => {
  expect(stageOn(billOf(), today)).toBe(stage);
  expect(nextCheckDay(billOf(), today)).toBe(next);
});

test('the tax rate and the days to pay are settings, and a short term skips the early reminder', () => {
  jest.replaceProperty(settings, 'billing', {
    ...settings.billing,
    taxPercent: 12,
    daysToPay: 3,
  });
  const bill = billOf(224_000);
  expect(bill).toMatchObject({
    taxIDR: 24_000,
    dueDate: '2027-06-18',
    checkOn: '2027-06-18',
  });
  expect(stageOn(bill, '2027-06-15')).toBe('bill_issued');
});

import fc from 'fast-check';
import {
  formatNumber,
  formatRupiah,
  parseGatewayAmount,
  splitTax,
} from '../../domain/money';

const rupiah = fc.nat(1_000_000_000);

test("an amount has its language's separator", () => {
  expect(formatRupiah(1_200_000, 'id')).toBe('Rp1.200.000');
  expect(formatRupiah(200_000, 'en')).toBe('Rp200,000');
  expect(formatRupiah(0, 'id')).toBe('Rp0');
});

test('numbers are written as Intl writes them', () => {
  fc.assert(
    fc.property(
      fc.integer(),
      fc.constantFrom(1, 10, 100),
      fc.constantFrom('id', 'en'),
      (whole, divisor, language) => {
        const value = whole / divisor;
        expect(formatNumber(value, language)).toBe(
          value.toLocaleString(language),
        );
      },
    ),
    { seed: 62 },
  );
});

test('200,000 at 11% is 180,180 plus 19,820', () => {
  expect(splitTax(200_000, 11)).toEqual({
    subtotalIDR: 180_180,
    taxIDR: 19_820,
  });
});

test('a price splits into whole rupiah that add up, as exact arithmetic rounds them', () => {
  fc.assert(
    fc.property(rupiah, fc.nat(2500), (total, basisPoints) => {
      const divisor = BigInt(10_000 + basisPoints);
      const exact = Number(
        (BigInt(total) * 20_000n + divisor) / (2n * divisor),
      );
      expect(splitTax(total, basisPoints / 100)).toEqual({
        subtotalIDR: exact,
        taxIDR: total - exact,
      });
    }),
    { seed: 62, numRuns: 1000 },
  );
});

test.each([200_000, '200000', '200000.0', '200000.00'])(
  "a gateway's %j is 200,000",
  amount => {
    expect(parseGatewayAmount(amount)).toBe(200_000);
  },
);

test('cents are kept, so that they never pass for the right amount', () => {
  expect(parseGatewayAmount('199999.99')).toBe(199_999.99);
});

test.each([
  '200.000',
  '200,000',
  '2e5',
  '0x30d40',
  ' 200000',
  '',
  -200_000,
  NaN,
  Infinity,
])("a gateway's %p is no amount", amount => {
  expect(parseGatewayAmount(amount)).toBeNull();
});

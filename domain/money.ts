import type { Language } from './records/customer';

const SEPARATORS = {
  id: { thousands: '.', decimal: ',' },
  en: { thousands: ',', decimal: '.' },
} as const;

// Intl is slow to start in Hermes, and Home needs this for its first frame.
export const formatNumber = (value: number, language: Language): string => {
  const { thousands, decimal } = SEPARATORS[language];
  const [whole = '', fraction] = String(value).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, thousands);
  return fraction ? `${grouped}${decimal}${fraction}` : grouped;
};

export const formatRupiah = (amount: number, language: Language): string =>
  `Rp${formatNumber(amount, language)}`;

/** Splits a price that includes tax. The parts always add up to it. */
export const splitTax = (
  totalIDR: number,
  taxPercent: number,
): { subtotalIDR: number; taxIDR: number } => {
  const basisPoints = Math.round(taxPercent * 100);
  const subtotalIDR = Math.round((totalIDR * 10_000) / (10_000 + basisPoints));
  return { subtotalIDR, taxIDR: totalIDR - subtotalIDR };
};

/**
 * Reads 200000 and "200000.00" alike. Null for anything else, such as
 * "200.000", which is 200 to one reader and 200,000 to another.
 */
export const parseGatewayAmount = (amount: string | number): number | null =>
  /^\d{1,15}(\.\d{1,2})?$/.test(String(amount)) ? Number(amount) : null;

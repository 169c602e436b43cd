import type { TFunction } from 'i18next';
import type { Payment, Purpose } from '../../../domain/records';
import type { Format } from '../../i18n/format';
import type { IconTileProps, Look } from '../base/IconTile';

type Kind = Payment['methodKind'];

const METHOD_LOOKS: Record<Kind, Look> = {
  virtual_account: { icon: 'repeat', tone: 'info' },
  qris: { icon: 'grid', tone: 'success' },
  e_wallet: { icon: 'smartphone', tone: 'success' },
  card: { icon: 'credit-card', tone: 'accent' },
  office: { icon: 'home', tone: 'accent' },
};

/** A bank with a short name is known by it. */
export const methodTile = (kind: Kind, name: string): IconTileProps =>
  kind === 'virtual_account' && name.length <= 4
    ? { letters: name, tone: 'info' }
    : METHOD_LOOKS[kind];

export const methodLabel = (
  t: TFunction,
  { methodKind, methodName }: Payment,
): string => t(`payment.method.${methodKind}`, { name: methodName });

export const purposeLabel = (
  t: TFunction,
  format: Format,
  purpose: Purpose,
): string => {
  switch (purpose.type) {
    case 'bill':
      return t('bills.forMonth', { month: format.month(purpose.period) });
    case 'upgrade':
      return t('upgrade.to', { name: purpose.name });
    default:
      return purpose.name;
  }
};

/** What really arrived, where that is known and in rupiah. */
export const amountPaid = ({ received, amountIDR }: Payment): number =>
  (received?.currency === 'IDR' && received.amount) || amountIDR;

export type Outcome = Payment['status'] | 'cancelled';

export const outcomeOf = (
  payment: Payment,
  status: Payment['status'],
): Outcome =>
  status === 'expired' && payment.cancelled ? 'cancelled' : status;

export const OUTCOME_LOOKS: Record<Outcome, Look> = {
  pending: { icon: 'clock', tone: 'info' },
  paid: { icon: 'check', tone: 'success' },
  failed: { icon: 'x', tone: 'danger' },
  expired: { icon: 'clock', tone: 'neutral' },
  cancelled: { icon: 'slash', tone: 'neutral' },
  under_review: { icon: 'search', tone: 'accent' },
  refunded: { icon: 'corner-up-left', tone: 'neutral' },
};

export const receiptLines = (
  t: TFunction,
  format: Format,
  payment: Payment,
): [label: string, value: string][] => [
  [t('payment.amount'), format.rupiah(amountPaid(payment))],
  [t('payment.for'), purposeLabel(t, format, payment.purpose)],
  [t('payment.methodLabel'), methodLabel(t, payment)],
  [t('payment.time'), format.wibStamp(payment.paidAt ?? payment.createdAt)],
  [t('payment.reference'), payment.reference],
];

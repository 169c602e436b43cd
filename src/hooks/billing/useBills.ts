import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { Bill, Order } from '../../../domain/records';
import { billPaymentsFeed, standingFeeds } from '../../services/feeds';
import { useSubscription } from '../useAccount';
import { useFeed, useRecord } from '../useFeed';

export const BILL_FILTERS = ['all', 'unpaid', 'paid'] as const;
export type BillFilter = (typeof BILL_FILTERS)[number];

/** Oldest first. */
export const useOwedBills = () => useFeed(standingFeeds.owedBills);

export const useBills = (filter: BillFilter) => {
  const all = useFeed(standingFeeds.bills);
  const owed = useOwedBills();
  return {
    all,
    unpaid: owed,
    paid: { ...all, items: all.items.filter(bill => bill.status === 'paid') },
  }[filter];
};

export const usePaymentHistory = () => useFeed(standingFeeds.payments);

export const useBill = (billId: string) => {
  const { record: bill, ...source } = useRecord('bills', billId);
  const linked = useFeed(useMemo(() => billPaymentsFeed(billId), [billId]));
  const saved = usePaymentHistory().items.filter(
    payment => payment.billId === billId,
  );
  return {
    bill,
    source,
    payments: linked.state === 'ready' ? linked.items : saved,
  };
};

/** Goes on with the live payment if there is one, and otherwise to choosing a method. */
export const usePay = (): ((target: Bill | Order) => void) => {
  const navigation = useNavigation();
  return target =>
    target.paymentId
      ? navigation.navigate('Payment', { paymentId: target.paymentId })
      : navigation.navigate(
          'PaymentMethod',
          'period' in target ? { billId: target.id } : { orderId: target.id },
        );
};

/** `nonPayment` only while paying would really end the suspension. */
export const useSuspensionCause = (): 'nonPayment' | 'other' | null => {
  const { subscription } = useSubscription();
  const owes = useOwedBills().items.length > 0;
  if (subscription?.status !== 'suspended') {
    return null;
  }
  return subscription.suspensionReason === 'non_payment' && owes
    ? 'nonPayment'
    : 'other';
};

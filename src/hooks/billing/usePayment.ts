import { useEffect } from 'react';
import { MINUTE, SECOND } from '../../../domain/calendar';
import type { Payment } from '../../../domain/records';
import { standingFeeds } from '../../services/feeds';
import { useHasPassed } from '../useClock';
import { useRecord } from '../useFeed';
import { useOpenUrl } from '../useOpenUrl';
import { useAppSelector, useAwake, useRuntime } from '../useRuntime';
import { useTask } from '../useTask';

const FIRST_WAIT = 3 * SECOND;

/** Past its deadline a payment is expired, so its number is no longer shown. */
export const usePaymentStatus = (payment?: Payment): Payment['status'] => {
  const { status = 'pending', expiresAt } = payment ?? {};
  const late = useHasPassed(
    status === 'pending' && expiresAt ? Date.parse(expiresAt) : Infinity,
  );
  return late ? 'expired' : status;
};

/** The listener brings the result; asking as well heals a webhook that was lost. */
const usePolling = (paymentId: string, pending: boolean): void => {
  const { call } = useRuntime();
  const awake = useAwake();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const ask = (wait: number) => {
      Promise.allSettled([call('getPaymentStatus', { paymentId })]);
      timer = setTimeout(() => ask(Math.min(wait * 2, MINUTE)), wait);
    };
    if (pending && awake) {
      ask(FIRST_WAIT);
    }
    return () => clearTimeout(timer);
  }, [call, paymentId, pending, awake]);
};

export const usePayment = (paymentId: string, justStarted = false) => {
  const { call, phone } = useRuntime();
  const openUrl = useOpenUrl();
  const { record: payment, ...source } = useRecord('payments', paymentId);
  const status = usePaymentStatus(payment);
  usePolling(paymentId, payment?.status === 'pending');

  const pageUrl = status === 'pending' ? payment?.pageUrl : null;
  useEffect(() => {
    if (justStarted && pageUrl) {
      openUrl(pageUrl);
    }
  }, [justStarted, pageUrl, openUrl]);

  return {
    payment,
    status,
    source,
    openPage: pageUrl ? () => openUrl(pageUrl) : null,
    share: (text: string) => phone.shareText(text),
    check: useTask(() => call('getPaymentStatus', { paymentId })),
    stillPayable: useAppSelector(({ records }) =>
      [standingFeeds.owedBills, standingFeeds.openOrders].some(({ key }) =>
        records.feeds[key]?.ids?.includes(
          payment?.billId ?? payment?.orderId ?? '',
        ),
      ),
    ),
  };
};

export type PaymentInProgress = ReturnType<typeof usePayment>;

import { CommonActions, useNavigation } from '@react-navigation/native';
import pTimeout from 'p-timeout';
import { SECOND } from '../../../domain/calendar';
import { destinationOf } from '../../../domain/notices/kinds';
import type { BillStatus, Notice } from '../../../domain/records';
import { placeOf } from '../../navigation/destinations';
import { standingFeeds } from '../../services/feeds';
import { useFeed } from '../useFeed';
import { useAppSelector, useOnline, useRuntime } from '../useRuntime';
import { useTask } from '../useTask';

const MARKED_WITHIN = 20 * SECOND;

export const useInbox = () => {
  const { loadBackend } = useRuntime();
  const customerId = useAppSelector(
    state => state.session.account?.customerId ?? '',
  );
  return {
    notices: useFeed(standingFeeds.notices),
    markAllRead: useTask(async () =>
      pTimeout((await loadBackend()).markAllRead(customerId), MARKED_WITHIN),
    ),
  };
};

export const useOpenNotice = (notice: Notice): (() => void) => {
  const { loadBackend } = useRuntime();
  const navigation = useNavigation();
  const online = useOnline();
  return async () => {
    const { tab, screen } = placeOf(destinationOf(notice));
    if (screen) {
      navigation.dispatch(CommonActions.navigate(screen.name, screen.params));
    } else {
      navigation.navigate('Tabs', { screen: tab }, { pop: true });
    }
    if (online && !notice.readAt) {
      await Promise.allSettled([(await loadBackend()).markRead([notice.id])]);
    }
  };
};

/** Notices are kept for a year, so the first page of bills covers them all. */
export const useStatusOfBillIn = (notice: Notice): BillStatus | undefined =>
  useAppSelector(({ records }) =>
    'billId' in notice
      ? records.byId.bills?.[notice.billId]?.status
      : undefined,
  );

import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { linkTo, type Destination } from '../../../domain/links';
import { destinationOf } from '../../../domain/notices/kinds';
import { standingFeeds } from '../../services/feeds';
import { itemsOf } from '../../store/records';
import { useAppSelector, useAwake, useRuntime } from '../useRuntime';

export const useUnreadCount = (): number =>
  useAppSelector(
    state => itemsOf(state.records, standingFeeds.unreadNotices).length,
  );

/** As one string, so that it only differs when the notices do. */
const useUnreadIdsAbout = (destination: Destination): string =>
  useAppSelector(state =>
    itemsOf(state.records, standingFeeds.unreadNotices)
      .filter(notice => linkTo(destinationOf(notice)) === linkTo(destination))
      .map(notice => notice.id)
      .join(),
  );

export const useHasUnreadAbout = (destination: Destination): boolean =>
  useUnreadIdsAbout(destination) !== '';

/** Looking at a bill or a ticket reads the notices about it. */
export const useReadOnSight = (destination: Destination): void => {
  const { loadBackend } = useRuntime();
  const ids = useUnreadIdsAbout(destination);
  const awake = useAwake();
  useFocusEffect(
    useCallback(() => {
      if (ids && awake) {
        // If it is refused the notices simply stay unread.
        loadBackend().then(backend =>
          Promise.allSettled([backend.markRead(ids.split(','))]),
        );
      }
    }, [ids, awake, loadBackend]),
  );
};

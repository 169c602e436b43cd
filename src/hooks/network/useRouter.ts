import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Router } from '../../../domain/records';
import { standingFeeds } from '../../services/feeds';
import { useFeed } from '../useFeed';
import { useRuntime } from '../useRuntime';
import { useTask } from '../useTask';

export type RouterState = 'online' | 'offline' | 'unchecked' | 'none';

const stateOf = (router: Router | undefined): RouterState => {
  if (!router) {
    return 'none';
  }
  if (router.checkFailed || router.online === null) {
    return 'unchecked';
  }
  return router.online ? 'online' : 'offline';
};

export const useRouter = () => {
  const { items, state, retry } = useFeed(standingFeeds.router);
  const [router] = items;
  return { router, routerState: stateOf(router), source: { state, retry } };
};

/** Refreshes quietly whenever the screen is opened, and visibly when asked. */
export const useRefreshRouter = () => {
  const { call } = useRuntime();
  useFocusEffect(
    useCallback(() => {
      Promise.allSettled([call('refreshRouter', {})]);
    }, [call]),
  );
  return useTask(() => call('refreshRouter', {}));
};

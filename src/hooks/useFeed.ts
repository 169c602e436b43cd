import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import {
  recordFeed,
  type CollectionName,
  type Feed,
  type RecordTypes,
} from '../services/feeds';
import type { RootState } from '../store';
import { itemsOf } from '../store/records';
import { selectOnline } from '../store/selectors';
import { sourceState, type Paged, type Source } from './source';
import { useAppSelector, useRuntime } from './useRuntime';

const stateOf = (state: RootState, { key }: Feed): Source['state'] => {
  const { ids, status } = state.records.feeds[key] ?? {};
  return sourceState(Boolean(ids), selectOnline(state), status === 'failed');
};

/** Follows a feed while the component is mounted. Pass the same object each render. */
export const useFeed = <Name extends CollectionName>(
  feed: Feed<Name>,
): Paged & { items: RecordTypes[Name][] } => {
  const { feeds, connection } = useRuntime();
  useEffect(() => feeds.follow(feed), [feeds, feed]);
  return {
    items: useAppSelector(state => itemsOf(state.records, feed), shallowEqual),
    state: useAppSelector(state => stateOf(state, feed)),
    hasMore: useAppSelector(
      state =>
        Boolean(state.records.feeds[feed.key]?.hasMore) && selectOnline(state),
    ),
    loadMore: () => feeds.loadMore(feed),
    retry: () => {
      feeds.retryFailed();
      connection.check();
    },
  };
};

/** One record, at once if any list holds it. Ready without a record: there is none. */
export const useRecord = <Name extends CollectionName>(
  collection: Name,
  id: string,
): Source & { record: RecordTypes[Name] | undefined } => {
  const { state, retry } = useFeed(
    useMemo(() => recordFeed(collection, id), [collection, id]),
  );
  const record = useAppSelector(
    ({ records }) => records.byId[collection]?.[id],
  );
  return { record, retry, state: record ? 'ready' : state };
};

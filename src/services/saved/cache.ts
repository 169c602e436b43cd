import { emptyRecords, itemsOf, type RecordsState } from '../../store/records';
import { messagesFeed, standingFeeds, type Feed } from '../feeds';

const THREADS_KEPT = 2;

interface CachedFeed extends Pick<Feed, 'key' | 'collection'> {
  hasMore: boolean;
  items: { id: string }[];
}

/** The first page of each standing feed, and of the latest open tickets' threads. */
export const cacheOf = (state: RecordsState): CachedFeed[] => {
  const threads = itemsOf(state, standingFeeds.openTickets)
    .slice(0, THREADS_KEPT)
    .map(({ id }) => messagesFeed(id));
  return [...Object.values(standingFeeds), ...threads].flatMap((feed: Feed) => {
    const { key, collection, pageSize } = feed;
    const { ids, hasMore = false } = state.feeds[key] ?? {};
    const items = itemsOf(state, feed).slice(0, pageSize);
    return ids
      ? [{ key, collection, items, hasMore: hasMore || ids.length > pageSize }]
      : [];
  });
};

export const recordsIn = (cache: CachedFeed[]): RecordsState => {
  const state = emptyRecords();
  for (const { key, collection, hasMore, items } of cache) {
    const byId: Record<string, unknown> = (state.byId[collection] ??= {});
    items.forEach(item => (byId[item.id] = item));
    state.feeds[key] = {
      ids: items.map(({ id }) => id),
      hasMore,
      status: 'stale',
    };
  }
  return state;
};

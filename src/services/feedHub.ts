import type { AppStore } from '../store';
import { feedAnswered, feedInterrupted } from '../store/records';
import type { Backend } from './backend';
import type { Feed } from './feeds';
import type { Unsubscribe } from './phone';

/** Keeps one listener per feed, for as long as anything follows it. */
export interface FeedHub {
  follow(feed: Feed): Unsubscribe;
  loadMore(feed: Feed): void;
  retryFailed(): void;
  /** Listens anew for whoever is signed in. With null, stops listening. */
  connect(backend: Backend | null): void;
}

interface Following {
  feed: Feed;
  followers: number;
  limit: number;
  stop?: Unsubscribe;
}

export const createFeedHub = (store: AppStore): FeedHub => {
  const following = new Map<string, Following>();
  let backend: Backend | null = null;

  const stateOf = ({ key }: Feed) => store.getState().records.feeds[key];
  const interrupt = ({ key }: Feed, status: 'stale' | 'failed') =>
    store.dispatch(feedInterrupted({ key, status }));

  const listen = (entry: Following): void => {
    const { feed, limit } = entry;
    const { account } = store.getState().session;
    entry.stop?.();
    entry.stop = account
      ? backend?.listen(feed, account.customerId, limit, {
          onRecords: (items, hasMore) =>
            store.dispatch(feedAnswered({ feed, items, hasMore })),
          onStale: () => interrupt(feed, 'stale'),
          onError: () => interrupt(feed, 'failed'),
        })
      : undefined;
  };

  return {
    follow: feed => {
      const entry = following.get(feed.key) ?? {
        feed,
        followers: 0,
        limit: feed.pageSize,
      };
      following.set(feed.key, entry);
      entry.followers += 1;
      if (entry.followers === 1) {
        listen(entry);
      }
      return () => {
        entry.followers -= 1;
        if (entry.followers === 0) {
          entry.stop?.();
          following.delete(feed.key);
          // Nothing would retry it, and a standing failure would hide a new one.
          if (stateOf(feed)?.status === 'failed') {
            interrupt(feed, 'stale');
          }
        }
      };
    },
    loadMore: feed => {
      const entry = following.get(feed.key);
      const { ids, hasMore } = stateOf(feed) ?? {};
      if (entry && hasMore && (ids?.length ?? 0) > entry.limit / 2) {
        // A raised limit reads everything again; doubling keeps the total linear.
        entry.limit *= 2;
        listen(entry);
      }
    },
    retryFailed: () =>
      following.forEach(entry => {
        if (stateOf(entry.feed)?.status === 'failed') {
          interrupt(entry.feed, 'stale');
          listen(entry);
        }
      }),
    connect: next => {
      backend = next;
      following.forEach(listen);
    },
  };
};

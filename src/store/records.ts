import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import type { CollectionName, Feed, RecordTypes } from '../services/feeds';
import { signedOut } from './session';

export interface FeedState {
  /** Null until the first answer. */
  ids: string[] | null;
  hasMore: boolean;
  status: 'live' | 'stale' | 'failed';
}

/** Each record is held once, however many feeds list it. */
export interface RecordsState {
  byId: { [Name in CollectionName]?: Record<string, RecordTypes[Name]> };
  feeds: Record<string, FeedState>;
}

export const emptyRecords = (): RecordsState => ({ byId: {}, feeds: {} });

export const itemsOf = <Name extends CollectionName>(
  { byId, feeds }: RecordsState,
  { key, collection }: Feed<Name>,
): RecordTypes[Name][] =>
  (feeds[key]?.ids ?? []).flatMap(id => {
    const record = byId[collection]?.[id];
    return record ? [record] : [];
  });

interface Answer {
  feed: Feed;
  items: { id: string }[];
  hasMore: boolean;
}

export const records = createSlice({
  name: 'records',
  initialState: emptyRecords,
  reducers: {
    feedAnswered(
      state,
      { payload: { feed, items, hasMore } }: PayloadAction<Answer>,
    ) {
      const before = original(state) ?? state;
      const held: Record<string, unknown> = (state.byId[feed.collection] ??=
        {});
      // An unchanged record keeps its identity, so its row does not render again.
      items
        .filter(item => !isEqual(item, before.byId[feed.collection]?.[item.id]))
        .forEach(item => (held[item.id] = item));

      const next: FeedState = {
        ids: items.map(({ id }) => id),
        hasMore,
        status: 'live',
      };
      if (!isEqual(next, before.feeds[feed.key])) {
        state.feeds[feed.key] = next;
        const listed = new Set(
          Object.values({ ...before.feeds, [feed.key]: next }).flatMap(
            ({ ids }) => ids,
          ),
        );
        before.feeds[feed.key]?.ids
          ?.filter(id => !listed.has(id))
          .forEach(id => delete held[id]);
      }
    },
    feedInterrupted(
      state,
      {
        payload: { key, status },
      }: PayloadAction<{ key: string; status: 'stale' | 'failed' }>,
    ) {
      (state.feeds[key] ??= { ids: null, hasMore: false, status }).status =
        status;
    },
    recordsDropped: emptyRecords,
  },
  extraReducers: builder => builder.addCase(signedOut, emptyRecords),
});

export const { feedAnswered, feedInterrupted, recordsDropped } =
  records.actions;

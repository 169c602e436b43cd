import { z } from 'zod/v3';
import { billSchema } from '../../../domain/records/bill';
import { customerSchema, signInSchema } from '../../../domain/records/customer';
import { noticeSchema } from '../../../domain/records/notice';
import { orderSchema } from '../../../domain/records/order';
import { paymentSchema } from '../../../domain/records/payment';
import { routerSchema, wifiJobSchema } from '../../../domain/records/router';
import { subscriptionSchema } from '../../../domain/records/subscription';
import {
  ticketMessageSchema,
  ticketSchema,
} from '../../../domain/records/ticket';
import { usageMonthSchema } from '../../../domain/records/usage';
import { emptyRecords, itemsOf, type RecordsState } from '../../store/records';
import {
  messagesFeed,
  standingFeeds,
  type CollectionName,
  type Feed,
} from '../feeds';

const THREADS_KEPT = 2;

const schemas: Record<CollectionName, z.ZodType<{ id: string }>> = {
  customers: customerSchema,
  subscriptions: subscriptionSchema,
  routers: routerSchema,
  usage: usageMonthSchema,
  bills: billSchema,
  orders: orderSchema,
  payments: paymentSchema,
  notifications: noticeSchema,
  wifiJobs: wifiJobSchema,
  tickets: ticketSchema,
  messages: ticketMessageSchema,
  signIns: signInSchema,
};

const cachedFeed = z.object({
  key: z.string(),
  collection: z.enum(Object.keys(schemas) as [CollectionName]),
  hasMore: z.boolean(),
  items: z.array(z.unknown()),
});

/** The first page of each standing feed, and of the latest open tickets' threads. */
export const cacheOf = (state: RecordsState): z.infer<typeof cachedFeed>[] => {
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

/** A feed with a damaged record is left out whole, so that no list has a hole. */
export const cacheFormat = z.array(cachedFeed).transform(feeds => {
  const state = emptyRecords();
  for (const { key, collection, hasMore, items } of feeds) {
    const records = schemas[collection].array().safeParse(items).data;
    if (records) {
      const byId: Record<string, unknown> = (state.byId[collection] ??= {});
      records.forEach(record => (byId[record.id] = record));
      state.feeds[key] = {
        ids: records.map(({ id }) => id),
        hasMore,
        status: 'stale',
      };
    }
  }
  return state;
});

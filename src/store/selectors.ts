import type { RootState } from '.';
import type {
  Customer,
  Router,
  Subscription,
  WifiJob,
} from '../../domain/records';
import { standingFeeds } from '../services/feeds';
import { itemsOf } from './records';

/** Online until shown otherwise, so that a launch never flashes the banner. */
export const selectOnline = ({ device }: RootState): boolean =>
  device.link !== 'none' && device.reachable !== false;

export const selectSignInId = (state: RootState): string | undefined =>
  state.session.account?.signInId;

export const selectCustomer = (state: RootState): Customer | undefined =>
  itemsOf(state.records, standingFeeds.customer)[0];

export const selectSubscription = (
  state: RootState,
): Subscription | undefined =>
  itemsOf(state.records, standingFeeds.subscription)[0];

export const selectRouter = (state: RootState): Router | undefined =>
  itemsOf(state.records, standingFeeds.router)[0];

export const selectLatestJob = (state: RootState): WifiJob | undefined =>
  itemsOf(state.records, standingFeeds.latestJob)[0];

export const selectAllCurrent = ({ records }: RootState): boolean =>
  Object.values(standingFeeds).every(
    ({ key }) => records.feeds[key]?.status === 'live',
  );

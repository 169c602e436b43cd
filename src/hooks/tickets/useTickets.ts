import { standingFeeds } from '../../services/feeds';
import { useFeed } from '../useFeed';

export const useTickets = () => useFeed(standingFeeds.tickets);

/** Those that are neither resolved nor closed. */
export const useOpenTickets = () => useFeed(standingFeeds.openTickets);

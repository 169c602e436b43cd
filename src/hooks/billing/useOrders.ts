import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { activeAddOns, isOffered } from '../../../domain/addOns';
import type { Order } from '../../../domain/records';
import { standingFeeds } from '../../services/feeds';
import { useSubscription } from '../useAccount';
import { useToday } from '../useToday';
import { useFeed } from '../useFeed';
import { useQuery } from '../useQuery';
import { useRequestId } from '../useRequestId';
import { useRuntime } from '../useRuntime';
import { useTask } from '../useTask';
import { usePay } from './useBills';

/** Those that can still be paid: priced today, or with a live payment. */
export const useOpenOrders = (type?: Order['type']): Order[] => {
  const today = useToday();
  return useFeed(standingFeeds.openOrders).items.filter(
    order =>
      (!type || order.type === type) &&
      (order.paymentId || order.pricedOn >= today),
  );
};

export const useCancelOrder = (orderId: string) => {
  const { call } = useRuntime();
  return useTask(() => call('cancelOrder', { orderId }));
};

/** Choosing what is already ordered goes on with that order. */
const useBuy = (type: Order['type']) => {
  const { call } = useRuntime();
  const navigation = useNavigation();
  const withRequestId = useRequestId();
  const openOrders = useOpenOrders(type);
  const pay = usePay();
  return useTask(async (refId: string) => {
    const open = openOrders.find(order => order.refId === refId);
    if (open) {
      return pay(open);
    }
    const { orderId } = await withRequestId(id =>
      call('createOrder', { type, refId, requestId: id }),
    );
    navigation.navigate('PaymentMethod', { orderId });
  });
};

export const useUpgrade = () => {
  const { data, ...source } = useQuery('quoteUpgrades', {});
  const [open] = useOpenOrders('upgrade');
  const [chosenId = open?.refId, choose] = useState<string>();
  const quotes = data?.quotes;
  const quote =
    quotes?.find(({ packageId }) => packageId === chosenId) ?? quotes?.[0];
  return {
    source,
    quotes,
    quote,
    choose,
    replaces: open && open.refId !== quote?.packageId ? open : undefined,
    subscription: useSubscription().subscription,
    buy: useBuy('upgrade'),
  };
};

export const useAddOns = () => {
  const { now } = useRuntime();
  const { subscription } = useSubscription();
  const { data, ...source } = useQuery('getCatalogue', {});
  const [chosenId, choose] = useState<string>();
  const offered =
    subscription &&
    data?.addOns.filter(addOn => isOffered(addOn, subscription.package));
  return {
    source,
    offered,
    chosen: offered?.find(({ id }) => id === chosenId) ?? offered?.[0],
    choose,
    active: activeAddOns(subscription?.addOns ?? [], now()),
    buy: useBuy('addon'),
  };
};

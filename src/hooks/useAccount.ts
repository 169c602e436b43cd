import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Customer, Subscription } from '../../domain/records';
import type { ScreenProps } from '../navigation/routes';
import { standingFeeds } from '../services/feeds';
import type { Preferences } from '../services/saved/formats';
import { preferencesChanged } from '../store/preferences';
import { selectCustomer } from '../store/selectors';
import { signedOut } from '../store/session';
import type { Source } from './source';
import { useFeed } from './useFeed';
import { useAppSelector, useRuntime } from './useRuntime';

export const useSignedIn = (): boolean =>
  useAppSelector(state => state.session.account !== null);

export const useCustomer = (): Customer | undefined =>
  useAppSelector(selectCustomer);

export const useCustomerSource = (): Source => useFeed(standingFeeds.customer);

export const useSuspended = (): boolean =>
  useAppSelector(state => selectCustomer(state)?.status === 'suspended');

export const useSubscription = (): Source & {
  subscription: Subscription | undefined;
} => {
  const { items, ...source } = useFeed(standingFeeds.subscription);
  return { ...source, subscription: items[0] };
};

export const useLandOnBills = (): void => {
  const navigation = useNavigation<ScreenProps<'Tabs'>['navigation']>();
  const suspended = useSuspended();
  useEffect(() => {
    if (suspended) {
      navigation.setParams({ screen: 'Bills' });
    }
  }, [suspended, navigation]);
};

export const usePreferences = (): [
  Preferences,
  (change: Partial<Preferences>) => void,
] => {
  const { store } = useRuntime();
  return [
    useAppSelector(state => state.preferences),
    change => store.dispatch(preferencesChanged(change)),
  ];
};

export const useSignOut = (): { signOut(): void; losesUnsent: boolean } => {
  const { store } = useRuntime();
  return {
    signOut: () => store.dispatch(signedOut(null)),
    losesUnsent: useAppSelector(
      ({ unsent }) =>
        unsent.outbox.length > 0 ||
        Object.values(unsent.drafts).some(
          draft => draft.text || draft.photos.length > 0,
        ),
    ),
  };
};

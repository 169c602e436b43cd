import type { ComponentType } from 'react';
import { useSuspended } from '../hooks/useAccount';
import { later } from './later';

const SuspendedScreen = later('Suspended');

/** A suspended subscriber gets the suspension notice in this screen's place. */
export const unlessSuspended = (
  Screen: ComponentType<object>,
): ComponentType<object> =>
  function ServiceScreen(props) {
    return useSuspended() ? <SuspendedScreen /> : <Screen {...props} />;
  };

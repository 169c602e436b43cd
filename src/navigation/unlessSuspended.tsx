import type { ComponentType } from 'react';
import { useSuspended } from '../hooks/useAccount';
import SuspendedScreen from '../screens/SuspendedScreen';

/** A suspended subscriber gets the suspension notice in this screen's place. */
export const unlessSuspended = <Props extends object>(
  Screen: ComponentType<Props>,
): ComponentType<Props> =>
  function ServiceScreen(props) {
    return useSuspended() ? <SuspendedScreen /> : <Screen {...props} />;
  };

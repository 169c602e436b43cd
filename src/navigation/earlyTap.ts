import {
  createNavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

let earlyTap: (() => void) | undefined;

/** Takes the navigator's place while that loads, and remembers where a tap led. */
export const waitingNavigation: typeof navigationRef = {
  ...navigationRef,
  navigate: (...target: unknown[]) => {
    earlyTap = () => navigationRef.navigate(...(target as [string]));
  },
};

export const replayEarlyTap = (): void => {
  earlyTap?.();
  earlyTap = undefined;
};

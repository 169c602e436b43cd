import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

interface Motion {
  duration: number;
  easing(progress: number): number;
  useNativeDriver: boolean;
}

const useNativeDriver = Platform.OS !== 'web';

const POP: Motion = {
  duration: 320,
  easing: Easing.out(Easing.back(2)),
  useNativeDriver,
};
const SHAKE: Motion = { duration: 300, easing: Easing.linear, useNativeDriver };
const FILL: Motion = {
  duration: 600,
  easing: Easing.out(Easing.cubic),
  useNativeDriver: false,
};

export const useReducedMotion = (): boolean => {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const listener = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setReduced,
    );
    return () => listener.remove();
  }, []);
  return reduced;
};

/** Runs from 0 to 1 on each new cue. It rests at 1, and stays there if the phone asks for less motion. */
const usePlayback = (cue: unknown, motion: Motion): Animated.Value => {
  const [progress] = useState(() => new Animated.Value(cue ? 0 : 1));
  useEffect(() => {
    let current = true;
    const animation = Animated.timing(progress, { toValue: 1, ...motion });
    if (cue) {
      AccessibilityInfo.isReduceMotionEnabled().then(reduced => {
        progress.setValue(current && !reduced ? 0 : 1);
        if (current && !reduced) {
          animation.start();
        }
      });
    } else {
      progress.setValue(1);
    }
    return () => {
      current = false;
      animation.stop();
    };
  }, [cue, motion, progress]);
  return progress;
};

export const useEntrance = (
  cue: unknown,
): Animated.AnimatedInterpolation<number> =>
  usePlayback(cue, POP).interpolate({
    inputRange: [0, 1],
    outputRange: [0.6, 1],
  });

export const useShake = (
  cue: unknown,
): Animated.AnimatedInterpolation<number> =>
  usePlayback(cue, SHAKE).interpolate({
    inputRange: [0, 0.2, 0.4, 0.6, 0.8, 1],
    outputRange: [0, -8, 8, -5, 5, 0],
  });

/** Rises from 0 to 1 once, as a plain number for drawing. */
export const useFill = (): number => {
  const progress = usePlayback(true, FILL);
  const [filled, setFilled] = useState(0);
  useEffect(() => {
    const listener = progress.addListener(({ value }) => setFilled(value));
    return () => progress.removeListener(listener);
  }, [progress]);
  return filled;
};

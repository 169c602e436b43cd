import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useFill } from '../../hooks/useMotion';
import { brandColors } from '../../theme/colors';
import { layout } from '../../theme/metrics';
import Text from '../base/Text';

const SIZE = 116;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: SIZE / 2 - 5,
  strokeWidth: 10,
  fill: 'none',
};
const LENGTH = 2 * Math.PI * RING.r;
const MAX_GROWTH = 1.6;

const Arc = ({ percent }: { percent: number }) => (
  <Circle
    {...RING}
    stroke={brandColors.primary}
    strokeLinecap="round"
    strokeDasharray={[
      (LENGTH * Math.min(percent, 100) * useFill()) / 100,
      LENGTH,
    ]}
    transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
  />
);

interface Props {
  percent?: number;
  /** Missing when it is not known. */
  figure?: string;
  caption: string;
}

const UsageRing = ({ percent, figure = '–', caption }: Props) => {
  // At launch Home is drawn before the navigator and again inside it; the ring fills once.
  const inNavigator = useContext(NavigationContext) !== undefined;
  const size =
    SIZE * Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_GROWTH);
  return (
    <View style={[layout.centered, { width: size, height: size }]}>
      <Svg
        aria-hidden
        width={size}
        height={size}
        viewBox={`0 0 ${SIZE} ${SIZE}`}
        style={StyleSheet.absoluteFill}
      >
        <Circle {...RING} stroke={brandColors.onNightFaint} />
        {percent !== undefined && inNavigator && <Arc percent={percent} />}
      </Svg>
      <Text
        variant="heading"
        color="onNight"
        maxFontSizeMultiplier={MAX_GROWTH}
      >
        {figure}
      </Text>
      <Text
        variant="caption"
        color="onNightMuted"
        maxFontSizeMultiplier={MAX_GROWTH}
      >
        {caption}
      </Text>
    </View>
  );
};

export default UsageRing;

import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { brandColors } from '../../theme/colors';

const DIRECTIONS = {
  diagonal: { x1: 0, y1: 0, x2: 1, y2: 1 },
  upward: { x1: 0, y1: 0.7, x2: 0, y2: -0.2 },
};

/** The night-blue gradient, filling its parent. */
const NightSky = ({ direction }: { direction: keyof typeof DIRECTIONS }) => {
  const id = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={id} {...DIRECTIONS[direction]}>
            <Stop offset={0} stopColor={brandColors.night} />
            <Stop offset={1} stopColor={brandColors.dusk} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
};

export default NightSky;

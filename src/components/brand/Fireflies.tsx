import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { brandColors } from '../../theme/colors';
import { layout } from '../../theme/metrics';
import Mark from './Mark';

const RINGS = [
  [90, 0.2],
  [130, 0.12],
  [170, 0.06],
];

const FIREFLIES = [
  [146, 12, 2],
  [304, 52, 4],
  [46, 72, 3],
  [20, 182, 2],
  [320, 252, 3],
  [76, 282, 4],
  [236, 342, 2],
] as const;

/** The mark sending out its signal, among other small lights. */
const Fireflies = () => (
  <View aria-hidden style={[layout.centered, styles.stage]}>
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 360 360">
        {RINGS.map(([r, opacity]) => (
          <Circle
            key={r}
            cx={180}
            cy={180}
            r={r}
            fill="none"
            stroke={brandColors.onNight}
            opacity={opacity}
          />
        ))}
        {FIREFLIES.map(([cx, cy, r]) => (
          <Fragment key={cx}>
            <Circle
              cx={cx}
              cy={cy}
              r={r * 3.5}
              fill={brandColors.primary}
              opacity={0.2}
            />
            <Circle cx={cx} cy={cy} r={r} fill={brandColors.primary} />
          </Fragment>
        ))}
      </Svg>
    </View>
    <View>
      <Mark size={120} />
    </View>
  </View>
);

const styles = StyleSheet.create({ stage: { flexGrow: 1, minHeight: 150 } });

export default Fireflies;

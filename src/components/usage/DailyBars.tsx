import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import Text from '../base/Text';
import Divider from '../layout/Divider';

const HEIGHT = 135;
const LINES = [3, 2, 1, 0];

/** The smallest round step of which three reach the tallest bar. */
const stepFor = (tallest: number): number => {
  const third = Math.max(tallest / 3, 1);
  const magnitude = 10 ** Math.floor(Math.log10(third));
  return Math.ceil(third / magnitude) * magnitude;
};

interface Props {
  /** One per day of the month. A day with no report has none. */
  values: (number | undefined)[];
  selected: number;
  onSelect(index: number): void;
  description: string;
}

const DailyBars = ({ values, selected, onSelect, description }: Props) => {
  const { colors } = useTheme();
  const [width, setWidth] = useState(1);
  const step = stepFor(Math.max(...values.map(value => value ?? 0)));
  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View style={styles.scale}>
        {LINES.map(line => (
          <Text
            key={line}
            variant="caption"
            color="muted"
            allowFontScaling={false}
          >
            {line * step}
          </Text>
        ))}
      </View>
      <View style={layout.fill}>
        <View style={styles.plot}>
          <View style={[StyleSheet.absoluteFill, styles.lines]}>
            {LINES.map(line => (
              <Divider key={line} />
            ))}
          </View>
          {values.map((value, index) => (
            <View key={index} style={styles.column}>
              {value !== undefined && (
                <View
                  style={[
                    styles.bar,
                    {
                      height: (HEIGHT * value) / (3 * step),
                      backgroundColor:
                        index === selected ? colors.primary : colors.bar,
                    },
                  ]}
                />
              )}
              {index % 7 === 0 && (
                <Text
                  variant="caption"
                  color="muted"
                  align="center"
                  allowFontScaling={false}
                  style={styles.day}
                >
                  {index + 1}
                </Text>
              )}
            </View>
          ))}
          {/* A bar is too thin for a thumb, so the whole plot takes the tap. */}
          <View
            style={StyleSheet.absoluteFill}
            onLayout={event => setWidth(event.nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderRelease={({ nativeEvent }) =>
              onSelect(
                Math.floor((nativeEvent.locationX / width) * values.length),
              )
            }
          />
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 8, paddingBottom: 14 },
  scale: { height: HEIGHT + 16, justifyContent: 'space-between' },
  plot: { flexDirection: 'row', height: HEIGHT, marginTop: 8 },
  lines: { justifyContent: 'space-between' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '66%', minHeight: 2, borderRadius: 3 },
  day: { position: 'absolute', bottom: -22, width: 24 },
});

export default DailyBars;

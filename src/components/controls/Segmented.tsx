import { StyleSheet, View } from 'react-native';
import { CONTROL_RADIUS, layout, TOUCH_SIZE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import Text from '../base/Text';
import type { ChoiceProps } from './choice';
import Touchable from './Touchable';

const Segmented = <Value extends string>({
  label,
  options,
  nameOf,
  value,
  onChange,
}: ChoiceProps<Value>) => {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.neutralTint }]}
    >
      {options.map(option => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={styles.segment}
        >
          <View
            style={[
              layout.centered,
              styles.thumb,
              option === value && { backgroundColor: colors.card },
            ]}
          >
            <Text
              variant="captionStrong"
              color={option === value ? 'text' : 'muted'}
            >
              {nameOf(option)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    borderRadius: CONTROL_RADIUS,
  },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    padding: 4,
  },
  thumb: {
    flexGrow: 1,
    paddingHorizontal: 8,
    borderRadius: CONTROL_RADIUS - 3,
  },
});

export default Segmented;

import { StyleSheet } from 'react-native';
import { useNarrow } from '../../hooks/useTextSize';
import { layout, TOUCH_SIZE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import Text from '../base/Text';
import Row from '../layout/Row';
import type { ChoiceProps } from './choice';
import Touchable from './Touchable';

const ChoicePills = <Value extends string>(choice: ChoiceProps<Value>) => {
  const { colors } = useTheme();
  const narrow = useNarrow();
  const chosen = { backgroundColor: colors.text, borderColor: colors.text };
  const other = { backgroundColor: colors.card, borderColor: colors.divider };
  return (
    <Row wrap gap={8} role="radiogroup" aria-label={choice.label}>
      {choice.options.map(option => {
        const checked = option === choice.value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={checked}
            onPress={() => choice.onChange(option)}
            style={[
              layout.centered,
              styles.pill,
              narrow && styles.tight,
              checked ? chosen : other,
            ]}
          >
            <Text variant="strong" color={checked ? 'card' : 'text'}>
              {choice.nameOf(option)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
};

const styles = StyleSheet.create({
  tight: { paddingHorizontal: 11 },
  pill: {
    minHeight: TOUCH_SIZE,
    minWidth: 56,
    paddingHorizontal: 14,
    borderRadius: TOUCH_SIZE / 2,
    borderWidth: 1,
  },
});

export default ChoicePills;

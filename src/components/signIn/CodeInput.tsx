import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, StyleSheet, TextInput, View } from 'react-native';
import { CODE_LENGTH } from '../../../domain/code';
import { useShake } from '../../hooks/useMotion';
import { CONTROL_RADIUS, layout } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import Text from '../base/Text';

interface Props {
  code: string;
  onChange(text: string): void;
  disabled: boolean;
  /** It shakes each time this goes up. */
  rejections: number;
}

/** One real input, so that pasting and autofill work, drawn as six boxes. */
const CodeInput = ({ code, onChange, disabled, rejections }: Props) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const translateX = useShake(rejections);
  const box = {
    backgroundColor: disabled ? colors.neutralTint : colors.card,
    borderColor: colors.fieldEdge,
  };
  return (
    <Animated.View style={[styles.boxes, { transform: [{ translateX }] }]}>
      {Array.from({ length: CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          aria-hidden
          style={[
            layout.centered,
            styles.box,
            box,
            focused &&
              !disabled &&
              index === code.length && [
                styles.next,
                { borderColor: colors.accent },
              ],
          ]}
        >
          <Text variant="title">{code[index]}</Text>
        </View>
      ))}
      <TextInput
        autoFocus
        // Android offers Paste only where there is a caret.
        caretHidden={Platform.OS !== 'android'}
        aria-label={t('code.label')}
        inputMode="numeric"
        autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
        readOnly={disabled}
        value={code}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: 8 },
  box: { flex: 1, minHeight: 60, borderRadius: CONTROL_RADIUS, borderWidth: 1 },
  next: { borderWidth: 2 },
  // Not 0: iOS sends no touches to a view that is fully transparent.
  input: { opacity: 0.02, color: 'transparent' },
});

export default CodeInput;

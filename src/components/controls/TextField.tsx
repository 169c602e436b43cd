import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { TOUCH_SIZE, typeScale } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import Text from '../base/Text';
import Stack from '../layout/Stack';
import FieldBox from './FieldBox';
import FieldError from './FieldError';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** A heading above the field already says what it is. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  before?: ReactNode;
  after?: ReactNode;
  boxStyle?: StyleProp<ViewStyle>;
}

const TextField = ({
  label,
  hideLabel,
  hint,
  error,
  before,
  after,
  boxStyle,
  style,
  onBlur,
  ...input
}: TextFieldProps) => {
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <Stack gap={8}>
      {!hideLabel && (
        <Text aria-hidden variant="strong" color="muted">
          {label}
        </Text>
      )}
      <FieldBox focused={focused} invalid={Boolean(error)} style={boxStyle}>
        {before}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          keyboardAppearance={dark ? 'dark' : 'light'}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          onFocus={() => setFocused(true)}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { color: colors.text }, style]}
          {...input}
        />
        {after}
      </FieldBox>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingTop: 11,
    paddingBottom: 11,
    fontFamily: typeScale.lead.fontFamily,
    fontSize: typeScale.lead.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

export default TextField;

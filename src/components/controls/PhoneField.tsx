import { StyleSheet } from 'react-native';
import {
  afterFixedPrefix,
  formatNational,
  parsePhone,
} from '../../../domain/phone';
import { useTheme } from '../../theme/ThemeContext';
import Text from '../base/Text';
import TextField, { type TextFieldProps } from './TextField';

const PhoneField = ({ onChangeText, onBlur, ...props }: TextFieldProps) => {
  const { colors } = useTheme();
  return (
    <TextField
      inputMode="tel"
      autoComplete="tel"
      placeholder="812-3456-7890"
      onChangeText={text => onChangeText?.(afterFixedPrefix(text))}
      onBlur={event => {
        const { e164 } = parsePhone(props.value ?? '');
        if (e164) {
          onChangeText?.(formatNational(e164));
        }
        onBlur?.(event);
      }}
      before={
        <Text
          variant="label"
          color="muted"
          style={[styles.prefix, { borderColor: colors.divider }]}
        >
          +62
        </Text>
      }
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  prefix: { flexShrink: 0, paddingRight: 12, borderRightWidth: 1 },
});

export default PhoneField;

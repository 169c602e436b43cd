import {
  Text as NativeText,
  type TextProps,
  type TextStyle,
} from 'react-native';
import type { ColorName } from '../../theme/colors';
import { layout, typeScale } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

/** As on Android 14, type that is already large grows less. */
const LARGE_TYPE_GROWTH = 1.3;

const Text = ({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: Props) => {
  const { colors } = useTheme();
  const large = variant === 'display' || variant === 'title';
  return (
    <NativeText
      maxFontSizeMultiplier={large ? LARGE_TYPE_GROWTH : undefined}
      style={[
        typeScale[variant],
        layout.shrink,
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
};

export default Text;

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
const MAX_GROWTH: { [Variant in keyof typeof typeScale]?: number } = {
  display: 1.3,
  title: 1.4,
  heading: 1.8,
};

const Text = ({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: Props) => {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_GROWTH[variant]}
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

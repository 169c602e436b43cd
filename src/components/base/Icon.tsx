import glyphs from '@react-native-vector-icons/feather/glyphmaps/Feather.json';
import { StyleSheet, Text } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeContext';

export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

const Icon = ({ name, size = 20, color = 'text' }: Props) => {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color: colors[color] }]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
};

const styles = StyleSheet.create({
  glyph: { fontFamily: 'Feather', userSelect: 'none' },
});

export default Icon;

import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeContext';

const Divider = ({ color = 'divider' }: { color?: ColorName }) => {
  const { colors } = useTheme();
  return <View style={[styles.line, { backgroundColor: colors[color] }]} />;
};

const styles = StyleSheet.create({ line: { height: 1 } });

export default Divider;

import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';

const RadioMark = ({ checked }: { checked: boolean }) => {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.mark,
        checked && styles.checked,
        { borderColor: checked ? colors.accent : colors.fieldEdge },
      ]}
    />
  );
};

const styles = StyleSheet.create({
  mark: { width: 22, height: 22, borderRadius: 11, borderWidth: 2 },
  checked: { borderWidth: 7 },
});

export default RadioMark;

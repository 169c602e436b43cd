import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import ListRow from '../layout/ListRow';

interface Props {
  title: string;
  hint?: string;
  problem?: string;
  on: boolean;
  disabled: boolean;
  onChange(on: boolean): void;
}

const ToggleRow = ({ title, hint, problem, on, disabled, onChange }: Props) => {
  const { colors } = useTheme();
  const track = on
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.neutralTint, borderColor: colors.fieldEdge };
  return (
    <ListRow
      role="switch"
      aria-checked={on}
      disabled={disabled}
      onPress={() => onChange(!on)}
      title={title}
      subtitle={problem ?? hint}
      subtitleColor={problem ? 'danger' : 'muted'}
      accessory={
        <View
          style={[
            styles.track,
            track,
            on && styles.on,
            disabled && styles.disabled,
          ]}
        >
          <View
            style={[
              styles.thumb,
              { backgroundColor: on ? colors.onPrimary : colors.fieldEdge },
            ]}
          />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  track: {
    width: 44,
    height: 26,
    padding: 2,
    borderRadius: 13,
    borderWidth: 1,
  },
  on: { alignItems: 'flex-end' },
  disabled: { opacity: 0.45 },
  thumb: { width: 20, height: 20, borderRadius: 10 },
});

export default ToggleRow;

import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import {
  CONTROL_HEIGHT,
  CONTROL_RADIUS,
  layout,
  TOUCH_SIZE,
} from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import Icon, { type IconName } from '../base/Icon';
import Text from '../base/Text';
import Stack from '../layout/Stack';
import Touchable from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  icon?: IconName;
  secondary?: boolean;
  /** It stands on the night-blue ground. */
  onNight?: boolean;
  compact?: boolean;
  grow?: boolean;
  busy?: boolean;
  /** Disables the button, and is shown above it. */
  disabledBecause?: string | false;
  /** For where the reason already stands nearby. */
  disabled?: boolean;
}

const paletteFor = (
  { secondary, onNight }: Props,
  off: boolean,
): { fill?: ColorName; edge?: ColorName; ink: ColorName } => {
  if (off) {
    return onNight
      ? { fill: 'onNightFaint', ink: 'onNightMuted' }
      : { fill: 'neutralTint', ink: 'muted' };
  }
  return secondary
    ? { edge: 'fieldEdge', ink: onNight ? 'onNight' : 'text' }
    : { fill: 'primary', ink: 'onPrimary' };
};

const Button = (props: Props) => {
  const {
    label,
    onPress,
    icon,
    compact,
    grow,
    busy,
    disabledBecause,
    disabled,
  } = props;
  const { colors } = useTheme();
  const off = !busy && Boolean(disabled || disabledBecause);
  const { fill, edge, ink } = paletteFor(props, off);
  return (
    <Stack gap={6} style={grow && layout.grow}>
      {off && disabledBecause ? (
        <Text variant="caption" color="muted" align="center">
          {disabledBecause}
        </Text>
      ) : null}
      <Touchable
        onPress={onPress}
        disabled={off || busy}
        aria-busy={busy}
        style={[
          styles.button,
          compact && styles.compact,
          fill && { backgroundColor: colors[fill] },
          edge && [styles.edged, { borderColor: colors[edge] }],
        ]}
      >
        {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
        {icon && !busy && <Icon name={icon} size={18} color={ink} />}
        <Text variant={compact ? 'strong' : 'label'} color={ink} align="center">
          {label}
        </Text>
      </Touchable>
    </Stack>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: CONTROL_RADIUS,
  },
  compact: { minHeight: TOUCH_SIZE, minWidth: 78 },
  edged: { borderWidth: 1 },
});

export default Button;

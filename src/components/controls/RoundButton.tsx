import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { layout, TOUCH_SIZE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import Icon, { type IconName } from '../base/Icon';
import Touchable from './Touchable';

type Look = 'plain' | 'primary' | 'onNight' | 'disabled';

const LOOKS: Record<Look, [fill: ColorName, edge: ColorName, ink: ColorName]> =
  {
    plain: ['card', 'divider', 'text'],
    primary: ['primary', 'primary', 'onPrimary'],
    onNight: ['onNightFaint', 'onNightFaint', 'onNight'],
    disabled: ['neutralTint', 'neutralTint', 'fieldEdge'],
  };

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  look?: Exclude<Look, 'disabled'>;
  disabled?: boolean;
  busy?: boolean;
}

const RoundButton = ({
  icon,
  label,
  onPress,
  look = 'plain',
  disabled,
  busy,
}: Props) => {
  const { colors } = useTheme();
  const [fill, edge, ink] = LOOKS[disabled ? 'disabled' : look];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      onPress={onPress}
      disabled={disabled || busy}
      style={[
        layout.centered,
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[edge] },
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        <Icon name={icon} color={ink} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: TOUCH_SIZE / 2,
    borderWidth: 1,
  },
});

export default RoundButton;

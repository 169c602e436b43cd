import { View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { CONTROL_RADIUS, layout } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import Icon, { type IconName } from './Icon';
import Text from './Text';

/** How a status or a kind of thing is drawn. */
export interface Look {
  icon: IconName;
  tone: Tone;
}

export interface IconTileProps extends Partial<Look> {
  /** A few letters in place of an icon: a bank, initials or a step's number. */
  letters?: string;
  size?: number;
  round?: boolean;
}

const IconTile = ({
  icon,
  letters = '',
  tone = 'accent',
  size = 40,
  round,
}: IconTileProps) => {
  const { colors } = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: round ? size / 2 : CONTROL_RADIUS,
    backgroundColor: colors[`${tone}Tint`],
  };
  return (
    <View aria-hidden style={[layout.centered, shape]}>
      {icon ? (
        <Icon name={icon} color={tone} size={size > 48 ? 40 : 20} />
      ) : (
        <Text
          variant={size > 40 ? 'heading' : 'captionStrong'}
          color={tone}
          allowFontScaling={false}
        >
          {letters}
        </Text>
      )}
    </View>
  );
};

export default IconTile;

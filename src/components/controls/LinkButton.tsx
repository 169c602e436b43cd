import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { layout, TOUCH_SIZE } from '../../theme/metrics';
import Icon, { type IconName } from '../base/Icon';
import Text from '../base/Text';
import Touchable, { type TouchableProps } from './Touchable';

interface Props
  extends Pick<TouchableProps, 'onPress' | 'disabled' | 'aria-label'> {
  label: string;
  icon?: IconName;
  color?: ColorName;
}

const LinkButton = ({ label, icon, color = 'accent', ...press }: Props) => {
  const ink = press.disabled ? 'muted' : color;
  return (
    <Touchable {...press} style={[layout.centered, styles.link]}>
      {icon && <Icon name={icon} size={16} color={ink} />}
      <Text variant="strong" color={ink}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    gap: 6,
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
  },
});

export default LinkButton;

import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeContext';
import Icon, { type IconName } from './Icon';
import Text from './Text';

interface Props {
  label: string;
  tone: Tone;
  icon?: IconName;
}

const Chip = ({ label, tone, icon }: Props) => {
  const { colors } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="captionStrong" color={tone}>
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 12,
  },
});

export default Chip;

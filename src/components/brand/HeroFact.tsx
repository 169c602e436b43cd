import { View } from 'react-native';
import { layout } from '../../theme/metrics';
import Text from '../base/Text';

interface Props {
  label: string;
  value: string;
  align?: 'right';
}

const HeroFact = ({ label, value, align }: Props) => (
  <View accessible style={[layout.shrink, layout.grow]}>
    <Text variant="caption" color="onNightMuted" align={align}>
      {label}
    </Text>
    <Text variant="strong" color="onNight" align={align}>
      {value}
    </Text>
  </View>
);

export default HeroFact;

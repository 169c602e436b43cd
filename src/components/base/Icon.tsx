import Feather, {
  type FeatherIconName,
} from '@react-native-vector-icons/feather/static';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeContext';

export type IconName = FeatherIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

const Icon = ({ name, size = 20, color = 'text' }: Props) => {
  const { colors } = useTheme();
  return <Feather aria-hidden name={name} size={size} color={colors[color]} />;
};

export default Icon;

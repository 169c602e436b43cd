import type { ColorName } from '../../theme/colors';
import Text from '../base/Text';

interface Props {
  mbps: number;
  variant: 'display' | 'title';
  color?: ColorName;
}

const Speed = ({ mbps, variant, color }: Props) => (
  <Text variant={variant} color={color}>
    {`${mbps} `}
    <Text variant="label" color={color}>
      Mbps
    </Text>
  </Text>
);

export default Speed;

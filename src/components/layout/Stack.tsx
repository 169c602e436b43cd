import { View, type ViewProps } from 'react-native';
import { GAP, layout } from '../../theme/metrics';

interface Props extends ViewProps {
  gap?: number;
  centered?: boolean;
}

const Stack = ({ gap = GAP, centered, style, ...props }: Props) => (
  <View style={[{ gap }, centered && layout.centered, style]} {...props} />
);

export default Stack;

import { StyleSheet, type ViewProps } from 'react-native';
import { CONTROL_HEIGHT, CONTROL_RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import Row from '../layout/Row';

interface Props extends ViewProps {
  focused?: boolean;
  invalid?: boolean;
}

/** The outline that every field shares. */
const FieldBox = ({ focused, invalid, style, ...props }: Props) => {
  const { colors } = useTheme();
  const edge = focused ? colors.accent : colors.fieldEdge;
  return (
    <Row
      style={[
        styles.box,
        (focused || invalid) && styles.marked,
        {
          backgroundColor: colors.card,
          borderColor: invalid ? colors.danger : edge,
        },
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  box: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 15,
    paddingVertical: 1,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
  },
  marked: { paddingHorizontal: 14, paddingVertical: 0, borderWidth: 2 },
});

export default FieldBox;

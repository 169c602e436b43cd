import { StyleSheet, View, type ViewProps } from 'react-native';
import { GAP } from '../../theme/metrics';

interface Props extends ViewProps {
  gap?: number;
  /** Pushes the children apart, and onto the next line when they no longer fit. */
  spread?: boolean;
  wrap?: boolean;
}

const Row = ({ gap = GAP, spread, wrap, style, ...props }: Props) => (
  <View
    style={[
      styles.row,
      spread ? { columnGap: gap } : { gap },
      (wrap || spread) && styles.wrap,
      spread && styles.spread,
      style,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: {
    justifyContent: 'space-between',
    alignContent: 'center',
    rowGap: 4,
  },
});

export default Row;

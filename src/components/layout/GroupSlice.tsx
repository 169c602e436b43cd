import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_PADDING, CARD_RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import Divider from './Divider';

interface Props extends PropsWithChildren {
  first: boolean;
  last: boolean;
}

/** One row of what looks like a RowGroup, for lists that draw only what is in view. */
const GroupSlice = ({ first, last, children }: Props) => {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.slice,
        first && styles.first,
        last && styles.last,
        { backgroundColor: colors.card },
      ]}
    >
      {!first && <Divider />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  slice: { paddingHorizontal: CARD_PADDING },
  first: {
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
    // In place of the divider: rows that differ by a pixel leave a seam in the list.
    paddingTop: 1,
  },
  last: {
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
  },
});

export default GroupSlice;

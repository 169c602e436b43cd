import { StyleSheet, View, type ViewProps } from 'react-native';
import { CARD_PADDING, CARD_RADIUS, GAP } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';

const Card = ({ style, ...props }: ViewProps) => {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.card }, style]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  card: {
    gap: GAP,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: CARD_PADDING,
    borderRadius: CARD_RADIUS,
    boxShadow: '0 2px 8px rgba(20, 33, 61, 0.07)',
  },
});

export default Card;

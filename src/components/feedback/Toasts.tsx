import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { useReducedMotion } from '../../hooks/useMotion';
import { CARD_RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import type { ToastContent } from '../../utils/toast';
import ListRow from '../layout/ListRow';
import RowGroup from '../layout/RowGroup';

const ToastCard = ({ icon, tone, title, text, onPress }: ToastContent) => {
  const { colors } = useTheme();
  return (
    <View role="alert" style={[styles.toast, { borderColor: colors.divider }]}>
      <RowGroup>
        <ListRow
          tile={{ icon, tone }}
          title={title}
          subtitle={text}
          accessory={onPress ? undefined : false}
          onPress={() => {
            Toast.hide();
            onPress?.();
          }}
        />
      </RowGroup>
    </View>
  );
};

const config = {
  // The library only slides a hidden toast away, where it could still take focus.
  card: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} />,
};

const Toasts = () => (
  <Toast
    type="card"
    config={config}
    animationConfig={{ type: 'timing', duration: useReducedMotion() ? 0 : 200 }}
    topOffset={useSafeAreaInsets().top + 8}
  />
);

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: 12,
    borderWidth: 1,
    borderRadius: CARD_RADIUS + 1,
    boxShadow: '0 8px 24px rgba(8, 12, 20, 0.25)',
  },
});

export default Toasts;

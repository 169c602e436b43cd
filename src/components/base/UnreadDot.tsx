import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';

const UnreadDot = () => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      role="img"
      aria-label={t('common.unread')}
      style={[styles.dot, { backgroundColor: colors.danger }]}
    />
  );
};

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: 5 },
});

export default UnreadDot;

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnreadCount } from '../../hooks/notices/useUnread';
import { layout } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import Text from '../base/Text';
import RoundButton from '../controls/RoundButton';

const Bell = () => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const count = useUnreadCount();
  const unread = count > 9 ? '9+' : String(count);
  return (
    <View>
      <RoundButton
        icon="bell"
        label={count ? t('notices.withUnread', { unread }) : t('notices.title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      {count > 0 && (
        <View
          aria-hidden
          style={[
            layout.centered,
            styles.badge,
            { backgroundColor: colors.danger },
          ]}
        >
          <Text variant="captionStrong" color="card" allowFontScaling={false}>
            {unread}
          </Text>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 20,
    height: 20,
    paddingHorizontal: 4,
    borderRadius: 10,
    pointerEvents: 'none',
  },
});

export default Bell;

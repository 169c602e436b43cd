import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Notice } from '../../domain/records';
import Text from '../components/base/Text';
import LinkButton from '../components/controls/LinkButton';
import FailureBanner from '../components/feedback/FailureBanner';
import Statement from '../components/feedback/Statement';
import GroupSlice from '../components/layout/GroupSlice';
import PagedList from '../components/layout/PagedList';
import Row from '../components/layout/Row';
import Screen from '../components/layout/Screen';
import NoticeRow from '../components/notices/NoticeRow';
import PermissionCard from '../components/notices/PermissionCard';
import { useInbox } from '../hooks/notices/useInbox';
import { useUnreadCount } from '../hooks/notices/useUnread';
import { useFormat } from '../hooks/useFormat';
import { useOnline } from '../hooks/useRuntime';
import { onSameLocalDay } from '../i18n/format';
import { TOUCH_SIZE } from '../theme/metrics';

const NotificationsScreen = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { notices, markAllRead } = useInbox();
  const online = useOnline();
  const canMarkRead = useUnreadCount() > 0 && online;

  const renderNotice = ({ item, index }: { item: Notice; index: number }) => {
    const endsDay = (neighbour?: Notice) =>
      !neighbour || !onSameLocalDay(neighbour.createdAt, item.createdAt);
    const first = endsDay(notices.items[index - 1]);
    return (
      <>
        {first && (
          <Row spread style={styles.day}>
            <Text role="heading" variant="strong" color="muted">
              {format.dayHeading(item.createdAt)}
            </Text>
            {index === 0 && canMarkRead && (
              <LinkButton
                label={t('notices.markAllRead')}
                disabled={markAllRead.busy}
                onPress={markAllRead.run}
              />
            )}
          </Row>
        )}
        <GroupSlice first={first} last={endsDay(notices.items[index + 1])}>
          <NoticeRow notice={item} />
        </GroupSlice>
      </>
    );
  };

  return (
    <Screen list title={t('notices.title')}>
      <PagedList
        joined
        source={notices}
        items={notices.items}
        renderItem={renderNotice}
        header={
          <>
            <PermissionCard primary />
            <FailureBanner
              failure={markAllRead.failure}
              onRetry={markAllRead.run}
            />
          </>
        }
        empty={
          <Statement
            alone
            icon="bell"
            title={t('notices.none')}
            text={t('notices.noneText')}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ day: { minHeight: TOUCH_SIZE } });

export default NotificationsScreen;

import { useTranslation } from 'react-i18next';
import Banner from '../components/feedback/Banner';
import MissingRecord from '../components/feedback/MissingRecord';
import Header from '../components/layout/Header';
import Screen from '../components/layout/Screen';
import Composer from '../components/tickets/Composer';
import Thread from '../components/tickets/Thread';
import TicketTimeline from '../components/tickets/TicketTimeline';
import { useReadOnSight } from '../hooks/notices/useUnread';
import { useRecord } from '../hooks/useFeed';
import { useKeyboardOpen } from '../hooks/useKeyboardOpen';
import type { ScreenProps } from '../navigation/routes';

const TicketDetailScreen = ({
  navigation,
  route,
}: ScreenProps<'TicketDetail'>) => {
  const { t } = useTranslation();
  const { ticketId } = route.params;
  const { record: ticket, ...source } = useRecord('tickets', ticketId);
  const typing = useKeyboardOpen();
  useReadOnSight({ to: 'tickets', id: ticketId });

  if (!ticket) {
    return (
      <Screen title={t('tickets.title')}>
        <MissingRecord
          source={source}
          title={t('tickets.notFound')}
          shapes={[112, 'row', 'row']}
        />
      </Screen>
    );
  }
  const closed = ticket.status === 'closed';
  return (
    <Screen
      list
      header={
        <>
          <Header title={t('tickets.title')} />
          {!typing && <TicketTimeline ticket={ticket} />}
        </>
      }
      footerColor="card"
      footer={
        <>
          {closed && (
            <Banner
              tone="neutral"
              icon="lock"
              actions={[
                {
                  label: t('tickets.new'),
                  onPress: () => navigation.replace('NewTicket'),
                },
              ]}
            >
              {t('reasons.ticket-closed')}
            </Banner>
          )}
          <Composer ticketId={ticketId} closed={closed} />
        </>
      }
    >
      <Thread ticket={ticket} />
    </Screen>
  );
};

export default TicketDetailScreen;

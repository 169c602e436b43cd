import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOpenTickets } from '../../hooks/tickets/useTickets';
import { useFormat } from '../../hooks/useFormat';
import ListRow from '../layout/ListRow';
import RowGroup from '../layout/RowGroup';

const OpenTicketsCard = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { items, state, hasMore } = useOpenTickets();
  const [latest] = items;
  const count = items.length;
  return (
    state === 'ready' && (
      <RowGroup>
        <ListRow
          tile={{ icon: 'message-square', tone: latest ? 'info' : 'neutral' }}
          title={
            latest
              ? t('home.openTickets', {
                  count,
                  shown: hasMore ? `${count}+` : count,
                })
              : t('home.noOpenTickets')
          }
          subtitle={
            latest
              ? t('common.updated', { time: format.moment(latest.updatedAt) })
              : t('home.needHelp')
          }
          onPress={() =>
            latest && count === 1
              ? navigation.navigate('TicketDetail', { ticketId: latest.id })
              : navigation.navigate('Tabs', { screen: 'Help' })
          }
        />
      </RowGroup>
    )
  );
};

export default OpenTicketsCard;

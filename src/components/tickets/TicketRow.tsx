import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { Ticket, TicketCategory } from '../../../domain/records';
import { useHasUnreadAbout } from '../../hooks/notices/useUnread';
import { useFormat } from '../../hooks/useFormat';
import { layout } from '../../theme/metrics';
import Icon, { type IconName } from '../base/Icon';
import IconTile from '../base/IconTile';
import Text from '../base/Text';
import UnreadDot from '../base/UnreadDot';
import Touchable from '../controls/Touchable';
import Card from '../layout/Card';
import Row from '../layout/Row';
import Stack from '../layout/Stack';
import TicketStatusChip, { TICKET_TONES } from './TicketStatusChip';

const ICONS: Record<TicketCategory, IconName> = {
  no_internet: 'wifi-off',
  slow: 'activity',
  router: 'hard-drive',
  billing: 'file-text',
  other: 'message-square',
};

const TicketRow = ({ ticket }: { ticket: Ticket }) => {
  const format = useFormat();
  const navigation = useNavigation();
  const unread = useHasUnreadAbout({ to: 'tickets', id: ticket.id });
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('TicketDetail', { ticketId: ticket.id })
      }
    >
      <Card>
        <Row>
          <IconTile
            icon={ICONS[ticket.category]}
            tone={TICKET_TONES[ticket.status]}
          />
          <Stack gap={6} style={layout.fill}>
            <Text variant="strong" numberOfLines={2}>
              {ticket.subject}
            </Text>
            <Row wrap gap={6}>
              <TicketStatusChip status={ticket.status} />
              <Text variant="caption" color="muted">
                {format.moment(ticket.updatedAt)}
              </Text>
            </Row>
          </Stack>
          {unread ? <UnreadDot /> : <Icon name="chevron-right" color="muted" />}
        </Row>
      </Card>
    </Touchable>
  );
};

export default memo(TicketRow);

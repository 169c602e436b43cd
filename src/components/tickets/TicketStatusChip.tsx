import { useTranslation } from 'react-i18next';
import type { TicketStatus } from '../../../domain/records';
import type { Tone } from '../../theme/colors';
import Chip from '../base/Chip';

export const TICKET_TONES: Record<TicketStatus, Tone> = {
  open: 'info',
  in_progress: 'info',
  waiting_customer: 'accent',
  resolved: 'success',
  closed: 'neutral',
};

const TicketStatusChip = ({ status }: { status: TicketStatus }) => {
  const { t } = useTranslation();
  return (
    <Chip label={t(`tickets.status.${status}`)} tone={TICKET_TONES[status]} />
  );
};

export default TicketStatusChip;

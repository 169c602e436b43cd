import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { noticeText } from '../../../domain/notices/texts';
import type { Notice, NoticeKind } from '../../../domain/records';
import { useOpenNotice, useStatusOfBillIn } from '../../hooks/notices/useInbox';
import { usePreferences } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useToday';
import { useFormat } from '../../hooks/useFormat';
import Chip from '../base/Chip';
import type { IconTileProps } from '../base/IconTile';
import UnreadDot from '../base/UnreadDot';
import { BILL_LOOKS } from '../bills/BillStatusChip';
import ListRow from '../layout/ListRow';

const TILES: Record<NoticeKind, IconTileProps> = {
  bill_issued: { icon: 'file-text', tone: 'accent' },
  bill_due_soon: { icon: 'clock', tone: 'accent' },
  bill_due: { icon: 'alert-circle', tone: 'danger' },
  ticket_reply: { icon: 'message-square', tone: 'info' },
  ticket_status: { icon: 'life-buoy', tone: 'info' },
  quota: { icon: 'pie-chart', tone: 'accent' },
  router: { icon: 'wifi', tone: 'info' },
};

const NoticeRow = ({ notice }: { notice: Notice }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [{ language }] = usePreferences();
  const { title, body } = noticeText(notice, language, useToday());
  const status = useStatusOfBillIn(notice);
  const settled = status === 'paid' || status === 'void';
  const about =
    ('totalIDR' in notice && format.rupiah(notice.totalIDR)) ||
    ('subject' in notice && notice.subject) ||
    body;
  return (
    <ListRow
      tile={{
        ...TILES[notice.kind],
        ...((notice.readAt || settled) && { tone: 'neutral' }),
      }}
      title={title}
      subtitle={`${about} · ${format.clock(notice.createdAt)}`}
      detail={
        settled && (
          <Chip
            label={t(`bills.status.${status}`)}
            tone={BILL_LOOKS[status].tone}
          />
        )
      }
      accessory={notice.readAt ? undefined : <UnreadDot />}
      onPress={useOpenNotice(notice)}
    />
  );
};

export default memo(NoticeRow);

import { useTranslation } from 'react-i18next';
import { billStatusOn } from '../../../domain/bills';
import type { Bill, BillStatus } from '../../../domain/records';
import { useToday } from '../../hooks/useToday';
import Chip from '../base/Chip';
import type { Look } from '../base/IconTile';

export const BILL_LOOKS: Record<BillStatus, Look> = {
  unpaid: { icon: 'file-text', tone: 'accent' },
  pending: { icon: 'clock', tone: 'info' },
  paid: { icon: 'check', tone: 'success' },
  overdue: { icon: 'alert-circle', tone: 'danger' },
  void: { icon: 'slash', tone: 'neutral' },
};

const BillStatusChip = ({ bill }: { bill: Bill }) => {
  const { t } = useTranslation();
  const status = billStatusOn(bill, useToday());
  return (
    <Chip label={t(`bills.status.${status}`)} tone={BILL_LOOKS[status].tone} />
  );
};

export default BillStatusChip;

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { billStatusOn } from '../../../domain/bills';
import type { Bill } from '../../../domain/records';
import { useToday } from '../../hooks/useToday';
import { useFormat } from '../../hooks/useFormat';
import ListRow from '../layout/ListRow';
import RowGroup from '../layout/RowGroup';
import AmountAndStatus from './AmountAndStatus';
import BillStatusChip, { BILL_LOOKS } from './BillStatusChip';

const BillRow = ({ bill }: { bill: Bill }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        wideDetail
        tile={BILL_LOOKS[billStatusOn(bill, useToday())]}
        title={format.month(bill.period)}
        subtitle={t('bills.dueOn', { date: format.day(bill.dueDate, 'short') })}
        detail={
          <AmountAndStatus amount={bill.totalIDR}>
            <BillStatusChip bill={bill} />
          </AmountAndStatus>
        }
        onPress={() => navigation.navigate('BillDetail', { billId: bill.id })}
      />
    </RowGroup>
  );
};

export default memo(BillRow);

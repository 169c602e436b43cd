import { useTranslation } from 'react-i18next';
import { isOwed } from '../../domain/bills';
import Text from '../components/base/Text';
import BillStatusChip from '../components/bills/BillStatusChip';
import PayButton from '../components/bills/PayButton';
import HeroCard from '../components/brand/HeroCard';
import Button from '../components/controls/Button';
import MissingRecord from '../components/feedback/MissingRecord';
import DetailRow from '../components/layout/DetailRow';
import RowGroup from '../components/layout/RowGroup';
import Screen from '../components/layout/Screen';
import Section from '../components/layout/Section';
import PaymentRow from '../components/payments/PaymentRow';
import { useBill } from '../hooks/billing/useBills';
import { useReadOnSight } from '../hooks/notices/useUnread';
import { useFormat } from '../hooks/useFormat';
import { useOfflineReason } from '../hooks/useOfflineReason';
import { useNarrow } from '../hooks/useTextSize';
import type { ScreenProps } from '../navigation/routes';

const BillDetailScreen = ({ navigation, route }: ScreenProps<'BillDetail'>) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { billId } = route.params;
  const { bill, source, payments } = useBill(billId);
  const narrow = useNarrow();
  const offline = useOfflineReason('change');
  useReadOnSight({ to: 'bills', id: billId });

  if (!bill) {
    return (
      <Screen title={t('bills.detail')}>
        <MissingRecord
          source={source}
          title={t('bills.notFound')}
          shapes={[130, 138, 142]}
        />
      </Screen>
    );
  }
  const footer = isOwed(bill) && (
    <>
      <PayButton bill={bill} />
      {bill.status === 'pending' && (
        <Button
          secondary
          label={t('payment.changeMethod')}
          disabledBecause={offline}
          onPress={() => navigation.navigate('PaymentMethod', { billId })}
        />
      )}
    </>
  );
  return (
    <Screen title={t('bills.detail')} footer={footer}>
      <HeroCard centered>
        <Text color="onNightMuted">
          {t('bills.forMonth', { month: format.month(bill.period) })}
        </Text>
        <Text variant={narrow ? 'title' : 'display'} color="onNight">
          {format.rupiah(bill.totalIDR)}
        </Text>
        <BillStatusChip bill={bill} />
      </HeroCard>
      <RowGroup>
        <DetailRow
          label={t('bills.period')}
          value={`${format.day(bill.periodStart, 'short')} – ${format.day(
            bill.periodEnd,
            'shortWithYear',
          )}`}
        />
        <DetailRow
          label={t('bills.issued')}
          value={format.day(bill.issueDate)}
        />
        <DetailRow label={t('bills.due')} value={format.day(bill.dueDate)} />
      </RowGroup>
      <RowGroup>
        {bill.items.map(({ label, amountIDR }) => (
          <DetailRow
            key={label}
            label={label}
            value={format.rupiah(amountIDR)}
          />
        ))}
        <DetailRow
          label={t('bills.tax', { percent: format.number(bill.taxPercent) })}
          value={format.rupiah(bill.taxIDR)}
        />
        <DetailRow
          emphasis
          label={t('bills.total')}
          value={format.rupiah(bill.totalIDR)}
        />
      </RowGroup>
      {payments.length > 0 && (
        <Section title={t('bills.payments')}>
          <RowGroup>
            {payments.map(payment => (
              <PaymentRow key={payment.id} payment={payment} />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
};

export default BillDetailScreen;

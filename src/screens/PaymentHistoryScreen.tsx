import { useTranslation } from 'react-i18next';
import Statement from '../components/feedback/Statement';
import DetailRow from '../components/layout/DetailRow';
import PagedList from '../components/layout/PagedList';
import RowGroup from '../components/layout/RowGroup';
import Screen from '../components/layout/Screen';
import PaymentRow from '../components/payments/PaymentRow';
import { amountPaid, purposeLabel } from '../components/payments/paymentWords';
import { usePaymentHistory } from '../hooks/billing/useBills';
import { useFormat } from '../hooks/useFormat';

const PaymentHistoryScreen = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const payments = usePaymentHistory();
  return (
    <Screen list title={t('payment.history')}>
      <PagedList
        source={payments}
        items={payments.items}
        renderItem={({ item }) => (
          <RowGroup>
            <DetailRow
              label={purposeLabel(t, format, item.purpose)}
              value={format.rupiah(amountPaid(item))}
            />
            <PaymentRow payment={item} />
          </RowGroup>
        )}
        empty={
          <Statement
            alone
            icon="clock"
            title={t('payment.none')}
            text={t('payment.noneText')}
          />
        }
      />
    </Screen>
  );
};

export default PaymentHistoryScreen;

import { useTranslation } from 'react-i18next';
import type { Bill } from '../../../domain/records';
import { usePay } from '../../hooks/billing/useBills';
import { useFormat } from '../../hooks/useFormat';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import Button from '../controls/Button';

/** A live payment's instructions are saved, so going on with it works offline. */
const PayButton = ({ bill }: { bill: Bill }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const pay = usePay();
  const offline = useOfflineReason('pay');
  const pending = bill.status === 'pending';
  return (
    <Button
      label={
        pending
          ? t('payment.continue')
          : t('bills.payAmount', { amount: format.rupiah(bill.totalIDR) })
      }
      disabledBecause={!pending && offline}
      onPress={() => pay(bill)}
    />
  );
};

export default PayButton;

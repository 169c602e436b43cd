import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Payment } from '../../../domain/records';
import type { PaymentInProgress } from '../../hooks/billing/usePayment';
import { useFormat } from '../../hooks/useFormat';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import type { ScreenProps } from '../../navigation/routes';
import ContactButton from '../account/ContactButton';
import Button from '../controls/Button';
import Banner from '../feedback/Banner';
import FailureBanner from '../feedback/FailureBanner';
import { receiptLines } from './paymentWords';

interface Props extends PaymentInProgress {
  payment: Payment;
}

const PaymentActions = ({
  payment,
  status,
  check,
  openPage,
  share,
  stillPayable,
}: Props) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation<ScreenProps<'Payment'>['navigation']>();
  const offline = useOfflineReason('continue');
  const [checked, setChecked] = useState(false);
  const [openedAsReceipt] = useState(status === 'paid');
  const { billId, orderId } = payment;
  const chooseMethod = () =>
    navigation.replace('PaymentMethod', { billId, orderId });

  switch (status) {
    case 'pending':
      return (
        <>
          <FailureBanner failure={check.failure} />
          {checked && !check.busy && !check.failure && (
            <Banner announce tone="neutral">
              {t('payment.notYet')}
            </Banner>
          )}
          {openPage ? (
            <Button
              icon="external-link"
              label={t('payment.openPage')}
              disabledBecause={offline}
              onPress={openPage}
            />
          ) : (
            <Button
              label={t('payment.check')}
              busy={check.busy}
              disabledBecause={offline}
              onPress={() => check.run().then(() => setChecked(true))}
            />
          )}
          <Button
            secondary
            label={t('payment.changeMethod')}
            disabled={Boolean(offline)}
            onPress={chooseMethod}
          />
        </>
      );
    case 'paid': {
      const lines = receiptLines(t, format, payment).map(line =>
        line.join(': '),
      );
      return (
        <>
          <Button
            label={t('common.done')}
            onPress={openedAsReceipt ? navigation.goBack : navigation.popToTop}
          />
          <Button
            secondary
            icon="share-2"
            label={t('payment.share')}
            onPress={() => share([t('payment.receipt'), ...lines].join('\n'))}
          />
        </>
      );
    }
    case 'failed':
    case 'expired':
      return stillPayable ? (
        <Button
          label={t('common.retry')}
          disabledBecause={offline}
          onPress={chooseMethod}
        />
      ) : (
        <ContactButton />
      );
    default:
      return <ContactButton />;
  }
};

export default PaymentActions;

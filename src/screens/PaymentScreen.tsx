import { useTranslation } from 'react-i18next';
import MissingRecord from '../components/feedback/MissingRecord';
import Screen from '../components/layout/Screen';
import PaymentActions from '../components/payments/PaymentActions';
import PaymentInstructions from '../components/payments/PaymentInstructions';
import PaymentResult from '../components/payments/PaymentResult';
import { outcomeOf } from '../components/payments/paymentWords';
import { usePayment } from '../hooks/billing/usePayment';
import type { ScreenProps } from '../navigation/routes';

const PaymentScreen = ({ route: { params } }: ScreenProps<'Payment'>) => {
  const { t } = useTranslation();
  const progress = usePayment(params.paymentId, params.justStarted);
  const { payment, status, source } = progress;
  if (!payment) {
    return (
      <Screen title={t('payment.title')}>
        <MissingRecord
          source={source}
          title={t('payment.notFound')}
          shapes={[40, 196, 200]}
        />
      </Screen>
    );
  }
  const outcome = outcomeOf(payment, status);
  return (
    <Screen
      title={t('payment.title')}
      footer={<PaymentActions {...progress} payment={payment} />}
    >
      {outcome === 'pending' ? (
        <PaymentInstructions payment={payment} />
      ) : (
        <PaymentResult payment={payment} outcome={outcome} />
      )}
    </Screen>
  );
};

export default PaymentScreen;

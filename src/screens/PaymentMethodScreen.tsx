import { useTranslation } from 'react-i18next';
import ContactButton from '../components/account/ContactButton';
import Button from '../components/controls/Button';
import Awaiting from '../components/feedback/Awaiting';
import FailureBanner from '../components/feedback/FailureBanner';
import DetailRow from '../components/layout/DetailRow';
import RowGroup from '../components/layout/RowGroup';
import Screen from '../components/layout/Screen';
import MethodList from '../components/payments/MethodList';
import { purposeLabel } from '../components/payments/paymentWords';
import { usePaymentMethod } from '../hooks/billing/usePaymentMethod';
import { useFormat } from '../hooks/useFormat';
import { useOfflineReason } from '../hooks/useOfflineReason';
import type { ScreenProps } from '../navigation/routes';

const PaymentMethodScreen = ({
  navigation,
  route,
}: ScreenProps<'PaymentMethod'>) => {
  const { t } = useTranslation();
  const format = useFormat();
  const offline = useOfflineReason('pay');
  const { offer, source, method, choose, start } = usePaymentMethod(
    route.params,
    paymentId => {
      if (navigation.isFocused()) {
        navigation.replace('Payment', { paymentId, justStarted: true });
      }
    },
  );
  const footer = method ? (
    <>
      <FailureBanner failure={start.failure} />
      <Button
        label={
          method.kind === 'card'
            ? t('payment.payByCard')
            : t('payment.payWith', { name: method.name })
        }
        busy={start.busy}
        disabledBecause={offline}
        onPress={() => start.run(method.id)}
      />
    </>
  ) : (
    (offer || source.state === 'failed') && <ContactButton />
  );
  return (
    <Screen title={t('payment.methodTitle')} footer={footer}>
      {offer ? (
        <>
          <RowGroup>
            <DetailRow
              emphasis
              label={purposeLabel(t, format, offer.purpose)}
              value={format.rupiah(offer.amountIDR)}
            />
          </RowGroup>
          <MethodList
            methods={offer.methods}
            lastMethodId={offer.lastMethodId}
            chosenId={method?.id}
            onChoose={choose}
          />
        </>
      ) : (
        <Awaiting source={source} shapes={[52, 220, 156, 92]} />
      )}
    </Screen>
  );
};

export default PaymentMethodScreen;

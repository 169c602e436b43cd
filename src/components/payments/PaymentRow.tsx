import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Payment } from '../../../domain/records';
import { usePaymentStatus } from '../../hooks/billing/usePayment';
import { useFormat } from '../../hooks/useFormat';
import Chip from '../base/Chip';
import ListRow from '../layout/ListRow';
import {
  methodLabel,
  methodTile,
  OUTCOME_LOOKS,
  outcomeOf,
} from './paymentWords';

const PaymentRow = ({ payment }: { payment: Payment }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const outcome = outcomeOf(payment, usePaymentStatus(payment));
  return (
    <ListRow
      wideDetail
      tile={methodTile(payment.methodKind, payment.methodName)}
      title={methodLabel(t, payment)}
      subtitle={`${format.wibStamp(payment.paidAt ?? payment.createdAt)}\n${
        payment.reference
      }`}
      detail={
        <Chip
          label={t(`payment.outcome.${outcome}.chip`)}
          tone={OUTCOME_LOOKS[outcome].tone}
        />
      }
      onPress={() => navigation.navigate('Payment', { paymentId: payment.id })}
    />
  );
};

export default memo(PaymentRow);

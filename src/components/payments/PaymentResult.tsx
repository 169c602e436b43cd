import { useTranslation } from 'react-i18next';
import type { Payment } from '../../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import ReconnectingBanner from '../account/ReconnectingBanner';
import Statement from '../feedback/Statement';
import DetailRow from '../layout/DetailRow';
import RowGroup from '../layout/RowGroup';
import {
  OUTCOME_LOOKS,
  purposeLabel,
  receiptLines,
  type Outcome,
} from './paymentWords';

interface Props {
  payment: Payment;
  outcome: Exclude<Outcome, 'pending'>;
}

const PaymentResult = ({ payment, outcome }: Props) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { purpose, reviewCause } = payment;
  const name =
    purpose.type === 'bill' ? purposeLabel(t, format, purpose) : purpose.name;
  const why =
    outcome === 'under_review' && reviewCause
      ? `${t(`payment.review.${reviewCause}`)} `
      : '';
  return (
    <>
      <Statement
        result
        {...OUTCOME_LOOKS[outcome]}
        title={t(`payment.outcome.${outcome}.title`)}
        text={
          outcome === 'paid'
            ? t(`payment.thanks.${purpose.type}`, { name })
            : why + t(`payment.outcome.${outcome}.text`)
        }
      />
      {outcome === 'paid' && <ReconnectingBanner />}
      <RowGroup>
        {receiptLines(t, format, payment).map(([label, value], index) => (
          <DetailRow
            key={label}
            label={label}
            value={value}
            emphasis={index === 0}
          />
        ))}
      </RowGroup>
    </>
  );
};

export default PaymentResult;

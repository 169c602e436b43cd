import { formatMonth } from '../../../../domain/dateText';
import { devApi } from '../../../devApi';
import type { Account } from '../../../functions/overview';
import Button from '../parts/Button';
import Card from '../parts/Card';
import Status from '../parts/Status';
import { rupiah } from '../words';

const PendingPayment = ({
  payment,
}: {
  payment: Account['pendingPayments'][number];
}) => {
  const { id: paymentId, purpose, methodName, reference, atGateway } = payment;
  const settle = async (outcome: string, amountIDR?: number) => {
    const { webhookStatus } = await devApi<{ webhookStatus: number }>(
      '/payments',
      { paymentId, outcome, amountIDR },
    );
    if (webhookStatus >= 300) {
      throw new Error(`The webhook answered with status ${webhookStatus}.`);
    }
  };
  const paysFor =
    purpose.type === 'bill'
      ? `${formatMonth(purpose.period, 'en')} bill`
      : purpose.name;
  return (
    <Card
      title={`Settle a payment of ${rupiah(payment.amountIDR)}`}
      hint={`${paysFor} · ${methodName} · ${reference}`}
      beside={<Status of={payment.status} />}
    >
      {atGateway === 'paid' ? (
        <p className="banner info">
          Paid at the gateway, and the webhook was lost. Check the status on the
          phone, or move the clock for the sweep to find it.
        </p>
      ) : (
        <div className="row wrap">
          <Button
            className="button primary"
            icon="check"
            onPress={() => settle('paid')}
          >
            Paid
          </Button>
          <Button onPress={() => settle('failed')}>Failed</Button>
          <Button onPress={() => settle('expired')}>Expired</Button>
          <Button
            title="Half of it arrives"
            onPress={() => settle('paid', Math.floor(payment.amountIDR / 2))}
          >
            Wrong amount
          </Button>
          <Button
            onPress={() => devApi('/console/lost-webhook', { paymentId })}
          >
            Paid, webhook lost
          </Button>
        </div>
      )}
    </Card>
  );
};

export default PendingPayment;

import type { Subscription } from '../../../../domain/records';
import Button from '../parts/Button';
import Card from '../parts/Card';
import Status from '../parts/Status';
import { backOffice } from '../provider';

const SUSPENSIONS = {
  non_payment: 'For non-payment. Paying what is overdue lifts it.',
  other: 'For another reason. Only staff can lift it.',
};

const Service = ({ subscription }: { subscription: Subscription }) => {
  const { customerId, status, suspensionReason, reconnectingSince } =
    subscription;
  const suspend = (reason: keyof typeof SUSPENSIONS) =>
    backOffice('setAccountStatus', { customerId, status: 'suspended', reason });
  return (
    <Card
      title="Service"
      hint={
        suspensionReason
          ? SUSPENSIONS[suspensionReason]
          : reconnectingSince &&
            'Reconnecting until its task under Network is done.'
      }
      beside={<Status of={status} />}
    >
      <div className="row wrap">
        {status === 'active' ? (
          <>
            <Button onPress={() => suspend('non_payment')}>
              Suspend for non-payment
            </Button>
            <Button onPress={() => suspend('other')}>
              Suspend for another reason
            </Button>
          </>
        ) : (
          <Button
            onPress={() =>
              backOffice('setAccountStatus', { customerId, status: 'active' })
            }
          >
            Restore
          </Button>
        )}
      </div>
    </Card>
  );
};

export default Service;

import type { Overview } from '../../../functions/overview';
import Button from '../parts/Button';
import Card from '../parts/Card';
import Status from '../parts/Status';
import { backOffice } from '../provider';
import { rupiah } from '../words';

/** Everyone's, since money can arrive that names no subscriber. */
const Reviews = ({
  reviews,
  subscribers,
}: Pick<Overview, 'reviews' | 'subscribers'>) =>
  reviews.map(({ id: paymentId, customerId, cause, received, expectedIDR }) => {
    const payer = subscribers.find(({ id }) => id === customerId)?.name;
    const settle = (resolution: 'applied' | 'refunded') =>
      backOffice('settlePaymentReview', { paymentId, resolution });
    return (
      <Card
        key={paymentId}
        title={`Review a payment of ${rupiah(received.amount)}`}
        hint={[payer, expectedIDR && `${rupiah(expectedIDR)} was expected`]
          .filter(Boolean)
          .join(' · ')}
        beside={<Status of={cause} />}
      >
        <div className="row wrap">
          <Button onPress={() => settle('applied')}>Accept as paid</Button>
          <Button onPress={() => settle('refunded')}>Refund</Button>
        </div>
      </Card>
    );
  });

export default Reviews;

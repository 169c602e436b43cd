import { paymentGatewayContract } from '../../contracts/paymentGateway';
import { createWorld } from '../../support/world';

paymentGatewayContract('The fake gateway', async () => {
  const { payments, clock } = (await createWorld()).fakes;
  return {
    gateway: payments,
    now: clock.now,
    pay: ({ paymentId }) => payments.conclude(paymentId, 'paid'),
  };
});

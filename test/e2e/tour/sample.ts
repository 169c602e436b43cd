import { devApi } from '../../../dev/devApi';
import { samplePeople } from '../../../dev/sample/people';
import type { AppOnPhone } from '../support/appOnPhone';
import { provider } from '../support/provider';

export const signInAsSample = async (
  app: AppOnPhone,
  who: keyof typeof samplePeople,
) => {
  await provider.at('2027-06-22 09:00');
  await devApi('/sample', { only: who });
  const { phone } = samplePeople[who];
  const { customer } = await provider.backOffice('getSubscriber', { phone });
  await app.signIn({ phone });
  return { phone, customerId: customer.id };
};

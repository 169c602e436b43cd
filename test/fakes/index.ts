import type { Firestore } from 'firebase-admin/firestore';
import { fakeClock } from './clock';
import { fakePaymentGateway } from './paymentGateway';
import { fakePushSender } from './pushSender';
import { fakeRouterGateway } from './routerGateway';
import { fakeWhatsAppSender } from './whatsAppSender';

export const createFakes = (firestore: Firestore, hostedPageUrl: string) => {
  const clock = fakeClock(firestore);
  return {
    clock,
    whatsApp: fakeWhatsAppSender(firestore),
    push: fakePushSender(firestore),
    payments: fakePaymentGateway(firestore, clock, hostedPageUrl),
    routers: fakeRouterGateway(firestore, clock),
  };
};

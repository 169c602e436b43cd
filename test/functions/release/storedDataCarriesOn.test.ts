import { Timestamp } from 'firebase-admin/firestore';
import sharp from 'sharp';
import { noteCustomerMessage } from '../../../functions/src/tickets/customerMessage';
import { photoIdIn } from '../../../functions/src/tickets/photos';
import { gatewayEvent } from '../../fakes/paymentGateway';
import { list, read, refusalOf } from '../../support/world';
import { codeSentTo } from '../backOffice/office';
import { FORM } from '../installation/applicant';
import { claimsIn } from '../signIn/signingIn';
import { customerMessage } from '../tickets/desk';
import { NEW_WIFI } from '../wifi/home';
import { openSample, sampleOf } from './storedData';

const requestId = 'later';

test('the next sweep finds the pending payment paid, and sends only the undelivered notice', async () => {
  const { ani, db, fakes, sweep } = await openSample();
  const { id } = ani.stored('payments', 'pending');
  jest
    .spyOn(fakes.payments, 'readPayment')
    .mockResolvedValue(gatewayEvent(id, 'paid', 200_000));

  expect((await sweep()).counts).toEqual({
    paymentsChecked: 1,
    notices_sent: 1,
  });
  expect(await read(db.bills.doc(ani.billId))).toMatchObject({
    status: 'paid',
    paymentId: id,
  });
  expect(await fakes.push.sentTo()).toMatchObject([
    { token: 'phone-1001', link: 'kunang://usage' },
  ]);
});

test('a month later the sweep bills all but the terminated, and ends what has run out', async () => {
  const { ani, at, db, sweep } = await openSample();
  await at('2027-07-20 09:00');
  expect((await sweep()).counts).toEqual({
    paymentsChecked: 1,
    billsIssued: 3,
    billsOverdue: 1,
    remindersCreated: 1,
    ordersLapsed: 1,
    addOnsEnded: 1,
    jobsTimedOut: 1,
    photosDiscarded: 1,
    notices_sent: 5,
    notices_dropped: 1,
  });
  expect(await read(db.bills.doc(ani.billId))).toMatchObject({
    status: 'overdue',
    paymentId: null,
  });
});

test('the open order is paid, and upgrades the line', async () => {
  const { budi, concludePayment, db } = await openSample();
  const orderId = budi.stored('orders', 'awaiting_payment').id;
  const { paymentId } = await budi.api('startPayment', {
    orderId,
    methodId: 'qris',
    requestId,
  });
  await concludePayment(paymentId, 'paid');
  expect((await budi.account()).subscription.packageId).toBe('terang');
  // It was this hour's third payment.
  expect(await list(db.counters.where('count', '==', 3))).toHaveLength(1);
});

test('the running WiFi job finishes', async () => {
  const { ani, db, fakes } = await openSample();
  const { id } = ani.stored('wifiJobs', 'applying');
  expect(await refusalOf(ani.api('restartRouter', { requestId }))).toEqual({
    reason: 'job-running',
  });
  const readJob = jest
    .spyOn(fakes.routers, 'readJob')
    .mockResolvedValue('done');
  await ani.api('refreshRouter');
  expect(readJob).toHaveBeenCalledWith('SAMPLE-1', id);
  expect(await read(db.wifiJobs.doc(id))).toMatchObject({ status: 'done' });
});

test('staff settle the review, and an office payment lifts the suspension', async () => {
  const { backOffice, budi, citra, db } = await openSample();
  const paymentId = budi.stored('paymentReviews', 'open').id;
  await backOffice('settlePaymentReview', { paymentId, resolution: 'applied' });
  expect(await read(db.bills.doc(budi.billId))).toMatchObject({
    status: 'paid',
    paymentId,
  });

  await backOffice('recordOfficePayment', {
    billId: citra.billId,
    amountIDR: 200_000,
    requestId,
  });
  expect((await citra.account()).customer.status).toBe('active');
});

test("the ticket keeps its photo, and reopens on the subscriber's answer", async () => {
  const { db, server } = await openSample();
  const [{ id, photos }] = sampleOf('tickets');
  const { jpeg } = await read(db.photoFiles.doc(photoIdIn(photos[0])));
  expect(await sharp(jpeg).metadata()).toMatchObject({ width: 40, height: 30 });

  const { sentAt } = sampleOf('messages').find(({ status }) => status);
  const answer = await db.messagesOf(id).add({
    ...customerMessage(id, null),
    sentAt: new Timestamp(sentAt.seconds + 60, 0),
  });
  await noteCustomerMessage(await server(), id, answer.id);
  expect(await read(db.tickets.doc(id))).toMatchObject({
    status: 'in_progress',
  });
});

test('a stored number signs in to its account', async () => {
  const world = await openSample();
  const phone = '+6280000001001';
  const code = await codeSentTo(world, phone);
  const { token } = await world.call<any>('verifyCode', { phone, code });
  expect(claimsIn(token).uid).toBe(world.ani.customerId);
});

test('a retried request finds what it made before', async () => {
  const { ani } = await openSample();
  expect(
    await ani.api('changeWifi', { ...NEW_WIFI, requestId: 'sample' }),
  ).toEqual({ jobId: ani.stored('wifiJobs', 'applying').id });
});

test('the installation request is followed and installed, though not with a router in use', async () => {
  const { backOffice, call } = await openSample();
  const api = (action: string, input: object) =>
    call<any>('api', { action, input });
  const { reference, secret } = await api('requestInstallation', {
    ...FORM,
    phone: '080000001005',
    lat: -6.9,
    lng: 107.6,
  });
  expect(reference).toBe(sampleOf('installationRequests')[0].id);

  const install = (routerSerial: string) =>
    backOffice('setInstallationStatus', {
      reference,
      status: 'installed',
      routerSerial,
    });
  expect(await refusalOf(install('SAMPLE-1'))).toMatchObject({
    field: 'routerSerial',
  });
  await install('SAMPLE-4');
  expect(await api('getInstallation', { secret })).toMatchObject({
    status: 'installed',
  });
});

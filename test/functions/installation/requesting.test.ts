import { limits } from '../../../domain/limits';
import { list, newPhone, refusalOf } from '../../support/world';
import { leaveOneCall } from '../usage/allowance';
import { applicant, FORM, frontDoor, PHONE } from './applicant';

test.concurrent(
  'a request gets a short reference and a secret that reads it',
  async () => {
    const { reference, seen } = await applicant({ lat: -6.9, lng: 107.6 });
    expect(reference).toMatch(/^PS-[2-9A-HJ-NP-Z]{5}$/);

    const request = await seen();
    expect(request).toEqual({
      id: reference,
      name: FORM.name,
      phoneE164: PHONE,
      address: FORM.address,
      lat: -6.9,
      lng: 107.6,
      packageId: 'terang',
      package: expect.objectContaining({ name: 'Kunang Terang' }),
      preferredDate: '2027-06-20',
      language: 'id',
      status: 'submitted',
      timeline: [{ status: 'submitted', at: request.createdAt }],
      visitDate: null,
      rejectionReason: null,
      createdAt: expect.stringContaining('2027-06-15'),
    });
  },
);

test.concurrent(
  'nothing that is stored opens a request: only the secret does',
  async () => {
    const { world, reference, secret, follow } = await applicant();
    const [stored] = await list(world.db.installationRequests);
    expect(JSON.stringify(stored)).not.toContain(secret);
    for (const guess of [
      reference,
      PHONE,
      stored.secretHash,
      secret.slice(1),
    ]) {
      expect(await refusalOf(follow(guess))).toEqual({
        reason: 'not-found',
        field: 'secret',
      });
    }
  },
);

test.concurrent(
  'a double tap, and a retry after the preferred day, give the same request',
  async () => {
    const { world, request } = await frontDoor();
    const [first, second] = await Promise.all([request(), request()]);
    await world.at('2027-06-21 09:00');
    expect([second, await request({}, 'mobile')]).toEqual([first, first]);
    expect(await list(world.db.installationRequests)).toHaveLength(1);
  },
);

test.concurrent(
  "asking with someone else's number reveals nothing of their request",
  async () => {
    const { reference, request, follow } = await applicant();
    for (const own of [{ requestId: 'other' }, { name: 'Orang Lain' }]) {
      const { secret } = await request(own, 'elsewhere');
      expect((await follow(secret)).id).not.toBe(reference);
    }
  },
);

test.concurrent(
  'a reference that is taken is not given out again',
  async () => {
    const { world, reference, request, follow } = await applicant();
    await world.db.installationRequests
      .doc(reference)
      .update({ secretHash: 'another', name: 'Orang Lain' });
    const second = await request();
    expect(second.reference).not.toBe(reference);
    expect(await follow(second.secret)).toMatchObject({ name: FORM.name });
  },
);

test.concurrent('the preferred date is from tomorrow on, in WIB', async () => {
  const { world, request } = await frontDoor();
  await world.at('2027-06-16 00:30'); // Still the 15th in UTC.
  for (const preferredDate of ['2027-06-16', '2027-09-15']) {
    expect(await refusalOf(request({ preferredDate }))).toEqual({
      reason: 'invalid-input',
      field: 'preferredDate',
    });
  }
  await request({ preferredDate: '2027-06-17' });
  await request({ preferredDate: '2027-09-14' });
  expect(await list(world.db.installationRequests)).toHaveLength(2);
});

test.concurrent(
  "an unknown package, half a pin and a subscriber's number are each refused by field",
  async () => {
    const { world, request } = await frontDoor();
    const { phone } = await world.subscriber({ status: 'pending_activation' });
    expect(await refusalOf(request({ packageId: 'none' }))).toEqual({
      reason: 'not-found',
      field: 'packageId',
    });
    expect(await refusalOf(request({ lat: -6.9 }))).toEqual({
      reason: 'invalid-input',
      field: 'lat',
    });
    expect(await refusalOf(request({ phone }))).toEqual({
      reason: 'already-subscriber',
      field: 'phone',
    });
    expect(await list(world.db.installationRequests)).toEqual([]);
  },
);

test.concurrent('a former subscriber can ask again', async () => {
  const { world, request } = await frontDoor();
  const { customerId, phone } = await world.subscriber();
  await world.backOffice('setAccountStatus', {
    customerId,
    status: 'terminated',
  });
  expect(await request({ phone })).toHaveProperty('reference');
});

test.concurrent(
  'requests for one number are limited by the day, whoever calls and however it is written',
  async () => {
    const { world, request } = await frontDoor();
    for (let count = 0; count < limits.installationsPerNumberPerDay; count++) {
      await request({ requestId: `try-${count}` }, `caller-${count}`);
    }
    expect(await refusalOf(request({ phone: PHONE }))).toMatchObject({
      reason: 'rate-limited',
    });
    expect(await request({ requestId: 'try-0' })).toHaveProperty('secret');

    await world.at('2027-06-16 09:01');
    expect(await request({ phone: PHONE })).toHaveProperty('secret');
  },
);

test.concurrent(
  "requests from one caller are limited by the hour, and so is learning that a number is a subscriber's",
  async () => {
    const { world, request } = await frontDoor();
    const { phone } = await world.subscriber();
    await refusalOf(request({ phone }));
    await leaveOneCall(world, limits.installationsPerAddressPerHour);
    await request();

    for (const number of [newPhone(), phone]) {
      expect(await refusalOf(request({ phone: number }))).toMatchObject({
        reason: 'rate-limited',
      });
    }
    expect(await request({ phone: newPhone() }, 'elsewhere')).toHaveProperty(
      'secret',
    );
  },
);

import * as logger from 'firebase-functions/logger';
import { limits } from '../../../domain/limits';
import { refusalOf } from '../../support/world';
import { leaveOneCall } from '../usage/allowance';
import { homeWithRouter } from './home';

test.concurrent(
  'a refresh stores the signal, the name and the connected devices',
  async () => {
    const { refresh, router } = await homeWithRouter();
    expect(await router()).toMatchObject({ online: null, checkedAt: null });
    await refresh();

    const { devices, checkedAt, ...status } = await router();
    expect(status).toMatchObject({
      online: true,
      rssiDbm: -52,
      quality: 'good',
      ssid: 'Rumah Kita',
      lastSeen: checkedAt,
    });
    expect(devices).toHaveLength(5);
    expect(devices[4]).toEqual({
      mac: '02:1A:4F:90:21:14',
      hostname: null,
      band: '2.4',
      ip: '192.168.1.14',
    });
  },
);

test.concurrent(
  "the quality is the adapter's, whatever the dBm would mean on WiFi",
  async () => {
    const { gateway, refresh, router } = await homeWithRouter();
    jest.spyOn(gateway, 'readRouter').mockResolvedValue({
      online: true,
      rssiDbm: -29.2,
      quality: 'poor',
      ssid: 'Fibre',
      devices: [],
    });
    await refresh();
    expect(await router()).toMatchObject({ rssiDbm: -29, quality: 'poor' });
  },
);

test.concurrent(
  'an offline router keeps its name and when it was last seen, but no signal or devices',
  async () => {
    const { world, make, refresh, router } = await homeWithRouter();
    await refresh();
    await world.at('2027-06-15 10:01');
    await make({ online: false });
    await world.at('2027-06-15 12:01');
    await refresh();

    expect(await router()).toMatchObject({
      online: false,
      ssid: 'Rumah Kita',
      rssiDbm: null,
      quality: null,
      devices: [],
      lastSeen: expect.stringContaining('T03:0'),
      checkedAt: expect.stringContaining('T05:0'),
    });
  },
);

test.concurrent(
  'an unreachable gateway is not an offline router: the last status stays, with its time',
  async () => {
    const { make, refresh, router } = await homeWithRouter();
    await refresh();
    const last = await router();

    await make({ unreachable: true });
    expect(await refusalOf(refresh())).toEqual({ reason: 'unavailable' });
    expect(await router()).toEqual({ ...last, checkFailed: true });

    await make({ unreachable: false });
    await refresh();
    expect(await router()).toMatchObject({ online: true, checkFailed: false });
  },
);

test.concurrent('a slow answer does not overwrite a newer one', async () => {
  const { gateway, wait, refresh, router } = await homeWithRouter();
  jest.spyOn(gateway, 'readRouter').mockImplementationOnce(async () => {
    await wait(5);
    await refresh();
    return { online: false, lastSeen: null };
  });
  await refresh();
  expect(await router()).toMatchObject({ online: true });
});

test.concurrent(
  'an answer about a router that has just been replaced is dropped',
  async () => {
    const { world, customerId, gateway, refresh, router } =
      await homeWithRouter();
    jest.spyOn(gateway, 'readRouter').mockImplementationOnce(async () => {
      await world.backOffice('updateSubscriber', {
        customerId,
        routerSerial: 'NEW-1',
      });
      return { online: false, lastSeen: null };
    });
    await refresh();
    expect(await router()).toMatchObject({ serial: 'NEW-1', online: null });
  },
);

test.concurrent(
  'an account with no router is told so, not that it is offline',
  async () => {
    const { world, customerId, refresh, changeWifi } = await homeWithRouter();
    await world.backOffice('updateSubscriber', {
      customerId,
      routerSerial: null,
    });
    const report = () =>
      world.backOffice('reportRouter', { customerId, online: false });
    for (const call of [refresh, changeWifi, report]) {
      expect(await refusalOf(call())).toMatchObject({ reason: 'no-router' });
    }
  },
);

test.concurrent(
  'with no gateway plugged in, nothing pretends to work and the log names the adapter',
  async () => {
    const { world, refresh, changeWifi, router } = await homeWithRouter();
    Object.assign(world.fakes, { routers: undefined });
    for (const call of [refresh, changeWifi]) {
      expect(await refusalOf(call())).toEqual({ reason: 'unavailable' });
    }
    expect(await router()).toMatchObject({ online: null, jobId: null });
    expect(logger.error).toHaveBeenCalledWith(
      expect.stringContaining('routers adapter'),
    );
  },
);

test.concurrent(
  "a subscriber's phones share one refresh limit, which lifts after the wait that it names",
  async () => {
    const { world, customerId, gateway, wait, refresh } =
      await homeWithRouter();
    const secondPhone = await world.signIn(customerId);
    const neighbour = await world.subscriber();
    await world.at('2027-06-15 09:00:05');
    await refresh();
    await leaveOneCall(world, limits.perSubscriber.routerChecksPerMinute);
    await refresh();

    const asked = jest.spyOn(gateway, 'readRouter');
    const { reason, retryAfterSeconds } = await refusalOf(
      secondPhone.api('refreshRouter'),
    );
    expect(reason).toBe('rate-limited');
    expect(retryAfterSeconds).toBeLessThanOrEqual(60);
    expect(asked).not.toHaveBeenCalled();

    await neighbour.api('refreshRouter');
    await wait(retryAfterSeconds + 1);
    await refresh();
    expect(asked).toHaveBeenCalledTimes(2);
  },
);

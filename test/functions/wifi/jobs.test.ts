import { limits } from '../../../domain/limits';
import { list, refusalOf } from '../../support/world';
import { leaveOneCall } from '../usage/allowance';
import { homeWithRouter, NEW_WIFI } from './home';

test.concurrent(
  'a change goes from queued through applying to done, and only then renames the WiFi',
  async () => {
    const { gateway, changeWifi, wait, refresh, router, job } =
      await homeWithRouter();
    const { startJob } = gateway;
    let atHandOver;
    jest
      .spyOn(gateway, 'startJob')
      .mockImplementation(async (serial, id, command) => {
        atHandOver = await job(id);
        return startJob(serial, id, command);
      });
    jest.spyOn(gateway, 'readJob').mockResolvedValueOnce('applying');

    const jobId = await changeWifi();
    expect(atHandOver).toMatchObject({ status: 'queued' });
    expect(await job(jobId)).toMatchObject({ status: 'applying' });
    expect(await router()).toMatchObject({ ssid: 'Rumah Kita', jobId });
    await refresh();
    expect(await job(jobId)).toMatchObject({ status: 'applying' });

    await wait(10);
    await refresh();
    expect(await job(jobId)).toMatchObject({ status: 'done', error: null });
    expect(await router()).toMatchObject({ ssid: NEW_WIFI.ssid, jobId: null });
  },
);

test.concurrent(
  'the name and password reach the gateway exactly as typed',
  async () => {
    const { gateway, serial, changeWifi, wait, refresh, router } =
      await homeWithRouter();
    const started = jest.spyOn(gateway, 'startJob');
    for (const ssid of ["A&B's <Net>", ' Rumah ']) {
      const typed = { ssid, password: ' "a\\b" %20 &amp; ' };
      const jobId = await changeWifi({ ...typed, requestId: ssid });
      expect(started).toHaveBeenLastCalledWith(serial, jobId, {
        type: 'change',
        ...typed,
      });
      await wait(10);
      await refresh();
      expect(await router()).toMatchObject({ ssid });
    }
  },
);

test.concurrent("the server holds to the form's rules", async () => {
  const { world, changeWifi } = await homeWithRouter();
  expect(await refusalOf(changeWifi({ password: '1234567' }))).toEqual({
    reason: 'invalid-input',
    field: 'password',
  });
  expect(await refusalOf(changeWifi({ ssid: 'Budi’s' }))).toEqual({
    reason: 'invalid-input',
    field: 'ssid',
  });
  expect(await list(world.db.wifiJobs)).toEqual([]);
});

test.concurrent(
  'a restart runs as a job and leaves the name alone',
  async () => {
    const { api, gateway, serial, changeWifi, wait, refresh, router, job } =
      await homeWithRouter();
    const started = jest.spyOn(gateway, 'startJob');
    const { jobId } = await api('restartRouter', { requestId: 'restart' });
    expect(await refusalOf(changeWifi())).toEqual({ reason: 'job-running' });

    await wait(10);
    await refresh();
    expect(started.mock.calls).toEqual([[serial, jobId, { type: 'restart' }]]);
    expect(await job(jobId)).toMatchObject({ type: 'restart', status: 'done' });
    expect(await router()).toMatchObject({ ssid: 'Rumah Kita' });
  },
);

test.concurrent(
  'a job is refused while the router is offline, whatever was last stored',
  async () => {
    const { api, make, changeWifi, refresh, router, job } =
      await homeWithRouter();
    await refresh();
    await make({ online: false });
    expect(await refusalOf(changeWifi())).toEqual({ reason: 'router-offline' });
    expect(
      await refusalOf(api('restartRouter', { requestId: 'restart' })),
    ).toEqual({ reason: 'router-offline' });
    expect(await router()).toMatchObject({ online: false, jobId: null });

    await make({ online: true });
    expect(await job(await changeWifi())).toMatchObject({ status: 'applying' });
    expect(await router()).toMatchObject({ online: true });
  },
);

test.concurrent('an unreachable gateway starts no job', async () => {
  const { world, make, changeWifi } = await homeWithRouter();
  await make({ unreachable: true });
  expect(await refusalOf(changeWifi())).toEqual({ reason: 'unavailable' });
  expect(await list(world.db.wifiJobs)).toEqual([]);
});

test.concurrent(
  'a job that the router fails keeps the old name and frees the way for another',
  async () => {
    const { make, changeWifi, wait, refresh, router, job } =
      await homeWithRouter();
    await make({ failing: true });
    const jobId = await changeWifi();
    await wait(10);
    await refresh();

    expect(await job(jobId)).toMatchObject({
      status: 'failed',
      error: 'refused',
    });
    expect(await router()).toMatchObject({ ssid: 'Rumah Kita' });
    expect(await changeWifi({ requestId: 'again' })).not.toBe(jobId);
  },
);

test.concurrent('a job that the gateway refuses fails at once', async () => {
  const { gateway, changeWifi, router, job } = await homeWithRouter();
  jest.spyOn(gateway, 'startJob').mockResolvedValue('refused');
  expect(await job(await changeWifi())).toMatchObject({
    status: 'failed',
    error: 'refused',
  });
  expect(await router()).toMatchObject({ jobId: null });
});

test.concurrent(
  'a router that drops off as it finishes still gets its new name',
  async () => {
    const { make, changeWifi, wait, refresh, router } = await homeWithRouter();
    await changeWifi();
    await wait(10);
    await make({ online: false });
    await refresh();
    expect(await router()).toMatchObject({
      online: false,
      ssid: NEW_WIFI.ssid,
    });
  },
);

test.concurrent(
  'of two phones that ask at once, one gets the job',
  async () => {
    const { world, customerId, api, gateway } = await homeWithRouter();
    const second = await world.signIn(customerId);
    const started = jest.spyOn(gateway, 'startJob');
    const outcomes = await Promise.all(
      [api, second.api].map((phone, index) =>
        phone('changeWifi', { ...NEW_WIFI, requestId: `phone-${index}` }).then(
          () => 'accepted',
          error => error.details.reason,
        ),
      ),
    );

    expect(outcomes.sort()).toEqual(['accepted', 'job-running']);
    expect(started).toHaveBeenCalledTimes(1);
    expect(await list(world.db.wifiJobs)).toHaveLength(1);
  },
);

test.concurrent(
  'a retry after a lost reply gets the same job, also once the router has dropped off',
  async () => {
    const { gateway, make, changeWifi } = await homeWithRouter();
    const started = jest.spyOn(gateway, 'startJob');
    const jobId = await changeWifi();
    await make({ online: false });
    expect(await changeWifi()).toBe(jobId);
    expect(started).toHaveBeenCalledTimes(1);
  },
);

test.concurrent("the gateway's lost reply is not a failure", async () => {
  const { gateway, changeWifi, wait, refresh, job } = await homeWithRouter();
  const { startJob } = gateway;
  jest.spyOn(gateway, 'startJob').mockImplementation(async (...request) => {
    await startJob(...request);
    throw new Error('Connection reset');
  });
  const jobId = await changeWifi();
  expect(await job(jobId)).toMatchObject({ status: 'queued' });

  await wait(10);
  await refresh();
  expect(await job(jobId)).toMatchObject({ status: 'done' });
});

test.concurrent(
  'a retry hands over a job that never reached the gateway, but not under another name',
  async () => {
    const { gateway, changeWifi, job } = await homeWithRouter();
    jest
      .spyOn(gateway, 'startJob')
      .mockRejectedValueOnce(new Error('No route'));
    const jobId = await changeWifi();
    await changeWifi({ ssid: 'Another' });
    expect(await job(jobId)).toMatchObject({ status: 'queued' });

    await changeWifi();
    expect(await job(jobId)).toMatchObject({ status: 'applying' });
  },
);

test.concurrent('jobs are limited by the hour', async () => {
  const { world, gateway, changeWifi } = await homeWithRouter(
    '2027-06-15 09:01',
  );
  jest.spyOn(gateway, 'startJob').mockResolvedValue('refused');
  await changeWifi();
  await leaveOneCall(world, limits.perSubscriber.routerJobsPerHour);
  await changeWifi({ requestId: 'last' });
  expect(await refusalOf(changeWifi({ requestId: 'more' }))).toMatchObject({
    reason: 'rate-limited',
  });
});

test.concurrent('a suspended subscriber starts no job', async () => {
  const { world } = await homeWithRouter();
  const { api } = await world.subscriber({ status: 'suspended' });
  for (const action of ['changeWifi', 'restartRouter']) {
    expect(
      await refusalOf(api(action, { ...NEW_WIFI, requestId: 'first' })),
    ).toEqual({ reason: 'suspended' });
  }
});

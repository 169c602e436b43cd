import { refusalOf } from '../../support/world';
import { homeWithRouter, NEW_WIFI } from './home';

const TIMED_OUT = { status: 'failed', error: 'timeout' };

/** A change that the router will finish after 150 seconds. */
const slowChange = async () => {
  const home = await homeWithRouter();
  await home.make({ slow: true });
  return { ...home, jobId: await home.changeWifi() };
};

test.concurrent(
  'a job carries its 120 s deadline, and has failed once that is past',
  async () => {
    const { jobId, job, wait, refresh } = await slowChange();
    const { createdAt, deadline } = await job(jobId);
    expect(Date.parse(deadline) - Date.parse(createdAt)).toBe(120_000);

    await wait(100);
    await refresh();
    expect(await job(jobId)).toMatchObject({ status: 'applying' });

    await wait(25);
    await refresh();
    expect(await job(jobId)).toMatchObject(TIMED_OUT);
  },
);

test.concurrent(
  'it times out also while the gateway is unreachable',
  async () => {
    const { jobId, job, make, wait, refresh } = await slowChange();
    await make({ unreachable: true });
    await wait(125);
    await refusalOf(refresh());
    expect(await job(jobId)).toMatchObject(TIMED_OUT);
  },
);

test.concurrent(
  'the sweep fails a job that nobody follows, and a late success corrects job and name',
  async () => {
    const { world, jobId, job, router, wait, refresh } = await slowChange();
    await world.sweep();
    expect(await job(jobId)).toMatchObject({ status: 'applying' });
    await wait(125);
    await world.sweep();
    expect(await job(jobId)).toMatchObject(TIMED_OUT);

    await wait(60);
    await refresh();
    expect(await job(jobId)).toMatchObject({ status: 'done', error: null });
    expect(await router()).toMatchObject({ ssid: NEW_WIFI.ssid, jobId: null });
  },
);

test.concurrent('a job past its deadline never blocks the next', async () => {
  const { jobId, job, changeWifi, wait } = await slowChange();
  await wait(125);
  const next = await changeWifi({ requestId: 'again' });
  expect(await job(next)).toMatchObject({ status: 'applying' });
  expect(await job(jobId)).toMatchObject(TIMED_OUT);
});

test.concurrent(
  'a late success is recorded before the next job takes its place',
  async () => {
    const { jobId, job, router, changeWifi, wait } = await slowChange();
    await wait(180);
    await changeWifi({ ssid: 'Ketiga', requestId: 'again' });
    expect(await job(jobId)).toMatchObject({ status: 'done' });
    expect(await router()).toMatchObject({ ssid: NEW_WIFI.ssid });
  },
);

test.concurrent(
  'a success learnt much later does not hide a name set on the router since',
  async () => {
    const { gateway, serial, jobId, job, router, wait, refresh } =
      await slowChange();
    await gateway.startJob(serial, 'technician', {
      ...NEW_WIFI,
      type: 'change',
      ssid: 'Terbaru',
    });
    await wait(3600);
    await refresh();
    expect(await job(jobId)).toMatchObject({ status: 'done' });
    expect(await router()).toMatchObject({ ssid: 'Terbaru' });
  },
);

test.concurrent(
  'the gateway is no longer asked about a job that it had not got by the deadline',
  async () => {
    const { gateway, changeWifi, job, router, wait, refresh } =
      await homeWithRouter();
    jest.spyOn(gateway, 'startJob').mockRejectedValue(new Error('No route'));
    const jobId = await changeWifi();
    await refresh();
    expect(await router()).toMatchObject({ jobId });

    await wait(125);
    await refresh();
    expect(await job(jobId)).toMatchObject(TIMED_OUT);
    expect(await router()).toMatchObject({ jobId: null });
  },
);

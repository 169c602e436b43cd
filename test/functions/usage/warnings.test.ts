import { meteredHome } from './meter';

const AT_80 = 'Kuota Juni sudah terpakai 80%';
const AT_100 = 'Kuota Juni sudah habis';

const buyBooster = async ({
  world,
  api,
}: Awaited<ReturnType<typeof meteredHome>>) => {
  const { orderId } = await api('createOrder', {
    type: 'addon',
    refId: 'booster_150',
    requestId: 'order',
  });
  const { paymentId } = await api('startPayment', {
    orderId,
    methodId: 'va_bca',
    requestId: 'pay',
  });
  await world.concludePayment(paymentId, 'paid');
};

test.concurrent(
  'download and upload together warn at 80% and at 100%, once each',
  async () => {
    const { report, warnings, pushed } = await meteredHome();
    await report('2027-06-01', 200, 39.9);
    expect(await warnings()).toEqual([]);

    await report('2027-06-02', 0, 0.1);
    expect(await pushed()).toEqual([AT_80]);

    await report('2027-06-03', 58.8); // 99.6%
    expect(await warnings()).toEqual(['2027-06 80']);

    await report('2027-06-04', 1.2);
    await report('2027-06-05', 50);
    expect(await warnings()).toEqual(['2027-06 80', '2027-06 100']);
    expect(await pushed()).toEqual([AT_80, AT_100]);
  },
);

test.concurrent(
  'a total that is corrected down and rises again does not warn twice',
  async () => {
    const { report, warnings } = await meteredHome();
    for (const gigabytes of [250, 10, 260]) {
      await report('2027-06-01', gigabytes);
    }
    expect(await warnings()).toEqual(['2027-06 80']);
  },
);

test.concurrent(
  'a jump past both levels tells only that the quota is used up',
  async () => {
    const { report, warnings } = await meteredHome();
    await report('2027-06-01', 310);
    expect(await warnings()).toEqual(['2027-06 100']);
  },
);

test.concurrent('an unlimited package never warns', async () => {
  const { report, warnings } = await meteredHome(undefined, 'terang');
  await report('2027-06-01', 5000);
  expect(await warnings()).toEqual([]);
});

test.concurrent(
  'the month starts on the 1st in WIB, whatever the renewal day',
  async () => {
    const { world, report, warnings } = await meteredHome('2027-06-30 23:55');
    await report('2027-06-09', 120);
    await report('2027-06-10', 120);

    await world.at('2027-07-01 00:01'); // Still 30 June in UTC.
    await report('2027-06-30', 100);
    await report('2027-07-01', 100);
    expect(await warnings()).toEqual(['2027-06 80']);

    await report('2027-07-01', 240);
    expect(await warnings()).toEqual(['2027-06 80', '2027-07 80']);
  },
);

test.concurrent('an add-on raises the quota until it ends', async () => {
  const home = await meteredHome();
  const { world, report, warnings } = home;
  await buyBooster(home);
  await report('2027-06-01', 359);
  expect(await warnings()).toEqual([]);
  await report('2027-06-02', 1);

  await world.at('2027-07-14 09:00');
  await report('2027-07-01', 250);
  expect(await warnings()).toEqual(['2027-06 80']);

  await world.at('2027-07-16 09:00');
  await report('2027-07-02', 1);
  expect(await warnings()).toEqual(['2027-06 80', '2027-07 80']);
});

describe('a warning from the night', () => {
  test.concurrent('is pushed in the morning', async () => {
    const { world, report, pushed } = await meteredHome('2027-06-15 02:00');
    await report('2027-06-14', 250);
    expect(await pushed()).toEqual([]);
    await world.at('2027-06-15 08:01');
    expect(await pushed()).toEqual([AT_80]);
  });

  test.concurrent('is not pushed once more quota has been bought', async () => {
    const home = await meteredHome('2027-06-15 02:00');
    await home.report('2027-06-14', 300);
    await buyBooster(home);
    await home.world.at('2027-06-15 08:01');
    expect(await home.pushed()).toEqual([]);
  });

  test.concurrent('is not pushed in the next month', async () => {
    const { world, report, pushed } = await meteredHome('2027-06-30 22:00');
    await report('2027-06-30', 300);
    await world.at('2027-07-01 08:01');
    expect(await pushed()).toEqual([]);
  });
});

test.concurrent(
  'with the network toggle off, a warning reaches only the inbox',
  async () => {
    const { world, customerId, report, warnings, pushed } = await meteredHome();
    await world.db.customers
      .doc(customerId)
      .update('notificationPrefs.network', false);
    await report('2027-06-01', 250);
    expect(await pushed()).toEqual([]);
    expect(await warnings()).toEqual(['2027-06 80']);
  },
);

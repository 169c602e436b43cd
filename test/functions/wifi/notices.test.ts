import { list } from '../../support/world';
import { homeWithRouter } from './home';

const OFFLINE = 'Router Anda offline';
const ONLINE = 'Router Anda online kembali';

/** Times are WIB, on one day. */
const monitoredHome = async () => {
  const home = await homeWithRouter('2027-06-15 00:30');
  const { world, customerId, api } = home;
  await api('registerDevice', { token: 'phone', platform: 'android' });
  const at = (time: string) => world.at(`2027-06-15 ${time}`);
  const pushed = async () =>
    (await world.fakes.push.sentTo('phone')).map(({ title }) => title);
  return {
    ...home,
    pushed,
    inbox: () => list(world.db.notifications),
    report: async (time: string, state: 'online' | 'offline') => {
      await at(time);
      await world.backOffice('reportRouter', {
        customerId,
        online: state === 'online',
      });
    },
    pushedBy: async (time: string) => {
      await at(time);
      await world.sweep();
      return pushed();
    },
  };
};

test.concurrent(
  'a reported change updates the router and is pushed with a link to WiFi',
  async () => {
    const { world, report, refresh, router } = await monitoredHome();
    await refresh();
    await report('09:00', 'offline');
    expect(await router()).toMatchObject({ online: false, devices: [] });
    await report('11:00', 'online');
    expect(await router()).toMatchObject({ online: true });

    expect(await world.fakes.push.sentTo('phone')).toMatchObject([
      { title: OFFLINE, link: 'kunang://wifi' },
      { title: ONLINE, link: 'kunang://wifi' },
    ]);
  },
);

test.concurrent('a report that changes nothing makes no notice', async () => {
  const { report, pushedBy } = await monitoredHome();
  await report('09:00', 'online');
  await report('11:00', 'offline');
  await report('13:00', 'offline');
  expect(await pushedBy('15:00')).toEqual([OFFLINE]);
});

test.concurrent(
  'a flapping line makes one notice an hour, and the state that lasts is told',
  async () => {
    const { report, pushedBy, inbox } = await monitoredHome();
    for (const minute of [0, 2, 4]) {
      await report(`09:${minute}0`, 'offline');
      await report(`09:${minute}5`, 'online');
    }
    expect(await pushedBy('09:59')).toEqual([OFFLINE]);
    expect(await pushedBy('10:01')).toEqual([OFFLINE, ONLINE]);
    expect(await inbox()).toHaveLength(2);
  },
);

test.concurrent('a flap that ends as last told adds nothing', async () => {
  const { report, pushedBy } = await monitoredHome();
  await report('09:00', 'offline');
  await report('09:10', 'online');
  await report('09:20', 'offline');
  expect(await pushedBy('11:00')).toEqual([OFFLINE]);
});

test.concurrent(
  'an outage from the night is told in the morning, and the quiet hour counts from then',
  async () => {
    const { report, pushedBy } = await monitoredHome();
    await report('02:00', 'offline');
    expect(await pushedBy('07:58')).toEqual([]);
    expect(await pushedBy('08:01')).toEqual([OFFLINE]);

    await report('08:05', 'online');
    expect(await pushedBy('08:58')).toEqual([OFFLINE]);
    expect(await pushedBy('09:05')).toEqual([OFFLINE, ONLINE]);
  },
);

test.concurrent('an outage that is over by morning is never told', async () => {
  const { report, pushedBy, inbox } = await monitoredHome();
  await report('01:00', 'offline');
  await report('05:00', 'online');
  expect(await pushedBy('08:01')).toEqual([]);
  expect(await inbox()).toEqual([]);
});

test.concurrent(
  'a held outage is not told once a refresh has found the router online',
  async () => {
    const { report, refresh, pushedBy } = await monitoredHome();
    await report('02:00', 'offline');
    await refresh();
    expect(await pushedBy('08:01')).toEqual([]);
  },
);

test.concurrent(
  'a second outage is told although only the app saw the first one end',
  async () => {
    const { report, refresh, pushed } = await monitoredHome();
    await report('09:00', 'offline');
    await refresh();
    await report('14:00', 'offline');
    expect(await pushed()).toEqual([OFFLINE, OFFLINE]);
  },
);

test.concurrent(
  'with the network toggle off, a change reaches only the inbox',
  async () => {
    const { world, customerId, report, pushedBy, inbox } =
      await monitoredHome();
    await world.db.customers
      .doc(customerId)
      .update('notificationPrefs.network', false);
    await report('09:00', 'offline');
    expect(await pushedBy('09:15')).toEqual([]);
    expect(await inbox()).toMatchObject([{ kind: 'router', online: false }]);
  },
);

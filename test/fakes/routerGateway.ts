import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { SECOND } from '../../domain/calendar';
import type { ConnectedDevice } from '../../domain/records';
import { read } from '../../functions/src/core/transaction';
import type { Clock, RouterGateway } from '../../functions/src/ports';

export interface RouterControls {
  online: boolean;
  /** Jobs succeed, but only after their deadline. */
  slow: boolean;
  failing: boolean;
  /** The gateway itself gives no answer. */
  unreachable: boolean;
  rssiDbm: number;
  deviceCount: number;
}

interface FakeJob {
  id: string;
  ssid: string | null;
  endsAt: number;
  fails: boolean;
}

type FakeRouter = RouterControls & {
  jobs: FakeJob[];
  offlineSince: number | null;
};

const HEALTHY: FakeRouter = {
  online: true,
  slow: false,
  failing: false,
  unreachable: false,
  rssiDbm: -52,
  deviceCount: 5,
  jobs: [],
  offlineSince: null,
};

const HOSTNAMES = [
  'Galaxy-A15',
  'TV-Ruang-Tamu',
  'Laptop-Kerja',
  'CCTV-Teras',
  null,
];

const deviceAt = (index: number): ConnectedDevice => ({
  mac: `02:1A:4F:90:21:${(index + 16).toString(16).toUpperCase()}`,
  hostname:
    index < HOSTNAMES.length ? HOSTNAMES[index] ?? null : `Android-${index}`,
  band: index % 5 < 3 ? '5' : '2.4',
  ip: `192.168.1.${index + 10}`,
});

const qualityOf = (dbm: number) => {
  if (dbm >= -60) {
    return 'good';
  }
  return dbm >= -72 ? 'fair' : 'poor';
};

/** It keeps no password, so that a search of Firestore for one can come up empty. */
export const fakeRouterGateway = (firestore: Firestore, clock: Clock) => {
  const routers = firestore.collection(
    'fakes/routers/bySerial',
  ) as CollectionReference<Partial<FakeRouter>>;
  const inspect = async (serial: string): Promise<FakeRouter> => ({
    ...HEALTHY,
    ...(await read(routers.doc(encodeURIComponent(serial)))),
  });
  const save = (serial: string, fields: Partial<FakeRouter>) =>
    routers.doc(encodeURIComponent(serial)).set(fields, { merge: true });
  const reach = async (serial: string) => {
    const [router, now] = await Promise.all([inspect(serial), clock.now()]);
    if (router.unreachable) {
      throw new Error('The router gateway is unreachable');
    }
    return { router, now };
  };

  const gateway: RouterGateway = {
    readRouter: async serial => {
      const { router, now } = await reach(serial);
      if (!router.online) {
        return { online: false, lastSeen: router.offlineSince };
      }
      const renamed = router.jobs.filter(
        job => job.ssid && !job.fails && job.endsAt <= now,
      );
      return {
        online: true,
        rssiDbm: router.rssiDbm,
        quality: qualityOf(router.rssiDbm),
        ssid: renamed.at(-1)?.ssid ?? 'Rumah Kita',
        devices: Array.from({ length: router.deviceCount }, (_, index) =>
          deviceAt(index),
        ),
      };
    },
    startJob: async (serial, id, command) => {
      const { router, now } = await reach(serial);
      if (!router.online) {
        return 'refused';
      }
      if (!router.jobs.some(job => job.id === id)) {
        const job = {
          id,
          ssid: command.type === 'change' ? command.ssid : null,
          endsAt: now + (router.slow ? 150 : 3) * SECOND,
          fails: router.failing,
        };
        await save(serial, { jobs: [...router.jobs, job] });
      }
      return 'accepted';
    },
    readJob: async (serial, id) => {
      const { router, now } = await reach(serial);
      const job = router.jobs.find(each => each.id === id);
      if (!job) {
        return 'unknown';
      }
      if (job.endsAt > now) {
        return 'applying';
      }
      return job.fails ? 'failed' : 'done';
    },
  };

  return {
    ...gateway,
    inspect,
    control: async (serial: string, controls: Partial<RouterControls>) =>
      save(serial, {
        ...controls,
        ...(controls.online === false && { offlineSince: await clock.now() }),
      }),
  };
};

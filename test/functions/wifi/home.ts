import { serialOf } from '../../../dev/sample/subscriber';
import { SECOND } from '../../../domain/calendar';
import { routerSchema, wifiJobSchema } from '../../../domain/records/router';
import type { RouterControls } from '../../fakes/routerGateway';
import { createWorld, read } from '../../support/world';

export const NEW_WIFI = { ssid: 'Kunang Baru', password: 'kata-sandi-Rahasia' };

/** A subscriber with a healthy router named `Rumah Kita`. */
export const homeWithRouter = async (startsAt?: string) => {
  const world = await createWorld(startsAt);
  const { customerId, api } = await world.subscriber({ renewalDay: 1 });
  const serial = serialOf(customerId);
  return {
    world,
    customerId,
    api,
    serial,
    gateway: world.fakes.routers,
    make: (controls: Partial<RouterControls>) =>
      world.fakes.routers.control(serial, controls),
    wait: async (seconds: number) =>
      world.setTime((await world.fakes.clock.now()) + seconds * SECOND),
    refresh: () => api('refreshRouter'),
    changeWifi: async (input: object = {}): Promise<string> =>
      (await api('changeWifi', { ...NEW_WIFI, requestId: 'first', ...input }))
        .jobId,
    router: async () =>
      routerSchema.strict().parse(await read(world.db.routers.doc(customerId))),
    job: async (id: string) =>
      wifiJobSchema.strict().parse(await read(world.db.wifiJobs.doc(id))),
  };
};

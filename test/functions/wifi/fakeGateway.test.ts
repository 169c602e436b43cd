import { routerGatewayContract } from '../../contracts/routerGateway';
import { createWorld } from '../../support/world';

describe('the fake router gateway keeps the contract', () => {
  routerGatewayContract(async () => {
    const [world, elsewhere] = await Promise.all([
      createWorld(),
      createWorld(),
    ]);
    await world.fakes.routers.control('LAB-2', { online: false });
    await elsewhere.fakes.routers.control('LAB-1', { unreachable: true });
    return {
      gateway: world.fakes.routers,
      serial: 'LAB-1',
      offlineSerial: 'LAB-2',
      cutOff: elsewhere.fakes.routers,
      wait: async milliseconds =>
        world.setTime((await world.fakes.clock.now()) + milliseconds),
    };
  });
});

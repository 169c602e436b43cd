import type { CallableRequest } from 'firebase-functions/https';
import { DAY } from '../../../domain/calendar';
import { callerOf } from '../../../functions/src/core/callers';
import { spend } from '../../../functions/src/core/rateLimit';
import { createWorld, refusalOf } from '../../support/world';

const threeADay = { name: 'test', max: 3, per: DAY };

test('exactly the allowed number of simultaneous uses pass, for each user, until the WIB day ends', async () => {
  const world = await createWorld('2027-06-15 23:00');
  const server = await world.server();
  const uses = await Promise.allSettled(
    Array.from({ length: 8 }, () => spend(server, threeADay, 'ani')),
  );
  expect(uses.filter(({ status }) => status === 'fulfilled')).toHaveLength(3);
  expect(await refusalOf(spend(server, threeADay, 'ani'))).toEqual({
    reason: 'rate-limited',
    retryAfterSeconds: expect.closeTo(3600, -2),
  });
  await expect(spend(server, threeADay, 'budi')).resolves.toBeUndefined();

  await world.at('2027-06-16 00:00');
  await expect(
    spend(await world.server(), threeADay, 'ani'),
  ).resolves.toBeUndefined();
});

test.each([
  [undefined, null],
  ['192.0.2.7', '192.0.2.7'],
  ['forged, 198.51.100.1,  192.0.2.7', '192.0.2.7'],
  ['::ffff:192.0.2.7', '::ffff:192.0.2.7'],
  ['2001:db8:1:2:a:b:c:d', '2001:db8:1:2'],
  ['2001:db8:1:2::9', '2001:db8:1:2'],
  ['2001:db8::a:b:c:d', '2001:db8:0:0'],
])('a caller forwarded for %s is counted as %s', (header, address) => {
  const request = {
    rawRequest: { get: () => header },
  } as unknown as CallableRequest;
  expect(callerOf(request).address).toBe(address);
});

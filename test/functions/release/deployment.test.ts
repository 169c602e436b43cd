import { settings } from '../../../domain/settings';
import { firestore } from '../../../firebase.json';
import * as release from '../../../functions/src/index';

test('a deploy that creates the database puts it beside the functions', () => {
  expect(firestore.location).toBe(settings.region);
});

test.each(Object.entries(release))(
  '%s has a cap, its memory, and a timeout that Firebase allows',
  (_, { __endpoint: endpoint }) => {
    expect(endpoint).toMatchObject({
      region: [settings.region],
      maxInstances: expect.any(Number),
      availableMemoryMb: expect.any(Number),
    });
    const longest =
      (endpoint.eventTrigger && 540) ??
      (endpoint.scheduleTrigger && 1800) ??
      3600;
    expect(endpoint.timeoutSeconds).toBeLessThanOrEqual(longest);
  },
);

test('few staff calls share an instance, since each may hold a whole file', () => {
  expect(release.backOffice.__endpoint.concurrency).toBe(20);
});

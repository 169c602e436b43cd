import type { World } from '../../support/world';

/** Winds the one rate counter that is in use on, to one call short of `limit`. */
export const leaveOneCall = async ({ db }: World, limit: number) => {
  const { docs } = await db.counters.get();
  expect(docs).toHaveLength(1);
  await docs[0].ref.update({ count: limit - 1 });
};

import { createWorld, list, read } from '../../support/world';

/** A subscriber with a phone, on the 300 GB package unless another is named. */
export const meteredHome = async (
  startsAt = '2027-06-15 09:00',
  packageId = 'pijar',
) => {
  const world = await createWorld(startsAt);
  const { customerId, api } = await world.subscriber({
    packageId,
    renewalDay: 10,
  });
  await api('registerDevice', { token: 'phone', platform: 'android' });
  return {
    world,
    customerId,
    api,
    report: (date: string, downloadGB: number, uploadGB = 0) =>
      world.backOffice('recordUsage', {
        days: [{ customerId, date, downloadGB, uploadGB }],
      }),
    usageIn: (month: string) =>
      read(world.db.usage.doc(`${customerId}_${month}`)),
    /** The inbox's quota notices, each as `month level`. */
    warnings: async () =>
      (await list(world.db.notifications.orderBy('createdAt'))).flatMap(
        notice =>
          notice.kind === 'quota' ? `${notice.month} ${notice.level}` : [],
      ),
    /** Sweeps, and gives the title of every push so far that opens Usage. */
    pushed: async () => {
      await world.sweep();
      return (await world.fakes.push.sentTo('phone'))
        .filter(({ link }) => link === 'kunang://usage')
        .map(({ title }) => title);
    },
  };
};

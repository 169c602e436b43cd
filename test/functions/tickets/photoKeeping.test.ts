import { limits } from '../../../domain/limits';
import { list, refusalOf } from '../../support/world';
import { leaveOneCall } from '../usage/allowance';
import { helpDesk, openTicket } from './desk';

test.concurrent(
  'an upload sent again is stored once, at the same address',
  async () => {
    const { world, upload } = await helpDesk();
    expect(await upload(undefined, 'same')).toBe(
      await upload(undefined, 'same'),
    );
    expect(await list(world.db.photoFiles)).toHaveLength(1);
  },
);

test.concurrent(
  'past the daily limit only a retry is answered, until the next day',
  async () => {
    const { world, upload } = await helpDesk();
    const first = await upload(undefined, 'first');
    await leaveOneCall(world, limits.perSubscriber.photosPerDay);
    await upload();

    await world.at('2027-06-15 23:00');
    expect(await refusalOf(upload())).toMatchObject({ reason: 'rate-limited' });
    expect(await upload(undefined, 'first')).toBe(first);

    await world.at('2027-06-16 09:00');
    await upload();
    expect(await list(world.db.photos)).toHaveLength(3);
  },
);

test.concurrent(
  'after 7 days only the photos on a ticket or a message are left',
  async () => {
    const { world, upload, createTicket, write } = await openTicket();
    const [onTicket, onMessage, inDraft] = [
      await upload(),
      await upload(),
      await upload(),
    ];
    await createTicket({ photos: [onTicket], requestId: 'second' });
    const trigger = await write(onMessage);
    await trigger();
    const keptAt = async (time: string) => {
      await world.at(time);
      await world.sweep();
      return new Set((await list(world.db.photos)).map(({ url }) => url));
    };

    expect(await keptAt('2027-06-22 08:55')).toContain(inDraft);
    expect(await keptAt('2027-06-22 09:05')).toEqual(
      new Set([onTicket, onMessage]),
    );
    expect(await list(world.db.photoFiles)).toHaveLength(2);
    expect(
      await refusalOf(createTicket({ photos: [inDraft], requestId: 'draft' })),
    ).toEqual({
      reason: 'photo-gone',
      field: 'photos.0',
    });
  },
);

test.concurrent(
  'a ticket that is refused keeps none of its photos',
  async () => {
    const { world, upload, createTicket } = await helpDesk();
    await refusalOf(createTicket({ photos: [await upload(), 'gone'] }));
    await world.at('2027-06-23 09:00');
    await world.sweep();
    expect(await list(world.db.photoFiles)).toEqual([]);
  },
);

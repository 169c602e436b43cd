import { limits } from '../../../domain/limits';
import { list, read, refusalOf } from '../../support/world';
import { leaveOneCall } from '../usage/allowance';
import { helpDesk, NEW_TICKET, openTicket } from './desk';

test.concurrent(
  "a new ticket is open, with its description's first line as the subject",
  async () => {
    const { customerId, ticket } = await openTicket();
    const created = await ticket();
    expect(created).toMatchObject({
      customerId,
      category: 'no_internet',
      subject: 'Internet mati',
      description: NEW_TICKET.description,
      photos: [],
      status: 'open',
      timeline: [{ status: 'open', at: created.createdAt }],
      lastReplyAt: null,
    });
  },
);

test.concurrent('a double tap and a later retry make one ticket', async () => {
  const { world, createTicket } = await helpDesk();
  const ids = [
    ...(await Promise.all([createTicket(), createTicket()])),
    await createTicket(),
  ];
  expect(new Set(ids).size).toBe(1);
  expect(await list(world.db.tickets)).toHaveLength(1);
});

test.concurrent(
  'a late retry does not undo what an agent has done',
  async () => {
    const { ticketId, createTicket, setStatus, ticket } = await openTicket();
    await setStatus('resolved');
    expect(await createTicket()).toBe(ticketId);
    expect(await ticket()).toMatchObject({ status: 'resolved' });
  },
);

test.concurrent(
  "a ticket is its caller's own and open, whatever the request says",
  async () => {
    const { world, customerId, ticketId: first } = await openTicket();
    const other = await world.subscriber();
    const { ticketId } = await other.api('createTicket', {
      ...NEW_TICKET,
      customerId,
      status: 'closed',
    });
    expect(ticketId).not.toBe(first);
    expect(await read(world.db.tickets.doc(ticketId))).toMatchObject({
      customerId: other.customerId,
      status: 'open',
    });
  },
);

test.concurrent(
  'a ticket takes three photos and refuses a fourth',
  async () => {
    const { world, createTicket, upload } = await helpDesk();
    const photos = [await upload(), await upload(), await upload()];
    expect(
      await refusalOf(createTicket({ photos: [...photos, await upload()] })),
    ).toEqual({
      reason: 'invalid-input',
      field: 'photos',
    });
    await createTicket({ photos });
    expect(await list(world.db.tickets)).toMatchObject([{ photos }]);
  },
);

test.concurrent(
  "a photo that is not the subscriber's own upload is refused, and named",
  async () => {
    const { world, createTicket, upload } = await helpDesk();
    const own = await upload();
    for (const url of [
      own.replace(/\w{32}$/, '0'.repeat(32)),
      own.replace('/photo/', '/other/'),
      'IMG_1.jpg',
    ]) {
      expect(await refusalOf(createTicket({ photos: [own, url] }))).toEqual({
        reason: 'photo-gone',
        field: 'photos.1',
      });
    }
    const other = await world.subscriber();
    expect(
      await refusalOf(
        other.api('createTicket', { ...NEW_TICKET, photos: [own] }),
      ),
    ).toEqual({
      reason: 'photo-gone',
      field: 'photos.0',
    });
    expect(await list(world.db.tickets)).toEqual([]);
  },
);

test.concurrent('past the daily limit only a retry is answered', async () => {
  const { world, ticketId, createTicket } = await openTicket();
  await leaveOneCall(world, limits.perSubscriber.ticketsPerDay);
  await createTicket({ requestId: 'last' });
  expect(await refusalOf(createTicket({ requestId: 'more' }))).toMatchObject({
    reason: 'rate-limited',
  });
  expect(await createTicket()).toBe(ticketId);
});

test.concurrent(
  'a suspended subscriber can neither open a ticket nor upload',
  async () => {
    const { world } = await helpDesk();
    const { api } = await world.subscriber({ status: 'suspended' });
    for (const action of ['createTicket', 'uploadPhoto']) {
      expect(
        await refusalOf(api(action, { ...NEW_TICKET, base64: 'AAAA' })),
      ).toEqual({ reason: 'suspended' });
    }
  },
);

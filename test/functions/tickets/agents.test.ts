import { Timestamp } from 'firebase-admin/firestore';
import { list, refusalOf } from '../../support/world';
import { openTicket } from './desk';

/** An open ticket whose subscriber has a phone, in the middle of the night. */
const ticketAtNight = async (language?: 'en') => {
  const desk = await openTicket(language);
  await desk.api('registerDevice', { token: 'phone', platform: 'ios' });
  await desk.world.at('2027-06-16 02:30');
  return { ...desk, pushes: () => desk.world.fakes.push.sentTo('phone') };
};

test.concurrent(
  'a reply joins the thread and is pushed at once, at any hour, without its text',
  async () => {
    const { ticketId, reply, thread, ticket, pushes } = await ticketAtNight();
    const text = 'Teknisi <b>datang</b> & cek kabel';
    await reply(text);

    expect(await thread()).toEqual([
      {
        ticketId,
        sender: 'agent',
        text,
        photoUrl: null,
        sentAt: expect.any(Timestamp),
        deliveryState: 'sent',
      },
    ]);
    const { lastReplyAt, updatedAt } = await ticket();
    expect(lastReplyAt).toContain('2027-06-15T19:');
    expect(updatedAt).toBe(lastReplyAt);
    expect(await pushes()).toMatchObject([
      {
        title: 'Balasan baru dari tim kami',
        body: expect.not.stringContaining('Teknisi'),
        link: `kunang://tickets/${ticketId}`,
      },
    ]);
  },
);

test.concurrent(
  "each status change joins the timeline and the thread, and is pushed at once in the subscriber's language",
  async () => {
    const { ticketId, setStatus, thread, ticket, pushes } = await ticketAtNight(
      'en',
    );
    const changes = ['in_progress', 'waiting_customer', 'in_progress'] as const;
    for (const status of changes) {
      await setStatus(status);
    }

    const { timeline, updatedAt } = await ticket();
    expect(timeline.map(({ status }) => status)).toEqual(['open', ...changes]);
    expect(timeline.at(-1)?.at).toBe(updatedAt);
    expect(await thread()).toMatchObject(
      changes.map(status => ({ sender: 'system', status })),
    );
    expect(await pushes()).toMatchObject(
      ['In progress', 'Waiting for you', 'In progress'].map(words => ({
        title: `Ticket status: ${words}`,
        link: `kunang://tickets/${ticketId}`,
      })),
    );
  },
);

test.concurrent(
  'a repeated reply or status adds no message and no push',
  async () => {
    const { reply, setStatus, thread, pushes } = await ticketAtNight();
    expect(await reply('Kami cek')).toEqual(await reply('Kami cek'));
    await setStatus('resolved');
    await setStatus('resolved');
    expect(await thread()).toHaveLength(2);
    expect(await pushes()).toHaveLength(2);
  },
);

test.concurrent(
  'a closed ticket takes no new reply, but answers the retry of an earlier one',
  async () => {
    const { reply, setStatus } = await openTicket();
    const earlier = await reply('Sudah normal');
    await setStatus('closed');
    expect(await refusalOf(reply('Satu lagi'))).toEqual({
      reason: 'ticket-closed',
    });
    expect(await reply('Sudah normal')).toEqual(earlier);
  },
);

test.concurrent(
  'with the ticket toggle off, updates reach only the inbox',
  async () => {
    const { world, customerId, reply, setStatus, pushes } =
      await ticketAtNight();
    await world.db.customers
      .doc(customerId)
      .update('notificationPrefs.ticketUpdates', false);
    await reply('Kami cek');
    await setStatus('resolved');
    expect(await pushes()).toEqual([]);
    expect(await list(world.db.notifications)).toHaveLength(2);
  },
);

test.concurrent(
  'a push that fails does not fail the reply, and the sweep sends it that night',
  async () => {
    const { world, reply, thread, pushes } = await ticketAtNight();
    jest
      .spyOn(world.fakes.push, 'send')
      .mockRejectedValueOnce(new Error('Down'));
    await reply('Kami cek');
    expect(await thread()).toHaveLength(1);
    expect(await pushes()).toEqual([]);

    await world.at('2027-06-16 02:45');
    await world.sweep();
    expect(await pushes()).toHaveLength(1);
  },
);

test.concurrent(
  'an empty reply and an unknown ticket are refused',
  async () => {
    const { world, reply } = await openTicket();
    const missing = { reason: 'not-found', field: 'ticketId' };
    const ticketId = 'none';
    expect(await refusalOf(reply(' \n'))).toEqual({
      reason: 'invalid-input',
      field: 'text',
    });
    expect(
      await refusalOf(
        world.backOffice('replyToTicket', {
          ticketId,
          text: 'Halo',
          requestId: 'a',
        }),
      ),
    ).toEqual(missing);
    expect(
      await refusalOf(
        world.backOffice('setTicketStatus', { ticketId, status: 'closed' }),
      ),
    ).toEqual(missing);
  },
);

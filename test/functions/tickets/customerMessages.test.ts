import { list } from '../../support/world';
import { openTicket } from './desk';

test.concurrent.each([
  ['open', 'open'],
  ['in_progress', 'in_progress'],
  ['waiting_customer', 'in_progress'],
  ['resolved', 'in_progress'],
] as const)(
  "a subscriber's message leaves a ticket that was %s as %s",
  async (before, after) => {
    const { world, setStatus, write, ticket } = await openTicket();
    await setStatus(before);
    await world.at('2027-06-16 12:30');
    const trigger = await write();
    await trigger();
    expect(await ticket()).toMatchObject({
      status: after,
      updatedAt: expect.stringContaining('2027-06-16T05:'),
    });
  },
);

test.concurrent(
  'a trigger that fires twice reopens once, and makes no notice of what the subscriber did',
  async () => {
    const { world, setStatus, write, ticket, thread } = await openTicket();
    await setStatus('resolved');
    const trigger = await write();
    await trigger();
    await trigger();

    expect((await ticket()).timeline).toHaveLength(3);
    expect(await thread()).toMatchObject([
      { sender: 'system', status: 'resolved' },
      { sender: 'customer' },
      { sender: 'system', status: 'in_progress' },
    ]);
    expect(await list(world.db.notifications)).toMatchObject([
      { status: 'resolved' },
    ]);
  },
);

test.concurrent.each(['resolved', 'closed'] as const)(
  'a late trigger leaves a ticket that an agent has %s since',
  async status => {
    const { setStatus, write, ticket } = await openTicket();
    await setStatus('waiting_customer');
    const trigger = await write();
    await setStatus(status);
    await trigger();
    expect(await ticket()).toMatchObject({ status });
  },
);

test.concurrent(
  'a trigger repeated after the agent has asked again is not a second answer',
  async () => {
    const { setStatus, write, ticket } = await openTicket();
    await setStatus('waiting_customer');
    const trigger = await write();
    await trigger();
    await setStatus('waiting_customer');
    await trigger();
    expect(await ticket()).toMatchObject({ status: 'waiting_customer' });
  },
);

import * as logger from 'firebase-functions/logger';
import { createNotice } from '../../../functions/src/notifications/notices';
import { runSweep } from '../../../functions/src/sweep/runSweep';
import { read, type World } from '../../support/world';
import { createHousehold, ISSUED, stoppedAt, WAS_DUE } from './household';
import { crashing, interrupted } from './interrupt';

const failPushesTo = ({ fakes }: World, token: string) => {
  const { send } = fakes.push;
  return jest
    .spyOn(fakes.push, 'send')
    .mockImplementation(push =>
      push.token === token
        ? Promise.reject(new Error(`Cannot reach ${token}`))
        : send(push),
    );
};

const tellOfReply = async (world: World, id: string, customerId: string) => {
  const server = await world.server();
  await server.transact(async tx =>
    createNotice(server, tx, id, customerId, {
      kind: 'ticket_reply',
      ticketId: 'ticket',
      subject: 'Slow',
    }),
  );
};

describe('retries', () => {
  test("one phone's failure never repeats the push on another", async () => {
    const { world, addPhone, sweepAt, pushed } = await createHousehold();
    await addPhone('tablet');
    const send = failPushesTo(world, 'tablet');
    await sweepAt('2027-06-15 09:00', '2027-06-15 09:15');
    send.mockRestore();
    await sweepAt('2027-06-15 09:30', '2027-06-15 15:00');
    expect(await pushed('phone')).toEqual([ISSUED]);
    expect(await pushed('tablet')).toEqual([ISSUED]);
  });

  test('waits double up to four hours, and one error without the token asks for a person', async () => {
    const { world, billId, addPhone, sweepAt, notice } =
      await createHousehold();
    await addPhone('secret-token');
    failPushesTo(world, 'secret-token');
    const minutesWaited = [];
    await sweepAt('2027-06-15 00:00');
    const nextTry = async () =>
      Date.parse((await notice('bill_issued'))!.deliverAt!);
    while (minutesWaited.length < 7) {
      const time = await nextTry();
      await runSweep(stoppedAt(await world.server(), time));
      minutesWaited.push(((await nextTry()) - time) / 60_000);
    }
    expect(minutesWaited).toEqual([5, 10, 20, 40, 80, 160, 240]);
    const { warn, error } = jest.mocked(logger);
    expect(error.mock.calls).toEqual([[expect.stringContaining(billId)]]);
    expect(JSON.stringify([warn.mock.calls, error.mock.calls])).not.toContain(
      'secret-token',
    );
  });

  test('a retry keeps its wait and the sending hours, and is worded for its own day', async () => {
    const { world, sweepAt, pushed } = await createHousehold();
    await sweepAt('2027-06-15 09:00');
    const send = failPushesTo(world, 'phone');
    await sweepAt('2027-06-25 19:56');
    send.mockRestore();
    await sweepAt('2027-06-25 19:59', '2027-06-25 20:15', '2027-06-26 08:00');
    expect(await pushed()).toEqual([ISSUED, WAS_DUE]);
  });

  test('they stop once the bill is paid', async () => {
    const { world, sweepAt, pay, notice } = await createHousehold();
    const send = failPushesTo(world, 'phone');
    await sweepAt('2027-06-15 09:00');
    await pay();
    await sweepAt('2027-06-15 09:15');
    expect(send).toHaveBeenCalledTimes(1);
    expect(await notice('bill_issued')).toMatchObject({ deliverAt: null });
  });

  test('they stop after two days for a kind with no check of its own', async () => {
    const { world, customerId, sweepAt } = await createHousehold({
      renewalDay: 1,
    });
    const send = failPushesTo(world, 'phone');
    await tellOfReply(world, 'reply', customerId);
    await sweepAt('2027-06-16 08:45', '2027-06-16 09:15');
    expect(send).toHaveBeenCalledTimes(2);
    expect(await read(world.db.notifications.doc('reply'))).toMatchObject({
      delivery: { state: 'dropped', why: 'no_longer_true' },
    });
  });

  test('a missing adapter is named in the log, and the push waits for it', async () => {
    const { world, sweepAt, pushed } = await createHousehold();
    await world.at('2027-06-15 09:00');
    await runSweep({ ...(await world.server()), adapters: {} });
    expect(logger.error).toHaveBeenCalledWith(
      expect.stringContaining('push adapter'),
    );
    await sweepAt('2027-06-15 09:15');
    expect(await pushed()).toEqual([ISSUED]);
  });
});

describe('the lease', () => {
  test('keeps a second sweep away from a notice that is being sent', async () => {
    const { world, sweepAt, pushed } = await createHousehold();
    await world.at('2027-06-15 09:00');
    await runSweep(
      interrupted(await world.server(), 'sending', () =>
        sweepAt('2027-06-15 09:01'),
      ),
    );
    expect(await pushed()).toEqual([ISSUED]);
  });

  test('runs out after a crash, so the push is not lost', async () => {
    const { world, sweepAt, pushed } = await createHousehold();
    await world.at('2027-06-15 09:00');
    await runSweep(crashing(await world.server(), 'sending'));
    expect(await pushed()).toEqual([]);
    await sweepAt('2027-06-15 09:15');
    expect(await pushed()).toEqual([ISSUED]);
  });
});

describe('the key', () => {
  test('is the same for a repeat after a crash, and new for the next notice', async () => {
    const { world, sweepAt } = await createHousehold();
    await world.at('2027-06-15 09:00');
    await runSweep(crashing(await world.server(), 'recording'));
    await sweepAt('2027-06-15 09:15', '2027-06-22 09:00');
    const [first, repeat, next] = await world.fakes.push.sentTo('phone');
    expect(repeat).toMatchObject({ title: ISSUED, key: first.key });
    expect(next.key).not.toBe(first.key);
  });

  test("fits Apple's 64 bytes, however long the notice's id", async () => {
    const { world, customerId } = await createHousehold();
    await tellOfReply(world, 'x'.repeat(100), customerId);
    const [{ key }] = await world.fakes.push.sentTo('phone');
    expect(Buffer.byteLength(key)).toBeLessThanOrEqual(64);
  });
});

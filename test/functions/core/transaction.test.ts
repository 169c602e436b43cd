import { GrpcStatus } from 'firebase-admin/firestore';
import { createWorld, read } from '../../support/world';

const counting = async () => {
  const { db, transact } = await (await createWorld()).server();
  const counter = db.counters.doc('shared');
  const addOne = (andThen: Parameters<typeof transact>[0]) =>
    transact(
      async tx => {
        const count = (await tx.get(counter))?.count ?? 0;
        tx.set(counter, { count: count + 1, deleteAt: new Date() });
        await andThen(tx);
      },
      { queueOn: counter },
    );
  return { addOne, count: async () => (await read(counter))?.count };
};

test('queued transactions on one document each run once', async () => {
  const { addOne, count } = await counting();
  const ran = jest.fn();
  await Promise.all(Array.from({ length: 20 }, () => addOne(ran)));
  expect(ran).toHaveBeenCalledTimes(20);
  expect(await count()).toBe(20);
});

test('one that fails writes nothing, has no effect and does not hold up the next', async () => {
  const { addOne, count } = await counting();
  const effect = jest.fn();
  const outcomes = await Promise.allSettled([
    addOne(async tx => {
      tx.afterCommit(effect);
      throw new Error('Refused');
    }),
    addOne(jest.fn()),
  ]);
  expect(outcomes).toMatchObject([
    { status: 'rejected' },
    { status: 'fulfilled' },
  ]);
  expect(effect).not.toHaveBeenCalled();
  expect(await count()).toBe(1);
});

test('an effect runs after its turn, so it may queue on the same document', async () => {
  const { addOne, count } = await counting();
  await addOne(async tx => tx.afterCommit(() => addOne(jest.fn())));
  expect(await count()).toBe(2);
});

test('a transaction that contention has closed runs again, and one with a bad value does not', async () => {
  const { addOne, count } = await counting();
  const failingOnce = (message: string) =>
    jest.fn().mockRejectedValueOnce(
      Object.assign(new Error(message), {
        code: GrpcStatus.INVALID_ARGUMENT,
      }),
    );
  await addOne(failingOnce('Transaction is invalid or closed.'));
  await expect(addOne(failingOnce('Transaction too big.'))).rejects.toThrow(
    'too big',
  );
  expect(await count()).toBe(1);
});

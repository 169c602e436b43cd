import { instant } from '../../../domain/calendar';
import type { NetworkTask } from '../../../domain/records';
import type { Handler } from '../core/handlers';
import { found } from '../core/refusal';
import type { Server } from '../core/server';
import type { Transaction } from '../core/transaction';

export const addNetworkTask = (
  { db, now }: Server,
  tx: Transaction,
  customerId: string,
  type: NetworkTask['type'],
  refId: string | null,
): void => {
  const task = db.networkTasks.doc();
  tx.create(task, {
    id: task.id,
    customerId,
    type,
    refId,
    status: 'open',
    createdAt: instant(now()),
  });
};

export const withdrawNetworkTasks = async (
  { db }: Server,
  tx: Transaction,
  customerId: string,
  type: NetworkTask['type'],
): Promise<void> => {
  const open = await tx.list(
    db.networkTasks
      .where('customerId', '==', customerId)
      .where('type', '==', type)
      .where('status', '==', 'open'),
  );
  open.forEach(({ id }) =>
    tx.update(db.networkTasks.doc(id), { status: 'withdrawn' }),
  );
};

export const completeNetworkTask: Handler<'completeNetworkTask'> = (
  { db, transact },
  { taskId },
) =>
  transact(async tx => {
    const task = found(await tx.get(db.networkTasks.doc(taskId)), 'taskId');
    if (task.status !== 'open') {
      return;
    }
    tx.update(db.networkTasks.doc(taskId), { status: 'done' });
    if (task.type === 'reconnect') {
      tx.update(db.subscriptions.doc(task.customerId), {
        reconnectingSince: null,
      });
    }
  });

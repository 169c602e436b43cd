import { instant } from '../../../domain/calendar';
import type { AddOn, NetworkTask } from '../../../domain/records';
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
  which: (task: NetworkTask) => boolean,
): Promise<void> => {
  const open = await tx.list(
    db.networkTasks
      .where('customerId', '==', customerId)
      .where('status', '==', 'open'),
  );
  open
    .filter(which)
    .forEach(({ id }) =>
      tx.update(db.networkTasks.doc(id), { status: 'withdrawn' }),
    );
};

/** Quota stacks. Any other add-on is on or off, so only its last task stands. */
export const switchAddOn = async (
  server: Server,
  tx: Transaction,
  customerId: string,
  type: 'start_addon' | 'end_addon',
  addOn: AddOn,
): Promise<void> => {
  if (addOn.type !== 'quota') {
    const opposite = type === 'start_addon' ? 'end_addon' : 'start_addon';
    await withdrawNetworkTasks(
      server,
      tx,
      customerId,
      task => task.type === opposite && task.refId === addOn.id,
    );
  }
  addNetworkTask(server, tx, customerId, type, addOn.id);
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

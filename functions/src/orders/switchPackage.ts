import type { Package } from '../../../domain/records';
import { addNetworkTask, withdrawNetworkTasks } from '../accounts/networkTasks';
import type { Server } from '../core/server';
import type { Transaction } from '../core/transaction';
import { closeOpenOrders, fitsPackage } from './openOrders';

export const switchPackage = async (
  server: Server,
  tx: Transaction,
  customerId: string,
  plan: Package,
  paidOrderId?: string,
): Promise<void> => {
  tx.update(server.db.subscriptions.doc(customerId), {
    packageId: plan.id,
    package: plan,
  });
  await closeOpenOrders(
    server,
    tx,
    customerId,
    order => order.id !== paidOrderId && !fitsPackage(order, plan),
  );
  // Carried out late, an earlier switch would undo this one.
  await withdrawNetworkTasks(
    server,
    tx,
    customerId,
    ({ type }) => type === 'set_package',
  );
  addNetworkTask(server, tx, customerId, 'set_package', plan.id);
};

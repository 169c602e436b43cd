import type { Package } from '../../../domain/records';
import { addNetworkTask, withdrawNetworkTasks } from '../accounts/networkTasks';
import type { Server } from '../core/server';
import type { Transaction } from '../core/transaction';

export const switchPackage = async (
  server: Server,
  tx: Transaction,
  customerId: string,
  plan: Package,
): Promise<void> => {
  tx.update(server.db.subscriptions.doc(customerId), {
    packageId: plan.id,
    package: plan,
  });
  // Carried out late, an earlier switch would undo this one.
  await withdrawNetworkTasks(server, tx, customerId, 'set_package');
  addNetworkTask(server, tx, customerId, 'set_package', plan.id);
};

import type { Server } from '../core/server';
import type { Transaction } from '../core/transaction';
import { unreadRouter } from '../wifi/routers';
import { requireFree, routerSerialRef } from './numbers';

/** Gives the subscriber this router, or none, and frees the one they had. */
export const linkRouter = async (
  server: Server,
  tx: Transaction,
  customerId: string,
  serial: string | null,
): Promise<void> => {
  const router = server.db.routers.doc(customerId);
  const oldSerial = (await tx.get(router))?.serial ?? null;
  if (serial === oldSerial) {
    return;
  }
  const held = oldSerial === null ? null : routerSerialRef(server, oldSerial);
  if (held) {
    tx.delete(held);
  }
  if (serial === null) {
    tx.delete(router);
    return;
  }
  const wanted = routerSerialRef(server, serial);
  if (!held?.isEqual(wanted)) {
    await requireFree(tx, wanted, 'routerSerial');
  }
  tx.set(wanted, { customerId });
  tx.set(router, unreadRouter(customerId, serial));
};

import { activeAddOns, addOnFields } from '../../../domain/addOns';
import { instant } from '../../../domain/calendar';
import { addNetworkTask } from '../accounts/networkTasks';
import { changeDue, type SweepStep } from '../sweep/steps';

export const lapseOrders: SweepStep = sweep =>
  changeDue(
    sweep,
    { among: sweep.db.orders, field: 'checkOn', upTo: sweep.today() },
    (tx, { id, checkOn }) => {
      if (checkOn === null) {
        return [];
      }
      tx.update(sweep.db.orders.doc(id), { status: 'failed', checkOn: null });
      return ['ordersLapsed'];
    },
  );

export const endAddOns: SweepStep = sweep =>
  changeDue(
    sweep,
    {
      among: sweep.db.subscriptions,
      field: 'nextAddOnEndsAt',
      upTo: instant(sweep.now()),
    },
    (tx, { id, addOns }) => {
      const active = activeAddOns(addOns, sweep.now());
      tx.update(sweep.db.subscriptions.doc(id), addOnFields(active));
      return addOns
        .filter(owned => !active.includes(owned))
        .map(({ addOn }) => {
          addNetworkTask(sweep, tx, id, 'end_addon', addOn.id);
          return 'addOnsEnded';
        });
    },
  );

import { activeAddOns, addOnFields } from '../../../domain/addOns';
import { instant } from '../../../domain/calendar';
import { switchAddOn } from '../accounts/networkTasks';
import { changeDue, type SweepStep } from '../sweep/steps';
import { closeOrder } from './openOrders';

export const lapseOrders: SweepStep = sweep =>
  changeDue(
    sweep,
    { among: sweep.db.orders, field: 'checkOn', upTo: sweep.today() },
    (tx, order) => {
      if (order.checkOn === null) {
        return [];
      }
      closeOrder(sweep, tx, order);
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
    async (tx, { id, addOns }) => {
      const active = activeAddOns(addOns, sweep.now());
      tx.update(sweep.db.subscriptions.doc(id), addOnFields(active));
      const ended = addOns.filter(owned => !active.includes(owned));
      for (const { addOn } of ended) {
        await switchAddOn(sweep, tx, id, 'end_addon', addOn);
      }
      return ended.map(() => 'addOnsEnded');
    },
  );

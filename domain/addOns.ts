import { DAY, instant } from './calendar';
import type { AddOn, OwnedAddOn, Package, Subscription } from './records';

export const isOffered = (addOn: AddOn, plan: Package): boolean =>
  addOn.type !== 'quota' || plan.quotaGB !== null;

export const activeAddOns = (owned: OwnedAddOn[], now: number): OwnedAddOn[] =>
  owned.filter(({ endsAt }) => Date.parse(endsAt) > now);

/** Extra quota stacks. Anything else that is bought again runs for longer. */
export const withPurchase = (
  owned: OwnedAddOn[],
  addOn: AddOn,
  orderId: string,
  now: number,
): OwnedAddOn[] => {
  const extended = owned.find(
    item => addOn.type !== 'quota' && item.addOn.id === addOn.id,
  );
  const start = Math.max(now, extended ? Date.parse(extended.endsAt) : now);
  const endsAt = instant(start + addOn.validDays * DAY);
  return [
    ...owned.filter(item => item !== extended),
    { orderId, addOn, endsAt },
  ];
};

/** The fields that change together whenever the add-ons do. */
export const addOnFields = (
  addOns: OwnedAddOn[],
): Pick<Subscription, 'addOns' | 'nextAddOnEndsAt'> => ({
  addOns,
  nextAddOnEndsAt: addOns.map(item => item.endsAt).sort()[0] ?? null,
});

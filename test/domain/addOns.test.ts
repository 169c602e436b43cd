import { addOns, packages } from '../../dev/sample/catalogue.json';
import {
  activeAddOns,
  addOnFields,
  isOffered,
  withPurchase,
} from '../../domain/addOns';
import { DAY, instant } from '../../domain/calendar';

const [withQuota, unlimited] = packages;
const [booster, , staticIp] = addOns;

const day = number => Date.parse('2027-06-01T02:00:00Z') + number * DAY;
const bought = (...purchases) =>
  purchases.reduce(
    (owned, [addOn, on]) => withPurchase(owned, addOn, `order${on}`, day(on)),
    [],
  );
const endingOn = (...numbers) =>
  numbers.map(number => ({ endsAt: instant(day(number)) }));

test('only extra quota depends on the package', () => {
  expect(isOffered(booster, withQuota)).toBe(true);
  expect(isOffered(booster, unlimited)).toBe(false);
  expect(isOffered(staticIp, unlimited)).toBe(true);
});

test('extra quota stacks', () => {
  expect(bought([booster, 0], [booster, 5])).toMatchObject(endingOn(30, 35));
});

test('a static IP bought again loses none of its days', () => {
  expect(bought([staticIp, 0], [booster, 1], [staticIp, 5])).toMatchObject(
    endingOn(31, 60),
  );
});

test('a static IP bought after its end runs from the purchase', () => {
  expect(bought([staticIp, 0], [staticIp, 40])).toMatchObject(endingOn(70));
});

test('an add-on is active up to the moment it ends', () => {
  const owned = bought([booster, 0]);
  expect(activeAddOns(owned, day(30) - 1)).toEqual(owned);
  expect(activeAddOns(owned, day(30))).toEqual([]);
});

test('the next end is the earliest, whatever was bought first', () => {
  const owned = bought([staticIp, 0], [staticIp, 1], [booster, 2]);
  expect(addOnFields(owned).nextAddOnEndsAt).toBe(instant(day(32)));
  expect(addOnFields([]).nextAddOnEndsAt).toBeNull();
});

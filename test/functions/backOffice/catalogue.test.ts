import { sampleCatalogue } from '../../../dev/sample/subscriber';
import { refusalOf, type World } from '../../support/world';
import { openOffice } from './office';

const [pijar, terang] = sampleCatalogue.packages;
const [booster] = sampleCatalogue.addOns;

const shownInApp = (world: World) =>
  world.call('api', { action: 'getCatalogue', input: {} });

const billsNewestFirst = async (world: World, time: string) => {
  await world.at(time);
  await world.sweep();
  return (await world.backOffice('listBills', {})).items;
};

test('saving replaces the whole catalogue', async () => {
  const office = await openOffice();
  const next = { packages: [{ ...terang, speedMbps: 60 }], addOns: [booster] };
  await office.backOffice('saveCatalogue', next);
  expect(await shownInApp(office)).toEqual(next);
});

test('a faulty catalogue is refused by its field, and the old one stays', async () => {
  const office = await openOffice();
  const faults = {
    packages: { packages: [] },
    'packages.1.id': { packages: [pijar, pijar] },
    'packages.0.monthlyPriceIDR': {
      packages: [{ ...pijar, monthlyPriceIDR: 199.5 }],
    },
    'addOns.0.quotaGB': { addOns: [{ ...booster, quotaGB: null }] },
    'addOns.1.id': { addOns: [booster, booster] },
  };
  for (const [field, fault] of Object.entries(faults)) {
    expect(
      await refusalOf(
        office.backOffice('saveCatalogue', {
          packages: [terang],
          addOns: [],
          ...fault,
        }),
      ),
    ).toEqual({ reason: 'invalid-input', field });
  }
  expect(await shownInApp(office)).toEqual(sampleCatalogue);
});

test('a new price reaches the next bill and never an issued one', async () => {
  const office = await openOffice();
  await office.add();
  const [june] = await billsNewestFirst(office, '2027-06-15 10:00');
  await office.backOffice('saveCatalogue', {
    packages: [{ ...pijar, monthlyPriceIDR: 222_000 }],
    addOns: [],
  });
  expect(await billsNewestFirst(office, '2027-06-15 11:00')).toEqual([june]);
  expect(await billsNewestFirst(office, '2027-07-15 10:00')).toMatchObject([
    { period: '2027-07', totalIDR: 222_000 },
    { period: '2027-06', totalIDR: 200_000, items: june.items },
  ]);
});

test('a withdrawn package goes on for its subscribers and takes no new ones', async () => {
  const office = await openOffice();
  await office.add();
  await office.backOffice('saveCatalogue', { packages: [terang], addOns: [] });
  expect(await billsNewestFirst(office, '2027-06-15 10:00')).toMatchObject([
    { totalIDR: 200_000 },
  ]);
  expect(await refusalOf(office.add())).toEqual({
    reason: 'not-found',
    field: 'packageId',
  });
});

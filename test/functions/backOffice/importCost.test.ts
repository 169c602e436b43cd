import { Firestore } from 'firebase-admin/firestore';
import { manyRows, openOffice } from './office';

const REGISTRY =
  /^(phoneNumbers|customerNumbers|routerSerials|customers|subscriptions|routers)\//;

/** A dry run, with how many of the registry's documents it asked for by name. */
const check = async (office, rows: string[]) => {
  const getAll = jest.spyOn(Firestore.prototype, 'getAll');
  const report = await office.importRows(rows, true);
  const lookUps = getAll.mock.calls
    .flat()
    .filter((ref: any) => REGISTRY.test(ref.path)).length;
  getAll.mockRestore();
  return { ...report, lookUps };
};

test('a first import is checked without looking up any row', async () => {
  expect(await check(await openOffice(), manyRows(1000))).toMatchObject({
    added: 1000,
    lookUps: 0,
  });
});

test('a small registry is read past its first page', async () => {
  const office = await openOffice();
  await office.importRows(manyRows(260));
  expect(await check(office, manyRows(1000))).toMatchObject({
    added: 740,
    unchanged: 260,
    lookUps: 260 * 3,
  });
});

test('a short file and a long one get the same verdicts', async () => {
  const office = await openOffice();
  await office.importRows([
    '1,Siti,081234567801,pijar,2024-03-20,,ZTEG1',
    '2,Budi,081234567802,pijar,2024-03-20,,ZTEG2',
  ]);
  const rows = [
    '1,Siti,081234567801,terang,2024-03-20,,ZTEG1',
    '3,Ayu,081234567802,pijar,2024-03-20',
    '4,Dedi,081234567804,pijar,2024-03-20,,zteg2',
  ];
  const verdicts = {
    unchanged: 1,
    differences: [{ row: 2, column: 'package' }],
    problems: [
      { row: 3, column: 'phone' },
      { row: 4, column: 'routerSerial' },
    ],
  };
  expect(await check(office, rows)).toMatchObject({ ...verdicts, lookUps: 11 });
  expect(await check(office, [...rows, ...manyRows(100)])).toMatchObject({
    ...verdicts,
    lookUps: 3,
  });
});

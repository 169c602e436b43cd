import { deleteField } from 'firebase/firestore';
import { EVERYONE_ELSE, isAllowed, OWNER, projectUnderRules } from './clients';

const { server, clientOf } = projectUnderRules();

const PATH = `customers/${OWNER}`;
const CUSTOMER = {
  id: OWNER,
  customerNo: '10000001',
  name: 'Ani',
  phoneE164: '+6281234567890',
  status: 'suspended',
  language: 'id',
  theme: 'system',
  notificationPrefs: {
    billIssued: true,
    billDue: true,
    ticketUpdates: true,
    network: true,
  },
  activatedAt: null,
};

const ownerUpdates = (fields: object, path = PATH) =>
  isAllowed(clientOf('the owner').doc(path).update(fields));

beforeEach(() => server.doc(PATH).set(CUSTOMER));

test.each([
  { language: 'en', theme: 'dark' },
  { theme: 'light' },
  { 'notificationPrefs.billDue': false },
  { 'notificationPrefs.whatsapp': true },
])('the owner, even when suspended, can set %j', async fields => {
  expect(await ownerUpdates(fields)).toBe(true);
});

test.each(EVERYONE_ELSE)('%s cannot set the language', async who => {
  expect(
    await isAllowed(clientOf(who).doc(PATH).update({ language: 'en' })),
  ).toBe(false);
});

test.each([
  { status: 'active' },
  { status: deleteField() },
  { packageId: 'gemilang' },
  { role: 'staff' },
  { staff: true },
  { phoneE164: '+6281111111111' },
  { customerNo: '10000002' },
  { name: 'Budi' },
  { id: 'budi' },
  { activatedAt: '2027-06-15T02:00:00.000Z' },
])('%j cannot ride along with a preference', async fields => {
  expect(await ownerUpdates({ language: 'en', ...fields })).toBe(false);
});

test.each([
  { language: 'fr' },
  { language: deleteField() },
  { theme: 'pink' },
  { notificationPrefs: null },
  { notificationPrefs: { billDue: true } },
  ...['billIssued', 'billDue', 'ticketUpdates', 'network', 'whatsapp'].map(
    toggle => ({
      [`notificationPrefs.${toggle}`]: 'yes',
    }),
  ),
  { 'notificationPrefs.staff': true },
])('%j is not a preference', async fields => {
  expect(await ownerUpdates(fields)).toBe(false);
});

test('a subscriber cannot create their own record', async () => {
  await server.doc(PATH).delete();
  expect(await isAllowed(clientOf('the owner').doc(PATH).set(CUSTOMER))).toBe(
    false,
  );
});

test.each([
  ['subscriptions', { packageId: 'gemilang' }],
  ['subscriptions', { 'package.monthlyPriceIDR': 1 }],
  ['subscriptions', { addOns: [{ orderId: 'free' }] }],
  ['packages', { monthlyPriceIDR: 1 }],
  ['addOns', { priceIDR: 1 }],
  ['bills', { totalIDR: 1 }],
  ['orders', { amountIDR: 1 }],
  ['payments', { amountIDR: 1 }],
])(
  'a subscriber cannot name a package or a price: %s %j',
  async (collection, fields) => {
    const path = `${collection}/${OWNER}`;
    await server.doc(path).set({ customerId: OWNER });
    expect(await ownerUpdates(fields, path)).toBe(false);
  },
);

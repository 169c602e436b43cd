import { standingFeeds } from '../../src/services/feeds';
import { COLLECTION_IDS, collectionPaths } from '../support/collectionIds';
import {
  EVERYONE_ELSE,
  isAllowed,
  OWNER,
  projectUnderRules,
  type Client,
} from './clients';

const { server, clientOf } = projectUnderRules();

const PATHS = collectionPaths(OWNER);
const OWNED = { id: OWNER, customerId: OWNER };

const OPERATIONS: Record<
  string,
  (collection: ReturnType<Client['collection']>) => Promise<unknown>
> = {
  get: collection => collection.doc(OWNER).get(),
  listOwned: collection => collection.where('customerId', '==', OWNER).get(),
  listAll: collection => collection.get(),
  create: collection => collection.add(OWNED),
  update: collection => collection.doc(OWNER).update({ status: 'paid' }),
  delete: collection => collection.doc(OWNER).delete(),
};

/** Tries every operation on every collection, and lists those that work. */
const whatWorksFor = async (client: Client) => {
  const allowed: Record<string, string[]> = {};
  for (const [name, attempt] of Object.entries(OPERATIONS)) {
    await Promise.all(
      PATHS.map(async path => {
        if (await isAllowed(attempt(client.collection(path)))) {
          (allowed[path] ??= []).push(name);
        }
      }),
    );
  }
  return allowed;
};

beforeAll(() =>
  Promise.all(PATHS.map(path => server.doc(`${path}/${OWNER}`).set(OWNED))),
);

test('the owner reads their own records, and can create, settle or delete none', async () => {
  const read = ['get', 'listOwned'];
  expect(await whatWorksFor(clientOf('the owner'))).toEqual({
    customers: ['get'],
    subscriptions: read,
    signIns: read,
    bills: read,
    notifications: read,
    orders: read,
    payments: read,
    usage: read,
    routers: read,
    wifiJobs: read,
    tickets: read,
    [`tickets/${OWNER}/messages`]: ['get', 'listOwned', 'listAll'],
  });
});

test.each(EVERYONE_ELSE)('%s can do nothing with any of them', async who => {
  expect(await whatWorksFor(clientOf(who))).toEqual({});
});

test('no collection group can be listed', async () => {
  const attempts = COLLECTION_IDS.map(id =>
    isAllowed(clientOf('the owner').collectionGroup(id).get()),
  );
  expect(await Promise.all(attempts)).not.toContain(true);
});

test("the app's queries work, for a suspended subscriber too", async () => {
  await server.doc(`customers/${OWNER}`).update({ status: 'suspended' });
  const { customer, ...feeds } = standingFeeds;
  const owner = clientOf('the owner');
  const attempts = Object.values(feeds).map(
    ({ collection, where, orderBy, pageSize }) => {
      const owned = owner
        .collection(collection)
        .where('customerId', '==', OWNER);
      const filtered = where ? owned.where(...where) : owned;
      return isAllowed(
        (orderBy ? filtered.orderBy(...orderBy) : filtered)
          .limit(pageSize)
          .get(),
      );
    },
  );
  attempts.push(
    isAllowed(owner.collection(customer.collection).doc(OWNER).get()),
  );
  expect(await Promise.all(attempts)).not.toContain(false);
});

test('the same token stops working the moment its sign-in ends', async () => {
  const readBill = () =>
    isAllowed(clientOf('the owner').doc(`bills/${OWNER}`).get());
  expect(await readBill()).toBe(true);
  await server.doc('signIns/anis-phone').delete();
  expect(await readBill()).toBe(false);
});

import { deleteField, serverTimestamp } from 'firebase/firestore';
import { EVERYONE_ELSE, isAllowed, OWNER, projectUnderRules } from './clients';

const { server, clientOf } = projectUnderRules();

const PATH = 'notifications/notice';
const UNREAD = {
  customerId: OWNER,
  kind: 'bill_due',
  readAt: null,
  deliverAt: null,
};
const READ = { readAt: serverTimestamp() };

beforeEach(() => server.doc(PATH).set(UNREAD));

test('the owner marks 100 notices read in one batch', async () => {
  const [seeding, marking] = [server.batch(), clientOf('the owner').batch()];
  for (let index = 0; index < 100; index += 1) {
    seeding.set(server.doc(PATH + index), UNREAD);
    marking.update(clientOf('the owner').doc(PATH + index), READ);
  }
  await seeding.commit();
  expect(await isAllowed(marking.commit())).toBe(true);
});

test('a notice that another phone has just read can be marked again', async () => {
  await server.doc(PATH).update({ readAt: new Date() });
  expect(await isAllowed(clientOf('the owner').doc(PATH).update(READ))).toBe(
    true,
  );
});

test.each(EVERYONE_ELSE)('%s cannot mark it read', async who => {
  expect(await isAllowed(clientOf(who).doc(PATH).update(READ))).toBe(false);
});

test.each([
  ['make it unread', { readAt: null }],
  ['remove the mark', { readAt: deleteField() }],
  ['keep text in the mark', { readAt: 'yesterday' }],
  ['hand it to another', { ...READ, customerId: 'budi' }],
  ['have it sent again', { ...READ, deliverAt: '2027-06-15T02:00:00.000Z' }],
])('the owner cannot %s', async (_, fields) => {
  expect(await isAllowed(clientOf('the owner').doc(PATH).update(fields))).toBe(
    false,
  );
});

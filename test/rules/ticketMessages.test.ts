import { serverTimestamp } from 'firebase/firestore';
import { FUNCTIONS_URL } from '../../dev/addresses';
import { limits } from '../../domain/limits';
import { ticketStatusSchema } from '../../domain/records/ticket';
import { EVERYONE_ELSE, isAllowed, OWNER, projectUnderRules } from './clients';

const { server, clientOf } = projectUnderRules();

const photoUrl = (id: string) => `${FUNCTIONS_URL}/photo/${id}`;

const MESSAGE = {
  ticketId: 'anis',
  sender: 'customer',
  text: 'Lampu LOS merah',
  photoUrl: null,
  sentAt: serverTimestamp(),
  deliveryState: 'sent',
};

const thread = (ticketId = 'anis', client = clientOf('the owner')) =>
  client.collection(`tickets/${ticketId}/messages`);
const ownerSends = (changes = {}) =>
  isAllowed(thread().add({ ...MESSAGE, ...changes }));

beforeEach(() =>
  server
    .batch()
    .set(server.doc(`customers/${OWNER}`), { status: 'active' })
    .set(server.doc('customers/budi'), { status: 'active' })
    .set(server.doc('tickets/anis'), { customerId: OWNER, status: 'open' })
    .set(server.doc('tickets/budis'), { customerId: 'budi', status: 'open' })
    .set(server.doc('photos/anis'), {
      customerId: OWNER,
      url: photoUrl('anis'),
    })
    .set(server.doc('photos/budis'), {
      customerId: 'budi',
      url: photoUrl('budis'),
    })
    .commit(),
);

test.each([
  ['text', { clientId: 'V1StGXR8_Z5jdHi6B-myT' }],
  ['the longest text', { text: 'é'.repeat(limits.messageLength) }],
  [
    'the longest text in emoji',
    { text: '🙏'.repeat(limits.messageLength / 2) },
  ],
  ['text with their photo', { photoUrl: photoUrl('anis') }],
  ['their photo alone', { text: '', photoUrl: photoUrl('anis') }],
])('the owner can send %s', async (_, changes) => {
  expect(await ownerSends(changes)).toBe(true);
});

test.each([
  ['as an agent', { sender: 'agent' }],
  ['as the system', { sender: 'system' }],
  ['a status', { status: 'resolved' }],
  ["another's photo", { photoUrl: photoUrl('budis') }],
  ['a photo that is gone', { photoUrl: photoUrl('gone') }],
  [
    "their photo's id at another address",
    { photoUrl: 'https://elsewhere.invalid/photo/anis' },
  ],
  ['two photos', { photoUrl: [photoUrl('anis'), photoUrl('anis')] }],
  ['a time of their own', { sentAt: new Date(0) }],
  ["another ticket's id", { ticketId: 'budis' }],
  ['a state that only a phone has', { deliveryState: 'failed' }],
  ['blank text', { text: ' \n' }],
  ['text that is too long', { text: 'a'.repeat(limits.messageLength + 1) }],
  ['a list as text', { text: ['a'], photoUrl: photoUrl('anis') }],
  ['a bulky client id', { clientId: 'a'.repeat(65) }],
])('the owner cannot send %s', async (_, changes) => {
  expect(await ownerSends(changes)).toBe(false);
});

test.each(Object.keys(MESSAGE))('a message needs its %s', async field => {
  const fields = Object.entries(MESSAGE).filter(([name]) => name !== field);
  expect(await isAllowed(thread().add(Object.fromEntries(fields)))).toBe(false);
});

test.each(EVERYONE_ELSE)(
  "%s cannot write into the owner's ticket",
  async who => {
    expect(await isAllowed(thread('anis', clientOf(who)).add(MESSAGE))).toBe(
      false,
    );
  },
);

test.each(['budis', 'missing'])(
  'the owner can neither read nor write the thread of the ticket %s',
  async ticketId => {
    expect(await isAllowed(thread(ticketId).get())).toBe(false);
    expect(
      await isAllowed(thread(ticketId).add({ ...MESSAGE, ticketId })),
    ).toBe(false);
  },
);

test.each(ticketStatusSchema.options)(
  'a ticket that is %s can be read, and takes messages unless closed',
  async status => {
    await server.doc('tickets/anis').update({ status });
    expect(await ownerSends()).toBe(status !== 'closed');
    expect(await isAllowed(thread().orderBy('sentAt', 'desc').get())).toBe(
      true,
    );
  },
);

test('a sent message cannot be edited, replaced or deleted', async () => {
  const sent = await thread().add(MESSAGE);
  expect(await isAllowed(sent.update({ text: 'Edited' }))).toBe(false);
  expect(await isAllowed(sent.set(MESSAGE))).toBe(false);
  expect(await isAllowed(sent.delete())).toBe(false);
});

test('a suspended subscriber reads the thread and cannot write to it', async () => {
  await server.doc(`customers/${OWNER}`).update({ status: 'suspended' });
  expect(await isAllowed(thread().get())).toBe(true);
  expect(await ownerSends()).toBe(false);
});

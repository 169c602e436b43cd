import { inspect } from 'node:util';
import { WriteBatch } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { isDay } from '../../../domain/calendar';
import { createWorld, read, refusalOf, type World } from '../../support/world';
import {
  EVERY_ACTION,
  examplesOf,
  newStaffMember,
  withEachPart,
} from './everyAction';

// More than a photo's bytes, and more than an import's rows.
const HUGE_TEXT = `${'a'.repeat(70)}\n`.repeat(60_000);

const malformed = (part: unknown) => [
  typeof part === 'object' ? true : { toString: 1 },
  typeof part === 'number' ? Number.MAX_VALUE : HUGE_TEXT,
  ...(Array.isArray(part) ? [Array(5001).fill(part[0])] : []),
];

const ODD_VALUES = [
  { text: null, day: null, number: null },
  { text: ' ', day: '0000-01-01', number: 0 },
  { text: '../half \ud83d \0 emoji', day: '1900-01-01', number: -0.5 },
  { text: '__name__', day: '2099-12-31', number: 1e9 },
  { text: 'constructor', day: '9999-12-31', number: NaN },
];

const oddLike = (odd: (typeof ODD_VALUES)[number]) => (part: unknown) => {
  if (typeof part === 'number') {
    return [odd.number];
  }
  return [isDay(String(part)) ? odd.day : odd.text];
};

const aProviderInBusiness = async () => {
  const world = await createWorld();
  const { customerId, signInId, api } = await world.subscriber();
  await world.sweep();
  const known = { customerId, billId: `${customerId}_2027-06`, photos: [] };
  for (const name of [
    'startPayment',
    'createOrder',
    'createTicket',
    'requestInstallation',
  ]) {
    const { input } = EVERY_ACTION.find(action => action.name === name)!;
    Object.assign(known, await api(name, examplesOf(input, known)[0]));
  }
  return {
    world,
    known,
    subscriber: { uid: customerId, signInId },
    staff: await newStaffMember(world),
  };
};

let provider: Awaited<ReturnType<typeof aProviderInBusiness>>;
let world: World;

beforeAll(async () => {
  provider = await aProviderInBusiness();
  ({ world } = provider);
});

// The SDK sends every write, a transaction's too, through a batch.
const writers = (['create', 'set', 'update', 'delete'] as const).map(method =>
  jest.spyOn(WriteBatch.prototype, method),
);

const recordsWritten = () =>
  writers
    .flatMap(writer => writer.mock.calls.map(([ref]) => ref.path))
    .filter(path => !/^(counters|fakes)\//.test(path));

/** Whatever is sent, no error is logged, and a refusal is clear and writes nothing. */
const isRefusedCleanly = async (
  { access, send }: (typeof EVERY_ACTION)[number],
  input: unknown,
) => {
  jest.clearAllMocks();
  const claims = access === 'staff' ? provider.staff : provider.subscriber;
  const refused = await send(world, input, claims).then(
    // An import answers with its problems.
    (reply: any) => reply.problems?.[0],
    error => error,
  );
  const sent = inspect(input, { maxStringLength: 40, maxArrayLength: 1 });
  expect({
    sent,
    errors: jest.mocked(logger.error).mock.calls,
    written: refused ? recordsWritten() : [],
    unclear:
      refused?.details?.reason === 'unavailable' ||
      refused?.message.length > 300,
  }).toEqual({ sent, errors: [], written: [], unclear: false });
  return Boolean(refused);
};

test('these tests see what is written', async () => {
  const { api } = await world.signIn(provider.known.customerId);
  const { ticketId } = await api('createTicket', {
    category: 'slow',
    description: 'Lambat',
    requestId: 'seen',
  });
  expect(recordsWritten()).toContain(`tickets/${ticketId}`);
});

test('text cut in the middle of an emoji is kept, with a mark in its place', async () => {
  const { api } = await world.subscriber();
  const { ticketId } = await api('createTicket', {
    category: 'slow',
    description: 'Lambat \ud83d',
    requestId: 'cut',
  });
  expect(await read(world.db.tickets.doc(ticketId))).toMatchObject({
    description: 'Lambat \ufffd',
  });
});

test.each([
  ['a list with no end', { junk: Array(1_000_000).fill(0) }],
  [
    'nesting with no end',
    JSON.parse(`${'{"a":'.repeat(2000)}0${'}'.repeat(2000)}`),
  ],
])('%s is refused before it is examined', async (_, input) => {
  expect(
    await refusalOf(world.call('api', { action: 'getTime', input })),
  ).toEqual({
    reason: 'invalid-input',
    field: 'input',
  });
});

test.each([
  null,
  'getTime',
  [[]],
  {},
  { action: 7 },
  { action: 'constructor' },
  { action: '__proto__' },
])('%j names no action', async data => {
  for (const callable of ['api', 'backOffice'] as const) {
    expect(
      await refusalOf(world.call(callable, data, provider.staff)),
    ).toMatchObject({ reason: 'invalid-input' });
  }
});

describe.each(EVERY_ACTION)('$name', action => {
  const examples = () => examplesOf(action.input, provider.known);

  test('refuses each part of its input when malformed or oversized', async () => {
    for (const example of examples()) {
      expect(action.input.safeParse(example).error).toBeUndefined();
      await Promise.all(
        withEachPart(example, malformed).map(async ({ path, input }) =>
          expect([path, await isRefusedCleanly(action, input)]).toEqual([
            path,
            true,
          ]),
        ),
      );
    }
  });

  test('copes with every odd value that its declaration lets through', async () => {
    // New examples for each value, so that none passes as a retry of the last.
    for (const odd of ODD_VALUES) {
      for (const { input } of examples().flatMap(example =>
        withEachPart(example, oddLike(odd)),
      )) {
        if (action.input.safeParse(input).success) {
          await isRefusedCleanly(action, input);
        }
      }
    }
    await isRefusedCleanly(action, examples()[0]);
  });
});

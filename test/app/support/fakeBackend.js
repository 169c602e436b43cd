import { signal } from '../../../dev/signal';
import { installationSchema } from '../../../domain/records/installation';
import { Failure } from '../../../src/services/failure';
import { ani, budi, sampleOf } from './sample';

export const never = () => new Promise(() => {});

export const refusal = (reason, details) => () =>
  Promise.reject(new Failure({ reason, ...details }));

const usualReplies = () => ({
  getTime: () => ({ now: new Date().toISOString() }),
  requestCode: () => ({ expiresInSeconds: 300, resendInSeconds: 60 }),
  verifyCode: ({ phone }) => ({ token: phone, activated: false }),
  getCatalogue: () => ({
    packages: sampleOf('packages'),
    addOns: sampleOf('addOns'),
  }),
  quoteUpgrades: () => ({
    quotes: sampleOf('packages')
      .filter(({ tier }) => tier > 1)
      .map(plan => ({
        packageId: plan.id,
        package: plan,
        amountIDR: 50_000,
        monthlyDifferenceIDR: 100_000,
        remainingDays: 15,
        daysInPeriod: 30,
      })),
  }),
  listPaymentMethods: () => ({
    amountIDR: 200_000,
    purpose: { type: 'bill', period: '2027-06' },
    methods: [
      {
        id: 'va_bni',
        kind: 'virtual_account',
        name: 'BNI',
        minIDR: 1,
        maxIDR: 1e8,
        refusal: null,
      },
    ],
    lastMethodId: null,
  }),
  uploadPhoto: ({ requestId }) => ({
    url: `http://127.0.0.1/photo/${requestId}`,
  }),
  requestInstallation: () => ({
    reference: sampleOf('installationRequests')[0].id,
    secret: 'sample-secret',
  }),
  getInstallation: () =>
    installationSchema.parse(sampleOf('installationRequests')[0]),
});

const select = (records, { ticketId, where, orderBy }, customerId) => {
  const [field, , wanted] = where ?? [];
  const [sortField = 'id', direction] = orderBy ?? [];
  return records
    .filter(record =>
      ticketId
        ? record.ticketId === ticketId
        : (record.customerId ?? record.id) === customerId,
    )
    .filter(record => !where || [wanted].flat().includes(record[field]))
    .sort(
      (a, b) =>
        a[sortField].localeCompare(b[sortField]) *
        (direction === 'desc' ? -1 : 1),
    );
};

/** A Backend over the sample records. A test changes `replies` to change the server. */
export const createFakeBackend = () => {
  const collections = {};
  const recordsIn = name => (collections[name] ??= sampleOf(name));
  const users = signal();
  let user = null;

  const backend = {
    replies: usualReplies(),
    listeners: new Set(),
    inputsOf: action =>
      backend.call.mock.calls.flatMap(([name, input]) =>
        name === action ? [input] : [],
      ),
    setUser: customerId => users.emit((user = customerId)),
    /** Adds a record, or changes some fields of one. */
    put: (name, fields) => {
      const before = recordsIn(name).find(({ id }) => id === fields.id);
      collections[name] = [
        ...recordsIn(name).filter(record => record !== before),
        { ...before, ...fields },
      ];
      backend.listeners.forEach(({ answer }) => answer());
    },

    call: jest.fn(async (name, input) => backend.replies[name]?.(input) ?? {}),
    signIn: async token => {
      const { account } = [ani, budi].find(one => one.phoneE164 === token);
      backend.setUser(account.customerId);
      return account;
    },
    signOut: jest.fn(async () => backend.setUser(null)),
    watchUser: handler => {
      Promise.resolve().then(() => handler(user));
      return users.listen(handler);
    },
    idToken: async () => 'id-token',
    setNetwork: jest.fn(async () => {}),
    listen: jest.fn((feed, customerId, limit, { onRecords, onError }) => {
      const answer = () => {
        const found = select(recordsIn(feed.collection), feed, customerId);
        // Copies, since every snapshot of the SDK's holds new objects.
        const page = JSON.parse(JSON.stringify(found.slice(0, limit)));
        onRecords(page, page.length === limit);
      };
      const listener = { feed, answer, fail: onError };
      const first = setTimeout(answer, 20);
      backend.listeners.add(listener);
      return () => {
        clearTimeout(first);
        backend.listeners.delete(listener);
      };
    }),
    saveChoices: jest.fn(async (id, choices) =>
      backend.put('customers', { id, ...choices }),
    ),
    saveToggle: jest.fn(async () => {}),
    markRead: jest.fn(async ids =>
      ids.forEach(id =>
        backend.put('notifications', { id, readAt: new Date().toISOString() }),
      ),
    ),
    markAllRead: customerId =>
      backend.markRead(
        select(recordsIn('notifications'), {}, customerId).map(({ id }) => id),
      ),
    addMessage: jest.fn(async message =>
      backend.put('messages', {
        ...message,
        id: `stored-${message.clientId}`,
        sender: 'customer',
        deliveryState: 'sent',
        sentAt: new Date().toISOString(),
      }),
    ),
    threadHas: jest.fn(async ({ clientId }) =>
      recordsIn('messages').some(message => message.clientId === clientId),
    ),
  };
  return backend;
};

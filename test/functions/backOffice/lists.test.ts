import { backOfficeActions } from '../../../domain/actions/backOffice';
import { newPhone, refusalOf } from '../../support/world';
import { openOffice } from './office';

const LISTS = Object.keys(backOfficeActions).filter(name =>
  name.startsWith('list'),
);

let office: Awaited<ReturnType<typeof openOffice>>;
let customerId: string;
let ticketId: string;

/** At least three records for every list. Bills and names tie in their order. */
beforeAll(async () => {
  office = await openOffice();
  const subscriber = await office.subscriber();
  const { api } = subscriber;
  customerId = subscriber.customerId;
  for (const requestId of ['a', 'b', 'c']) {
    const neighbour = await office.add();
    await office.backOffice('updateSubscriber', {
      customerId: neighbour.customerId,
      packageId: 'terang',
    });
    const { orderId } = await api('createOrder', {
      type: 'addon',
      refId: 'booster_50',
      requestId,
    });
    const { paymentId } = await api('startPayment', {
      orderId,
      methodId: 'va_bca',
      requestId,
    });
    await office.concludePayment(paymentId, 'paid', 1000);
    await api('cancelOrder', { orderId });
    const ticket = await api('createTicket', {
      category: 'slow',
      description: 'Lambat',
      requestId,
    });
    ticketId ??= ticket.ticketId;
    await office.backOffice('replyToTicket', {
      ticketId,
      text: requestId,
      requestId,
    });
    await api('requestInstallation', {
      name: 'Ayu',
      phone: newPhone(),
      address: 'Jl. Melati 5, Bandung',
      packageId: 'pijar',
      preferredDate: '2027-06-20',
      requestId,
    });
  }
  await office.sweep();
});

const page = (action: string, input: object = {}): Promise<any> =>
  office.backOffice(
    action as never,
    {
      ...{ listPayments: { customerId }, listTicketMessages: { ticketId } }[
        action
      ],
      ...input,
    } as never,
  );

test.each(LISTS)('%s gives every record once, page by page', async action => {
  const whole = await page(action);
  expect(whole.items.length).toBeGreaterThanOrEqual(3);
  const pages = [];
  let after = null;
  do {
    const { items, next } = await page(action, { limit: 1, after });
    pages.push(items);
    after = next;
  } while (after);
  expect(pages).toEqual(whole.items.map((item: object) => [item]));
});

test('filters narrow a list', async () => {
  const count = async (action: string, filter: object) =>
    (await page(action, filter)).items.length;
  expect(await count('listBills', { status: 'unpaid' })).toBe(4);
  expect(await count('listBills', { customerId, status: 'unpaid' })).toBe(1);
  expect(await count('listBills', { customerId, status: 'paid' })).toBe(0);
  expect(await count('listTickets', { status: 'closed' })).toBe(0);
  expect(await count('listInstallations', { status: 'submitted' })).toBe(3);
});

test("an installation is listed without its secret's hash", async () => {
  expect(JSON.stringify(await page('listInstallations'))).not.toMatch(
    /secret/i,
  );
});

test('an oversized page and an unknown cursor are refused', async () => {
  expect(await refusalOf(page('listBills', { limit: 101 }))).toEqual({
    reason: 'invalid-input',
    field: 'limit',
  });
  expect(await refusalOf(page('listBills', { after: 'none' }))).toEqual({
    reason: 'not-found',
    field: 'after',
  });
});

test('finishing the tasks of one page skips none on the next', async () => {
  const own = await openOffice();
  for (const packageId of ['terang', 'gemilang']) {
    await own.backOffice('updateSubscriber', {
      customerId: (await own.add()).customerId,
      packageId,
    });
  }
  const { items, next } = await own.backOffice('listNetworkTasks', {
    limit: 1,
  });
  await own.backOffice('completeNetworkTask', { taskId: items[0].id });
  for (const after of [next, null]) {
    expect(await own.backOffice('listNetworkTasks', { after })).toMatchObject({
      items: [{ refId: 'gemilang' }],
      next: null,
    });
  }
});

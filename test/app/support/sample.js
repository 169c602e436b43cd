import stored from '../../fixtures/firestore-1.0.json';

/** Half a minute after the server wrote the sample, with a WiFi change running. */
export const SAMPLE_TIME = Date.parse('2027-06-15T02:00:30Z');

/** What the real server stored in a collection, as the app's listeners give it. */
export const sampleOf = collection =>
  Object.entries(stored)
    .filter(([path]) => path.split('/').at(-2) === collection)
    .map(([path, data]) => ({
      ...JSON.parse(
        JSON.stringify(data),
        (_, value) => value?.$timestamp ?? value,
      ),
      id: path.split('/').at(-1),
    }));

const subscriber = name => {
  const { id, phoneE164 } = sampleOf('customers').find(
    customer => customer.name === name,
  );
  const firstIn = collection =>
    sampleOf(collection).find(({ customerId }) => customerId === id)?.id;
  return {
    name,
    phoneE164,
    account: { customerId: id, signInId: firstIn('signIns') },
    billId: firstIn('bills'),
    paymentId: firstIn('payments'),
    ticketId: firstIn('tickets'),
  };
};

/** Has a pending payment, a ticket with a chat, and a router with devices. */
export const ani = subscriber('Ani Contoh');
/** Has an unpaid bill, an add-on and an open upgrade order. */
export const budi = subscriber('Budi Contoh');

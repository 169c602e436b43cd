import { readdirSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { sendInstallationRequest } from '../../../src/services/installationRequest';
import { refusal } from '../support/fakeBackend';
import { ani, sampleOf } from '../support/sample';
import { happen, launch, tap, type } from '../support/screens';
import { start, usedBy } from '../support/services';

const visitor = () => usedBy(null);
const subscriber = () => usedBy(ani);

const applicant = async () => {
  const services = await visitor();
  const app = await start(services);
  await sendInstallationRequest(app, {});
  app.stop();
  return services;
};

const subscriberWith = (collection, fields) => async () => {
  const services = await subscriber();
  services.backend.put(collection, fields);
  return services;
};

const suspended = subscriberWith('customers', {
  id: ani.account.customerId,
  status: 'suspended',
});

const routerAtRest = subscriberWith('wifiJobs', {
  id: sampleOf('wifiJobs')[0].id,
  status: 'done',
});

const enterNumber = () => type('WhatsApp number', ani.phoneE164);

/** Who opens the app, what they tap, and what they then see. */
const WAYS = {
  Welcome: [visitor, [], /Pay bills, manage WiFi/],
  PhoneEntry: [visitor, ['Sign in / Activate'], 'Your WhatsApp number'],
  CodeEntry: [
    visitor,
    ['Sign in / Activate', enterNumber, 'Send code'],
    /The code expires in/,
  ],
  Contact: [visitor, ['Contact us'], 'bantuan@kunang.example'],
  InstallationRequest: [visitor, ['Request installation'], 'Kunang Terang'],
  InstallationStatus: [applicant, ['See your request'], 'Request received'],
  Home: [subscriber, [], 'Kunang Pijar'],
  Notifications: [subscriber, [/^Notifications/], 'Mark all read'],
  Bills: [subscriber, ['Bills'], /^Due .*25/],
  BillDetail: [subscriber, ['Bills', 'June 2027'], 'Rp19,820'],
  Payment: [subscriber, ['Continue payment'], 'Virtual account number'],
  PaymentMethod: [
    subscriber,
    ['Continue payment', 'Change method'],
    'Pay with BNI',
  ],
  PaymentHistory: [subscriber, ['History'], 'BCA virtual account'],
  Usage: [subscriber, ['Usage'], 'GB per day'],
  Upgrade: [subscriber, ['Upgrade'], '15 of 30 days'],
  AddOns: [subscriber, ['Add-ons'], 'Booster 50 GB'],
  Wifi: [subscriber, ['WiFi'], 'Laptop-Kerja'],
  EditWifi: [routerAtRest, ['WiFi', 'Edit WiFi'], '1 to 32 characters.'],
  Help: [subscriber, ['Help'], 'Internet mati'],
  Troubleshoot: [subscriber, ['Help', 'Internet down?'], 'Check the cable'],
  NewTicket: [subscriber, ['Help', 'New ticket'], 'Photos (0 of 3)'],
  TicketDetail: [
    subscriber,
    ['Help', 'Internet mati'],
    'Mohon nyalakan ulang router.',
  ],
  Account: [subscriber, ['Account'], 'Customer ID 1001'],
  SignedInPhones: [subscriber, ['Account', 'Signed-in phones'], 'This phone'],
  Suspended: [suspended, ['WiFi'], 'Service suspended'],
};

const ELSEWHERE = ['NotConfigured', 'Recovery'];

test('no screen is left out', () => {
  const files = readdirSync(`${__dirname}/../../../src/screens`);
  expect(files.map(file => file.replace('Screen.tsx', '')).sort()).toEqual(
    [...Object.keys(WAYS), ...ELSEWHERE].sort(),
  );
});

describe('each screen is reached by tapping, and React has no complaint', () => {
  let complaints;
  beforeEach(() => {
    complaints = jest.spyOn(console, 'error');
  });
  afterEach(() => complaints.mockRestore());

  test.each(Object.entries(WAYS))('%s', async (_, [who, steps, seen]) => {
    await launch(await who());
    for (const step of steps) {
      await (typeof step === 'function' ? step() : tap(step));
    }
    expect(screen.getByText(seen)).toBeOnTheScreen();
    expect(complaints).not.toHaveBeenCalled();
  });
});

test('offline, Refresh on an installation’s status tries the connection at once', async () => {
  const services = await applicant();
  services.backend.call.mockImplementationOnce(refusal('network'));
  await launch(services);
  await tap('See your request');
  expect(screen.getByText('This needs a connection')).toBeOnTheScreen();
  await tap('Refresh');
  expect(screen.getByText('Request received')).toBeOnTheScreen();
});

describe('a record that cannot be drawn shows Recovery', () => {
  let services;
  let complaints;
  const setPackage = plan =>
    services.backend.put('subscriptions', {
      id: ani.account.customerId,
      package: plan,
    });

  beforeEach(async () => {
    complaints = jest.spyOn(console, 'error').mockImplementation(() => {});
    services = await subscriber();
    await launch(services);
    await happen(() => setPackage(null));
  });
  afterEach(() => complaints.mockRestore());

  test('and again, for as long as it stays broken', async () => {
    await tap('Open again');
    expect(screen.getByText('Sorry, something went wrong')).toBeOnTheScreen();
  });

  test('from which reloading leads back to Home, still signed in', async () => {
    setPackage(sampleOf('packages').find(({ id }) => id === 'terang'));
    await tap('Reload the data');
    expect(screen.getByText(ani.name)).toBeOnTheScreen();
    expect(screen.getByText('Kunang Terang')).toBeOnTheScreen();
  });
});

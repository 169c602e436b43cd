import { screen } from '@testing-library/react-native';
import { refusal } from '../support/fakeBackend';
import { ani } from '../support/sample';
import {
  happen,
  launch,
  recordTexts,
  tap,
  type,
  wait,
} from '../support/screens';
import { deferred, usedBy } from '../support/services';

let services, backend;
const launchAs = async subscriber => {
  services = await usedBy(subscriber);
  ({ backend } = services);
  await launch(services);
};

describe('the code', () => {
  const typeCode = text => type('6-digit code', text);
  const guesses = () => backend.inputsOf('verifyCode').map(({ code }) => code);

  beforeEach(async () => {
    await launchAs(null);
    await tap('Sign in / Activate');
    await type('WhatsApp number', ani.phoneE164);
    await tap('Send code');
  });

  test('is submitted once, at the sixth digit', async () => {
    const verdict = deferred();
    backend.replies.verifyCode = () => verdict.promise;
    await typeCode('01234');
    expect(guesses()).toEqual([]);
    await typeCode('012345');
    await typeCode('0123456');
    await tap('Verify');
    await happen(() =>
      verdict.resolve({ token: ani.phoneE164, activated: false }),
    );
    expect(guesses()).toEqual(['012345']);
    expect(screen.getByText(ani.name)).toBeOnTheScreen();
  });

  test('is found in a pasted message, and kept for a retry when the network fails', async () => {
    backend.replies.verifyCode = refusal('network');
    await typeCode('Kode Kunang Anda: 654321. Berlaku 5 menit.');
    await tap('Try again');
    expect(guesses()).toEqual(['654321', '654321']);
  });

  test('has a countdown whose ticks render nothing around it', async () => {
    expect(screen.getByText('Resend in 1:00')).toBeOnTheScreen();
    await wait(1000);
    const drawn = recordTexts();
    await wait(1000);
    await wait(1000);
    expect(screen.getByText('Resend in 0:57')).toBeOnTheScreen();
    expect(drawn()).toEqual([]);
  });
});

describe('a chat', () => {
  const EARLIER = /Masih mati|Mohon nyalakan|Lampu LOS/;
  const wordsIn = drawn =>
    drawn()
      .map(({ text }) => text)
      .join('\n');

  beforeEach(async () => {
    await launchAs(ani);
    await tap('1 open ticket');
  });

  test('renders a new message, and neither the earlier ones nor the timeline', async () => {
    expect(screen.getAllByText(EARLIER)).toHaveLength(3);
    const drawn = recordTexts();
    await happen(() =>
      backend.put('messages', {
        id: 'reply',
        ticketId: ani.ticketId,
        sender: 'agent',
        text: 'Teknisi berangkat',
        photoUrl: null,
        deliveryState: 'sent',
        sentAt: new Date().toISOString(),
      }),
    );
    expect(wordsIn(drawn)).toContain('Teknisi berangkat');
    expect(wordsIn(drawn)).not.toMatch(EARLIER);
    expect(wordsIn(drawn)).not.toMatch(/Received|Kunang Pijar/);
  });

  test('renders no message while the subscriber types, and shows theirs once', async () => {
    const drawn = recordTexts();
    await type('Write a message', 'Terima kasih');
    expect(wordsIn(drawn)).not.toMatch(EARLIER);
    await tap('Send message');
    expect(screen.getAllByText('Terima kasih')).toHaveLength(1);
  });
});

describe('a new ticket’s photos', () => {
  const picked = name => ({
    outcome: 'picked',
    photos: [{ uri: `file:///${name}.jpg`, sizeBytes: 1000 }],
  });
  const openGallery = async answer => {
    services.phone.photoPicker.pick.mockImplementationOnce(answer);
    await tap('Add a photo');
    await tap('Choose from gallery');
  };

  beforeEach(async () => {
    await launchAs(ani);
    await tap('Help');
    await tap('New ticket');
  });

  test('one that finishes uploading while the next is being picked stays uploaded', async () => {
    const [firstUpload, secondPick] = [deferred(), deferred()];
    backend.replies.uploadPhoto = jest
      .fn(backend.replies.uploadPhoto)
      .mockReturnValueOnce(firstUpload.promise);
    await openGallery(async () => picked('first'));
    await openGallery(() => secondPick.promise);
    await happen(() =>
      firstUpload.resolve({ url: 'http://127.0.0.1/photo/1' }),
    );
    await happen(() => secondPick.resolve(picked('second')));
    expect(screen.queryAllByText('Uploading').length).toBe(0);
    expect(screen.getAllByLabelText('Open photo').length).toBe(2);
  });

  test('a picker that breaks is reported', async () => {
    await openGallery(() => Promise.reject(new Error('No activity')));
    expect(screen.getByText(/could not read that photo/)).toBeOnTheScreen();
  });
});

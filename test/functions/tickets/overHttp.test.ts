import { randomUUID } from 'node:crypto';
import { initializeApp as initializeAdmin } from 'firebase-admin/app';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  getAuth,
  signInWithCustomToken,
} from 'firebase/auth';
import {
  addDoc,
  collection,
  connectFirestoreEmulator,
  doc,
  getFirestore,
  onSnapshot,
  serverTimestamp,
} from 'firebase/firestore';
import sharp from 'sharp';
import {
  AUTH_URL,
  FUNCTIONS_URL,
  HOST,
  PORTS,
  PROJECT_ID,
} from '../../../dev/addresses';
import { createStage } from '../../../dev/functions/stage';
import { addTestSubscriber } from '../../../dev/sample/subscriber';
import { openSignIn } from '../../../functions/src/signIn/signIns';
import { newPhone, read } from '../../support/world';
import { customerMessage, NEW_TICKET } from './desk';
import { smallJpeg } from './pictures';

// Other test files share this project, so its clock is left alone.
const stage = createStage(initializeAdmin({ projectId: PROJECT_ID }, 'shared'));

const connect = async (customToken: string) => {
  const app = initializeApp(
    { projectId: PROJECT_ID, apiKey: 'test' },
    randomUUID(),
  );
  connectAuthEmulator(getAuth(app), AUTH_URL, { disableWarnings: true });
  const { user } = await signInWithCustomToken(getAuth(app), customToken);
  const headers = { Authorization: `Bearer ${await user.getIdToken()}` };
  const api = async (action: string, input: object) => {
    const response = await fetch(`${FUNCTIONS_URL}/api`, {
      method: 'POST',
      headers: { ...headers, 'Content-Type': 'application/json' },
      body: JSON.stringify({ data: { action, input } }),
    });
    expect(response.status).toBe(200);
    return (await response.json()).result;
  };
  return { app, headers, api };
};

const signedInPhone = async () => {
  const server = await stage.server();
  const uid = await addTestSubscriber(server, { phone: newPhone() });
  const signInId = await server.transact(tx =>
    openSignIn(server, tx, uid, 'Test phone'),
  );
  const phone = await connect(
    await server.auth.createCustomToken(uid, { signInId }),
  );
  const base64 = (await smallJpeg()).toString('base64');
  const { url } = await phone.api('uploadPhoto', {
    base64,
    requestId: 'photo',
  });
  return { ...phone, signInId, url };
};

let owner: Awaited<ReturnType<typeof signedInPhone>>;
beforeAll(async () => {
  owner = await signedInPhone();
});

describe('a photo', () => {
  const refusalAt = async (url: string, headers = {}) => {
    const response = await fetch(url, { headers });
    return [response.status, (await response.json()).error.details.reason];
  };

  test('is served to its owner and to staff, and never cached', async () => {
    for (const { headers } of [
      owner,
      await connect(await stage.staffToken()),
    ]) {
      const response = await fetch(owner.url, { headers });
      expect(Object.fromEntries(response.headers)).toMatchObject({
        'content-type': 'image/jpeg',
        'cache-control': 'no-store',
        'x-content-type-options': 'nosniff',
      });
      const picture = sharp(Buffer.from(await response.arrayBuffer()));
      expect(await picture.metadata()).toMatchObject({ width: 40, height: 30 });
    }
  });

  test('is not opened by its address alone, or with a token that is none', async () => {
    for (const headers of [{}, { Authorization: 'Bearer nonsense' }]) {
      expect(await refusalAt(owner.url, headers)).toEqual([
        401,
        'not-signed-in',
      ]);
    }
  });

  test('of another subscriber looks just like one that does not exist', async () => {
    const other = await signedInPhone();
    for (const url of [
      other.url,
      `${FUNCTIONS_URL}/photo/${'0'.repeat(32)}`,
      `${FUNCTIONS_URL}/photo`,
    ]) {
      expect(await refusalAt(url, owner.headers)).toEqual([404, 'not-found']);
    }
  });

  test('is closed to a token whose sign-in has ended', async () => {
    const { api, signInId, url, headers } = await signedInPhone();
    await api('endSignIn', { signInId });
    expect(await refusalAt(url, headers)).toEqual([401, 'sign-in-ended']);
  });
});

test("the app's message fires the trigger, which reopens the ticket and keeps the photo", async () => {
  const { ticketId } = await owner.api('createTicket', NEW_TICKET);
  await stage.backOffice('setTicketStatus', { ticketId, status: 'resolved' });
  const firestore = getFirestore(owner.app);
  connectFirestoreEmulator(firestore, HOST, PORTS.firestore);
  const ticket = doc(firestore, 'tickets', ticketId);

  await addDoc(collection(ticket, 'messages'), {
    ...customerMessage(ticketId, owner.url),
    sentAt: serverTimestamp(),
  });
  const nextStatus = await new Promise((resolve, reject) =>
    onSnapshot(
      ticket,
      seen => seen.get('status') !== 'resolved' && resolve(seen.get('status')),
      reject,
    ),
  );

  expect(nextStatus).toBe('in_progress');
  const { db } = await stage.server();
  expect(await read(db.photos.doc(owner.url.slice(-32)))).toMatchObject({
    discardAt: null,
  });
});

afterAll(() => Promise.all(getApps().map(deleteApp)));

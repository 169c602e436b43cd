import { inspect } from 'node:util';
import {
  getFirestore,
  type DocumentReference,
  type Firestore,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { homeWithRouter, NEW_WIFI } from './home';

const everyDocument = async (
  parent: Firestore | DocumentReference,
): Promise<unknown[]> =>
  Promise.all(
    (await parent.listCollections()).map(async collection =>
      Promise.all(
        (await collection.listDocuments()).map(async ref => [
          ref.path,
          (await ref.get()).data(),
          await everyDocument(ref),
        ]),
      ),
    ),
  );

const inFull = (value: unknown) =>
  inspect(value, { depth: null, maxArrayLength: null, maxStringLength: null });

test("the password is in no document, log or reply, even when the adapter's error quotes it", async () => {
  const { world, gateway, changeWifi, wait, refresh } = await homeWithRouter();
  const quoting = (...request: unknown[]) =>
    Object.assign(new Error(`Rejected: ${JSON.stringify(request)}`), {
      request,
    });
  const started = jest
    .spyOn(gateway, 'startJob')
    .mockImplementationOnce((...request) => Promise.reject(quoting(...request)))
    .mockImplementationOnce((...request) => {
      throw quoting(...request);
    })
    .mockImplementationOnce((...request) =>
      Promise.reject(JSON.stringify(request)),
    );

  const replies: unknown[] = [];
  for (const requestId of ['rejects', 'throws', 'rejects text', 'succeeds']) {
    replies.push(await changeWifi({ requestId }));
    await wait(125);
  }
  await refresh();
  replies.push(
    await changeWifi({ password: `${NEW_WIFI.password}’` }).catch(
      error => error,
    ),
  );

  const stored = inFull(await everyDocument(getFirestore(world.app)));
  const logged = inFull(
    [logger.info, logger.warn, logger.error].map(
      log => jest.mocked(log).mock.calls,
    ),
  );
  expect(started).toHaveBeenCalledTimes(4);
  expect(stored).toContain(NEW_WIFI.ssid);
  expect(logged).toContain('routers adapter');
  expect(stored + logged + inFull(replies)).not.toContain(NEW_WIFI.password);
});

test('whatever else an adapter reads off the router is not stored', async () => {
  const { world, gateway, serial, refresh } = await homeWithRouter();
  const { password } = NEW_WIFI;
  const reading: any = await gateway.readRouter(serial);
  jest.spyOn(gateway, 'readRouter').mockResolvedValue({
    ...reading,
    password,
    devices: [{ ...reading.devices[0], password }],
  });
  await refresh();

  const stored = inFull(await everyDocument(getFirestore(world.app)));
  expect(stored).toContain(reading.devices[0].mac);
  expect(stored).not.toContain(password);
});

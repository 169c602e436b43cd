import { messagesFeed } from '../../../src/services/feeds';
import { retryMessage, sendMessage } from '../../../src/services/outbox';
import { never } from '../support/fakeBackend';
import { ani } from '../support/sample';
import { deferred, pass, start, usedBy } from '../support/services';

const message = {
  clientId: 'client-1',
  ticketId: ani.ticketId,
  text: 'Sudah saya coba',
  photoUrl: null,
};

let services, backend, app, storeOnServer;
beforeEach(async () => {
  services = await usedBy(ani);
  ({ backend } = services);
  storeOnServer = backend.addMessage.getMockImplementation();
  app = await start(services);
});

const states = () =>
  app.state().unsent.outbox.map(({ deliveryState }) => deliveryState);
const send = () => {
  sendMessage(app, message);
  return pass();
};
const retry = () => {
  retryMessage(app, app.state().unsent.outbox[0]);
  return pass();
};
const restart = async () => {
  app.stop();
  app = await start(services);
};

test('a message is sending, then sent, and leaves the outbox once the thread has it', async () => {
  const acknowledged = deferred();
  backend.addMessage.mockImplementation(sent =>
    acknowledged.promise.then(() => storeOnServer(sent)),
  );
  await send();
  expect(states()).toEqual(['sending']);
  acknowledged.resolve();
  await pass();
  expect(states()).toEqual(['sent']);
  app.feeds.follow(messagesFeed(ani.ticketId));
  await pass();
  expect(states()).toEqual([]);
});

test('offline nothing is handed to Firestore, and the message survives a restart', async () => {
  services.phone.connectivity.set('none');
  await send();
  await retry();
  await restart();
  services.phone.connectivity.set('wifi');
  await pass();
  expect(app.state().unsent.outbox).toEqual([
    { ...message, deliveryState: 'failed' },
  ]);
  expect(backend.addMessage).not.toHaveBeenCalled();

  await retry();
  expect(backend.addMessage).toHaveBeenCalledTimes(1);
});

test('Retry waits for a write that is still queued', async () => {
  const acknowledged = deferred();
  backend.addMessage.mockReturnValue(acknowledged.promise);
  await send();
  await pass(8000);
  expect(states()).toEqual(['failed']);
  await retry();
  expect(states()).toEqual(['sending']);

  acknowledged.resolve();
  await pass();
  expect(states()).toEqual(['sent']);
  expect(backend.addMessage).toHaveBeenCalledTimes(1);
});

describe('after a restart in the middle of sending', () => {
  beforeEach(async () => {
    backend.addMessage.mockImplementationOnce(never);
    // A module of its own, since a process takes its queued writes with it.
    jest.isolateModules(() => {
      require('../../../src/services/outbox').sendMessage(app, message);
    });
    await pass();
    await restart();
    backend.addMessage.mockClear();
  });

  test('a message that did arrive is not sent again', async () => {
    storeOnServer(message);
    expect(states()).toEqual(['failed']);
    await retry();
    expect(states()).toEqual([]);
    expect(backend.addMessage).not.toHaveBeenCalled();
  });

  test('one that did not is sent once, however often Retry is tapped', async () => {
    retryMessage(app, app.state().unsent.outbox[0]);
    await retry();
    expect(backend.addMessage).toHaveBeenCalledTimes(1);
  });

  test('nothing is sent while the thread cannot be searched', async () => {
    backend.threadHas.mockRejectedValue(new Error('unavailable'));
    await retry();
    expect(states()).toEqual(['failed']);
    expect(backend.addMessage).not.toHaveBeenCalled();
  });
});

import { messagesFeed } from '../../../src/services/feeds';
import { preferencesChanged } from '../../../src/store/preferences';
import { signedOut } from '../../../src/store/session';
import { draftEdited } from '../../../src/store/unsent';
import { never, refusal } from '../support/fakeBackend';
import { createFakePush } from '../support/fakePhone';
import { ani, budi } from '../support/sample';
import { pass, signIn, start, usedBy } from '../support/services';

let services, backend, phone;
beforeEach(async () => {
  services = await usedBy(ani);
  ({ backend, phone } = services);
});

const everythingHeld = app =>
  JSON.stringify([app.state(), phone.storage.items]);

describe('staying signed in', () => {
  test.each([
    ['every call fails', refusal('network')],
    ['every call hangs', never],
  ])('when %s', async (_, reply) => {
    backend.call.mockImplementation(reply);
    const app = await start(services);
    backend.listeners.forEach(({ fail }) => fail());
    await pass(300_000);
    expect(app.state().session.account).toEqual(ani.account);
  });

  test('when the server saw no token', async () => {
    backend.replies.checkSignIn = refusal('not-signed-in');
    const app = await start(services);
    await pass(30_000);
    expect(backend.inputsOf('checkSignIn')).not.toEqual([]);
    expect(app.state().session.account).toEqual(ani.account);
  });
});

describe('being signed out', () => {
  const endElsewhere = () => {
    backend.replies.checkSignIn = refusal('sign-in-ended');
    backend.listeners.forEach(({ fail }) => fail());
    return pass();
  };

  test('by another phone', async () => {
    const app = await start(services);
    await endElsewhere();
    expect(app.state().session).toMatchObject({
      account: null,
      signedOutBecause: 'ended',
    });
    expect(backend.signOut).toHaveBeenCalled();
    expect(backend.listeners.size).toBe(0);
  });

  test('by another phone, after leaving a screen whose listener had failed', async () => {
    const app = await start(services);
    const leave = app.feeds.follow(messagesFeed(ani.ticketId));
    await pass();
    [...backend.listeners].at(-1).fail();
    await pass();
    leave();
    await endElsewhere();
    expect(app.state().session.signedOutBecause).toBe('ended');
  });

  test('by a rejected refresh', async () => {
    const app = await start(services);
    backend.setUser(null);
    expect(app.state().session).toMatchObject({
      account: null,
      signedOutBecause: 'expired',
    });
  });

  test('by a reinstall, though the keychain kept the user', async () => {
    await Promise.all(
      Object.keys(phone.storage.items).map(phone.storage.removeItem),
    );
    await start(services);
    expect(backend.signOut).toHaveBeenCalled();
  });
});

describe('signing out', () => {
  test('offline keeps only the sign-in’s id, and ends it when the network returns', async () => {
    phone.connectivity.set('none');
    const app = await start(services);
    app.store.dispatch(draftEdited('new', { text: 'Lampu merah' }));
    app.store.dispatch(signedOut(null));
    await pass();
    for (const trace of [ani.name, ani.account.customerId, 'Lampu']) {
      expect(everythingHeld(app)).not.toContain(trace);
    }
    app.stop();

    phone.connectivity.set('other');
    const restarted = await start(services);
    expect(backend.inputsOf('endSignIn')).toEqual([
      { signInId: ani.account.signInId },
    ]);
    expect(everythingHeld(restarted)).not.toContain(ani.account.signInId);
  });

  test('leaves the next subscriber nothing, not even work that finished afterwards', async () => {
    const app = await start(services);
    app.store.dispatch(signedOut(null));
    app.store.dispatch(draftEdited('new', { text: 'Lampu merah' }));
    await signIn(app, budi);
    expect(everythingHeld(app)).toContain(budi.name);
    expect(everythingHeld(app)).not.toMatch(/Ani Contoh|Lampu/);
  });

  test('a late refusal of the last subscriber’s call leaves the next one signed in', async () => {
    const app = await start(services);
    backend.replies.quoteUpgrades = () =>
      new Promise(resolve => setTimeout(resolve, 5000)).then(
        refusal('sign-in-ended'),
      );
    const late = app.call('quoteUpgrades', {}).catch(error => error.message);
    app.store.dispatch(signedOut(null));
    await signIn(app, budi);
    await pass(5000);
    expect(await late).toBe('sign-in-ended');
    expect(app.state().session.account).toEqual(budi.account);
  });
});

describe('the push token', () => {
  const registered = () =>
    backend.inputsOf('registerDevice').map(({ token }) => token);

  test('is registered once at launch, at each change and at each sign-in', async () => {
    const push = createFakePush('first');
    const app = await start({ ...services, push });
    await pass(30_000);
    expect(backend.inputsOf('registerDevice')).toEqual([
      { token: 'first', platform: 'android' },
    ]);

    push.changeToken('second');
    await pass();
    app.store.dispatch(signedOut(null));
    push.changeToken('third');
    await pass();
    expect(registered()).toEqual(['first', 'second']);

    await signIn(app, budi);
    expect(registered()).toEqual(['first', 'second', 'third']);
    expect(push.register.mock.calls.flat()).toEqual(registered());
  });

  test('waits for the network, and reaches the vendor only once the server has it', async () => {
    const push = createFakePush('token');
    phone.connectivity.set('none');
    backend.replies.registerDevice = refusal('unavailable');
    await start({ ...services, push });
    phone.connectivity.set('wifi');
    await pass();
    expect(registered()).toEqual(['token']);
    expect(push.register).not.toHaveBeenCalled();

    delete backend.replies.registerDevice;
    await pass(10_000);
    expect(push.register.mock.calls).toEqual([['token']]);
  });
});

describe('language and theme', () => {
  test('are copied up, and never taken from the server', async () => {
    const app = await start(services);
    app.store.dispatch(preferencesChanged({ theme: 'dark' }));
    const choices = { language: 'en', theme: 'dark' };
    expect(backend.saveChoices).toHaveBeenLastCalledWith(
      ani.account.customerId,
      choices,
    );

    backend.saveChoices.mockClear();
    backend.put('customers', { id: ani.account.customerId, language: 'id' });
    await pass(30_000);
    expect(app.state().preferences).toMatchObject(choices);
    expect(backend.saveChoices).not.toHaveBeenCalled();
  });

  test('are copied again at launch if the server never got what the cache shows', async () => {
    backend.put('customers', { id: ani.account.customerId, language: 'id' });
    backend.saveChoices.mockClear();
    await start(services);
    expect(backend.saveChoices).toHaveBeenCalledTimes(1);
  });
});

test('once the app is mounted again, late work of the old mount saves nothing', async () => {
  const old = await start(services);
  old.stop();
  const current = await start(services);
  current.store.dispatch(draftEdited('new', { text: 'Newer words' }));
  old.store.dispatch(draftEdited('new', { text: 'Older words' }));
  await pass();
  expect(JSON.stringify(phone.storage.items)).toContain('Newer words');
});

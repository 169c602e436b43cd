import { testProvider } from '../../../dev/testProvider';
import { goLive } from '../../../src/services/background';
import { createRuntime } from '../../../src/services/runtime';
import { completeSignIn } from '../../../src/services/signIn';
import { preferencesChanged } from '../../../src/store/preferences';
import { createFakeBackend } from './fakeBackend';
import { createFakePhone } from './fakePhone';
import { SAMPLE_TIME } from './sample';

beforeEach(() => {
  jest.useFakeTimers({ now: SAMPLE_TIME });
  // Every address holds the same small picture, and nothing leaves the process.
  global.fetch = jest.fn(async () => ({ status: 200, blob: async () => '' }));
  global.FileReader = class {
    result = 'data:image/jpeg;base64,/9j/';
    readAsDataURL = () => this.onload();
  };
});

export const pass = (milliseconds = 500) =>
  jest.advanceTimersByTimeAsync(milliseconds);

/** A phone and a server, which both outlast a restart of the app. */
export const createServices = more => {
  const backend = createFakeBackend();
  return {
    provider: testProvider,
    phone: createFakePhone(),
    backend,
    loadBackend: jest.fn(async () => backend),
    ...more,
  };
};

/** Starts the app as a new process would, without its screens. */
export const start = async services => {
  const runtime = await createRuntime({ ...services });
  const stop = await goLive(runtime);
  await pass();
  return { ...runtime, stop, state: runtime.store.getState };
};

export const signIn = async (app, { phoneE164 }) => {
  await completeSignIn(app, phoneE164, { token: phoneE164, activated: false });
  await pass();
};

/** The services of a phone on which the app was used, in English, and then closed. */
export const usedBy = async (subscriber, preferences) => {
  const services = createServices();
  const app = await start(services);
  app.store.dispatch(preferencesChanged({ language: 'en', ...preferences }));
  await (subscriber ? signIn(app, subscriber) : pass());
  await pass(2000);
  app.stop();
  services.loadBackend.mockClear();
  services.backend.call.mockClear();
  return services;
};

/** A promise that the test settles. */
export const deferred = () => {
  let resolve;
  const promise = new Promise(settle => (resolve = settle));
  return { promise, resolve };
};

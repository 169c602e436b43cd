import { signal } from '../../../dev/signal';

const keyValueStore = () => {
  const items = {};
  return {
    items,
    getItem: jest.fn(async key => items[key] ?? null),
    setItem: jest.fn(async (key, value) => {
      items[key] = value;
    }),
    removeItem: jest.fn(async key => {
      delete items[key];
    }),
  };
};

const watchable = current => {
  const changes = signal();
  return {
    set: value => changes.emit((current = value)),
    watch: handler => {
      handler(current);
      return changes.listen(handler);
    },
  };
};

export const createFakePhone = () => {
  const links = signal({ keepUnheard: true });
  return {
    platform: 'android',
    deviceName: () => 'Galaxy A15',
    storage: keyValueStore(),
    keychain: keyValueStore(),
    connectivity: watchable('wifi'),
    presence: watchable(true),
    links: { watch: links.listen, arrive: links.emit },
    notificationPermission: {
      check: jest.fn(async () => 'askable'),
      request: jest.fn(async () => 'granted'),
    },
    photoPicker: { pick: jest.fn() },
    MapPin: null,
    dayPicker: { presentation: 'dialog', View: () => null },
  };
};

export const createFakePush = firstToken => {
  const token = watchable(firstToken);
  return {
    changeToken: token.set,
    onToken: token.watch,
    register: jest.fn(async () => {}),
    onMessage: signal().listen,
    onOpen: signal().listen,
  };
};

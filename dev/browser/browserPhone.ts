import type { KeyValueStore, Phone } from '../../src/services/phone';
import Calendar from './Calendar';
import DrawnMap from './DrawnMap';
import { handset, type HandsetState } from './handset';
import { photoPicker } from './photoPicker';

const inLocalStorage = (prefix: string): KeyValueStore => ({
  getItem: async key => localStorage.getItem(prefix + key),
  setItem: async (key, value) => localStorage.setItem(prefix + key, value),
  removeItem: async key => localStorage.removeItem(prefix + key),
});

const watching =
  <T>(select: (state: HandsetState) => T) =>
  (handler: (value: T) => void) => {
    handler(select(handset.state()));
    return handset.onChange(state => handler(select(state)));
  };

export const browserPhone: Phone = {
  platform: 'web',
  deviceName: () => 'Browser',
  storage: inLocalStorage(''),
  keychain: inLocalStorage('dev.keychain.'),
  connectivity: {
    watch: watching(({ network }) =>
      network === 'airplane' ? 'none' : 'wifi',
    ),
  },
  presence: { watch: watching(({ app }) => app === 'foreground') },
  links: {
    watch: handset.links.listen,
    open: async url => {
      window.open(url);
    },
    // As if the subscriber went to the phone's settings, allowed everything and came back.
    openSettings: async () => {
      handset.set({
        app: 'background',
        notifications: 'granted',
        photosDenied: false,
      });
      handset.set({ app: 'foreground' });
    },
  },
  notificationPermission: {
    check: async () => handset.state().notifications,
    request: async () => {
      handset.set({ notifications: 'granted' });
      return 'granted';
    },
  },
  photoPicker,
  copyText: text => navigator.clipboard.writeText(text),
  shareText: text => navigator.clipboard.writeText(text),
  MapPin: DrawnMap,
  dayPicker: { presentation: 'inline', View: Calendar },
};

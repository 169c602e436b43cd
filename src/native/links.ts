import { Linking } from 'react-native';
import type { Links } from '../services/phone';

export const links: Links = {
  watch(handler) {
    let watching = true;
    Linking.getInitialURL().then(url => {
      if (url && watching) {
        handler(url);
      }
    });
    const subscription = Linking.addEventListener('url', ({ url }) =>
      handler(url),
    );
    return () => {
      watching = false;
      subscription.remove();
    };
  },
  // No `canOpenURL` first: it says no to every scheme that the native projects do not list.
  async open(url) {
    await Linking.openURL(url);
  },
  openSettings: () => Linking.openSettings(),
};

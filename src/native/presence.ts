import { AppState } from 'react-native';
import type { AppPresence } from '../services/phone';

export const presence: AppPresence = {
  watch(handler) {
    let wasInForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', state => {
      // iOS is `inactive` under a system prompt, with the app still on screen.
      const inForeground = state !== 'background';
      if (inForeground !== wasInForeground) {
        wasInForeground = inForeground;
        handler(inForeground);
      }
    });
    return () => subscription.remove();
  },
};

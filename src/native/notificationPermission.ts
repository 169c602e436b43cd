import { Platform } from 'react-native';
import {
  checkNotifications,
  requestNotifications,
  type PermissionStatus,
} from 'react-native-permissions';
import type {
  NotificationPermission,
  PermissionState,
} from '../services/phone';
import { storage } from './storage';

const FIRST_ANDROID_API_WITH_PROMPT = 33;
const PROMPT_SPENT_KEY = 'notificationPromptSpent';

const STATES: Record<PermissionStatus, PermissionState> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'askable',
  blocked: 'denied',
  unavailable: 'denied',
};

/** Android tells only a request, never a check, that it will not prompt again. */
const androidWillNotPrompt = async (): Promise<boolean> =>
  Platform.OS === 'android' &&
  (Platform.Version < FIRST_ANDROID_API_WITH_PROMPT ||
    (await storage.getItem(PROMPT_SPENT_KEY)) === 'true');

export const notificationPermission: NotificationPermission = {
  async check() {
    const state = STATES[(await checkNotifications()).status];
    return state === 'askable' && (await androidWillNotPrompt())
      ? 'denied'
      : state;
  },
  async request() {
    const { status } = await requestNotifications(['alert', 'badge', 'sound']);
    // A full disk must not lose the subscriber's answer.
    await storage
      .setItem(PROMPT_SPENT_KEY, String(status === 'blocked'))
      .catch(() => {});
    return STATES[status];
  },
};

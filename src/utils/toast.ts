import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import type { IconName } from '../components/base/Icon';
import type { Tone } from '../theme/colors';

export interface ToastContent {
  icon: IconName;
  tone: Tone;
  title: string;
  text?: string;
  onPress?(): void;
}

/** The first is on the screen. */
let queue: ToastContent[] = [];

const showFirst = (): void => {
  const [content] = queue;
  if (content) {
    AccessibilityInfo.announceForAccessibility(content.title);
    Toast.show({
      type: 'card',
      props: content,
      visibilityTime: content.text ? 6000 : 2000,
      onHide: () => {
        queue = queue.filter(other => other !== content);
        showFirst();
      },
    });
  }
};

/** Answers a tap at once, in place of whatever is showing. */
export const showToast = (content: ToastContent): void => {
  queue = [content, ...queue.slice(1)];
  showFirst();
};

/** Waits its turn, so that of two pushes that arrive together both are seen. */
export const queueToast = (content: ToastContent): void => {
  if (queue.push(content) === 1) {
    showFirst();
  }
};

export const clearToasts = (): void => {
  queue = [];
  Toast.hide();
};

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

export const showToast = (content: ToastContent): void => {
  AccessibilityInfo.announceForAccessibility(content.title);
  Toast.show({
    type: 'card',
    props: content,
    visibilityTime: content.text ? 7000 : 2000,
  });
};

export const hideToast = (): void => Toast.hide();

import Clipboard from '@react-native-clipboard/clipboard';
import { Platform, Share } from 'react-native';
import type { Phone } from '../services/phone';
import { connectivity } from './connectivity';
import { dayPicker } from './dayPicker';
import { deviceName } from './deviceName';
import { keychain } from './keychain';
import { links } from './links';
import { MapPin } from './map';
import { notificationPermission } from './notificationPermission';
import { photoPicker } from './photoPicker';
import { presence } from './presence';
import { storage } from './storage';

export const phone: Phone = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  deviceName,
  storage,
  keychain,
  connectivity,
  presence,
  links,
  notificationPermission,
  photoPicker,
  copyText: text => Clipboard.setString(text),
  async shareText(message) {
    await Share.share({ message });
  },
  MapPin,
  dayPicker,
};

import { Platform } from 'react-native';
import { getBrand, getModel } from 'react-native-device-info';

export const deviceName = (): string => {
  const brand = getBrand();
  const model = getModel();
  const modelSaysEnough =
    Platform.OS === 'ios' ||
    model.toLowerCase().startsWith(brand.toLowerCase());
  return modelSaysEnough
    ? model
    : `${brand.charAt(0).toUpperCase()}${brand.slice(1)} ${model}`;
};

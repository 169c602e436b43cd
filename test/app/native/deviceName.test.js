import { Platform } from 'react-native';
import { getBrand, getModel } from 'react-native-device-info';
import { deviceName } from '../../../src/native/deviceName';

jest.mock('react-native-device-info', () => ({
  getBrand: jest.fn(),
  getModel: jest.fn(),
}));

test.each([
  ['android', 'samsung', 'SM-A155F', 'Samsung SM-A155F'],
  ['android', 'INFINIX', 'Infinix X6525', 'Infinix X6525'],
  ['ios', 'Apple', 'iPhone 15', 'iPhone 15'],
])('%s: %s and %s read as %s', (os, brand, model, expected) => {
  jest.replaceProperty(Platform, 'OS', os);
  getBrand.mockReturnValue(brand);
  getModel.mockReturnValue(model);
  expect(deviceName()).toBe(expected);
});

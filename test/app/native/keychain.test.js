import { setGenericPassword } from 'react-native-keychain';
import { keychain } from '../../../src/native/keychain';

jest.mock('react-native-keychain', () => {
  const items = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'no-prompt' },
    getGenericPassword: async ({ service }) => items.get(service) ?? false,
    resetGenericPassword: async ({ service }) => items.delete(service),
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      items.set(service, { username, password });
      return { service };
    }),
  };
});

test('keeps each key apart, whatever its characters', async () => {
  const authKey = 'firebase:authUser:key:[DEFAULT]';
  await keychain.setItem(authKey, 'user');
  await keychain.setItem('installation', 'secret');
  expect(await keychain.getItem(authKey)).toBe('user');

  await keychain.removeItem(authKey);
  expect(await keychain.getItem(authKey)).toBeNull();
  expect(await keychain.getItem('installation')).toBe('secret');
});

test('saves for this device only, with no biometric prompt', async () => {
  await keychain.setItem('key', 'value');
  expect(setGenericPassword.mock.lastCall[2]).toEqual({
    service: 'key',
    accessible: 'this-device-only',
    storage: 'no-prompt',
  });
});

test('rejects when the item was not saved', async () => {
  setGenericPassword.mockResolvedValueOnce(false);
  await expect(keychain.setItem('key', 'value')).rejects.toThrow('not save');
});

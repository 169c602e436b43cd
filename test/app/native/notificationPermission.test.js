import { Platform } from 'react-native';
import {
  checkNotifications,
  requestNotifications,
} from 'react-native-permissions';
import { notificationPermission } from '../../../src/native/notificationPermission';
import { storage } from '../../../src/native/storage';

const mockSaved = new Map();

jest.mock('react-native-permissions', () => ({
  checkNotifications: jest.fn(),
  requestNotifications: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({
    getItem: async key => mockSaved.get(key) ?? null,
    setItem: jest.fn(async (key, value) => mockSaved.set(key, value)),
  }),
}));

const runOn = (os, version) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
};

beforeEach(() => mockSaved.clear());

test.each([
  ['ios', '18.0', 'denied', 'askable'],
  ['ios', '18.0', 'blocked', 'denied'],
  ['ios', '18.0', 'granted', 'granted'],
  ['android', 33, 'denied', 'askable'],
  ['android', 32, 'denied', 'denied'],
  ['android', 32, 'granted', 'granted'],
])('%s %s: %s is %s', async (os, version, status, expected) => {
  runOn(os, version);
  checkNotifications.mockResolvedValue({ status });
  expect(await notificationPermission.check()).toBe(expected);
});

test('Android is askable until its last prompt, and settings can still grant', async () => {
  runOn('android', 34);
  checkNotifications.mockResolvedValue({ status: 'denied' });
  requestNotifications.mockResolvedValue({ status: 'denied' });
  expect(await notificationPermission.request()).toBe('askable');
  expect(await notificationPermission.check()).toBe('askable');

  requestNotifications.mockResolvedValue({ status: 'blocked' });
  expect(await notificationPermission.request()).toBe('denied');
  expect(await notificationPermission.check()).toBe('denied');

  checkNotifications.mockResolvedValue({ status: 'granted' });
  expect(await notificationPermission.check()).toBe('granted');
});

test('a full disk does not lose the answer', async () => {
  storage.setItem.mockRejectedValueOnce(new Error('full'));
  requestNotifications.mockResolvedValue({ status: 'granted' });
  expect(await notificationPermission.request()).toBe('granted');
});

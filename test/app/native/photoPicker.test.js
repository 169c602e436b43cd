import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { photoPicker } from '../../../src/native/photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const limits = { maxCount: 2, maxPixels: 1600 };
const asset = { uri: 'file:///a.jpg', fileSize: 900, type: 'image/jpeg' };

const pickFromGallery = response => {
  launchImageLibrary.mockResolvedValue(response);
  return photoPicker.pick('gallery', limits);
};

test('has camera and gallery resize and re-encode', async () => {
  launchCamera.mockResolvedValue({ assets: [asset] });
  expect(await photoPicker.pick('camera', limits)).toEqual({
    outcome: 'picked',
    photos: [{ uri: 'file:///a.jpg', sizeBytes: 900 }],
  });
  await pickFromGallery({ assets: [asset] });

  for (const launch of [launchCamera, launchImageLibrary]) {
    const [options] = launch.mock.lastCall;
    expect(options).toMatchObject({ maxWidth: 1600, maxHeight: 1600 });
    expect(options.quality).toBeLessThan(1);
  }
  expect(launchImageLibrary.mock.lastCall[0].selectionLimit).toBe(2);
});

test('hands on more photos than it asked for, so that the app can say so', async () => {
  const { photos } = await pickFromGallery({ assets: [asset, asset, asset] });
  expect(photos).toHaveLength(3);
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'failed'],
  [{ errorCode: 'others' }, 'failed'],
  [{ assets: [asset, { uri: 'file:///never-written.jpg' }] }, 'failed'],
])('%j is %s', async (response, outcome) => {
  expect(await pickFromGallery(response)).toEqual({ outcome });
});

test.each([
  ['ios', 'image/gif', 'failed'],
  ['android', 'image/gif', 'picked'],
  ['android', 'image/heic', 'picked'],
])('on %s, a photo labelled %s is %s', async (os, type, expected) => {
  jest.replaceProperty(Platform, 'OS', os);
  const { outcome } = await pickFromGallery({ assets: [{ ...asset, type }] });
  expect(outcome).toBe(expected);
});

test('reports a camera that iOS has refused, without opening it', async () => {
  Platform.OS = 'ios';
  launchCamera.mockClear();
  request.mockResolvedValueOnce('blocked');
  expect(await photoPicker.pick('camera', limits)).toEqual({
    outcome: 'denied',
  });
  expect(launchCamera).not.toHaveBeenCalled();
});

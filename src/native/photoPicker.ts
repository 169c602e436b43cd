import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { PhotoPick, PhotoPicker, PickedPhoto } from '../services/phone';

// Any quality under 1 makes both platforms re-encode HEIC as JPEG, even when it needs no resizing.
const JPEG_QUALITY = 0.8;

const photoOf = ({ uri, fileSize, type }: Asset): PickedPhoto | null => {
  // iOS leaves a GIF as it is. Android converts it, but keeps the old type and file name.
  const unconverted = Platform.OS === 'ios' && type === 'image/gif';
  return uri && fileSize && !unconverted ? { uri, sizeBytes: fileSize } : null;
};

const pickOf = (response: ImagePickerResponse): PhotoPick => {
  if (response.didCancel) {
    return { outcome: 'cancelled' };
  }
  if (response.errorCode === 'permission') {
    return { outcome: 'denied' };
  }
  const photos = (response.assets ?? []).map(photoOf);
  return photos.length > 0 && photos.every(photo => photo !== null)
    ? { outcome: 'picked', photos }
    : { outcome: 'failed' };
};

// The picker never asks on iOS: with the camera refused it shows a black screen.
const cameraRefused = async (): Promise<boolean> =>
  Platform.OS === 'ios' &&
  (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED;

export const photoPicker: PhotoPicker = {
  async pick(source, { maxCount, maxPixels }) {
    if (source === 'camera' && (await cameraRefused())) {
      return { outcome: 'denied' };
    }
    const options: OptionsCommon = {
      mediaType: 'photo',
      maxWidth: maxPixels,
      maxHeight: maxPixels,
      quality: JPEG_QUALITY,
      assetRepresentationMode: 'compatible',
    };
    return pickOf(
      await (source === 'camera'
        ? launchCamera(options)
        : launchImageLibrary({ ...options, selectionLimit: maxCount })),
    );
  },
};

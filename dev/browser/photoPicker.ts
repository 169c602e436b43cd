import type { PhotoPicker, PickedPhoto } from '../../src/services/phone';
import { handset } from './handset';

const chooseFiles = (multiple: boolean): Promise<File[]> =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple,
    });
    input.onchange = input.oncancel = () =>
      resolve(Array.from(input.files ?? []));
    input.click();
  });

const resize = async (file: File, maxPixels: number): Promise<PickedPhoto> => {
  const picture = await createImageBitmap(file);
  const scale = Math.min(
    1,
    maxPixels / Math.max(picture.width, picture.height),
  );
  const canvas = new OffscreenCanvas(
    picture.width * scale,
    picture.height * scale,
  );
  canvas
    .getContext('2d')
    ?.drawImage(picture, 0, 0, canvas.width, canvas.height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  return { uri: URL.createObjectURL(jpeg), sizeBytes: jpeg.size };
};

/** Like some Android galleries, it ignores how many photos were asked for. */
export const photoPicker: PhotoPicker = {
  pick: async (source, { maxPixels }) => {
    if (handset.state().photosDenied) {
      return { outcome: 'denied' };
    }
    const files = await chooseFiles(source === 'gallery');
    return Promise.all(files.map(file => resize(file, maxPixels))).then(
      photos =>
        photos.length
          ? { outcome: 'picked', photos }
          : { outcome: 'cancelled' },
      () => ({ outcome: 'failed' }),
    );
  },
};

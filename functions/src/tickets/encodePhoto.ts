import { limits } from '../../../domain/limits';
import { refusal } from '../core/refusal';
import { inTurn } from '../core/turns';

/** Leaves room within Firestore's 1 MiB for a document. */
const STORED_BYTES = 950_000;
const JPEG_QUALITIES = [80, 60, 40, 20];

// Loaded on first use: most calls carry no photo and should start quickly.
const loadSharp = async () => {
  const { default: sharp } = await import('sharp');
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({
    operation: [
      'VipsForeignLoadJpegBuffer',
      'VipsForeignLoadPngBuffer',
      'VipsForeignLoadWebpBuffer',
    ],
  });
  return sharp;
};

const unreadable = (): never => {
  throw refusal('photo-unreadable', { field: 'base64' });
};

export const tooLarge = (): never => {
  throw refusal('photo-too-large', { field: 'base64' });
};

/** Upright, within the size limits, and with no metadata such as a GPS position. */
export const encodePhoto = async (bytes: Buffer): Promise<Buffer> => {
  const sharp = await loadSharp();
  // Only the header is read here, so an absurd picture costs nothing.
  const picture = bytes.length
    ? sharp(bytes, { limitInputPixels: false })
    : unreadable();
  const { width, height } = await picture.metadata().catch(unreadable);
  if (width * height > limits.photoInputMegapixels * 1_000_000) {
    tooLarge();
  }
  picture
    .autoOrient()
    .resize(limits.photoPixels, limits.photoPixels, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' });
  for (const quality of JPEG_QUALITIES) {
    // A small file can unpack to hundreds of megabytes, so pictures take turns.
    const jpeg = await inTurn('photo', () =>
      picture.jpeg({ quality }).toBuffer(),
    ).catch(unreadable);
    if (jpeg.length <= STORED_BYTES) {
      return jpeg;
    }
  }
  return tooLarge();
};

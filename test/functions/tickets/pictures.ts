import { createHash } from 'node:crypto';
import sharp from 'sharp';

export const plain = (width = 40, height = 30, background = 'red') =>
  sharp({ create: { width, height, channels: 4, background } });

/** The same every time, with each channel fully on or off: the worst case for JPEG. */
export const noise = (side: number) => {
  const bytes = createHash('shake128', {
    outputLength: side * side * 3,
  }).digest();
  return sharp(bytes, {
    raw: { width: side, height: side, channels: 3 },
  }).threshold(128, { greyscale: false });
};

export const smallJpeg = () => plain().jpeg().toBuffer();

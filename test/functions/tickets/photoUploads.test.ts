import sharp from 'sharp';
import { limits } from '../../../domain/limits';
import { read, refusalOf } from '../../support/world';
import { helpDesk } from './desk';
import { noise, plain, smallJpeg } from './pictures';

const FORMATS = ['jpeg', 'png', 'webp'] as const;

let desk: Awaited<ReturnType<typeof helpDesk>>;
beforeAll(async () => {
  desk = await helpDesk();
});

const storedAt = async (url: string) =>
  (await read(desk.world.db.photoFiles.doc(url.slice(-32))))!.jpeg;
const stored = async (bytes: Buffer) => storedAt(await desk.upload(bytes));
const reasonFor = async (bytes: Buffer) =>
  (await refusalOf(desk.upload(bytes))).reason;

/** Whether red, green and blue are on at the top left. */
const firstPixel = async (jpeg: Buffer) =>
  Array.from(
    (await sharp(jpeg).raw().toBuffer()).subarray(0, 3),
    level => level > 127,
  );

test.each(FORMATS)(
  'a small %s becomes a JPEG of the same size',
  async format => {
    const jpeg = await stored(await plain().toFormat(format).toBuffer());
    expect(await sharp(jpeg).metadata()).toMatchObject({
      format: 'jpeg',
      width: 40,
      height: 30,
    });
  },
);

test.each([
  [3200, 400, 1600, 200],
  [400, 3200, 200, 1600],
])(
  '%d × %d is scaled to %d × %d',
  async (fromWidth, fromHeight, width, height) => {
    const jpeg = await stored(
      await plain(fromWidth, fromHeight).jpeg().toBuffer(),
    );
    expect(await sharp(jpeg).metadata()).toMatchObject({ width, height });
  },
);

test.each([
  [6, [false, false, true]],
  [8, [true, false, false]],
])(
  'a photo with orientation %d is turned upright',
  async (orientation, topLeft) => {
    const blueThenRed = plain(32, 32).extend({ left: 32, background: 'blue' });
    const jpeg = await stored(
      await blueThenRed.withMetadata({ orientation }).jpeg().toBuffer(),
    );

    const upright = await sharp(jpeg).metadata();
    expect([upright.width, upright.height, upright.orientation]).toEqual([
      32,
      64,
      undefined,
    ]);
    expect(await firstPixel(jpeg)).toEqual(topLeft);
  },
);

test.each(FORMATS)(
  "a home's GPS position and all other metadata are stripped from a %s",
  async format => {
    const tagged = await plain()
      .withExif({
        IFD0: { Make: 'PhoneMaker' },
        IFD3: {
          GPSLatitudeRef: 'S',
          GPSLatitude: '6/1 12/1 31/1',
          GPSMapDatum: 'WGS-84',
        },
      })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Jl. Melati</x:xmpmeta>')
      .toFormat(format)
      .toBuffer();
    expect(String((await sharp(tagged).metadata()).exif)).toContain('WGS-84');

    const jpeg = await stored(tagged);
    expect((await sharp(jpeg).metadata()).exif).toBeUndefined();
    expect(jpeg.toString('latin1')).not.toMatch(/PhoneMaker|WGS-84|Melati/);
  },
);

test("a screenshot's transparent parts turn white", async () => {
  const jpeg = await stored(await plain(8, 8, 'transparent').png().toBuffer());
  expect(await firstPixel(jpeg)).toEqual([true, true, true]);
});

test('the bytes decide, not the name or the declared type', async () => {
  const labelled = (bytes: Buffer, type: string) =>
    desk.api('uploadPhoto', {
      base64: bytes.toString('base64'),
      name: `photo.${type}`,
      type: `image/${type}`,
      requestId: type,
    });
  const { url } = await labelled(await plain().png().toBuffer(), 'heic');
  expect(await sharp(await storedAt(url)).metadata()).toMatchObject({
    format: 'jpeg',
  });
  expect(
    await refusalOf(labelled(await plain().gif().toBuffer(), 'jpeg')),
  ).toEqual({
    reason: 'photo-unreadable',
    field: 'base64',
  });
});

test('the noisiest picture still fits one Firestore document at full size', async () => {
  const picture = await noise(1600).jpeg({ quality: 75 }).toBuffer();
  expect(picture.length).toBeGreaterThan(1.5 * 2 ** 20);

  const jpeg = await stored(picture);
  expect(jpeg.length).toBeLessThan(1_000_000);
  expect(await sharp(jpeg).metadata()).toMatchObject({ width: 1600 });
});

test('3 MB is taken, and one byte more is not', async () => {
  const padded = async (length: number) =>
    Buffer.concat([await smallJpeg()], length);
  expect((await stored(await padded(limits.photoBytes))).length).toBeLessThan(
    1000,
  );
  expect(await reasonFor(await padded(limits.photoBytes + 1))).toBe(
    'photo-too-large',
  );
});

test.each([8000, 60_000])(
  'a header that claims %d pixels a side is refused before any is decoded',
  async side => {
    const jpeg = await smallJpeg();
    const frameHeader = jpeg.indexOf('ffc0', 0, 'hex');
    jpeg.writeUInt16BE(side, frameHeader + 5);
    jpeg.writeUInt16BE(side, frameHeader + 7);
    expect(await reasonFor(jpeg)).toBe('photo-too-large');
  },
);

test.each(FORMATS)('a %s that is cut short is refused', async format => {
  const whole = await noise(200).toFormat(format).toBuffer();
  for (const length of [20, whole.length / 2, whole.length - 200]) {
    expect(await reasonFor(whole.subarray(0, length))).toBe('photo-unreadable');
  }
});

test.each([
  ['text', async () => Buffer.from('Internet mati sejak pagi')],
  ['a PDF', async () => Buffer.from('%PDF-1.7\n%%EOF')],
  [
    'an SVG',
    async () =>
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
  ],
  ['a TIFF', () => plain().tiff().toBuffer()],
  ['an AVIF', () => plain().avif({ effort: 0 }).toBuffer()],
])('%s is refused', async (_, make) => {
  expect(await reasonFor(await make())).toBe('photo-unreadable');
});

test('text that is not base64 is refused', async () => {
  expect(
    await refusalOf(
      desk.api('uploadPhoto', { base64: '!!!', requestId: 'text' }),
    ),
  ).toMatchObject({
    reason: 'photo-unreadable',
  });
});

import '../../test/native/mockDisk';
import ImageResizer from '@bam.tech/react-native-image-resizer';
import {Images} from 'react-native-nitro-image';
import {directories, listAllFiles, putFile} from '../../test/native/blobUtil';
import {createMockImage} from '../../test/native/nitroImage';
import {images} from './images';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  __esModule: true,
  default: {createResizedImage: jest.fn()},
}));
jest.mock('react-native-nitro-image', () => ({
  Images: {loadFromEncodedImageDataAsync: jest.fn()},
}));

const OPTIONS = {maxSide: 2000, quality: 80};
const BYTES = Uint8Array.of(255, 216);

describe('importFile', () => {
  const resize = jest.mocked(ImageResizer.createResizedImage);

  beforeEach(() => {
    resize.mockImplementation(async () => ({
      path: putFile(`${directories.CacheDir}/output.JPEG`, BYTES),
      width: 20,
      height: 10,
    }));
  });

  it('returns the resized image', async () => {
    expect(await images.importFile('picked.bin', OPTIONS)).toEqual({
      bytes: BYTES,
      width: 20,
      height: 10,
    });
  });

  it('drops metadata, never scales up, and passes quality as 80', async () => {
    await images.importFile('picked.bin', OPTIONS);

    expect(resize.mock.lastCall.slice(1)).toEqual([
      ...[2000, 2000, 'JPEG', 80, 0, null, false],
      {mode: 'contain', onlyScaleDown: true},
    ]);
  });

  it("removes the resizer's output", async () => {
    await images.importFile('picked.bin', OPTIONS);

    expect(listAllFiles()).toEqual([]);
  });

  it.each([
    ['Unable to load source image from path', 'invalidImage'],
    ['write failed: ENOSPC', 'storageFull'],
  ])('maps "%s" to %s', async (message, code) => {
    resize.mockRejectedValue(new Error(message));

    await expect(images.importFile('a.bin', OPTIONS)).rejects.toMatchObject({
      code,
    });
  });
});

describe('transform', () => {
  const load = jest.mocked(Images.loadFromEncodedImageDataAsync);

  async function recordTransform(width, height, changes = {}) {
    const calls = [];
    load.mockResolvedValue(createMockImage(calls, width, height));
    await images.transform(BYTES, {...OPTIONS, ...changes});
    return calls;
  }

  it('crops, scales, rotates and encodes before any disposal', async () => {
    const crop = {left: 100, top: 200, width: 2500, height: 1250};

    const calls = await recordTransform(3000, 4000, {
      crop,
      rotateClockwise: true,
    });

    expect(calls).toEqual([
      'crop 100,200,2600,1450',
      'resize 2000x1000',
      'rotate 90',
      'encode jpg 80',
      ...Array(4).fill('dispose'),
    ]);
  });

  it('clamps the crop to whole pixels inside the image', async () => {
    const crop = {left: -0.7, top: 10.4, width: 301.5, height: 500};

    const [firstCall] = await recordTransform(300, 400, {crop});

    expect(firstCall).toBe('crop 0,10,300,400');
  });

  it('does not scale a small image up', async () => {
    const [firstCall] = await recordTransform(300, 400);

    expect(firstCall).toBe('resize 300x400');
  });

  it('maps a decoding failure to invalidImage', async () => {
    load.mockRejectedValue(new Error('Failed to decode EncodedImageData'));

    await expect(images.transform(BYTES, OPTIONS)).rejects.toMatchObject({
      code: 'invalidImage',
    });
  });
});

import type {JpegImage} from '../../domain/photos/photo';
import type {ImageService, ImageTransform} from '../../services/media';
import type {FileStore} from '../../services/storage';
import {decodeFakeJpeg, encodeFakeJpeg, scaleToLongSide} from './jpeg';

export interface FakeImageService extends ImageService {
  /** The argument of each `transform` call. */
  transforms: ImageTransform[];
}

function transformImage(
  bytes: Uint8Array,
  {crop, rotateClockwise, maxSide}: ImageTransform,
): JpegImage {
  const source = decodeFakeJpeg(bytes);
  const {left, top, width, height} = crop ?? {left: 0, top: 0, ...source};
  if (
    Math.min(left, top) < 0 ||
    Math.min(width, height) <= 0 ||
    left + width > source.width ||
    top + height > source.height
  ) {
    throw new RangeError(
      `crop ${JSON.stringify(crop)} exceeds ${source.width}x${source.height}`,
    );
  }
  const size = rotateClockwise
    ? {width: height, height: width}
    : {width, height};
  const longSide = Math.min(maxSide, Math.max(width, height));
  return encodeFakeJpeg({...source, ...scaleToLongSide(size, longSide)});
}

/** Works on the images of `encodeFakeJpeg`. */
export function createFakeImageService(
  temporaryFiles: FileStore,
): FakeImageService {
  const transforms: ImageTransform[] = [];
  return {
    transforms,
    importFile: async (path, options) =>
      transformImage(await temporaryFiles.read(path), options),
    async transform(bytes, transform) {
      transforms.push(transform);
      return transformImage(bytes, transform);
    },
  };
}

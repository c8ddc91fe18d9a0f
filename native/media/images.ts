import {Images, type Image} from 'react-native-nitro-image';
import {AppError} from '../../domain/errors';
import type {
  JpegImage,
  JpegOptions,
  Rectangle,
} from '../../domain/photos/photo';
import type {ImageService, ImageTransform} from '../../services/media';
import {throwWriteError} from '../files/diskSpace';
import {readFile, removePath} from '../files/fileOperations';
import {temporaryFiles} from '../files/fileSystem';
import {encodeJpeg} from './encodeJpeg';

function createInvalidImageError(cause: unknown): AppError {
  return new AppError('invalidImage', 'Image decoding failed', {cause});
}

/** Uses the resizer, since nitro-image ignores EXIF rotation on Android. */
async function importFile(
  path: string,
  {maxSide, quality}: JpegOptions,
): Promise<JpegImage> {
  const {default: ImageResizer} = await import(
    '@bam.tech/react-native-image-resizer'
  );
  const rotationDegrees = 0;
  const outputDirectory = null;
  const keepsMetadata = false;
  const output = await ImageResizer.createResizedImage(
    temporaryFiles.getUrl(path),
    maxSide,
    maxSide,
    'JPEG',
    quality,
    rotationDegrees,
    outputDirectory,
    keepsMetadata,
    {mode: 'contain', onlyScaleDown: true},
  ).catch(error => throwWriteError(error, createInvalidImageError(error)));
  try {
    const {width, height} = output;
    return {bytes: await readFile(output.path), width, height};
  } finally {
    await removePath(output.path);
  }
}

/** Android throws for a rectangle that leaves the image by even a pixel. */
function cropImage(image: Image, crop: Rectangle): Promise<Image> {
  return image.cropAsync(
    Math.max(0, Math.round(crop.left)),
    Math.max(0, Math.round(crop.top)),
    Math.min(image.width, Math.round(crop.left + crop.width)),
    Math.min(image.height, Math.round(crop.top + crop.height)),
  );
}

function scaleImageDown(image: Image, maxSide: number): Promise<Image> {
  const scale = Math.min(1, maxSide / Math.max(image.width, image.height));
  return image.resizeAsync(
    Math.max(1, Math.round(image.width * scale)),
    Math.max(1, Math.round(image.height * scale)),
  );
}

function rotateImageClockwise(image: Image): Promise<Image> {
  // The fast path would only set an orientation flag, which crop ignores.
  const allowsFlagRotation = false;
  return image.rotateAsync(90, allowsFlagRotation);
}

async function transformImage(
  bytes: Uint8Array,
  {crop, maxSide, quality, rotateClockwise}: ImageTransform,
): Promise<JpegImage> {
  const source = await Images.loadFromEncodedImageDataAsync({
    buffer: new Uint8Array(bytes).buffer,
    imageFormat: 'jpg',
    // Required by the type; both decoders read the size from the bytes.
    width: 0,
    height: 0,
  }).catch(error => {
    throw createInvalidImageError(error);
  });
  const steps = [
    ...(crop ? [(image: Image) => cropImage(image, crop)] : []),
    (image: Image) => scaleImageDown(image, maxSide),
    ...(rotateClockwise ? [rotateImageClockwise] : []),
  ];
  return encodeJpeg(source, steps, quality);
}

export const images: ImageService = {importFile, transform: transformImage};

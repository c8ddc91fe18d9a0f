import {AppError} from '../../../domain/errors';
import type {JpegImage} from '../../../domain/photos/photo';
import type {ImageService, ImageTransform} from '../../../services/media';
import type {FileStore} from '../../../services/storage';
import {
  createBlob,
  createCanvasContext,
  encodeJpeg,
} from '../../samples/canvas';

/** Applies the EXIF orientation. */
export async function decodeImage(blob: Blob): Promise<ImageBitmap> {
  try {
    return await createImageBitmap(blob, {imageOrientation: 'from-image'});
  } catch (cause) {
    throw new AppError(
      'invalidImage',
      `${blob.size} bytes do not decode as an image`,
      {cause},
    );
  }
}

async function transform(
  bytes: Uint8Array,
  {crop, rotateClockwise, maxSide, quality}: ImageTransform,
): Promise<JpegImage> {
  const bitmap = await decodeImage(createBlob(bytes));
  const source = crop ?? {
    left: 0,
    top: 0,
    width: bitmap.width,
    height: bitmap.height,
  };
  const scale = Math.min(maxSide / Math.max(source.width, source.height), 1);
  const width = Math.round(source.width * scale);
  const height = Math.round(source.height * scale);
  const context = createCanvasContext(
    rotateClockwise ? {width: height, height: width} : {width, height},
  );
  if (rotateClockwise) {
    context.translate(height, 0);
    context.rotate(Math.PI / 2);
  }
  context.scale(width / source.width, height / source.height);
  context.drawImage(bitmap, -source.left, -source.top);
  bitmap.close();
  return encodeJpeg(context.canvas, quality);
}

export function createImageService(temporaryFiles: FileStore): ImageService {
  return {
    transform,
    importFile: async (path, options) =>
      transform(await temporaryFiles.read(path), options),
  };
}

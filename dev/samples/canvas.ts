import type {JpegImage, Size} from '../../domain/photos/photo';

export type CanvasContext = OffscreenCanvasRenderingContext2D;

/** Returns a white canvas, because JPEG has no transparency. */
export function createCanvasContext({width, height}: Size): CanvasContext {
  const canvas = new OffscreenCanvas(
    Math.max(Math.round(width), 1),
    Math.max(Math.round(height), 1),
  );
  // Every canvas is read back for encoding, which is slow from the GPU.
  const context = canvas.getContext('2d', {
    willReadFrequently: true,
  }) as CanvasContext;
  context.fillStyle = '#FFFFFF';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  return context;
}

export async function encodeJpeg(
  canvas: HTMLCanvasElement | OffscreenCanvas,
  quality: number,
): Promise<JpegImage> {
  const {width, height} = canvas;
  const context = createCanvasContext(canvas);
  context.drawImage(canvas, 0, 0);
  const blob = await context.canvas.convertToBlob({
    type: 'image/jpeg',
    quality: quality / 100,
  });
  return {width, height, bytes: new Uint8Array(await blob.arrayBuffer())};
}

export function createBlob(bytes: Uint8Array, type?: string): Blob {
  return new Blob([bytes as Uint8Array<ArrayBuffer>], {type});
}

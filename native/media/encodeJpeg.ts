import type {Image} from 'react-native-nitro-image';
import type {JpegImage} from '../../domain/photos/photo';

type ImageStep = (image: Image) => Promise<Image>;

/** Applies `steps` in order and encodes the result. Disposes of `source`. */
export async function encodeJpeg(
  source: Image,
  steps: ImageStep[],
  quality: number,
): Promise<JpegImage> {
  const images = [source];
  try {
    let image = source;
    for (const step of steps) {
      image = await step(image);
      images.push(image);
    }
    const {buffer, width, height} = await image.toEncodedImageDataAsync(
      'jpg',
      quality,
    );
    return {bytes: new Uint8Array(buffer), width, height};
  } finally {
    // Not earlier: on Android a step that changes nothing shares its bitmap.
    images.forEach(image => image.dispose());
  }
}

import type {JpegImage} from '../../domain/photos/photo';

export interface PhotoRequest {
  maxCount: number;
  /** Receives at least one image. It is not called when the user cancels. */
  onPicked(images: JpegImage[]): void;
}

import type {ComponentType, Ref} from 'react';
import type {JpegImage, JpegOptions, Rectangle} from '../domain/photos/photo';
import type {TextLine} from '../domain/textLine';

export interface ImageTransform extends JpegOptions {
  /** In the source's pixels. Applied first. */
  crop?: Rectangle;
  rotateClockwise?: boolean;
}

/** Both methods reject with AppError `invalidImage` when decoding fails. */
export interface ImageService {
  /** Re-encodes an image of `temporaryFiles`, upright and without metadata. */
  importFile(path: string, options: JpegOptions): Promise<JpegImage>;
  transform(bytes: Uint8Array, transform: ImageTransform): Promise<JpegImage>;
}

export interface PdfFile {
  pageCount: number;
  /** Renders on white, with `maxSide` as the long side. */
  renderPage(pageIndex: number, options: JpegOptions): Promise<JpegImage>;
  close(): Promise<void>;
}

export interface PdfService {
  /**
   * Opens a PDF of `temporaryFiles`. Rejects with AppError `pdfEncrypted` or
   * `pdfDamaged`.
   */
  open(path: string): Promise<PdfFile>;
}

/** A copy in `temporaryFiles`, which the caller removes. */
export interface PickedFile {
  path: string;
  sizeBytes: number;
}

export interface PickerService {
  /** Opens the photo library. Resolves an empty list when cancelled. */
  pickImages(maxCount: number): Promise<PickedFile[]>;
  /**
   * Opens the file browser. Resolves null when cancelled, and rejects with
   * AppError `fileTooLarge` above `maxBytes`.
   */
  pickFile(maxBytes: number): Promise<PickedFile | null>;
}

export interface TextRecognitionService {
  recognizeLines(image: JpegImage): Promise<TextLine[]>;
}

export interface CameraHandle {
  /** The whole upright frame, of which the view shows a centred cover crop. */
  capture(): Promise<JpegImage>;
}

/** The view fills its parent. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  /** The phone has no usable camera, or the capture session failed. */
  onError(): void;
}

export interface CameraService {
  /** Prompts only if the user has not decided. Resolves true when granted. */
  requestPermission(): Promise<boolean>;
  View: ComponentType<CameraViewProps>;
}

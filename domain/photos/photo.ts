export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Size {
  left: number;
  top: number;
}

/** An upright JPEG without metadata, held in memory. */
export interface JpegImage extends Size {
  bytes: Uint8Array;
}

/** A reference to an immutable encrypted file, stored inside its record. */
export interface Photo extends Size {
  id: string;
  /** The photo's own AES-256 key, in base64. */
  key: string;
  remoteKey: string;
}

/** A photo in a form: already stored, or not saved yet. */
export type PhotoDraft = Photo | JpegImage;

export interface JpegOptions {
  /** Larger images are scaled down to this long side, in pixels. */
  maxSide: number;
  /** An integer from 0 to 100. */
  quality: number;
}

export const PHOTO_JPEG_OPTIONS: JpegOptions = {maxSide: 2000, quality: 80};
export const THUMBNAIL_JPEG_OPTIONS: JpegOptions = {maxSide: 360, quality: 70};

export function isStoredPhoto(draft: PhotoDraft): draft is Photo {
  return 'id' in draft;
}

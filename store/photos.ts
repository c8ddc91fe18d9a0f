import {toBase64} from '@exodus/bytes/base64.js';
import {
  isStoredPhoto,
  type PhotoDraft,
  THUMBNAIL_JPEG_OPTIONS,
} from '../domain/photos/photo';
import type {Unsubscribe} from '../services/subscription';
import type {AppThunk} from './thunk';

export type PhotoVariant = 'full' | 'thumbnail';

/** Rejects with AppError `photoPending` or `photoLost`. */
export function readPhotoBytes(
  photo: PhotoDraft,
  variant: PhotoVariant = 'full',
): AppThunk<Promise<Uint8Array>> {
  return async (_dispatch, _getState, {images, storage}) => {
    if (!isStoredPhoto(photo)) {
      return variant === 'full'
        ? photo.bytes
        : (await images.transform(photo.bytes, THUMBNAIL_JPEG_OPTIONS)).bytes;
    }
    return variant === 'full'
      ? storage.photos.read(photo)
      : storage.photos.readThumbnail(photo);
  };
}

/** A data URI keeps the decrypted image off the disk. */
export function readPhotoUri(
  photo: PhotoDraft,
  variant: PhotoVariant,
): AppThunk<Promise<string>> {
  return async dispatch =>
    `data:image/jpeg;base64,${toBase64(
      await dispatch(readPhotoBytes(photo, variant)),
    )}`;
}

/** Calls `listener` when the photo arrives, or turns out to be lost. */
export function watchPhoto(
  photoId: string,
  listener: () => void,
): AppThunk<Unsubscribe> {
  return (_dispatch, _getState, {storage}) =>
    storage.photos.addListener(changedPhotoId => {
      if (changedPhotoId === photoId) {
        listener();
      }
    });
}

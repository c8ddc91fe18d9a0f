import {rotateCrop} from '../domain/photos/crop';
import {
  type JpegImage,
  PHOTO_JPEG_OPTIONS,
  type PhotoDraft,
  type Rectangle,
} from '../domain/photos/photo';
import {readPhotoBytes} from './photos';
import type {AppThunk} from './thunk';

/** High, because a frame is encoded again when it is cropped. */
const FRAME_QUALITY = 95;

/** A camera frame, and the photo that `crop` cuts from it. */
export interface Capture {
  frame: JpegImage;
  crop: Rectangle;
  photo: JpegImage;
}

export function cropPhoto(
  photo: PhotoDraft,
  crop: Rectangle,
): AppThunk<Promise<JpegImage>> {
  return async (dispatch, _getState, {images}) =>
    images.transform(await dispatch(readPhotoBytes(photo)), {
      ...PHOTO_JPEG_OPTIONS,
      crop,
    });
}

export function rotatePhoto(photo: PhotoDraft): AppThunk<Promise<JpegImage>> {
  return async (dispatch, _getState, {images}) =>
    images.transform(await dispatch(readPhotoBytes(photo)), {
      ...PHOTO_JPEG_OPTIONS,
      rotateClockwise: true,
    });
}

export function createCapture(
  frame: JpegImage,
  crop: Rectangle,
): AppThunk<Promise<Capture>> {
  return async dispatch => ({
    frame,
    crop,
    photo: await dispatch(cropPhoto(frame, crop)),
  });
}

/** Turns the whole frame, so that the crop can still be adjusted afterwards. */
export function rotateCapture({
  frame,
  crop,
}: Capture): AppThunk<Promise<Capture>> {
  return async (dispatch, _getState, {images}) => {
    const rotatedFrame = await images.transform(frame.bytes, {
      maxSide: Math.max(frame.width, frame.height),
      quality: FRAME_QUALITY,
      rotateClockwise: true,
    });
    return dispatch(createCapture(rotatedFrame, rotateCrop(crop, frame)));
  };
}

import {type JpegImage, PHOTO_JPEG_OPTIONS} from '../domain/photos/photo';
import type {PickedFile} from '../services/media';
import type {AppThunk} from './thunk';

/** For work that handles its items one at a time. */
export interface BatchOptions {
  /** Once aborted, the remaining items are skipped. */
  signal: AbortSignal;
  onProgress(completedCount: number): void;
}

interface ImageImport {
  images: JpegImage[];
  /** One for each file that could not be imported. */
  errors: unknown[];
}

export function removePickedFiles(files: PickedFile[]): AppThunk {
  return async (_dispatch, _getState, {fileSystem}) => {
    // The next launch clears any file that cannot be removed now.
    await Promise.allSettled(
      files.map(({path}) => fileSystem.temporaryFiles.remove(path)),
    );
  };
}

/** Re-encodes `files` and removes them. A failure affects only its own file. */
export function importImageFiles(
  files: PickedFile[],
  {signal, onProgress}: BatchOptions,
): AppThunk<Promise<ImageImport>> {
  return async (dispatch, _getState, {images}) => {
    const result: ImageImport = {images: [], errors: []};
    for (const [index, {path}] of files.entries()) {
      if (signal.aborted) {
        break;
      }
      try {
        result.images.push(await images.importFile(path, PHOTO_JPEG_OPTIONS));
      } catch (error) {
        result.errors.push(error);
      }
      onProgress(index + 1);
    }
    await dispatch(removePickedFiles(files));
    return result;
  };
}

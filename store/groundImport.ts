import {MAX_GROUND_FILE_BYTES} from '../domain/geo/GroundFileError';
import {
  createImportPreview,
  type ImportPreview,
} from '../domain/grounds/groundImport';
import type {AppThunk} from './thunk';

/**
 * Resolves null when the picker is cancelled, and rejects with GroundFileError
 * or AppError. Parsing blocks the thread, so it waits for `showProgress`.
 */
export function pickGroundFile(
  showProgress: () => Promise<void>,
): AppThunk<Promise<ImportPreview | null>> {
  return async (_dispatch, _getState, {pickers, fileSystem}) => {
    const file = await pickers.pickFile(MAX_GROUND_FILE_BYTES);
    if (!file) {
      return null;
    }
    try {
      await showProgress();
      const {parseGroundFile} = await import('../domain/geo/parseGroundFile');
      const bytes = await fileSystem.temporaryFiles.read(file.path);
      return createImportPreview(parseGroundFile(bytes));
    } finally {
      await fileSystem.temporaryFiles.remove(file.path);
    }
  };
}

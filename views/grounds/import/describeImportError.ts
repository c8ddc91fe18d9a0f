import {
  GroundFileError,
  MAX_GROUND_FILE_BYTES,
  MAX_STAND_COUNT,
} from '../../../domain/geo/GroundFileError';
import {describeError} from '../../../i18n/errors';
import {intl} from '../../../i18n/intl';
import {fileErrorMessages} from '../messages';

export const MAX_FILE_MEGABYTES = MAX_GROUND_FILE_BYTES / 2 ** 20;

export function describeImportError(error: unknown): string {
  return error instanceof GroundFileError
    ? intl.formatMessage(fileErrorMessages[error.code], {
        maxSize: MAX_FILE_MEGABYTES,
        maxStands: MAX_STAND_COUNT,
      })
    : describeError(error);
}

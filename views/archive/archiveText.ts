import {describeError} from '../../i18n/errors';
import {intl} from '../../i18n/intl';
import {formatByteSize} from '../../i18n/text';
import {ArchiveError} from '../../persistence/archive/ArchiveError';
import {errorMessages} from './messages';

/** Smaller sizes would be rounded to "0 MB". */
const MIN_SHOWN_BYTES = 100_000;
const NO_BREAK_SPACE = '\u00a0';

export function formatArchiveSize(sizeBytes: number): string {
  const text = formatByteSize(Math.max(sizeBytes, MIN_SHOWN_BYTES));
  return text.replace(' ', NO_BREAK_SPACE);
}

export function describeArchiveError(error: unknown): string {
  if (!(error instanceof ArchiveError)) {
    return describeError(error);
  }
  const {path, missingBytes = 0} = error.details;
  return intl.formatMessage(errorMessages[error.code], {
    path,
    missingSize: formatArchiveSize(missingBytes),
  });
}

export type ArchiveErrorCode =
  | 'cancelled'
  | 'notEnoughSpace'
  | 'tooLargeToExport'
  | 'tooLargeToImport'
  | 'foreign'
  | 'damaged'
  | 'passwordProtected'
  | 'unsupportedCompression'
  | 'severalManifests'
  | 'newerVersion'
  | 'invalidManifest'
  | 'photoMissing'
  | 'photoDamaged';

interface ArchiveErrorDetails {
  /** For `photoMissing` and `photoDamaged`: the path inside the archive. */
  path?: string;
  /** For `notEnoughSpace`: how much the user has to free. */
  missingBytes?: number;
}

/** An export or import that was refused or cancelled. No record has changed. */
export class ArchiveError extends Error {
  readonly code: ArchiveErrorCode;
  readonly details: ArchiveErrorDetails;

  constructor(
    code: ArchiveErrorCode,
    message: string,
    details: ArchiveErrorDetails = {},
  ) {
    super(message);
    this.name = 'ArchiveError';
    this.code = code;
    this.details = details;
  }
}

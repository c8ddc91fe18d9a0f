export type AppErrorCode =
  | 'storageFull'
  | 'keystoreUnavailable'
  | 'deviceKeyMissing'
  | 'recordTooLarge'
  | 'photoPending'
  | 'photoLost'
  | 'fileNotFound'
  | 'fileTooLarge'
  | 'invalidImage'
  | 'pdfEncrypted'
  | 'pdfDamaged'
  | 'documentLimitReached'
  | 'billingUnavailable';

/** A failure with a known cause. Screens choose their text by `code`. */
export class AppError extends Error {
  readonly code: AppErrorCode;

  constructor(code: AppErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, code: AppErrorCode): boolean {
  return error instanceof AppError && error.code === code;
}

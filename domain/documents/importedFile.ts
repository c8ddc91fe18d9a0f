export const MAX_IMPORTED_FILE_BYTES = 20 * 1024 * 1024;

/** PDF readers accept other bytes before the header, up to this offset. */
export const PDF_HEADER_SEARCH_BYTES = 1024;

/** `firstBytes` holds at most PDF_HEADER_SEARCH_BYTES bytes. */
export function hasPdfHeader(firstBytes: Uint8Array): boolean {
  return String.fromCharCode(...firstBytes).includes('%PDF-');
}

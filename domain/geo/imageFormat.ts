import {hasSignature} from './byteSignature';

export type ImageFormat = 'png' | 'jpeg' | 'webp';

const PNG_START = '\x89PNG\r\n\x1a\n';
const PNG_END = 'IEND\xae\x42\x60\x82';
const JPEG_START = '\xff\xd8\xff';
const JPEG_END = '\xff\xd9';
const RIFF_HEADER_BYTES = 8;

// Some servers append NUL bytes or a line break after the end marker.
const PADDING_BYTES = [0x00, 0x0a, 0x0d, 0x20];

function hasEndMarker(bytes: Uint8Array, marker: string): boolean {
  let endIndex = bytes.length;
  while (PADDING_BYTES.includes(bytes[endIndex - 1])) {
    endIndex--;
  }
  return hasSignature(bytes, marker, endIndex - marker.length);
}

function isCompleteWebp(bytes: Uint8Array): boolean {
  if (!hasSignature(bytes, 'RIFF') || !hasSignature(bytes, 'WEBPVP8', 8)) {
    return false;
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return RIFF_HEADER_BYTES + view.getUint32(4, true) <= bytes.length;
}

/** Returns null for any other content, and for a truncated image. */
export function detectImageFormat(bytes: Uint8Array): ImageFormat | null {
  if (hasSignature(bytes, PNG_START) && hasEndMarker(bytes, PNG_END)) {
    return 'png';
  }
  if (hasSignature(bytes, JPEG_START) && hasEndMarker(bytes, JPEG_END)) {
    return 'jpeg';
  }
  return isCompleteWebp(bytes) ? 'webp' : null;
}

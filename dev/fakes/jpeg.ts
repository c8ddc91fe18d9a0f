import {utf8fromString, utf8toString} from '@exodus/bytes/utf8.js';
import {AppError} from '../../domain/errors';
import type {JpegImage, Size} from '../../domain/photos/photo';

/** The start-of-image marker and a JFIF segment. */
const HEADER = [
  0xff, 0xd8, 0xff, 0xe0, 0, 16, 0x4a, 0x46, 0x49, 0x46, 0, 1, 1, 0, 0, 1, 0, 1,
  0, 0,
];
const END_OF_IMAGE = [0xff, 0xd9];

/** Stands for the pixels of an image. */
export interface ImageDescription extends Size {
  /** Identifies the picture. It survives resizing, cropping and rotation. */
  content: string;
}

/** Returns a JPEG header followed by `description`, in place of pixels. */
export function encodeFakeJpeg(description: ImageDescription): JpegImage {
  const {width, height, content} = description;
  const body = utf8fromString(JSON.stringify({width, height, content}));
  const bytes = new Uint8Array([...HEADER, ...body, ...END_OF_IMAGE]);
  return {width, height, bytes};
}

export function decodeFakeJpeg(bytes: Uint8Array): ImageDescription {
  try {
    if (HEADER.some((byte, index) => bytes[index] !== byte)) {
      throw new Error('Missing JPEG header');
    }
    const body = bytes.subarray(HEADER.length, -END_OF_IMAGE.length);
    return JSON.parse(utf8toString(body));
  } catch (cause) {
    throw new AppError(
      'invalidImage',
      `Cannot decode an image of ${bytes.length} bytes`,
      {cause},
    );
  }
}

/** Scales both sides so that the long one equals `longSide`. */
export function scaleToLongSide({width, height}: Size, longSide: number): Size {
  const scale = longSide / Math.max(width, height);
  return {width: Math.round(width * scale), height: Math.round(height * scale)};
}

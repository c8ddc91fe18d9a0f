import {latin1fromString} from '@exodus/bytes/single-byte.js';
import {detectImageFormat} from './imageFormat';

const PNG = '\x89PNG\r\n\x1a\n\0\0\0\rIHDR....\0\0\0\0IEND\xae\x42\x60\x82';
const JPEG = '\xff\xd8\xff\xe0\0\x10JFIF....\xff\xd9';
const WEBP = 'RIFF\x10\0\0\0WEBPVP8L\x04\0\0\0....';

describe('detectImageFormat', () => {
  it.each([
    ['a PNG', PNG, 'png'],
    ['a JPEG', JPEG, 'jpeg'],
    ['a padded JPEG', `${JPEG}\0\0\r\n`, 'jpeg'],
    ['a WebP', WEBP, 'webp'],
  ])('recognises %s', (_title, content, expectedFormat) => {
    expect(detectImageFormat(latin1fromString(content))).toBe(expectedFormat);
  });

  it.each([
    ['a truncated PNG', PNG.slice(0, -1)],
    ['a truncated JPEG', JPEG.slice(0, -1)],
    ['a truncated WebP', WEBP.slice(0, -1)],
    ['an error body', '<ServiceExceptionReport/>'],
    ['another RIFF format', WEBP.replace('WEBP', 'WAVE')],
    ['an empty body', ''],
  ])('returns null for %s', (_title, content) => {
    expect(detectImageFormat(latin1fromString(content))).toBeNull();
  });

  it('reads a view into a larger buffer', () => {
    const bytes = latin1fromString(`padding!${WEBP}`).subarray(8);

    expect(detectImageFormat(bytes)).toBe('webp');
  });
});

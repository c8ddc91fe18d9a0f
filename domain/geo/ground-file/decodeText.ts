import {
  getBOMEncoding,
  isomorphicDecode,
  TextDecoder,
} from '@exodus/bytes/encoding-lite.js';
import {GroundFileError} from '../GroundFileError';

const DECLARATION_SEARCH_BYTES = 256;

function getDeclaredEncoding(bytes: Uint8Array): string {
  const head = isomorphicDecode(bytes.subarray(0, DECLARATION_SEARCH_BYTES));
  const label = /^\s*<\?xml[^>]*encoding\s*=\s*["']([^"']+)/.exec(head)?.[1];
  // A declaration that is legible as ASCII is not in UTF-16, although .NET's
  // StringWriter labels it so.
  return label === undefined || /^utf-16/i.test(label) ? 'utf-8' : label;
}

/**
 * A byte order mark takes precedence over the XML declaration. Invalid bytes
 * become U+FFFD, or throw when `options.fatal` is set.
 */
export function decodeText(
  bytes: Uint8Array,
  options: {fatal?: boolean} = {},
): string {
  const encoding = getBOMEncoding(bytes) ?? getDeclaredEncoding(bytes);
  try {
    return new TextDecoder(encoding, options).decode(bytes);
  } catch (error) {
    throw new GroundFileError(
      'invalidEncoding',
      `cannot decode text as "${encoding}": ${error}`,
    );
  }
}

import {
  isomorphicDecode,
  legacyHookDecode,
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

/** A byte order mark takes precedence over the XML declaration. */
export function decodeText(bytes: Uint8Array): string {
  const encoding = getDeclaredEncoding(bytes);
  try {
    return legacyHookDecode(bytes, encoding);
  } catch {
    throw new GroundFileError(
      'invalidEncoding',
      `encoding "${encoding}" is not supported`,
    );
  }
}

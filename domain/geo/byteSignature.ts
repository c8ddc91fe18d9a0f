/** `signature` holds one byte per character, such as 'PK\x03\x04'. */
export function hasSignature(
  bytes: Uint8Array,
  signature: string,
  offset: number = 0,
): boolean {
  return signature
    .split('')
    .every(
      (character, index) => bytes[offset + index] === character.charCodeAt(0),
    );
}

const CHECK_LETTERS = 'TRWAGMYFPDXBNJZSQVHLCKE';
const NIE_PREFIXES = 'XYZ';
const ID_NUMBER_PATTERN = /^([\dXYZ]\d{7})([A-Z])$/;

/** True for a DNI or NIE whose last letter matches the mod-23 table. */
export function hasValidCheckLetter(number: string): boolean {
  const match = ID_NUMBER_PATTERN.exec(
    number.toUpperCase().replace(/[\s.-]/g, ''),
  );
  if (!match) {
    return false;
  }
  const digits = match[1].replace(/^[XYZ]/, prefix =>
    String(NIE_PREFIXES.indexOf(prefix)),
  );
  return CHECK_LETTERS[Number(digits) % CHECK_LETTERS.length] === match[2];
}

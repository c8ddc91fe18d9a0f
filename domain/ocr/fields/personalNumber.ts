import {hasValidCheckLetter} from '../../documents/idNumber';

const PERSONAL_NUMBER =
  /(?<![A-Z\d])(?:DNI|NIE)?([XYZ][ -]?[\dO]{7}|[\dO]{2}\.?[\dO]{3}\.?[\dO]{3})[ -]?([A-Z\d\])])(?![A-Z\d])/g;
const LETTERS_BY_MISREAD: Record<string, string> = {
  '0': 'DQ',
  '1': 'LTJ',
  '2': 'Z',
  '4': 'A',
  '5': 'S',
  '6': 'G',
  '7': 'TZ',
  '8': 'BS',
  O: 'DQ',
  I: 'LJ',
  ']': 'J',
  ')': 'J',
};

/**
 * Finds a DNI or NIE, preferring one whose check letter is valid. A misread
 * letter is repaired only to a similar shape that passes the check; any other
 * mismatch is returned as read, so that the form can warn about it.
 */
export function findPersonalNumber(text: string): string | null {
  const candidates = [...text.toUpperCase().matchAll(PERSONAL_NUMBER)].flatMap(
    ([, body, letter]) => {
      const digits = body.replace(/[ .-]/g, '').replace(/O/g, '0');
      const repairs = [...(LETTERS_BY_MISREAD[letter] ?? '')]
        .map(repair => digits + repair)
        .filter(hasValidCheckLetter);
      return /[A-Z]/.test(letter) ? [...repairs, digits + letter] : repairs;
    },
  );
  return candidates.find(hasValidCheckLetter) ?? candidates[0] ?? null;
}

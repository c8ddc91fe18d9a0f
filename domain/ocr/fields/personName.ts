import {findLabels, isCaptionText} from '../page/labels';
import {foldText, splitWords} from '../page/words';
import {
  GIVEN_NAMES,
  NON_PERSON_FIRST_WORDS,
  NON_PERSON_WORDS,
} from '../vocabulary/names';
import {formatProperName, isParticle} from './capitalization';

const givenNames = new Set(GIVEN_NAMES.join(' ').split(' '));
const nonPersonWords = new Set(NON_PERSON_WORDS.join(' ').split(' '));
const nonPersonFirstWords = new Set(
  NON_PERSON_FIRST_WORDS.join(' ').split(' '),
);

const HONORIFIC_SOURCE =
  '(?:D\\.? ?[ªº°*?%a2]\\.?|D\\.|D(?= ?/)|D[ñn]a\\.?|DÑA\\.?|[Dd]o[ñn]a|DOÑA|[Dd]on|DON|Sra?\\.|SRA?\\.)';
export const HONORIFIC = new RegExp(
  `(?:^|[ :])${HONORIFIC_SOURCE}(?: ?/ ?${HONORIFIC_SOURCE})?:? `,
);
const NAME_WORD =
  /^(?:[A-ZÀ-Ý]|[dl]['’])[A-Za-zÀ-ÿ'’·-]*[A-Za-zÀ-ÿ]$|^M\.?[ªº*]$|^[A-Z]\.$/;
/** The "/a" of "Asegurado/a", punctuation, and a DNI printed before the name. */
const LEADING_NOISE = /^(?:\/a\b)?(?:\W*[XYZ]?\d{7,8}[A-Z]\b)?[^A-Za-zÀ-ÿ]*/;
const MAX_NAME_WORD_COUNT = 8;
/** Printed beside the name on a DNI. */
const NATIONALITY_CODE = 'ESP';

export function isGivenName(word: string): boolean {
  return givenNames.has(foldText(word));
}

/** Cuts `text` at the next field. Label words such as Plaza are also surnames. */
function cutAtLabel(text: string): string {
  const labels = findLabels(text);
  if (isCaptionText(text, labels)) {
    return '';
  }
  const label = labels.find(
    ({start, end}) =>
      /^(?:D\.?N\.?I|N\.?I\.?[FER])\b/.test(text.slice(start)) ||
      /^\.? ?(?::|[A-Z]{0,3}-?\d{2}(?!\d{6}[A-Z]))/.test(text.slice(end)),
  );
  return text.slice(0, label?.start);
}

/** Returns the capitalized words and particles with which `text` starts. */
function takeNameWords(text: string): string[] {
  const tokens = text.trim().replace(/ ¡ /g, ' i ').split(' ');
  const words: string[] = [];
  for (const token of tokens) {
    const word = token.replace(/(..)[.;:)]$/, '$1');
    if (!NAME_WORD.test(word) && !isParticle(word)) {
      break;
    }
    words.push(word);
    if (word !== token) {
      break;
    }
  }
  while (words.length > 0 && isParticle(words[words.length - 1])) {
    words.pop();
  }
  return words;
}

function countNameWords(words: string[]): number {
  return words.filter(word => !isParticle(word)).length;
}

/** Moves the leading surnames, with their particles, after the given name. */
function moveSurnamesLast(words: string[]): string[] {
  const surnameCount = Math.min(2, countNameWords(words) - 1);
  const index = words.findIndex(
    (_, position) => countNameWords(words.slice(0, position)) === surnameCount,
  );
  return [...words.slice(index), ...words.slice(0, index)];
}

function isPersonName(words: string[]): boolean {
  return (
    words.length <= MAX_NAME_WORD_COUNT &&
    !splitWords(words.join(' ')).some(word => nonPersonWords.has(word.text))
  );
}

/** Returns the name's words before and after its comma. */
function splitNameParts(text: string): [string[], string[]] {
  const value = ` ${text.replace(LEADING_NOISE, '')}`;
  const honorific = HONORIFIC.exec(value);
  const name = value.slice(honorific?.index === 0 ? honorific[0].length : 1);
  const [first, second = ''] = cutAtLabel(name).split(',');
  const words = takeNameWords(first);
  const isComplete = words.length === first.trim().split(' ').length;
  const afterComma = isComplete ? takeNameWords(second) : [];
  return isPersonName(words) ? [words, afterComma] : [[], []];
}

/** Reads a given name or surnames from the start of `text`. */
export function parseNamePart(text: string): string | null {
  const [words] = splitNameParts(text);
  return words.length > 0 && words[0] !== NATIONALITY_CODE
    ? words.join(' ')
    : null;
}

/** Reads a full name from the start of `text`, and puts the given name first. */
export function parseFullName(text: string, isInverted = false): string | null {
  const [words, afterComma] = splitNameParts(text);
  const wordCount = countNameWords(words);
  const hasGivenNameAfterComma =
    wordCount > 0 &&
    afterComma.length > 0 &&
    (!isGivenName(words[0]) || afterComma.some(isGivenName));
  if (hasGivenNameAfterComma) {
    return formatProperName([...afterComma, ...words].join(' '));
  }
  // A lone lowercase letter is what remains of an unreadable given name.
  if (
    wordCount < 2 ||
    /^[a-z]$/.test(words[0]) ||
    nonPersonFirstWords.has(foldText(words[0]))
  ) {
    return null;
  }
  const startsWithSurname =
    !isGivenName(words[0]) &&
    (isInverted || (wordCount > 2 && isGivenName(words[words.length - 1])));
  return formatProperName(
    (startsWithSurname ? moveSurnamesLast(words) : words).join(' '),
  );
}

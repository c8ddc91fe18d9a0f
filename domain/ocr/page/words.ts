export interface Span {
  start: number;
  end: number;
}

export interface Word extends Span {
  text: string;
}

/** Canonical word for "Nº", its spellings and its misreads. */
const NUMBER_WORD = 'numero';
const NUMBER_SPELLING = /^(?:n[o029egywlt]?|num|nums|nro|n.mero|zk|zenbakia)$/;
/** The ç of caça and caçador is often read as g or q. */
const MISREAD_CEDILLA = /^ca[gq](?=a(?:r|dors?)?$)/;
const WORD_PATTERN =
  /n(?:\.?[°?*%"”“'’^]+[29o]?|\.[29o])(?![a-z\d])|(?:[a-z]\.){2,}[a-z]?(?![a-z])|[a-z\d]+/g;

/** Omitted from word lists, so "fecha de pago" also matches "fecha pago". */
const STOP_WORDS = new Set(
  'de del d da do das dos la las el los l les y e i eta en su hora'.split(' '),
);

/**
 * Lowercases and strips diacritics. The result has the length of `text`, so an
 * offset is valid in both strings.
 */
export function foldText(text: string): string {
  return text
    .replace(/[ºª]/g, '°')
    .replace(/[‐-―−]/g, '-')
    .replace(/[^ -~]/g, character => character.normalize('NFD')[0])
    .replace(/[A-Z]/g, character => character.toLowerCase());
}

function canonicalizeWord(token: string, suffix: string): string {
  // In N-44120 the letter is part of the number.
  if (/^n[a-z]?-\d/.test(token + suffix)) {
    return token;
  }

  const word = token.replace(/\./g, '').replace(MISREAD_CEDILLA, 'cac');
  return NUMBER_SPELLING.test(word) || /^n[^a-z\d]/.test(word)
    ? NUMBER_WORD
    : word;
}

/** Returns the folded words of `text` that are not stop words. */
export function splitWords(text: string): Word[] {
  return [...foldText(text).matchAll(WORD_PATTERN)]
    .map(match => ({
      text: canonicalizeWord(
        match[0],
        text.slice(match.index + match[0].length).slice(0, 2),
      ),
      start: match.index,
      end: match.index + match[0].length,
    }))
    .filter(word => !STOP_WORDS.has(word.text));
}

export function countWords(text: string): number {
  return splitWords(text).length;
}

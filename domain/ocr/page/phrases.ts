import {LABEL_LIKE_NAMES} from '../vocabulary/names';
import {splitWords, type Span} from './words';

/** Each string of a kind is a comma-separated list of phrases. */
export type Vocabulary<Kind extends string> = Partial<Record<Kind, string[]>>;

export interface Phrase<Kind extends string> extends Span {
  kind: Kind;
}

const MIN_CORRECTABLE_WORD_LENGTH = 7;
const MAX_PHRASE_WORD_COUNT = 5;

/** Two words that share a variant are about one edit apart. */
function getDeletionVariants(word: string): string[] {
  return [
    word,
    ...[...word].map(
      (_, index) => word.slice(0, index) + word.slice(index + 1),
    ),
  ];
}

function createSpellingCorrector(
  knownWords: Set<string>,
): (word: string) => string {
  const wordsByVariant = new Map(
    [...knownWords]
      .filter(word => word.length >= MIN_CORRECTABLE_WORD_LENGTH)
      .flatMap(word =>
        getDeletionVariants(word).map(variant => [variant, word] as const),
      ),
  );
  return word => {
    if (
      word.length < MIN_CORRECTABLE_WORD_LENGTH ||
      knownWords.has(word) ||
      LABEL_LIKE_NAMES.includes(word)
    ) {
      return word;
    }
    const variant = getDeletionVariants(word.replace('rn', 'm')).find(
      candidate => wordsByVariant.has(candidate),
    );
    return wordsByVariant.get(variant ?? '') ?? word;
  };
}

function indexPhrases<Kind extends string>(
  vocabulary: Vocabulary<Kind>,
): Map<string, Kind> {
  const entries = Object.entries(vocabulary) as [Kind, string[]][];
  return new Map(
    entries.flatMap(([kind, lists]) =>
      lists
        .flatMap(list => list.split(','))
        .map(phrase => splitWords(phrase).map(word => word.text))
        .map(words => [words.join(' '), kind] as const),
    ),
  );
}

/**
 * Returns a function that finds the longest non-overlapping phrases of
 * `vocabulary` in a text. Matching ignores case, accents, punctuation, stop
 * words and, unless `isExact`, one misread character in a long word.
 */
export function createPhraseFinder<Kind extends string>(
  vocabulary: Vocabulary<Kind>,
  {isExact = false}: {isExact?: boolean} = {},
): (text: string) => Phrase<Kind>[] {
  const kindsByPhrase = indexPhrases(vocabulary);
  const correctSpelling = createSpellingCorrector(
    new Set(isExact ? [] : [...kindsByPhrase.keys()].join(' ').split(' ')),
  );

  return text => {
    const words = splitWords(text);
    const spellings = words.map(word => correctSpelling(word.text));
    const phrases: Phrase<Kind>[] = [];
    for (let first = 0; first < words.length; first++) {
      const limit = Math.min(first + MAX_PHRASE_WORD_COUNT, words.length);
      for (let last = limit - 1; last >= first; last--) {
        const kind = kindsByPhrase.get(
          spellings.slice(first, last + 1).join(' '),
        );
        const [{start}, {end}] = [words[first], words[last]];
        if (kind && !text.slice(start, end).includes(':')) {
          phrases.push({kind, start, end});
          first = last;
          break;
        }
      }
    }
    return phrases;
  };
}

/** Returns a function that tests whether a text contains one of `phrases`. */
export function createPhraseMatcher(
  phrases: string[],
): (text: string) => boolean {
  const findPhrases = createPhraseFinder({match: phrases}, {isExact: true});
  return text => findPhrases(text).length > 0;
}

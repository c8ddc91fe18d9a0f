import {foldText} from '../page/words';

const PARTICLES = new Set(
  'de del la las los el y i e da do das dos van von der a para'.split(' '),
);
const ACRONYM = /^(?:\w\.){2,}|^(?:SAU?|SLU?|AXA|[^AEIOUÁÉÍÓÚY]{2,})\W*$/;

export function isParticle(word: string): boolean {
  return PARTICLES.has(foldText(word));
}

function capitalizeWord(word: string, index: number): string {
  if (ACRONYM.test(word)) {
    return word;
  }
  if (index > 0 && isParticle(word)) {
    return word.toLowerCase();
  }
  return word
    .toLowerCase()
    .replace(/(?:^|[-'’("“«])[a-zà-ÿ]/g, initial => initial.toUpperCase())
    .replace(/^[DL](?=['’])/, article =>
      index > 0 ? article.toLowerCase() : article,
    );
}

/** Rewrites the words printed in capitals as a proper name; keeps the rest. */
export function formatProperName(text: string): string {
  return text
    .split(' ')
    .map((word, index) =>
      word === word.toUpperCase() ? capitalizeWord(word, index) : word,
    )
    .join(' ')
    .replace(/\bla (Rioja|Palma|Gomera|Mancha)\b/g, 'La $1');
}

import {normalizeName} from '../domain/normalizeName';
import {capitalize} from './text';

/** The game species of Real Decreto 1095/1989. Records store these names. */
const SPECIES = {
  bigGame: [
    'Jabalí',
    'Ciervo',
    'Corzo',
    'Gamo',
    'Muflón',
    'Cabra montés',
    'Rebeco',
    'Arruí',
  ],
  smallGame: [
    'Conejo',
    'Liebre',
    'Zorro',
    'Perdiz roja',
    'Perdiz moruna',
    'Codorniz',
    'Faisán',
    'Paloma torcaz',
    'Paloma bravía',
    'Paloma zurita',
    'Tórtola europea',
    'Zorzal',
    'Becada',
    'Agachadiza',
    'Avefría',
    'Ánade real',
    'Cerceta',
    'Ánsar',
    'Focha',
    'Estornino pinto',
    'Urraca',
    'Grajilla',
    'Corneja',
  ],
};

const LISTED_SPECIES = [...SPECIES.bigGame, ...SPECIES.smallGame];

/** Hunters' other words for a species, which the search also accepts. */
const SYNONYMS: Record<string, string[]> = {
  Jabalí: ['guarro', 'cochino'],
  Ciervo: ['venado'],
  Rebeco: ['sarrio'],
  'Ánade real': ['azulón', 'pato'],
};

const PREPOSITIONS = ['a', 'al', 'con', 'de', 'del', 'en', 'sin'];

function pluralizeWord(word: string): string {
  if (/z$/.test(word)) {
    return `${word.slice(0, -1)}ces`;
  }
  if (/[áéíóú][ns]$/.test(word)) {
    return `${word.slice(0, -2)}${normalizeName(word.slice(-2))}es`;
  }
  if (/[íúdjlnry]$/.test(word)) {
    return `${word}es`;
  }
  return /[aeiouáéó]$/.test(word) ? `${word}s` : word;
}

/** Words from the first preposition on stay as they are: "patos de granja". */
function pluralizeName(name: string): string {
  const words = name.split(' ');
  const prepositionIndex = words.findIndex(word => PREPOSITIONS.includes(word));
  return words
    .map((word, index) =>
      prepositionIndex < 0 || index < prepositionIndex
        ? pluralizeWord(word)
        : word,
    )
    .join(' ');
}

const LISTED_NAME_BY_KEY = new Map(
  LISTED_SPECIES.flatMap(name =>
    [name, pluralizeName(name)].map(
      form => [normalizeName(form), name] as const,
    ),
  ),
);

export function isListedSpecies(name: string): boolean {
  return LISTED_SPECIES.includes(name);
}

/** The listed spelling of typed text ("jabalies" is "Jabalí"), or else the text. */
export function getSpeciesName(text: string): string {
  return (
    LISTED_NAME_BY_KEY.get(normalizeName(text)) ??
    capitalize(text.trim().replace(/\s+/g, ' '))
  );
}

/** As it reads after `count`: "jabalí", "perdices rojas". */
export function getSpeciesNoun(species: string, count: number): string {
  const noun = getSpeciesName(species).toLowerCase();
  return count === 1 ? noun : pluralizeName(noun);
}

/** "Jabalí, ciervo" */
export function formatSpeciesList(names: string[]): string {
  return capitalize(names.join(', ').toLowerCase());
}

/** The listed species whose name, plural or synonym contains `query`. */
export function searchSpecies(query: string): typeof SPECIES {
  const key = normalizeName(query);
  const isMatch = (name: string): boolean =>
    [name, pluralizeName(name), ...(SYNONYMS[name] ?? [])].some(term =>
      normalizeName(term).includes(key),
    );
  return {
    bigGame: SPECIES.bigGame.filter(isMatch),
    smallGame: SPECIES.smallGame.filter(isMatch),
  };
}

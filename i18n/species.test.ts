import {getSpeciesName, getSpeciesNoun, searchSpecies} from './species';

it.each([
  ['Jabalí', 'jabalíes'],
  ['jabali', 'jabalíes'],
  ['Ciervo', 'ciervos'],
  ['Muflón', 'muflones'],
  ['Cabra montés', 'cabras monteses'],
  ['Perdiz roja', 'perdices rojas'],
  ['Paloma torcaz', 'palomas torcaces'],
  ['Paloma bravía', 'palomas bravías'],
  ['Faisán', 'faisanes'],
  ['Ánade real', 'ánades reales'],
  ['Ánsar', 'ánsares'],
  ['Colín de Virginia', 'colines de virginia'],
  ['Patos', 'patos'],
])('pluralises %s', (species, expected) => {
  expect(getSpeciesNoun(species, 2)).toBe(expected);
});

it('uses the singular for one animal', () => {
  expect(getSpeciesNoun('Perdiz roja', 1)).toBe('perdiz roja');
});

it.each([
  [' JABALIES ', 'Jabalí'],
  ['anade  real', 'Ánade real'],
  [' macho  montés', 'Macho montés'],
])('spells %j as %s', (text, expected) => {
  expect(getSpeciesName(text)).toBe(expected);
});

it('finds a species by a synonym', () => {
  expect(searchSpecies('Venado')).toEqual({bigGame: ['Ciervo'], smallGame: []});
});

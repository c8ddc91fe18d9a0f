import {
  getNextStandNumber,
  hasStandNamed,
  mergeStands,
  searchStands,
} from './stands';

const buildStands = (names, lat = 39) =>
  names.map((name, index) => ({name, lat, lng: -4 - index}));
const getNames = stands => stands.map(stand => stand.name);

it.each([
  [[], 1],
  [['3', 'Puesto 14', '7B', 'La Solana'], 15],
  [['2', '20270110074200'], 3],
])('getNextStandNumber of %j is %i', (names, expected) => {
  expect(getNextStandNumber(buildStands(names))).toBe(expected);
});

it('numbers unnamed stands after the current and the imported numbers', () => {
  const imported = buildStands([null, '5', null], 40);

  const stands = mergeStands(buildStands(['2']), imported);

  expect(getNames(stands)).toEqual(['2', '6', '5', '7']);
});

it('omits an imported stand at the position of a current one', () => {
  const stands = mergeStands(buildStands(['Collado']), buildStands(['1', '2']));

  expect(getNames(stands)).toEqual(['Collado', '2']);
});

it('shortens an imported name without splitting a character', () => {
  const stands = mergeStands([], buildStands([`${'a'.repeat(59)}🐗`]));

  expect(getNames(stands)).toEqual(['a'.repeat(59)]);
});

it('puts an imported name on one line', () => {
  const stands = mergeStands([], buildStands(['La\n   Solana']));

  expect(getNames(stands)).toEqual(['La Solana']);
});

it.each([
  ['umbria', ['La Umbría']],
  ['14', ['14', '114']],
  ['puesto 14', ['14']],
])('searchStands for "%s"', (query, expected) => {
  const stands = buildStands(['14', '114', 'La Umbría']);

  expect(getNames(searchStands(stands, query))).toEqual(expected);
});

it('treats "Puesto 14" and "14" as the same name', () => {
  expect(hasStandNamed(buildStands(['14']), 'Puesto 14')).toBe(true);
});

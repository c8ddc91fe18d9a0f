import {formatStandName, getStandMarkerText} from './standNames';

it.each([
  ['14', 'Puesto 14'],
  ['puesto 007', 'Puesto 7'],
  ['La Solana', 'La Solana'],
])('names stand "%s" as "%s"', (name, expectedName) => {
  expect(formatStandName(name)).toBe(expectedName);
});

it.each([
  ['Puesto 14b', '14B'],
  ['Armada 2, puesto 5', '5'],
  ['Collado de los Lobos', 'CL'],
  ['A', 'A'],
  ['1999', ''],
])('marks stand "%s" with "%s"', (name, expectedText) => {
  expect(getStandMarkerText(name)).toBe(expectedText);
});

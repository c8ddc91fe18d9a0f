import {getDistanceToEdge, hasCrossingEdges} from './edges';

it.each([
  [
    'a concave ring',
    [
      [0, 0],
      [4, 0],
      [4, 4],
      [2, 1],
      [0, 4],
    ],
    false,
  ],
  [
    'a ring with a collinear vertex',
    [
      [0, 0],
      [2, 0],
      [4, 0],
      [4, 4],
    ],
    false,
  ],
  [
    'a ring whose diagonals are edges',
    [
      [0, 0],
      [4, 4],
      [4, 0],
      [0, 4],
    ],
    true,
  ],
  [
    'a crossing closing edge',
    [
      [0, 0],
      [4, 0],
      [0, 4],
      [4, 4],
    ],
    true,
  ],
  ['an empty ring', [], false],
])('hasCrossingEdges of %s', (_description, ring, expected) => {
  expect(hasCrossingEdges(ring)).toBe(expected);
});

it.each([
  ['beside the edge', {x: 5, y: 3}, 3],
  ['past its end', {x: 13, y: 4}, 5],
])('getDistanceToEdge of a point %s', (_description, point, expected) => {
  expect(getDistanceToEdge(point, {x: 0, y: 0}, {x: 10, y: 0})).toBe(expected);
});

import {
  addVertex,
  createDraft,
  getIncompleteRings,
  getVertices,
  moveVertex,
  removeRing,
  removeVertex,
  startPart,
  toBoundary,
} from './boundaryDraft';

const ZOOM = 10;
const OUTER = [
  [0, 0],
  [4, 0],
  [4, 4],
  [0, 4],
  [0, 0],
];
const HOLE = [
  [1, 1],
  [2, 1],
  [2, 2],
  [1, 1],
];
const ISLAND = [
  [6, 0],
  [7, 0],
  [7, 1],
  [6, 0],
];
const SQUARE = {type: 'Polygon', coordinates: [OUTER]};
const MULTI_PART = {
  type: 'MultiPolygon',
  coordinates: [[OUTER, HOLE], [ISLAND]],
};

function addVertices(draft, positions) {
  return positions.reduce(
    (result, [lng, lat]) => addVertex(result, {lat, lng}, ZOOM),
    draft,
  );
}

const listVertices = draft =>
  getVertices(draft)
    .map(({lat, lng}) => `${lng},${lat}`)
    .join(' ');

it('preserves the parts and holes of an unedited boundary', () => {
  const draft = createDraft(MULTI_PART);

  expect(toBoundary(draft)).toEqual(MULTI_PART);
});

it('appends traced vertices in order, even when another edge is nearer', () => {
  const draft = addVertices(
    [],
    [
      [0, 0],
      [4, 0],
      [4, 4],
      [2, 0.5],
    ],
  );

  expect(listVertices(draft)).toBe('0,0 4,0 4,4 2,0.5');
});

it('splits an edge of a traced ring when the position is on it', () => {
  const draft = addVertices(
    [],
    [
      [0, 0],
      [4, 0],
      [4, 4],
      [2, 0.001],
    ],
  );

  expect(listVertices(draft)).toBe('0,0 2,0.001 4,0 4,4');
});

it('splits the nearest edge of a stored boundary', () => {
  const draft = addVertices(createDraft(SQUARE), [[5, 2]]);

  expect(listVertices(draft)).toBe('0,0 4,0 5,2 4,4 0,4');
});

it('rounds a new vertex to six decimals', () => {
  const draft = addVertices([], [[1.23456789, 2]]);

  expect(listVertices(draft)).toBe('1.234568,2');
});

it('moves the first vertex together with the closing position', () => {
  const address = {ringIndex: 2, vertexIndex: 0};

  const draft = moveVertex(createDraft(MULTI_PART), address, {lat: 0, lng: 5});

  expect(toBoundary(draft).coordinates).toEqual([
    [OUTER, HOLE],
    [
      [
        [5, 0],
        [7, 0],
        [7, 1],
        [5, 0],
      ],
    ],
  ]);
});

it('draws a separate part after startPart', () => {
  const draft = addVertices(startPart(createDraft(SQUARE)), ISLAND.slice(0, 3));

  expect(toBoundary(draft).coordinates).toEqual([[OUTER], [ISLAND]]);
});

it('keeps a ring that drops below three vertices as incomplete', () => {
  const address = {ringIndex: 2, vertexIndex: 0};

  const draft = removeVertex(createDraft(MULTI_PART), address);

  expect(getIncompleteRings(draft)).toMatchObject([
    [
      {lat: 0, lng: 7},
      {lat: 1, lng: 7},
    ],
  ]);
});

it('removes a ring with its last vertex', () => {
  const address = {ringIndex: 0, vertexIndex: 0};

  const draft = removeVertex(addVertices([], [[0, 0]]), address);

  expect(draft).toEqual([]);
});

it('removes the holes of a removed outer ring', () => {
  const draft = removeRing(createDraft(MULTI_PART), 0);

  expect(toBoundary(draft)).toEqual({type: 'Polygon', coordinates: [ISLAND]});
});

it('keeps the outer ring of a removed hole', () => {
  const draft = removeRing(createDraft(MULTI_PART), 1);

  expect(toBoundary(draft).coordinates).toEqual([[OUTER], [ISLAND]]);
});

import {buildCircle, buildSquare} from '../../test/support/geometry';
import {
  applyImport,
  createImportPreview,
  findCandidateAt,
  getDefaultChoice,
} from './groundImport';

const SMALL = buildSquare(1, 1, 1);
const LARGE = buildSquare(0, 0, 4);

const previewBoundaries = boundaries =>
  createImportPreview({boundaries, stands: []});

it('lists the largest candidate first', () => {
  const {candidates} = previewBoundaries([SMALL, LARGE]);

  expect(candidates.map(({polygon}) => polygon)).toEqual([LARGE, SMALL]);
});

it('samples the outline of a dense candidate', () => {
  const {candidates} = previewBoundaries([buildCircle(100_000)]);

  expect(candidates[0].outline.coordinates[0]).toHaveLength(10_001);
});

it.each([
  [{lat: 1.5, lng: 1.5}, 1],
  [{lat: 3, lng: 3}, 0],
  [{lat: 9, lng: 9}, null],
])('finds the smallest candidate at %j', (position, expected) => {
  const {candidates} = previewBoundaries([SMALL, LARGE]);

  expect(findCandidateAt(candidates, position)).toBe(expected);
});

it('fits the kept and the imported boundary in 5,000 points together', () => {
  const current = {boundary: buildCircle(5000, -4.5), stands: []};
  const preview = previewBoundaries([buildCircle(4000)]);
  const choice = {...getDefaultChoice(preview), keepsBoundary: true};

  const {boundary} = applyImport(current, preview, choice);

  expect(boundary.coordinates.flat(2)).toHaveLength(5000);
});

it('refuses a resulting ground of more than 2,000 stands', () => {
  const stand = {name: '1', lat: 39, lng: -4};
  const current = {boundary: null, stands: Array(2000).fill(stand)};
  const preview = {candidates: [], stands: [{...stand, lat: 40}]};

  const apply = () => applyImport(current, preview, getDefaultChoice(preview));

  expect(apply).toThrow('standCount exceeds MAX_STAND_COUNT 2000');
});

import {getDownloadPlan, moveCorner} from './downloadPlan';

const TEN_KM_SQUARE = [-4.3, 39.4, -4.184, 39.49];
const PROVINCE = [-4.5, 39.2, -4, 39.7];

it.each([
  [TEN_KM_SQUARE, 1e10, null, 17],
  [TEN_KM_SQUARE, 70e6, 'freeSpace', 16],
  [TEN_KM_SQUARE, 40e6, 'freeSpace', undefined],
  [PROVINCE, 1e10, 'areaSize', 15],
  [[-60, 0, 60, 60], 1e10, 'areaSize', undefined],
])(
  'plans %j with %d free bytes',
  (bbox, freeBytes, expectedLimit, expectedZoom) => {
    const {exceededLimit, region} = getDownloadPlan(bbox, freeBytes);

    expect([exceededLimit, region?.maxZoom]).toEqual([
      expectedLimit,
      expectedZoom,
    ]);
  },
);

it('keeps the bounds ordered when a corner crosses its opposite', () => {
  expect(moveCorner([0, 0, 2, 2], 'northeast', {lat: -1, lng: -3})).toEqual([
    -3, -1, 0, 0,
  ]);
});

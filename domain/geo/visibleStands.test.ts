import {getVisibleStands} from './visibleStands';

const CAMERA = {center: {lat: 39.5, lng: -4}, zoom: 14};
const SIZE = {width: 390, height: 760};
const OVERLAPPING_STANDS = [
  {lat: 39.5, lng: -4},
  {lat: 39.5001, lng: -4},
];

it('omits a stand outside the screen without counting it as hidden', () => {
  const stands = [{lat: 40, lng: -4}, CAMERA.center];

  expect(getVisibleStands(stands, CAMERA, SIZE)).toEqual({
    indexes: [1],
    hiddenCount: 0,
  });
});

it('hides a stand that overlaps another', () => {
  expect(getVisibleStands(OVERLAPPING_STANDS, CAMERA, SIZE)).toEqual({
    indexes: [0],
    hiddenCount: 1,
  });
});

it('never hides the required stand', () => {
  expect(getVisibleStands(OVERLAPPING_STANDS, CAMERA, SIZE, 1).indexes).toEqual(
    [1],
  );
});

it('draws at most 80 of 2,000 stands', () => {
  const stands = Array.from({length: 2000}, (_, index) => ({
    lat: 39.475 + Math.floor(index / 40) * 0.001,
    lng: -4.02 + (index % 40) * 0.001,
  }));

  expect(
    getVisibleStands(stands, CAMERA, SIZE).indexes.length,
  ).toBeLessThanOrEqual(80);
});

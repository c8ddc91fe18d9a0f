import {getCameraForBounds, getVisibleBounds} from './viewport';

const SIZE = {width: 256, height: 256};

it('fits a quarter of the equator in one tile at zoom 2', () => {
  expect(getCameraForBounds([0, 0, 90, 0], SIZE, 16)).toEqual({
    center: {lat: 0, lng: 45},
    zoom: 2,
  });
});

it('fits a single point at maxZoom', () => {
  expect(getCameraForBounds([-4, 39, -4, 39], SIZE, 16).zoom).toBe(16);
});

it('shows the whole world in one tile at zoom 0', () => {
  const bounds = getVisibleBounds({center: {lat: 0, lng: 0}, zoom: 0}, SIZE);

  expect(bounds.map(Math.round)).toEqual([-180, -85, 180, 85]);
});

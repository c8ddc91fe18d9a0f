import {buildGround, buildHunt} from '../../test/support/builders';
import {getHuntStandPosition} from './huntStand';

const GROUND = buildGround({
  stands: [
    {name: 'Puesto 14', lat: 1, lng: 1},
    {name: 'La Umbría', lat: 2, lng: 2},
    {name: '141', lat: 3, lng: 3},
  ],
});

it("prefers the hunt's own pin", () => {
  const hunt = buildHunt({standLabel: '14', standLat: 39, standLng: 0});

  expect(getHuntStandPosition(hunt, GROUND)).toEqual({lat: 39, lng: 0});
});

it.each([
  ['14', {lat: 1, lng: 1}],
  ['el 14', {lat: 1, lng: 1}],
  ['Nº 014', {lat: 1, lng: 1}],
  [' la  umbria', {lat: 2, lng: 2}],
  ['1', null],
  ['', null],
])('resolves standLabel "%s"', (standLabel, expectedPosition) => {
  expect(getHuntStandPosition(buildHunt({standLabel}), GROUND)).toEqual(
    expectedPosition,
  );
});

it('returns null for a label without a ground', () => {
  expect(getHuntStandPosition(buildHunt({standLabel: '14'}), null)).toBeNull();
});

import {buildGround} from '../../test/support/builders';
import {getOverviewBounds} from './mapPoints';

it.each([
  ['includes a nearby', 39.43, [-4.32, 39.4, -4.3, 39.43]],
  ['omits a distant', 39.6, [-4.32, 39.4, -4.3, 39.42]],
])('%s meeting point', (_description, lat, expectedBounds) => {
  const points = {ownStand: null, meetingPoint: {lat, lng: -4.31}};

  expect(getOverviewBounds(buildGround(), points)).toEqual(expectedBounds);
});

it('uses the meeting point when there is nothing else', () => {
  const points = {ownStand: null, meetingPoint: {lat: 39, lng: -4}};

  expect(getOverviewBounds(null, points)).toEqual([-4, 39, -4, 39]);
});

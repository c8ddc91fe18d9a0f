import {formatDistance} from './formatDistance';

it.each([
  [6.4, '6 m'],
  [417, '420 m'],
  [996, '1 km'],
  [1240, '1,2 km'],
  [85_300, '85 km'],
])('formats %d metres as "%s"', (meters, expectedText) => {
  expect(formatDistance(meters)).toBe(expectedText);
});

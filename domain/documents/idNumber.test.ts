import {hasValidCheckLetter} from './idNumber';

it.each(['12345678Z', '12.345.678-z', 'X1234567L', 'Y1234567X', 'Z1234567R'])(
  'accepts %s',
  number => {
    expect(hasValidCheckLetter(number)).toBe(true);
  },
);

it.each(['12345678A', 'X1234567Z', '12345678', ''])('rejects "%s"', number => {
  expect(hasValidCheckLetter(number)).toBe(false);
});

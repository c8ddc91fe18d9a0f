import {isPassphraseLongEnough} from './passphrase';

it.each([
  ['ten characters', 'abcdefghij', true],
  ['inner spaces', 'a b c d e f', true],
  ['nine characters between spaces', ' abcdefghi ', false],
  ['five letters with combining accents', 'a\u0301'.repeat(5), false],
  ['five emoji', '🐗'.repeat(5), false],
])('measures a passphrase of %s', (_, passphrase, expectedResult) => {
  expect(isPassphraseLongEnough(passphrase)).toBe(expectedResult);
});

import fc from 'fast-check';
import {findPhoneNumbers} from './phoneNumbers';

it.each([
  ['600 000 000', ['600000000']],
  ['Paco, tel. 926.00.00.00 (tardes)', ['926000000']],
  ['(926) 00-00-00', ['926000000']],
  ['+34 600 00 00 00', ['+34600000000']],
  ['(+34) 600000000', ['+34600000000']],
  ['0034 600000000', ['+34600000000']],
  ['34600000000', ['+34600000000']],
  ['\u202a+34\u00a0600\u2011000\u2011000\u202c', ['+34600000000']],
  ['+351 210 000 000', ['+351210000000']],
  ['600 000 000 926 000 000', ['600000000', '926000000']],
  ['600000000 / 600 000 000', ['600000000']],
  ['600000000;ext=1,,*21*#', ['600000000']],
])('reads %j', (text, expected) => {
  expect(findPhoneNumbers(text)).toEqual(expected);
});

it.each([
  'sociedad@example.org',
  'De 9 a 14 h, desde el 16-01-2027',
  'ES00 0000 0024 0031 0257 5766',
  '60000000',
  '6000000001',
  '*#06#',
])('finds no number in %j', text => {
  expect(findPhoneNumbers(text)).toEqual([]);
});

it('returns only digits and a leading plus sign', () => {
  const text = fc.string({
    unit: fc.constantFrom(...'0669+ ().-*#,;/a', '600', '000', '+34'),
    maxLength: 40,
    size: 'max',
  });

  fc.assert(
    fc.property(text, contact =>
      findPhoneNumbers(contact).every(number => /^\+?\d+$/.test(number)),
    ),
    {seed: 1, numRuns: 1000},
  );
});

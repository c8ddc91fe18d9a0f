import {buildDocument} from '../../test/support/builders';
import {findRenewal, mustKeepBoth} from './renewal';

const TODAY = '2027-01-15';

describe('mustKeepBoth', () => {
  it.each([
    ['2027-01-31', '2027-02-01', true],
    ['2027-01-15', '2027-01-16', true],
    [null, '2027-02-01', true],
    ['2027-01-31', '2027-01-15', false],
    ['2027-01-14', '2027-02-01', false],
    ['2027-01-31', null, false],
  ])(
    'for an expiry of %s and a renewal from %s is %s',
    (expiryDate, issueDate, expected) => {
      const current = buildDocument({expiryDate});
      const renewal = buildDocument({issueDate, expiryDate: '2028-01-31'});

      expect(mustKeepBoth(current, renewal, TODAY)).toBe(expected);
    },
  );
});

describe('findRenewal', () => {
  const current = buildDocument({expiryDate: '2027-01-31'});
  const nextTerm = {issueDate: '2027-02-01', expiryDate: '2028-01-31'};

  it('finds the next term of the same document', () => {
    const renewal = buildDocument({id: 'renewal', ...nextTerm});

    expect(findRenewal(current, [current, renewal])?.id).toBe('renewal');
  });

  it.each([
    {type: 'insurance'},
    {region: 'ES-EX'},
    {title: 'Caza menor'},
    {holderName: 'Lucía Ejemplo Ruiz'},
    {issueDate: '2026-06-01'},
    {expiryDate: null},
  ])('ignores a document with %j', difference => {
    const other = buildDocument({...nextTerm, ...difference});

    expect(findRenewal(current, [current, other])).toBeUndefined();
  });
});

import {getDocumentStatus, isValidOn} from './status';

describe('getDocumentStatus', () => {
  it.each([
    ['2027-02-28', 'expired'],
    ['2027-03-01', 'expiring'],
    ['2027-03-31', 'expiring'],
    ['2027-04-01', 'valid'],
    [null, 'noExpiry'],
  ])('on 1 March, maps expiryDate %s to %s', (expiryDate, expectedStatus) => {
    expect(getDocumentStatus({expiryDate}, '2027-03-01')).toBe(expectedStatus);
  });
});

describe('isValidOn', () => {
  it.each([
    ['2027-01-31', false],
    ['2027-02-01', true],
    ['2027-02-28', true],
    ['2027-03-01', false],
  ])('for a February permit on %s, returns %s', (date, expected) => {
    const permit = {issueDate: '2027-02-01', expiryDate: '2027-02-28'};

    expect(isValidOn(permit, date)).toBe(expected);
  });
});

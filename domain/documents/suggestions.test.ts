import {EMPTY_FORM_VALUES, isPermanent} from './formValues';
import {applySuggestions, toSuggestions} from './suggestions';

describe('toSuggestions', () => {
  function convertFields(fields) {
    const parsed = {
      type: null,
      holderName: null,
      number: null,
      authority: null,
      issueDate: null,
      startDate: null,
      expiryDate: null,
      region: null,
      isPermanent: false,
      isInterregional: false,
      ...fields,
    };
    return toSuggestions(parsed, '2027-01-15');
  }

  it('omits what was not found', () => {
    expect(convertFields({number: 'READ-1'})).toStrictEqual({number: 'READ-1'});
  });

  it("prefers the interregional region to the issuer's", () => {
    const fields = {region: 'ES-MD', isInterregional: true};

    expect(convertFields(fields).region).toBe('interregional');
  });

  it.each([
    ['2027-02-01', '2027-02-01'],
    ['2027-01-15', '2027-01-05'],
  ])('with a start date of %s takes %s as issueDate', (startDate, expected) => {
    const fields = {issueDate: '2027-01-05', startDate};

    expect(convertFields(fields).issueDate).toBe(expected);
  });
});

describe('applySuggestions', () => {
  const suggested = applySuggestions(EMPTY_FORM_VALUES, {number: 'READ-1'});

  it.each([
    ['replaces an earlier suggestion', 'READ-1', 'READ-2'],
    ['keeps a corrected value', 'TYPED-1', 'TYPED-1'],
    ['keeps a cleared field empty', '', ''],
  ])('%s', (_name, number, expected) => {
    const values = applySuggestions({...suggested, number}, {number: 'READ-2'});

    expect(values.number).toBe(expected);
  });

  it('keeps a value that was typed before the first photo', () => {
    const values = {...EMPTY_FORM_VALUES, number: 'TYPED-1'};

    expect(applySuggestions(values, {number: 'READ-1'}).number).toBe('TYPED-1');
  });

  it('clears a suggestion that the new photos lack', () => {
    expect(applySuggestions(suggested, {}).number).toBe('');
  });

  it('clears a permanence that the new photos lack', () => {
    const values = applySuggestions(EMPTY_FORM_VALUES, {isPermanent: true});

    expect(isPermanent(applySuggestions(values, {}))).toBe(false);
  });
});

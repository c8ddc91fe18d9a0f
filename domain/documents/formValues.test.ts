import {buildDocument} from '../../test/support/builders';
import {
  applyRecognizedFields,
  changeType,
  EMPTY_FORM_VALUES,
  needsReview,
  toDocumentDraft,
  toRenewalValues,
} from './formValues';

const TODAY = '2027-01-15';

function applyFields(values, fields) {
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
  return applyRecognizedFields(values, parsed, TODAY);
}

describe('applyRecognizedFields', () => {
  it.each([
    [{type: 'licence'}, false],
    [{type: 'weaponGuide'}, true],
    [{type: 'hunterExam'}, true],
    [{type: 'idCard', isPermanent: true}, true],
    [{type: 'weaponGuide', expiryDate: '2028-01-01'}, false],
  ])('for %j sets isPermanent to %s', (fields, expected) => {
    expect(applyFields(EMPTY_FORM_VALUES, fields).isPermanent).toBe(expected);
  });

  it('keeps a value that the user typed', () => {
    const values = {...EMPTY_FORM_VALUES, number: 'TYPED-1'};

    expect(applyFields(values, {number: 'READ-2'}).number).toBe('TYPED-1');
  });

  it('replaces an earlier suggestion', () => {
    const values = applyFields(EMPTY_FORM_VALUES, {number: 'READ-1'});

    expect(applyFields(values, {number: 'READ-2'}).number).toBe('READ-2');
  });

  it("prefers the interregional region to the issuer's", () => {
    const fields = {region: 'ES-MD', isInterregional: true};

    expect(applyFields(EMPTY_FORM_VALUES, fields).region).toBe('interregional');
  });

  it.each([
    ['2027-02-01', '2027-02-01'],
    ['2027-01-15', '2027-01-05'],
  ])('with a start date of %s takes %s as issueDate', (startDate, expected) => {
    const fields = {issueDate: '2027-01-05', startDate};

    expect(applyFields(EMPTY_FORM_VALUES, fields).issueDate).toBe(expected);
  });
});

describe('needsReview', () => {
  const values = applyFields(EMPTY_FORM_VALUES, {number: 'READ-1'});

  it.each([
    ['READ-1', true],
    ['READ-7', false],
    ['', false],
  ])('for a suggestion that now reads %j is %s', (number, expected) => {
    expect(needsReview({...values, number}, 'number')).toBe(expected);
  });
});

describe('changeType', () => {
  it("withdraws a guía's preset when the type becomes one that expires", () => {
    const values = changeType(EMPTY_FORM_VALUES, 'weaponGuide');

    expect(changeType(values, 'licence').isPermanent).toBe(false);
  });

  it("keeps the user's choice between types that expire", () => {
    const values = {...EMPTY_FORM_VALUES, type: 'idCard', isPermanent: true};

    expect(changeType(values, 'other').isPermanent).toBe(true);
  });

  it('does not hide an expiry date behind the preset', () => {
    const values = {...EMPTY_FORM_VALUES, expiryDate: '2028-01-01'};

    expect(changeType(values, 'weaponGuide').isPermanent).toBe(false);
  });
});

describe('toRenewalValues', () => {
  it.each(['2027-09-30', null])('drops an expiry of %s', expiryDate => {
    expect(toRenewalValues(buildDocument({expiryDate}))).toMatchObject({
      issueDate: null,
      expiryDate: null,
      isPermanent: false,
    });
  });
});

describe('toDocumentDraft', () => {
  const values = {...EMPTY_FORM_VALUES, type: 'licence'};

  it('refuses an unknown expiry date', () => {
    expect(() => toDocumentDraft('id', values, [])).toThrow('expiryDate null');
  });

  it('drops the hidden date of a permanent document', () => {
    const permanent = {...values, expiryDate: '2028-01-01', isPermanent: true};

    expect(toDocumentDraft('id', permanent, []).expiryDate).toBeNull();
  });
});

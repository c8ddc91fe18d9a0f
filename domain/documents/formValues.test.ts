import {buildDocument} from '../../test/support/builders';
import {
  EMPTY_FORM_VALUES,
  isPermanent,
  needsReview,
  toDocumentDraft,
  toFormValues,
  toRenewalValues,
} from './formValues';

const DATE = '2028-01-01';

/** The form after recognition found `suggestions`, and the user made `edits`. */
function buildValues(suggestions, edits = {}) {
  return {...EMPTY_FORM_VALUES, ...suggestions, ...edits, suggestions};
}

describe('needsReview', () => {
  it.each([
    ['READ-1', true],
    ['READ-7', false],
    ['', false],
  ])('for a suggestion that now reads %j is %s', (number, expected) => {
    const values = buildValues({number: 'READ-1'}, {number});

    expect(needsReview(values, 'number')).toBe(expected);
  });
});

describe('isPermanent', () => {
  it.each([
    [{type: 'licence'}, false],
    [{type: 'weaponGuide'}, true],
    [{type: 'hunterExam'}, true],
    [{type: 'idCard', isPermanent: true}, true],
    [{type: 'weaponGuide', expiryDate: DATE}, false],
  ])('after recognising %j is %s', (suggestions, expected) => {
    expect(isPermanent(buildValues(suggestions))).toBe(expected);
  });

  it.each([
    [{type: 'weaponGuide'}, 'licence', false],
    [{type: 'weaponGuide', isPermanent: true}, 'licence', false],
    [{type: 'weaponLicence', expiryDate: DATE}, 'weaponGuide', true],
    [{expiryDate: DATE}, 'hunterExam', true],
    [{isPermanent: true}, 'idCard', true],
  ])('after correcting %j to %s is %s', (suggestions, type, expected) => {
    expect(isPermanent(buildValues(suggestions, {type}))).toBe(expected);
  });

  it.each([
    [{type: 'licence', expiryDate: DATE}, true],
    [{type: 'weaponGuide'}, false],
    [{type: 'idCard', isPermanent: true}, false],
  ])("overrides %j with the user's %s", (suggestions, permanenceOverride) => {
    const values = buildValues(suggestions, {permanenceOverride});

    expect(isPermanent(values)).toBe(permanenceOverride);
  });

  it.each([{type: 'weaponGuide'}, {type: 'idCard', isPermanent: true}])(
    'does not hide a date that the user chose behind %j',
    suggestions => {
      const values = buildValues(suggestions, {expiryDate: DATE});

      expect(isPermanent(values)).toBe(false);
    },
  );

  it.each([
    ['idCard', null, true],
    ['weaponGuide', null, true],
    ['weaponGuide', DATE, false],
  ])(
    'for a saved %s that expires on %s is %s',
    (type, expiryDate, expected) => {
      const values = toFormValues(buildDocument({type, expiryDate}));

      expect(isPermanent(values)).toBe(expected);
    },
  );
});

describe('toRenewalValues', () => {
  it.each(['2027-09-30', null])('drops an expiry of %s', expiryDate => {
    expect(toRenewalValues(buildDocument({expiryDate}))).toMatchObject({
      issueDate: null,
      expiryDate: null,
      permanenceOverride: null,
    });
  });
});

describe('toDocumentDraft', () => {
  const values = {...EMPTY_FORM_VALUES, type: 'licence'};

  it('refuses an unknown expiry date', () => {
    expect(() => toDocumentDraft('id', values, [])).toThrow('expiryDate null');
  });

  it('drops the hidden date of a permanent document', () => {
    const permanent = {...values, expiryDate: DATE, permanenceOverride: true};

    expect(toDocumentDraft('id', permanent, []).expiryDate).toBeNull();
  });
});

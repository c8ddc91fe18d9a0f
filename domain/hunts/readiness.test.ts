import {buildDocument} from '../../test/support/builders';
import {getDocumentWarnings} from './readiness';

const HUNT_DATE = '2027-02-06';
const EXPIRED = {expiryDate: '2027-02-05'};

function getWarnings(overrides, groundRegion = null) {
  return getDocumentWarnings(
    overrides.map(fields => buildDocument(fields)),
    HUNT_DATE,
    groundRegion,
  );
}

describe('validity on the hunt date', () => {
  it.each(['licence', 'insurance', 'weaponLicence', 'groundPermit', 'idCard'])(
    'warns when the only %s expires the day before',
    type => {
      expect(getWarnings([{type, ...EXPIRED}])).toMatchObject([
        {cause: 'expired', date: '2027-02-05', document: {type}},
      ]);
    },
  );

  it.each(['federation', 'weaponGuide', 'hunterExam', 'other'])(
    'ignores an expired %s',
    type => {
      expect(getWarnings([{type, ...EXPIRED}])).toEqual([]);
    },
  );

  it('ignores the types that the hunter does not hold', () => {
    expect(getWarnings([], 'ES-CM')).toEqual([]);
  });

  it.each([
    {expiryDate: HUNT_DATE},
    {issueDate: HUNT_DATE},
    {issueDate: null, expiryDate: null},
  ])('accepts a document with %j', dates => {
    expect(getWarnings([dates])).toEqual([]);
  });

  it('accepts an expired document beside its renewal', () => {
    expect(getWarnings([EXPIRED, {}])).toEqual([]);
  });

  it('names the document that expired last', () => {
    const warnings = getWarnings([{expiryDate: '2026-12-31'}, EXPIRED]);

    expect(warnings).toMatchObject([{cause: 'expired', date: '2027-02-05'}]);
  });

  it('names the first renewal that starts after the hunt', () => {
    const warnings = getWarnings([
      EXPIRED,
      {issueDate: '2027-03-01'},
      {issueDate: '2027-02-07'},
    ]);

    expect(warnings).toMatchObject([
      {cause: 'notYetValid', date: '2027-02-07'},
    ]);
  });

  it('gives one warning for each type', () => {
    const warnings = getWarnings([
      {type: 'idCard', ...EXPIRED},
      {type: 'insurance', ...EXPIRED},
      {type: 'insurance', ...EXPIRED},
    ]);

    expect(warnings.map(({document}) => document.type)).toEqual([
      'insurance',
      'idCard',
    ]);
  });
});

describe('the region of a licence', () => {
  it.each([
    ['ES-EX', 'ES-EX'],
    ['interregional', 'ES-EX'],
    ['ES-CM', null],
    [null, null],
  ])('accepts region %s on a ground of region %s', (region, groundRegion) => {
    expect(getWarnings([{region}], groundRegion)).toEqual([]);
  });

  it("rejects another region's licence", () => {
    expect(getWarnings([{region: 'ES-CM'}], 'ES-EX')).toEqual([
      {cause: 'regionNotCovered', region: 'ES-EX', hasInterregional: false},
    ]);
  });

  it('rejects the interregional licence outside the signatories', () => {
    expect(getWarnings([{region: 'interregional'}], 'ES-CT')).toEqual([
      {cause: 'regionNotCovered', region: 'ES-CT', hasInterregional: true},
    ]);
  });

  it("names the region's expired licence beside a valid one of another", () => {
    const warnings = getWarnings(
      [{region: 'ES-CM'}, {region: 'ES-EX', ...EXPIRED}],
      'ES-EX',
    );

    expect(warnings).toMatchObject([
      {cause: 'expired', document: {region: 'ES-EX'}},
    ]);
  });

  it('prompts for the region of a valid licence that has none', () => {
    expect(getWarnings([{region: null}], 'ES-EX')).toMatchObject([
      {cause: 'regionMissing', region: 'ES-EX', document: {region: null}},
    ]);
  });

  it('reports the expiry of a licence that has no region', () => {
    expect(getWarnings([{region: null, ...EXPIRED}], 'ES-EX')).toMatchObject([
      {cause: 'expired'},
    ]);
  });

  it('does not prompt when another licence covers the region', () => {
    expect(getWarnings([{region: null}, {region: 'ES-EX'}], 'ES-EX')).toEqual(
      [],
    );
  });

  it('ignores the region of other types', () => {
    const insurance = {type: 'insurance', region: 'ES-CM'};

    expect(getWarnings([insurance], 'ES-EX')).toEqual([]);
  });
});

import {buildDocument} from '../../test/support/builders';
import {filterByStatusGroup, getMostUrgentDocument} from './summary';

const TODAY = '2027-03-01';

function buildDocuments(...expiryDates) {
  return expiryDates.map(expiryDate => buildDocument({expiryDate}));
}

it('counts a document with no expiry as valid', () => {
  const documents = buildDocuments(null, '2027-02-01');

  const validDocuments = filterByStatusGroup(documents, 'valid', TODAY);

  expect(validDocuments.map(({expiryDate}) => expiryDate)).toEqual([null]);
});

it.each([
  [
    'the next to expire within 30 days',
    ['2027-02-01', '2027-03-20', '2027-03-10'],
    '2027-03-10',
  ],
  [
    'the last that expired',
    ['2026-02-01', '2027-02-01', '2028-01-01'],
    '2027-02-01',
  ],
  ['the next to expire', [null, '2029-01-01', '2028-01-01'], '2028-01-01'],
])('chooses %s as the most urgent', (_name, expiryDates, expectedDate) => {
  const urgentDocument = getMostUrgentDocument(
    buildDocuments(...expiryDates),
    TODAY,
  );

  expect(urgentDocument?.expiryDate).toBe(expectedDate);
});

it('passes over a document whose renewal is saved', () => {
  const documents = [
    buildDocument({expiryDate: '2027-02-01'}),
    buildDocument({issueDate: '2027-02-02', expiryDate: '2028-02-01'}),
  ];

  expect(getMostUrgentDocument(documents, TODAY)?.expiryDate).toBe(
    '2028-02-01',
  );
});

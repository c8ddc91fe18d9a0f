import {readCorpus, type CorpusDocument} from '../../test/fixtures/ocr/corpus';
import {parseDocumentFields} from './parseDocumentFields';

const documents = ['forms', 'layouts', 'regions', 'subjects'].flatMap(
  readCorpus,
);

const normalizeValue = (value: string | null) =>
  (value ?? '')
    .normalize('NFD')
    .replace(/[^a-z\d]/gi, '')
    .toUpperCase();

function isMatch(field: string, actual: string, expected: string) {
  return field === 'authority' && actual && expected
    ? actual.includes(expected) || expected.includes(actual)
    : actual === expected;
}

function findMismatches({id, lines, expected}: CorpusDocument) {
  return Object.entries(parseDocumentFields(lines))
    .filter(([field]) => field in expected)
    .filter(
      ([field, value]) =>
        !isMatch(field, normalizeValue(value), normalizeValue(expected[field])),
    )
    .map(([field, value]) => `${id} ${field}: ${value}`);
}

describe('the synthetic corpus', () => {
  it('is read correctly, apart from the known mismatches', () => {
    expect(documents.flatMap(findMismatches)).toEqual([
      'regions/07-licence number: null',
      // In these three, the recognized text itself is wrong.
      'regions/13-licence number: TA-MU-00418',
      'regions/28-groundPermit holderName: Leoncio Supuesto',
      'regions/31-weaponGuide number: 0558120',
    ]);
  });

  it('gives no wrong expiry date without frames', () => {
    const wrongDocuments = documents.filter(({lines, expected}) => {
      const {expiryDate} = parseDocumentFields(lines.map(({text}) => ({text})));
      return (
        expiryDate &&
        'expiryDate' in expected &&
        expiryDate !== expected.expiryDate
      );
    });

    expect(wrongDocuments.map(document => document.id)).toEqual([]);
  });
});

import {buildDocument} from '../../test/support/builders';
import {mergeEdits} from './mergeEdits';

const ORIGINAL = buildDocument({
  issueDate: '2026-02-01',
  expiryDate: '2027-01-31',
  photos: [{id: 'old'}],
});
const RENEWED = {
  ...ORIGINAL,
  number: 'RENEWED-1',
  issueDate: '2027-02-01',
  expiryDate: '2028-01-31',
  photos: [{id: 'new'}],
};

function mergeIntoRenewed(edits) {
  const edited = {...ORIGINAL, ...edits};
  return mergeEdits({original: ORIGINAL, current: RENEWED, edited});
}

it('keeps the changes of both sides to different fields', () => {
  expect(mergeIntoRenewed({notes: 'Nota'})).toMatchObject({
    notes: 'Nota',
    expiryDate: '2028-01-31',
    photos: [{id: 'new'}],
  });
});

it("prefers the user's value for a field that both sides changed", () => {
  expect(mergeIntoRenewed({number: 'TYPED-1'}).number).toBe('TYPED-1');
});

it('takes both dates from the same side', () => {
  expect(mergeIntoRenewed({expiryDate: '2027-01-30'})).toMatchObject({
    issueDate: '2026-02-01',
    expiryDate: '2027-01-30',
  });
});

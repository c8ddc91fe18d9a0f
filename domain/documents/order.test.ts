import {buildDocument} from '../../test/support/builders';
import {sortDocuments} from './order';

it('orders by type, with the valid document of a type first', () => {
  const documents = [
    buildDocument({number: 'insurance', type: 'insurance'}),
    buildDocument({number: 'expired', expiryDate: '2026-12-31'}),
    buildDocument({number: 'valid'}),
  ];

  const sortedDocuments = sortDocuments(documents, '2027-01-15');

  expect(sortedDocuments.map(({number}) => number)).toEqual([
    'valid',
    'expired',
    'insurance',
  ]);
});

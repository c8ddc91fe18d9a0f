import {mergeFormValues} from './mergeFormValues';

const VERSIONS = {
  initial: {title: 'Espera', lat: 39, lng: -4},
  edited: {title: 'Espera', lat: 40, lng: -4},
  current: {title: 'Batida', lat: 41, lng: -5},
};

it('takes only the changed fields from the form', () => {
  expect(mergeFormValues(VERSIONS)).toEqual({
    title: 'Batida',
    lat: 40,
    lng: -5,
  });
});

it('takes linked fields from the form together', () => {
  expect(mergeFormValues(VERSIONS, [['lat', 'lng']])).toEqual({
    title: 'Batida',
    lat: 40,
    lng: -4,
  });
});

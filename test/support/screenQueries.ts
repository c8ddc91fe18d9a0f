import {waitFor, within} from '@testing-library/react-native';
import type {TestElement} from './renderNavigation';

type Queries = ReturnType<typeof within>;

const PREDICATES = [
  'DisplayValue',
  'HintText',
  'LabelText',
  'PlaceholderText',
  'Role',
  'TestId',
  'Text',
];

/** Testing Library's queries, within the current result of `getContainer`. */
export function createScreenQueries(getContainer: () => TestElement): Queries {
  const queries = {};
  for (const predicate of PREDICATES) {
    for (const suffix of [`By${predicate}`, `AllBy${predicate}`]) {
      for (const name of [`get${suffix}`, `query${suffix}`]) {
        queries[name] = (...args) => within(getContainer())[name](...args);
      }
      // Each attempt looks up the container again, so it follows navigation.
      queries[`find${suffix}`] = (matcher, options, waitForOptions) =>
        waitFor(
          () => queries[`get${suffix}`](matcher, options),
          waitForOptions,
        );
    }
  }
  return queries as Queries;
}

import type {Position} from 'geojson';
import {GroundFileError} from '../GroundFileError';
import {parsePosition} from './positions';

const MAX_TUPLE_LENGTH = 3;

function splitTuples(text: string): string[] {
  const tokens = text.split(/\s+/).filter(token => token !== '');
  // A token without two values means `lon, lat, alt`, with spaces in a tuple.
  return tokens.every(token => /^[^,]+,[^,]/.test(token))
    ? tokens
    : tokens.join(' ').replace(/ ?, ?/g, ',').split(' ');
}

function parseTuple(tuple: string): Position {
  const values = tuple.replace(/,$/, '').split(',');
  // Decimal commas cannot be told from separators: `-3,5,40,2`.
  if (values.length > MAX_TUPLE_LENGTH) {
    throw new GroundFileError(
      'invalidCoordinates',
      `tuple length ${values.length} exceeds MAX_TUPLE_LENGTH ${MAX_TUPLE_LENGTH}`,
    );
  }
  return parsePosition(values[0], values[1]);
}

/** Parses the `lon,lat[,alt]` tuples of a KML `coordinates` element. */
export function parseKmlCoordinates(text: string): Position[] {
  return splitTuples(text).map(parseTuple);
}

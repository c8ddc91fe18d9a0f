import type {Position} from 'geojson';
import {GroundFileError} from '../GroundFileError';
import {parsePosition} from './positions';

const TUPLE_LENGTH = 3;

// Comments, CDATA delimiters, and references to a tab, line break or space.
const MARKUP_PATTERN =
  /<!--[^]*?(?:-->|$)|<!\[CDATA\[|\]\]>|&#(?:9|10|13|32|x0*(?:9|a|d|20));/gi;

function splitTuples(text: string): string[] {
  const tokens: string[] = text.match(/\S+/g) ?? [];
  // A token without two values means `lon, lat, alt`, with spaces in a tuple.
  return tokens.every(token => /^[^,]+,[^,]/.test(token))
    ? tokens
    : tokens.join(' ').replace(/ ?, ?/g, ',').split(' ');
}

/** Recognises `lon,lat,0,lon,lat,0` by its constant altitude. */
function isCommaSeparatedTupleList(values: string[]): boolean {
  return (
    values.length % TUPLE_LENGTH === 0 &&
    values.every(
      (value, index) => index % TUPLE_LENGTH !== 2 || value === values[2],
    )
  );
}

function parseTuple(tuple: string): Position[] {
  const values = (tuple.endsWith(',') ? tuple.slice(0, -1) : tuple).split(',');
  // Without a decimal point, extra values may be decimal commas: `-3,5,40,2`.
  const hasDecimalPoint = tuple.includes('.');
  // Some GPS loggers append a fourth value.
  if (values.length <= TUPLE_LENGTH + (hasDecimalPoint ? 1 : 0)) {
    return [parsePosition(values[0], values[1])];
  }
  if (hasDecimalPoint && isCommaSeparatedTupleList(values)) {
    return Array.from({length: values.length / TUPLE_LENGTH}, (_, index) =>
      parsePosition(
        values[index * TUPLE_LENGTH],
        values[index * TUPLE_LENGTH + 1],
      ),
    );
  }
  throw new GroundFileError(
    'invalidCoordinates',
    `tuple of ${values.length} values is ambiguous`,
  );
}

/** Parses the `lon,lat[,alt]` tuples in the raw text of `coordinates`. */
export function parseKmlCoordinates(text: string): Position[] {
  return splitTuples(text.replace(MARKUP_PATTERN, ' ')).flatMap(parseTuple);
}

import type {Position} from 'geojson';
import {GroundFileError} from '../GroundFileError';
import {getPositionConverter, type PositionConverter} from './crs';
import type {GroundFileBuilder} from './GroundFileBuilder';
import {isJsonObject, type JsonObject} from './json';
import {parseCoordinate, toGeographicPosition} from './positions';

const MAX_NESTING_DEPTH = 100;
const NAME_PROPERTIES = ['name', 'nombre'];

/** What a GeoJSON object inherits from the objects that contain it. */
interface Context {
  builder: GroundFileBuilder;
  convertPosition: PositionConverter;
  name: string | null;
  depth: number;
}

function toArray(value: unknown): unknown[] {
  if (value === null || value === undefined) {
    return [];
  }
  if (!Array.isArray(value)) {
    throw new GroundFileError(
      'damaged',
      `expected a GeoJSON array, received ${typeof value}`,
    );
  }
  return value;
}

/** Ignores case, because shapefile conversions write `NAME` or `Name`. */
function getName(properties: unknown): string | null {
  const entries = isJsonObject(properties) ? Object.entries(properties) : [];
  const name = NAME_PROPERTIES.flatMap(nameProperty =>
    entries.filter(([key]) => key.toLowerCase() === nameProperty),
  )
    .map(([, value]) => value)
    .filter(value => typeof value === 'string' || typeof value === 'number')
    .map(String)
    .find(value => value.trim() !== '');
  return name ?? null;
}

function readLine(value: unknown, context: Context): Position[] {
  return toArray(value).map(item => {
    const position = toArray(item);
    return context.convertPosition(
      parseCoordinate(position[0]),
      parseCoordinate(position[1]),
    );
  });
}

function readLines(value: unknown, context: Context): Position[][] {
  return toArray(value).map(line => readLine(line, context));
}

function readStands(points: unknown[], context: Context): void {
  const nonEmptyPoints = points.filter(point => toArray(point).length > 0);
  readLine(nonEmptyPoints, context).forEach(position =>
    context.builder.addStand(context.name, position),
  );
}

function readChildren(children: unknown, context: Context): void {
  if (context.depth > MAX_NESTING_DEPTH) {
    throw new GroundFileError(
      'damaged',
      `depth exceeds MAX_NESTING_DEPTH ${MAX_NESTING_DEPTH}`,
    );
  }
  for (const child of toArray(children).filter(isJsonObject)) {
    readObject(child, {
      ...context,
      convertPosition: child.crs
        ? getPositionConverter(child.crs)
        : context.convertPosition,
      depth: context.depth + 1,
    });
  }
}

function readObject(object: JsonObject, context: Context): void {
  const {builder} = context;
  const {coordinates} = object;
  const type = typeof object.type === 'string' ? object.type : '';
  switch (type.toLowerCase()) {
    case 'featurecollection':
      return readChildren(object.features, context);
    case 'feature':
      return readChildren([object.geometry], {
        ...context,
        name: getName(object.properties),
      });
    case 'geometrycollection':
      return readChildren(object.geometries, context);
    case 'point':
      return readStands([coordinates], context);
    case 'multipoint':
      return readStands(toArray(coordinates), context);
    case 'linestring':
      return builder.addTrack([readLine(coordinates, context)]);
    case 'multilinestring':
      return builder.addLines(readLines(coordinates, context));
    case 'polygon':
      return builder.addPolygon(readLines(coordinates, context));
    case 'multipolygon':
      return toArray(coordinates).forEach(rings =>
        builder.addPolygon(readLines(rings, context)),
      );
    default:
      // Some exports write `{}` for a missing geometry.
      if (context.depth > 1 && Object.keys(object).length === 0) {
        return;
      }
      throw new GroundFileError(
        context.depth > 1 ? 'damaged' : 'unknownFormat',
        `type "${type.slice(0, 40)}" is not a GeoJSON type`,
      );
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new GroundFileError('damaged', `invalid JSON: ${error}`);
  }
}

export function readGeoJson(text: string, builder: GroundFileBuilder): void {
  const roots = [parseJson(text)].flat();
  if (!roots.every(isJsonObject)) {
    throw new GroundFileError('unknownFormat', 'JSON root is not an object');
  }
  readChildren(roots, {
    builder,
    convertPosition: toGeographicPosition,
    name: null,
    depth: 0,
  });
}

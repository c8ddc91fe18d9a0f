import type {Position} from 'geojson';
import proj4 from 'proj4';
import {GroundFileError} from '../GroundFileError';
import {isJsonObject} from './json';
import {isProjectedPosition, toGeographicPosition} from './positions';

/** Converts a position of the file to WGS84 `[lng, lat]`. */
export type PositionConverter = (x: number, y: number) => Position;

// WGS84, ETRS89, REGCAN95 and NAD83 agree within about a metre.
const GEOGRAPHIC_EPSG_CODES = [4326, 4979, 4258, 4937, 4081, 4269];

const GRS80 = '+ellps=GRS80';
// The transformation EPSG:1633 for mainland Spain. The shift is about 230 m.
const ED50 = '+ellps=intl +towgs84=-131,-100.3,-163.4,-1.244,-0.02,-1.144,9.39';

// proj4 itself defines Web Mercator and the WGS84 UTM zones.
const DEFINITIONS_BY_EPSG_CODE: Partial<Record<number, string>> = {
  // ETRS89
  25828: `+proj=utm +zone=28 ${GRS80}`,
  25829: `+proj=utm +zone=29 ${GRS80}`,
  25830: `+proj=utm +zone=30 ${GRS80}`,
  25831: `+proj=utm +zone=31 ${GRS80}`,
  // REGCAN95, the official system of the Canary Islands
  4082: `+proj=utm +zone=27 ${GRS80}`,
  4083: `+proj=utm +zone=28 ${GRS80}`,
  // ED50, which Spanish maps used before ETRS89
  4230: `+proj=longlat ${ED50}`,
  23028: `+proj=utm +zone=28 ${ED50}`,
  23029: `+proj=utm +zone=29 ${ED50}`,
  23030: `+proj=utm +zone=30 ${ED50}`,
  23031: `+proj=utm +zone=31 ${ED50}`,
};

const MAX_CRS_NAME_LENGTH = 200;

// Building a converter is slow, and a file can repeat `crs` in each geometry.
const convertersByEpsgCode = new Map<number, PositionConverter>();

function getCrsName(crs: unknown): string {
  const properties =
    isJsonObject(crs) && isJsonObject(crs.properties) ? crs.properties : {};
  const name = properties.name ?? properties.code ?? properties.href ?? crs;
  return typeof name === 'string' || typeof name === 'number'
    ? String(name).slice(0, MAX_CRS_NAME_LENGTH)
    : '';
}

/** Reads `EPSG:25830`, its URN and URL forms, and a bare code. */
function getEpsgCode(crsName: string): number | null {
  if (/(CRS:?|WGS ?)84h?$/i.test(crsName)) {
    return 4326;
  }
  const match = /(?:^|EPSG(?:.*[:/#])?)(\d{4,6})(?:\/\D.*|\/)?$/i.exec(crsName);
  return match ? Number(match[1]) : null;
}

function createMismatchError(
  epsgCode: number,
  position: Position,
): GroundFileError {
  return new GroundFileError(
    'crsMismatch',
    `position [${position}] is not in the units of EPSG:${epsgCode}`,
  );
}

function createConverter(epsgCode: number): PositionConverter | null {
  if (GEOGRAPHIC_EPSG_CODES.includes(epsgCode)) {
    return (x, y) => {
      if (isProjectedPosition(x, y)) {
        throw createMismatchError(epsgCode, [x, y]);
      }
      return toGeographicPosition(x, y);
    };
  }
  const definition = DEFINITIONS_BY_EPSG_CODE[epsgCode];
  if (definition === undefined && !proj4.defs(`EPSG:${epsgCode}`)) {
    return null;
  }
  const projection = proj4(definition ?? `EPSG:${epsgCode}`, 'WGS84');
  const expectsDegrees = definition?.startsWith('+proj=longlat') ?? false;
  return (x, y) => {
    const isInDegrees = Math.abs(x) <= 180 && Math.abs(y) <= 90;
    if (isInDegrees !== expectsDegrees) {
      throw createMismatchError(epsgCode, [x, y]);
    }
    const converted = projection.forward({x, y});
    if (!Number.isFinite(converted?.x) || !Number.isFinite(converted.y)) {
      throw createMismatchError(epsgCode, [x, y]);
    }
    return toGeographicPosition(converted.x, converted.y);
  };
}

/** `crs` is the member of that name in the 2008 GeoJSON format. */
export function getPositionConverter(crs: unknown): PositionConverter {
  const crsName = getCrsName(crs);
  const epsgCode = getEpsgCode(crsName.trim());
  const converter =
    epsgCode !== null &&
    (convertersByEpsgCode.get(epsgCode) ?? createConverter(epsgCode));
  if (!converter) {
    throw new GroundFileError(
      'unsupportedCrs',
      `crs "${crsName}" is not supported`,
    );
  }
  convertersByEpsgCode.set(epsgCode, converter);
  return converter;
}

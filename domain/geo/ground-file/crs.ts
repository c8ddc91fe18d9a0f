import type {Position} from 'geojson';
import proj4 from 'proj4';
import {GroundFileError} from '../GroundFileError';
import {isJsonObject} from './json';
import {isProjectedPosition, toGeographicPosition} from './positions';

/** Converts a position of the file to WGS84 `[lng, lat]`. */
export type PositionConverter = (x: number, y: number) => Position;

// WGS84, ETRS89, REGCAN95 and NAD83 agree within about a metre.
const GEOGRAPHIC_EPSG_CODES = [4326, 4979, 4258, 4937, 4081, 4269];

const GRS80_UTM_ZONES_BY_EPSG_CODE: Partial<Record<number, number>> = {
  // ETRS89
  25828: 28,
  25829: 29,
  25830: 30,
  25831: 31,
  // REGCAN95, the official system of the Canary Islands
  4082: 27,
  4083: 28,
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
  const zone = GRS80_UTM_ZONES_BY_EPSG_CODE[epsgCode];
  // proj4 itself defines Web Mercator and the WGS84 UTM zones.
  if (zone === undefined && !proj4.defs(`EPSG:${epsgCode}`)) {
    return null;
  }
  const projection = proj4(
    zone ? `+proj=utm +zone=${zone} +ellps=GRS80` : `EPSG:${epsgCode}`,
    'WGS84',
  );
  return (x, y) => {
    if (Math.abs(x) <= 180 && Math.abs(y) <= 90) {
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

import {utf8fromString} from '@exodus/bytes/utf8.js';
import {GroundFileError} from '../GroundFileError';
import {parseGroundFile, type GroundFile} from '../parseGroundFile';

export const TRIANGLE_RING = [
  [-4.2, 39.5],
  [-4.1, 39.5],
  [-4.1, 39.6],
  [-4.2, 39.5],
];
export const TRIANGLE = {type: 'Polygon', coordinates: [TRIANGLE_RING]};

export function parseText(text: string): GroundFile {
  return parseGroundFile(utf8fromString(text));
}

/** Returns null when the file is readable, and rethrows any untyped error. */
export function getErrorCode(content: string | Uint8Array): string | null {
  try {
    parseGroundFile(
      typeof content === 'string' ? utf8fromString(content) : content,
    );
    return null;
  } catch (error) {
    if (error instanceof GroundFileError) {
      return error.code;
    }
    throw error;
  }
}

export function buildKml(body: string): string {
  return `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${body}</Document></kml>`;
}

export function buildPointPlacemark(name: string): string {
  return `<Placemark><name>${name}</name><Point><coordinates>-4.15,39.52,0</coordinates></Point></Placemark>`;
}

export function buildGpx(body: string): string {
  return `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${body}</gpx>`;
}

export function buildWaypoint(name: string): string {
  return `<wpt lat="39.52" lon="-4.15"><name>${name}</name></wpt>`;
}

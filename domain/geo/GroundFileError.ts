export const MAX_GROUND_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_STAND_COUNT = 2000;
/** A GPS track of MAX_GROUND_FILE_BYTES has up to about 500,000. */
export const MAX_XML_ELEMENT_COUNT = 600_000;

export type GroundFileErrorCode =
  /** The file has no content. */
  | 'emptyFile'
  /** The content is not GPX, GeoJSON, KML or KMZ. */
  | 'unknownFormat'
  /** The JSON, XML or ZIP structure is truncated or malformed. */
  | 'damaged'
  /** The file exceeds MAX_GROUND_FILE_BYTES. */
  | 'tooLarge'
  /** The KML entries of a KMZ exceed MAX_GROUND_FILE_BYTES in total. */
  | 'tooLargeUnzipped'
  /** A ZIP archive has no KML entry, as with a zipped shapefile. */
  | 'archiveWithoutKml'
  /** The file has more than MAX_STAND_COUNT points. */
  | 'tooManyStands'
  /** The file has more than MAX_XML_ELEMENT_COUNT elements. */
  | 'tooManyElements'
  /** The declared encoding is unknown, or a stand name is not valid in it. */
  | 'invalidEncoding'
  /** A position is not numeric, or is outside the valid degrees. */
  | 'invalidCoordinates'
  /** Positions are in metres and the file names no reference system. */
  | 'projectedWithoutCrs'
  /** The `crs` member names a reference system that cannot be converted. */
  | 'unsupportedCrs'
  /** The `crs` member implies metres and positions are degrees, or vice versa. */
  | 'crsMismatch'
  /** The chosen polygons have too many rings to fit in MAX_BOUNDARY_POINTS. */
  | 'tooManyRings';

export class GroundFileError extends Error {
  readonly code: GroundFileErrorCode;

  constructor(code: GroundFileErrorCode, message: string) {
    super(message);
    this.name = 'GroundFileError';
    this.code = code;
  }
}

export function assertStandCount(standCount: number): void {
  if (standCount > MAX_STAND_COUNT) {
    throw new GroundFileError(
      'tooManyStands',
      `standCount exceeds MAX_STAND_COUNT ${MAX_STAND_COUNT}`,
    );
  }
}

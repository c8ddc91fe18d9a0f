import type {Polygon, Position} from 'geojson';
import type {LatLng} from '../coordinates';
import {GroundFileError, MAX_STAND_COUNT} from '../GroundFileError';
import {buildPolygon, isClosedLine} from '../polygon';

export interface ImportedStand extends LatLng {
  name: string | null;
}

export interface GroundFile {
  boundaries: Polygon[];
  stands: ImportedStand[];
}

export function assertStandCount(standCount: number): void {
  if (standCount > MAX_STAND_COUNT) {
    throw new GroundFileError(
      'tooManyStands',
      `standCount exceeds MAX_STAND_COUNT ${MAX_STAND_COUNT}`,
    );
  }
}

/** Turns the WGS84 geometries of any format into boundaries and stands. */
export class GroundFileBuilder {
  readonly result: GroundFile = {boundaries: [], stands: []};

  addStand(name: string | null, [lng, lat]: Position): void {
    assertStandCount(this.result.stands.length + 1);
    this.result.stands.push({name: name?.trim() || null, lat, lng});
  }

  addPolygon(rings: Position[][]): void {
    const polygon = buildPolygon(rings);
    if (polygon) {
      this.result.boundaries.push(polygon);
    }
  }

  addTrack(segments: Position[][]): void {
    this.addPolygon([segments.flat()]);
  }

  /** A multi-line holds either separate outlines or the segments of a track. */
  addLines(lines: Position[][]): void {
    if (lines.every(isClosedLine)) {
      lines.forEach(line => this.addPolygon([line]));
    } else {
      this.addTrack(lines);
    }
  }
}

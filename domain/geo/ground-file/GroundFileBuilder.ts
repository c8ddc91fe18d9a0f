import type {Polygon, Position} from 'geojson';
import type {LatLng} from '../coordinates';
import {assertStandCount} from '../GroundFileError';
import {buildPolygon, isRing} from '../polygon';

export interface ImportedStand extends LatLng {
  name: string | null;
}

export interface GroundFile {
  boundaries: Polygon[];
  stands: ImportedStand[];
}

/** Turns the WGS84 geometries of any format into boundaries and stands. */
export class GroundFileBuilder {
  readonly result: GroundFile = {boundaries: [], stands: []};

  addStand(name: string | null, [lng, lat]: Position): void {
    assertStandCount(this.result.stands.length + 1);
    // Conversions from fixed-width dBASE fields leave NUL padding.
    const trimmedName = name?.replaceAll('\0', '').trim();
    this.result.stands.push({name: trimmedName || null, lat, lng});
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

  /** In a multi-line, each ring is an outline, and the rest form one track. */
  addLines(lines: Position[][]): void {
    lines.filter(isRing).forEach(ring => this.addPolygon([ring]));
    this.addTrack(lines.filter(line => !isRing(line)));
  }
}

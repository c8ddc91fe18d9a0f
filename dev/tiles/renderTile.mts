import {PNG} from 'pngjs';
import type {Tile} from '../../domain/geo/tiles';
import {
  getElevation,
  getRoadField,
  getStreamField,
  interpolate,
} from './terrain.mts';

type Color = [red: number, green: number, blue: number];

const TILE_SIZE = 256;
const CELL_SIZE = 4;
const GRID_SIZE = TILE_SIZE / CELL_SIZE + 1;
const EQUATOR_KM = 40_075;

// Further out, the terrain keeps this scale, since its contours would merge.
const MIN_DETAIL_ZOOM = 13;

// Few distinct colours keep a tile near the size of a real one.
const OPACITY_STEP_COUNT = 4;

const LOWLAND: Color = [184, 209, 166];
const MIDLAND: Color = [216, 226, 192];
const HIGHLAND: Color = [236, 232, 208];
const CONTOUR: Color = [168, 143, 96];
const STREAM: Color = [112, 168, 208];
const ROAD: Color = [255, 253, 246];

interface FieldSample {
  value: number;
  /** The change of `value` per pixel. */
  slope: number;
}

/** Evaluates `getValue` on a coarse grid, and interpolates between its nodes. */
function createSampler(
  {z, x, y}: Tile,
  getValue: (eastKm: number, southKm: number) => number,
): (column: number, row: number) => FieldSample {
  const tileKm = EQUATOR_KM / 2 ** Math.max(z, MIN_DETAIL_ZOOM);
  const nodes = Float64Array.from({length: GRID_SIZE ** 2}, (_, index) =>
    getValue(
      (x + (index % GRID_SIZE) / (GRID_SIZE - 1)) * tileKm,
      (y + Math.floor(index / GRID_SIZE) / (GRID_SIZE - 1)) * tileKm,
    ),
  );
  return (column, row) => {
    const index =
      Math.floor(row / CELL_SIZE) * GRID_SIZE + Math.floor(column / CELL_SIZE);
    const ratio = (column % CELL_SIZE) / CELL_SIZE;
    const top = interpolate(nodes[index], nodes[index + 1], ratio);
    const bottom = interpolate(
      nodes[index + GRID_SIZE],
      nodes[index + GRID_SIZE + 1],
      ratio,
    );
    return {
      value: interpolate(top, bottom, (row % CELL_SIZE) / CELL_SIZE),
      slope:
        Math.sqrt(
          (nodes[index + 1] - nodes[index]) ** 2 + (bottom - top) ** 2,
        ) / CELL_SIZE,
    };
  };
}

/** How much of a pixel is covered by a line along each multiple of `interval`. */
function getCoverage(
  {value, slope}: FieldSample,
  interval: number,
  width: number,
): number {
  const distance =
    Math.abs(value - Math.round(value / interval) * interval) / slope;
  const coverage = Math.min(1, width / 2 + 0.5 - distance);
  return coverage > 0
    ? Math.round(coverage * OPACITY_STEP_COUNT) / OPACITY_STEP_COUNT
    : 0;
}

function blendColors(base: Color, overlay: Color, opacity: number): Color {
  return opacity === 0
    ? base
    : [
        interpolate(base[0], overlay[0], opacity),
        interpolate(base[1], overlay[1], opacity),
        interpolate(base[2], overlay[2], opacity),
      ];
}

function getLandColor(elevation: number): Color {
  return blendColors(
    MIDLAND,
    elevation < 0 ? LOWLAND : HIGHLAND,
    Math.min(1, Math.abs(elevation) / 130),
  );
}

export function renderTile(tile: Tile): Uint8Array {
  const sampleElevation = createSampler(tile, getElevation);
  const sampleStream = createSampler(tile, getStreamField);
  const sampleRoad = createSampler(tile, getRoadField);
  const interval = tile.z > 15 ? 4 : tile.z > MIN_DETAIL_ZOOM ? 12 : 20;
  const png = new PNG({width: TILE_SIZE, height: TILE_SIZE});

  for (let row = 0; row < TILE_SIZE; row++) {
    for (let column = 0; column < TILE_SIZE; column++) {
      const elevation = sampleElevation(column, row);
      const contourOpacity = Math.max(
        0.42 * getCoverage(elevation, interval, 1),
        0.62 * getCoverage(elevation, interval * 5, 1.7),
      );
      let color = getLandColor(
        Math.floor(elevation.value / interval) * interval,
      );
      color = blendColors(color, CONTOUR, contourOpacity);
      color = blendColors(
        color,
        STREAM,
        getCoverage(sampleStream(column, row), 1, 3),
      );
      color = blendColors(
        color,
        ROAD,
        getCoverage(sampleRoad(column, row), 1, 4.5),
      );
      const offset = (row * TILE_SIZE + column) * 4;
      png.data[offset] = color[0];
      png.data[offset + 1] = color[1];
      png.data[offset + 2] = color[2];
      png.data[offset + 3] = 255;
    }
  }
  return PNG.sync.write(png, {
    filterType: 0,
    deflateLevel: 3,
    deflateStrategy: 0,
  });
}

/**
 * A fictitious landscape. Positions are Web Mercator kilometres, so a value
 * never depends on the tile that samples it.
 */

function getLatticeValue(column: number, row: number): number {
  const value = Math.sin(column * 127.1 + row * 311.7) * 43758.5453;
  return value - Math.floor(value);
}

function smoothFraction(fraction: number): number {
  return fraction ** 3 * (fraction * (fraction * 6 - 15) + 10);
}

export function interpolate(start: number, end: number, ratio: number): number {
  return start + (end - start) * ratio;
}

/** Value noise between -0.5 and 0.5. Its lattice is rotated to hide the axes. */
function getNoise(x: number, y: number, wavelength: number): number {
  const cos = Math.cos(wavelength * 7);
  const sin = Math.sin(wavelength * 7);
  const u = (x * cos - y * sin) / wavelength;
  const v = (x * sin + y * cos) / wavelength;
  const column = Math.floor(u);
  const row = Math.floor(v);
  const getRowValue = (index: number): number =>
    interpolate(
      getLatticeValue(column, index),
      getLatticeValue(column + 1, index),
      smoothFraction(u - column),
    );
  return (
    interpolate(
      getRowValue(row),
      getRowValue(row + 1),
      smoothFraction(v - row),
    ) - 0.5
  );
}

/** Metres above the mean. */
export function getElevation(x: number, y: number): number {
  return (
    260 * getNoise(x, y, 4.3) +
    150 * getNoise(x, y, 1.9) +
    60 * getNoise(x, y, 0.83) +
    14 * getNoise(x, y, 0.31)
  );
}

/** Roads run where this is an integer. */
export function getRoadField(x: number, y: number): number {
  return (x * 0.82 + y * 0.57 + 2.6 * getNoise(x, y, 4.7)) / 7;
}

/** Streams run where this is an integer. */
export function getStreamField(x: number, y: number): number {
  const meander = 2.4 * getNoise(x, y, 3.7) + 0.3 * getNoise(x, y, 0.7);
  return (y * 0.78 - x * 0.62 + meander) / 8;
}

import {type CanvasContext, createCanvasContext} from './canvas';

const PHOTO = {width: 1200, height: 900};

/** The sky from top to horizon, then the ridges from far to near. */
const PALETTES = [
  {
    sky: ['#7C9CB8', '#F8D9A6'],
    ridges: ['#B7A99F', '#858879', '#55644F', '#2C3D2B'],
  },
  {
    sky: ['#C5CED1', '#F0EFE8'],
    ridges: ['#C3CAC6', '#9DAAA1', '#6D8072', '#3A4D3E'],
  },
  {
    sky: ['#4F93CC', '#DCECF3'],
    ridges: ['#9BB5C2', '#72957F', '#8C9452', '#4C602F'],
  },
  {
    sky: ['#51466F', '#F59E5B'],
    ridges: ['#B56F5E', '#7F4E50', '#4D3540', '#241D27'],
  },
];

function getRidgeY(x: number, ridgeIndex: number, seed: number): number {
  const phase = seed * 2.3 + ridgeIndex * 4.1;
  const relief =
    60 * Math.sin(x / 260 + phase) +
    24 * Math.sin(x / 97 + 2 * phase) +
    6 * Math.sin(x / 31 + phase);
  return 410 + ridgeIndex * 125 + relief * (1 - ridgeIndex * 0.2);
}

function drawHolmOak(
  context: CanvasContext,
  x: number,
  y: number,
  size: number,
): void {
  context.fillRect(x - size * 0.07, y - size * 0.6, size * 0.14, size * 0.7);
  for (let index = 0; index < 14; index += 1) {
    const angle = (index / 13) * Math.PI;
    const spread = index % 2 === 0 ? 0.55 : 0.3;
    context.beginPath();
    context.arc(
      x + Math.cos(angle) * size * spread,
      y - size * (0.62 + Math.sin(angle) * spread * 0.65),
      size * 0.22,
      0,
      2 * Math.PI,
    );
    context.fill();
  }
}

/** Draws a sierra with holm oaks. Each `seed` gives a different picture. */
export function drawLandscape(seed: number): OffscreenCanvas {
  const {sky, ridges} = PALETTES[seed % PALETTES.length];
  const context = createCanvasContext(PHOTO);
  const gradient = context.createLinearGradient(0, 0, 0, 480);
  sky.forEach((color, index) => gradient.addColorStop(index, color));
  context.fillStyle = gradient;
  context.fillRect(0, 0, PHOTO.width, PHOTO.height);
  context.fillStyle = '#FFF6DDCC';
  context.arc(250 + ((seed * 310) % 700), 290, 56, 0, 2 * Math.PI);
  context.fill();

  ridges.forEach((color, ridgeIndex) => {
    context.fillStyle = color;
    context.beginPath();
    context.moveTo(0, PHOTO.height);
    for (let x = 0; x <= PHOTO.width; x += 6) {
      context.lineTo(x, getRidgeY(x, ridgeIndex, seed));
    }
    context.lineTo(PHOTO.width, PHOTO.height);
    context.fill();
    const treeCount = [0, 12, 6, 2][ridgeIndex];
    for (let index = 0; index < treeCount; index += 1) {
      const x = (index * 457 + seed * 211 + ridgeIndex * 290) % PHOTO.width;
      drawHolmOak(
        context,
        x,
        getRidgeY(x, ridgeIndex, seed),
        8 * 3 ** ridgeIndex,
      );
    }
  });
  return context.canvas;
}

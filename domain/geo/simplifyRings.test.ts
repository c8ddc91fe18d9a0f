import {simplifyRings} from './simplifyRings';

// Removing the shallow peak at [5, 11] is the smallest change to this ring.
const PEAKED_RING = [
  [0, 0],
  [10, 0],
  [10, 10],
  [5, 11],
  [0, 10],
];

describe('simplifyRings', () => {
  it('removes the vertex that changes the area least', () => {
    const [ring] = simplifyRings([PEAKED_RING], 4);

    expect(ring).toEqual([
      [0, 0],
      [10, 0],
      [10, 10],
      [0, 10],
    ]);
  });

  it('keeps a vertex whose removal would cut through a hole', () => {
    const hole = [
      [4.9, 9.5],
      [5.1, 9.5],
      [5, 10.5],
    ];

    const [ring] = simplifyRings([PEAKED_RING, hole], 7);

    expect(ring).toContainEqual([5, 11]);
  });

  it('keeps three vertices in each ring', () => {
    const smallRing = [
      [20, 0],
      [20.1, 0],
      [20.1, 0.1],
      [20, 0.1],
    ];

    const rings = simplifyRings([PEAKED_RING, smallRing], 6);

    expect(rings.map(ring => ring.length)).toEqual([3, 3]);
  });

  it('meets the budget when the ring crosses itself throughout', () => {
    const noise = Array.from({length: 5000}, (_, index) => [
      Math.sin(index ** 2),
      Math.cos(index ** 3),
    ]);

    const [ring] = simplifyRings([noise], 100);

    expect(ring).toHaveLength(100);
  });
});

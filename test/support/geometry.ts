export function buildSquare(west: number, south: number, side: number) {
  const ring = [
    [west, south],
    [west + side, south],
    [west + side, south + side],
    [west, south + side],
    [west, south],
  ];
  return {type: 'Polygon', coordinates: [ring]};
}

/** `pointCount` includes the closing position. */
export function buildCircle(pointCount: number, centerLng = -4.31) {
  const ring = Array.from({length: pointCount - 1}, (_, index) => {
    const angle = (2 * Math.PI * index) / (pointCount - 1);
    return [centerLng + 0.02 * Math.cos(angle), 39.41 + 0.02 * Math.sin(angle)];
  });
  return {type: 'Polygon', coordinates: [[...ring, ring[0]]]};
}

/** Stands named 1 to `standCount`, in rows of 50. */
export function buildStandGrid(standCount: number) {
  return Array.from({length: standCount}, (_, index) => ({
    name: String(index + 1),
    lat: 39.401 + Math.floor(index / 50) * 0.0004,
    lng: -4.319 + (index % 50) * 0.0003,
  }));
}

export function toGeoJson(geometries: object[]) {
  return JSON.stringify({type: 'GeometryCollection', geometries});
}

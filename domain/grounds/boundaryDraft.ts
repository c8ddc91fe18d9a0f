import type {Position} from 'geojson';
import {MAX_BOUNDARY_POINTS} from '../geo/combineBoundaries';
import type {Boundary, LatLng} from '../geo/coordinates';
import {
  buildParts,
  buildPolygon,
  getParts,
  joinParts,
  roundCoordinate,
} from '../geo/polygon';
import {projectPosition} from '../geo/viewport';
import {getDistanceToEdge} from './edges';

/** In screen points. */
const EDGE_HIT_DISTANCE = 14;

interface Ring {
  /** Without the closing position. */
  positions: Position[];
  /** A hole belongs to the nearest preceding ring that is not a hole. */
  isHole: boolean;
  /** Drawn in this draft, so new vertices continue from its last one. */
  isTraced: boolean;
}

export type BoundaryDraft = readonly Ring[];

export interface VertexAddress {
  ringIndex: number;
  vertexIndex: number;
}

export type Vertex = VertexAddress & LatLng;

function toPosition({lat, lng}: LatLng): Position {
  return [roundCoordinate(lng), roundCoordinate(lat)];
}

function isComplete({positions}: Ring): boolean {
  return buildPolygon([positions]) !== null;
}

export function createDraft(boundary: Boundary | null): BoundaryDraft {
  return getParts(boundary).flatMap(rings =>
    rings.map((ring, index) => ({
      positions: ring.slice(0, -1),
      isHole: index > 0,
      isTraced: false,
    })),
  );
}

/** Omits the rings that enclose no area yet. */
export function toBoundary(draft: BoundaryDraft): Boundary | null {
  const parts: Position[][][] = [];
  for (const {positions, isHole} of draft) {
    if (isHole) {
      parts[parts.length - 1].push(positions);
    } else {
      parts.push([positions]);
    }
  }
  return joinParts(buildParts(parts));
}

export function getVertices(draft: BoundaryDraft): Vertex[] {
  return draft.flatMap(({positions}, ringIndex) =>
    positions.map(([lng, lat], vertexIndex) => ({
      ringIndex,
      vertexIndex,
      lat,
      lng,
    })),
  );
}

/** The started rings that have fewer than three distinct vertices. */
export function getIncompleteRings(draft: BoundaryDraft): LatLng[][] {
  return draft
    .filter(ring => ring.positions.length > 0 && !isComplete(ring))
    .map(ring => getVertices([ring]));
}

export function hasRoomForVertex(draft: BoundaryDraft): boolean {
  const pointCount = draft.reduce(
    (count, {positions}) => count + positions.length + 1,
    0,
  );
  return pointCount < MAX_BOUNDARY_POINTS;
}

/** The next vertices draw a separate part. */
export function startPart(draft: BoundaryDraft): BoundaryDraft {
  return [
    ...draft
      .filter(ring => ring.positions.length > 0)
      .map(ring => ({...ring, isTraced: false})),
    {positions: [], isHole: false, isTraced: true},
  ];
}

function spliceRing(
  draft: BoundaryDraft,
  {ringIndex, vertexIndex}: VertexAddress,
  removedCount: number,
  inserted: Position[],
): BoundaryDraft {
  const positions = [...draft[ringIndex].positions];
  positions.splice(vertexIndex, removedCount, ...inserted);
  return draft.map((ring, index) =>
    index === ringIndex ? {...ring, positions} : ring,
  );
}

/** `address` is where a vertex is inserted to split that edge. */
function findNearestEdge(
  draft: BoundaryDraft,
  position: LatLng,
  zoom: number,
): {address: VertexAddress; distance: number} {
  const target = projectPosition(position, zoom);
  let nearest = {address: {ringIndex: 0, vertexIndex: 0}, distance: Infinity};
  draft.forEach(({positions}, ringIndex) => {
    const points = positions.map(([lng, lat]) =>
      projectPosition({lat, lng}, zoom),
    );
    points.forEach((start, index) => {
      const end = points[(index + 1) % points.length];
      const distance = getDistanceToEdge(target, start, end);
      if (distance < nearest.distance) {
        nearest = {address: {ringIndex, vertexIndex: index + 1}, distance};
      }
    });
  });
  return nearest;
}

function findInsertionAddress(
  draft: BoundaryDraft,
  position: LatLng,
  zoom: number,
): VertexAddress {
  const getEndAddress = (ringIndex: number): VertexAddress => ({
    ringIndex,
    vertexIndex: draft[ringIndex].positions.length,
  });
  const incompleteIndex = draft.findIndex(ring => !isComplete(ring));
  if (incompleteIndex >= 0) {
    return getEndAddress(incompleteIndex);
  }
  const {address, distance} = findNearestEdge(draft, position, zoom);
  const tracedIndex = draft.findIndex(ring => ring.isTraced);
  return tracedIndex >= 0 && distance > EDGE_HIT_DISTANCE
    ? getEndAddress(tracedIndex)
    : address;
}

/**
 * Continues the ring that is being drawn. When there is none, or `position` is
 * on an edge at this `zoom`, splits the nearest edge.
 */
export function addVertex(
  draft: BoundaryDraft,
  position: LatLng,
  zoom: number,
): BoundaryDraft {
  const started = draft.length > 0 ? draft : startPart(draft);
  const address = findInsertionAddress(started, position, zoom);
  return spliceRing(started, address, 0, [toPosition(position)]);
}

export function moveVertex(
  draft: BoundaryDraft,
  address: VertexAddress,
  position: LatLng,
): BoundaryDraft {
  return spliceRing(draft, address, 1, [toPosition(position)]);
}

/** An outer ring takes its holes with it. */
export function removeRing(
  draft: BoundaryDraft,
  ringIndex: number,
): BoundaryDraft {
  let endIndex = ringIndex + 1;
  while (!draft[ringIndex].isHole && draft[endIndex]?.isHole) {
    endIndex++;
  }
  return [...draft.slice(0, ringIndex), ...draft.slice(endIndex)];
}

export function removeVertex(
  draft: BoundaryDraft,
  address: VertexAddress,
): BoundaryDraft {
  return draft[address.ringIndex].positions.length > 1
    ? spliceRing(draft, address, 1, [])
    : removeRing(draft, address.ringIndex);
}

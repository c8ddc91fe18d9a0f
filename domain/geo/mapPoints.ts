import type {Ground} from '../grounds/ground';
import type {Hunt} from '../hunts/hunt';
import type {BoundingBox, LatLng} from './coordinates';
import {getHuntStandPosition, getMeetingPosition} from './huntStand';
import {getBoundingBox, getDistanceMeters} from './measurements';

// A point further away, such as a bar in town, would shrink the ground to a dot.
const MAX_NEARBY_METERS = 3000;

export interface OwnStandPoint extends LatLng {
  name: string | null;
}

export interface HuntPoints {
  ownStand: OwnStandPoint | null;
  meetingPoint: LatLng | null;
}

export function getHuntPoints(
  hunt: Hunt | null,
  ground: Ground | null,
): HuntPoints {
  const standPosition = hunt && getHuntStandPosition(hunt, ground);
  return {
    ownStand: standPosition && {
      ...standPosition,
      name: hunt.standLabel?.trim() || null,
    },
    meetingPoint: hunt && getMeetingPosition(hunt),
  };
}

/** Extends `bounds` to `point` if it is nearby. */
export function includeNearbyPoint(
  bounds: BoundingBox,
  point: LatLng | null,
): BoundingBox {
  if (!point) {
    return bounds;
  }
  const [west, south, east, north] = bounds;
  const nearestPoint = {
    lat: Math.min(north, Math.max(south, point.lat)),
    lng: Math.min(east, Math.max(west, point.lng)),
  };
  return getDistanceMeters(point, nearestPoint) > MAX_NEARBY_METERS
    ? bounds
    : [
        Math.min(west, point.lng),
        Math.min(south, point.lat),
        Math.max(east, point.lng),
        Math.max(north, point.lat),
      ];
}

export function getPointBounds({lat, lng}: LatLng): BoundingBox {
  return [lng, lat, lng, lat];
}

/** The ground and the hunter's stand, with the meeting point if it is nearby. */
export function getOverviewBounds(
  ground: Ground | null,
  {ownStand, meetingPoint}: HuntPoints,
): BoundingBox | null {
  const bounds = getBoundingBox(ground?.boundary ?? null, [
    ...(ground?.stands ?? []),
    ...(ownStand ? [ownStand] : []),
  ]);
  return bounds
    ? includeNearbyPoint(bounds, meetingPoint)
    : meetingPoint && getPointBounds(meetingPoint);
}

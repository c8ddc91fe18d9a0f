import type {Position as GeoJsonPosition} from 'geojson';
import type {Boundary, LatLng} from '../../domain/geo/coordinates';
import type {OwnStandPoint} from '../../domain/geo/mapPoints';
import {getParts} from '../../domain/geo/polygon';
import type {Stand} from '../../domain/grounds/ground';
import {intl} from '../../i18n/intl';
import type {MapMarker, MapPolygon} from '../../services/map';
import {mapColors} from './mapColors';
import {messages} from './messages';
import {
  formatOwnStandName,
  formatStandName,
  getStandMarkerText,
} from './standNames';

function toRing(positions: GeoJsonPosition[]): LatLng[] {
  return positions.map(([lng, lat]) => ({lat, lng}));
}

export function getBoundaryPolygons(boundary: Boundary | null): MapPolygon[] {
  return getParts(boundary).map(([outerRing, ...holes], index) => ({
    id: `boundary-${index}`,
    outerRing: toRing(outerRing),
    holes: holes.map(toRing),
    strokeColor: mapColors.boundary,
    fillColor: mapColors.boundaryFill,
  }));
}

export function getStandMarker(
  {name, lat, lng}: Stand,
  index: number,
  isSelected: boolean,
): MapMarker {
  return {
    id: `stand-${index}`,
    kind: isSelected ? 'selectedStand' : 'stand',
    position: {lat, lng},
    label: formatStandName(name),
    text: getStandMarkerText(name),
  };
}

export function getOwnStandMarker({name, lat, lng}: OwnStandPoint): MapMarker {
  return {
    id: 'ownStand',
    kind: 'ownStand',
    position: {lat, lng},
    label: formatOwnStandName(name),
    text: getStandMarkerText(name ?? ''),
  };
}

export function getPointMarker(
  kind: 'meetingPoint' | 'position',
  {lat, lng}: LatLng,
): MapMarker {
  return {
    id: kind,
    kind,
    position: {lat, lng},
    label: intl.formatMessage(messages[kind]),
  };
}

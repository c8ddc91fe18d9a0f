import type {Position} from 'geojson';
import type {GroundFileBuilder} from './GroundFileBuilder';
import {parsePosition} from './positions';
import {
  findDescendants,
  getAttribute,
  getChildText,
  getTagName,
  type XmlNode,
} from './xml';

function readPosition(point: XmlNode): Position {
  return parsePosition(getAttribute(point, 'lon'), getAttribute(point, 'lat'));
}

/** Sport watches record samples without a position while they have no fix. */
function hasPosition(point: XmlNode): boolean {
  return Boolean(getAttribute(point, 'lon') || getAttribute(point, 'lat'));
}

export function readGpx(root: XmlNode, builder: GroundFileBuilder): void {
  for (const element of findDescendants(root, ['wpt', 'rte', 'trk'])) {
    if (getTagName(element) === 'wpt') {
      builder.addStand(getChildText(element, 'name'), readPosition(element));
    } else {
      const points = findDescendants(element, ['rtept', 'trkpt']);
      builder.addTrack([points.filter(hasPosition).map(readPosition)]);
    }
  }
}

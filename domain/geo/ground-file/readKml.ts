import type {Position} from 'geojson';
import type {GroundFileBuilder} from './GroundFileBuilder';
import {parseKmlCoordinates} from './parseKmlCoordinates';
import {parsePosition} from './positions';
import {
  findDescendants,
  getChildren,
  getChildText,
  getTagName,
  getText,
  type XmlNode,
} from './xml';

// Some programs omit the `kml` element.
export const KML_ROOT_TAGS = ['kml', 'Document', 'Folder', 'Placemark'];

const GEOMETRY_TAGS = [
  'Point',
  'Polygon',
  'LinearRing',
  'LineString',
  'Track',
  'MultiTrack',
];

function readLines(element: XmlNode): Position[][] {
  return findDescendants(element, ['coordinates']).map(coordinates =>
    parseKmlCoordinates(getText(coordinates)),
  );
}

function readRings(polygon: XmlNode): Position[][] {
  const [outerRing = []] = getChildren(polygon, 'outerBoundaryIs').flatMap(
    readLines,
  );
  const holes = getChildren(polygon, 'innerBoundaryIs').flatMap(readLines);
  return [outerRing, ...holes];
}

/** An empty `gx:coord` marks a sample without a position. */
function readTrack(track: XmlNode): Position[] {
  return findDescendants(track, ['coord'])
    .map(coord => getText(coord).trim())
    .filter(text => text !== '')
    .flatMap(text => {
      const [lng, lat] = text.split(/\s+/);
      return lat === undefined || lng.endsWith(',')
        ? parseKmlCoordinates(text)
        : [parsePosition(lng, lat)];
    });
}

function readPlacemark(placemark: XmlNode, builder: GroundFileBuilder): void {
  const name = getChildText(placemark, 'name');
  const lines: Position[][] = [];
  for (const geometry of findDescendants(placemark, GEOMETRY_TAGS)) {
    switch (getTagName(geometry)) {
      case 'Point':
        readLines(geometry)
          .flat()
          .slice(0, 1)
          .forEach(position => builder.addStand(name, position));
        break;
      case 'Polygon':
        builder.addPolygon(readRings(geometry));
        break;
      case 'LinearRing':
        builder.addTrack(readLines(geometry));
        break;
      case 'LineString':
        lines.push(readLines(geometry).flat());
        break;
      default:
        builder.addTrack([readTrack(geometry)]);
    }
  }
  builder.addLines(lines);
}

export function readKml(root: XmlNode, builder: GroundFileBuilder): void {
  const placemarks =
    getTagName(root) === 'Placemark'
      ? [root]
      : findDescendants(root, ['Placemark']);
  placemarks.forEach(placemark => readPlacemark(placemark, builder));
}

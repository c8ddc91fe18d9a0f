import type {Position} from 'geojson';
import type {ElementCounter} from './ElementCounter';
import type {GroundFileBuilder} from './GroundFileBuilder';
import {parsePosition} from './positions';
import {
  findDescendants,
  getAttribute,
  getChildText,
  getTagName,
  getText,
  parseXml,
  type XmlNode,
} from './xml';

/** The parser's nodes take many times the memory of their text. */
const POINTS_PER_BATCH = 1000;

/** Comments and CDATA sections match whole, so a tag inside one is skipped. */
const TRACK_POINT_PATTERN =
  /<!--[\s\S]*?(?:-->|$)|<!\[CDATA\[[\s\S]*?(?:\]\]>|$)|<(?:[\w.-]+:)?(trkpt)\b/g;

function readPosition(point: XmlNode): Position {
  return parsePosition(getAttribute(point, 'lon'), getAttribute(point, 'lat'));
}

/** Sport watches record samples without a position while they have no fix. */
function hasPosition(point: XmlNode): boolean {
  return Boolean(getAttribute(point, 'lon') || getAttribute(point, 'lat'));
}

function readPositions(parent: XmlNode): Position[] {
  return findDescendants(parent, ['rtept', 'trkpt'])
    .filter(hasPosition)
    .map(readPosition);
}

/** Cuts the raw content of segments between track points. */
function splitIntoBatches(text: string): string[] {
  const offsets = [0];
  let pointCount = 0;
  for (const match of text.matchAll(TRACK_POINT_PATTERN)) {
    pointCount += match[1] ? 1 : 0;
    if (pointCount === POINTS_PER_BATCH) {
      offsets.push(match.index);
      pointCount = 0;
    }
  }
  return offsets
    .map((offset, index) => text.slice(offset, offsets[index + 1]))
    .filter(Boolean);
}

function readSegments(track: XmlNode, counter: ElementCounter): Position[] {
  const text = findDescendants(track, ['trkseg']).map(getText).join('');
  return splitIntoBatches(text).flatMap(batch =>
    readPositions(parseXml(`<batch>${batch}</batch>`, ['batch'], counter)),
  );
}

export function readGpx(
  root: XmlNode,
  builder: GroundFileBuilder,
  counter: ElementCounter,
): void {
  for (const element of findDescendants(root, ['wpt', 'rte', 'trk'])) {
    if (getTagName(element) === 'wpt') {
      builder.addStand(getChildText(element, 'name'), readPosition(element));
    } else {
      builder.addTrack([
        readPositions(element),
        readSegments(element, counter),
      ]);
    }
  }
}

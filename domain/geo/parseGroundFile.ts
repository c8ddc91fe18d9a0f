import {hasSignature} from './byteSignature';
import {decodeText} from './ground-file/decodeText';
import {ElementCounter} from './ground-file/ElementCounter';
import {extractKmlEntries} from './ground-file/extractKmlEntries';
import {
  GroundFileBuilder,
  type GroundFile,
} from './ground-file/GroundFileBuilder';
import {readGeoJson} from './ground-file/readGeoJson';
import {readGpx} from './ground-file/readGpx';
import {KML_ROOT_TAGS, readKml} from './ground-file/readKml';
import {getTagName, parseXml} from './ground-file/xml';
import {GroundFileError, MAX_GROUND_FILE_BYTES} from './GroundFileError';

export type {GroundFile};

const ZIP_SIGNATURES = ['PK\x03\x04', 'PK\x05\x06'];
const REPLACEMENT_CHARACTER = '\ufffd';

function readDocument(
  bytes: Uint8Array,
  builder: GroundFileBuilder,
  counter: ElementCounter,
): void {
  const text = decodeText(bytes).trim();
  if (text === '') {
    throw new GroundFileError('emptyFile', 'document has no content');
  }
  if (/^(\{\s*["}]|\[\s*\{)/.test(text)) {
    readGeoJson(text, builder);
  } else if (text.startsWith('<')) {
    const root = parseXml(text, ['gpx', ...KML_ROOT_TAGS], counter);
    if (getTagName(root) === 'gpx') {
      readGpx(root, builder, counter);
    } else {
      readKml(root, builder);
    }
  } else {
    throw new GroundFileError('unknownFormat', 'document is not JSON or XML');
  }
}

/** Invalid bytes matter only when they reach the name of a stand. */
function assertNamesDecoded(
  {stands}: GroundFile,
  documents: Uint8Array[],
): void {
  if (stands.some(stand => stand.name?.includes(REPLACEMENT_CHARACTER))) {
    documents.forEach(document => decodeText(document, {fatal: true}));
  }
}

/**
 * Reads a GPX, GeoJSON, KML or KMZ file, recognised by its content. Each
 * polygon, and each line with three distinct points, is a boundary; each point
 * is a stand. Positions are WGS84, without altitude.
 *
 * @throws GroundFileError when the file is unreadable or exceeds a limit.
 */
export function parseGroundFile(bytes: Uint8Array): GroundFile {
  if (bytes.length > MAX_GROUND_FILE_BYTES) {
    throw new GroundFileError(
      'tooLarge',
      `file size ${bytes.length} exceeds MAX_GROUND_FILE_BYTES ${MAX_GROUND_FILE_BYTES}`,
    );
  }
  const isZip = ZIP_SIGNATURES.some(signature =>
    hasSignature(bytes, signature),
  );
  const documents = isZip ? extractKmlEntries(bytes) : [bytes];
  const builder = new GroundFileBuilder();
  const counter = new ElementCounter();
  documents.forEach(document => readDocument(document, builder, counter));
  assertNamesDecoded(builder.result, documents);
  return builder.result;
}

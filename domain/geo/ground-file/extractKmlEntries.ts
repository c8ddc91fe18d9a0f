import {unzipSync, type UnzipFileInfo, type Unzipped} from 'fflate';
import {GroundFileError, MAX_GROUND_FILE_BYTES} from '../GroundFileError';

/** macOS adds a `._name` metadata entry for each file that it compresses. */
function isKmlEntry({name}: UnzipFileInfo): boolean {
  return /\.kml$/i.test(name) && !/(^|\/)\._/.test(name);
}

function unzipKmlEntries(bytes: Uint8Array): Unzipped {
  let totalBytes = 0;
  // fflate allocates only the declared size, so a false size cannot pass the
  // limit: it yields a truncated entry.
  const filter = (entry: UnzipFileInfo): boolean => {
    if (!isKmlEntry(entry)) {
      return false;
    }
    totalBytes += Math.max(entry.originalSize, entry.size);
    if (totalBytes > MAX_GROUND_FILE_BYTES) {
      throw new GroundFileError(
        'tooLargeUnzipped',
        `unzipped size ${totalBytes} exceeds MAX_GROUND_FILE_BYTES ${MAX_GROUND_FILE_BYTES}`,
      );
    }
    return true;
  };
  try {
    return unzipSync(bytes, {filter});
  } catch (error) {
    throw error instanceof GroundFileError
      ? error
      : new GroundFileError('damaged', `invalid ZIP: ${error}`);
  }
}

/** Returns every KML entry, because `doc.kml` may only link to the others. */
export function extractKmlEntries(bytes: Uint8Array): Uint8Array[] {
  const entries = Object.values(unzipKmlEntries(bytes));
  if (entries.length === 0) {
    throw new GroundFileError('archiveWithoutKml', 'ZIP has no .kml entry');
  }
  return entries;
}

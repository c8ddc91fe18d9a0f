import type {FileStore} from '../../../services/storage';
import {
  createFakeSystemService,
  type FakeSystemService,
} from '../../fakes/system';
import {createBlob} from '../../samples/canvas';

/** Records the URLs that the app opens, and shares a file as a download. */
export function createSystemService(
  temporaryFiles: FileStore,
): FakeSystemService {
  const system = createFakeSystemService(temporaryFiles);
  system.shareFile = async (path, mimeType) => {
    if (system.shareOutcome === 'cancel') {
      return false;
    }
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      createBlob(await temporaryFiles.read(path), mimeType),
    );
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
    URL.revokeObjectURL(link.href);
    return true;
  };
  return system;
}

import type {SystemService} from '../../services/device';
import type {FileStore} from '../../services/storage';

export interface SharedFile {
  path: string;
  mimeType: string;
  /** The content at the time of sharing. */
  bytes: Uint8Array;
}

export interface FakeSystemService extends SystemService {
  openedUrls: string[];
  openSettingsCount: number;
  sharedFiles: SharedFile[];
  shareOutcome: 'success' | 'cancel';
}

export function createFakeSystemService(
  temporaryFiles: FileStore,
): FakeSystemService {
  const service: FakeSystemService = {
    deviceModel: 'Teléfono de prueba',
    appVersion: '1.0.0',
    openedUrls: [],
    openSettingsCount: 0,
    sharedFiles: [],
    shareOutcome: 'success',
    async openSettings() {
      service.openSettingsCount += 1;
    },
    async openUrl(url) {
      service.openedUrls.push(url);
    },
    async shareFile(path, mimeType) {
      const bytes = await temporaryFiles.read(path);
      if (service.shareOutcome === 'cancel') {
        return false;
      }
      service.sharedFiles.push({path, mimeType, bytes});
      return true;
    },
  };
  return service;
}

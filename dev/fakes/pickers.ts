import {AppError} from '../../domain/errors';
import type {PickedFile, PickerService} from '../../services/media';
import type {FileStore} from '../../services/storage';

/** A picker that opens with nothing queued is cancelled. */
export interface FakePickerService extends PickerService {
  /** Queues one selection from the photo library. */
  queueImages(images: {bytes: Uint8Array}[]): void;
  /** Queues one selection from the file browser. */
  queueFile(bytes: Uint8Array): void;
}

export function createFakePickerService(
  temporaryFiles: FileStore,
): FakePickerService {
  const imageSelections: {bytes: Uint8Array}[][] = [];
  const fileSelections: Uint8Array[] = [];
  let copyCount = 0;

  async function copyFile(bytes: Uint8Array): Promise<PickedFile> {
    copyCount += 1;
    const path = `picked-${copyCount}`;
    await temporaryFiles.write(path, bytes);
    return {path, sizeBytes: bytes.length};
  }

  return {
    queueImages(images) {
      imageSelections.push(images);
    },
    queueFile(bytes) {
      fileSelections.push(bytes);
    },
    pickImages(maxCount) {
      const images = imageSelections.shift() ?? [];
      return Promise.all(
        images.slice(0, maxCount).map(({bytes}) => copyFile(bytes)),
      );
    },
    async pickFile(maxBytes) {
      const bytes = fileSelections.shift();
      if (!bytes) {
        return null;
      }
      if (bytes.length > maxBytes) {
        throw new AppError(
          'fileTooLarge',
          `sizeBytes ${bytes.length} exceeds maxBytes ${maxBytes}`,
        );
      }
      return copyFile(bytes);
    },
  };
}

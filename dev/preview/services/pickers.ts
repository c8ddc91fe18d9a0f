import {AppError} from '../../../domain/errors';
import type {PickedFile, PickerService} from '../../../services/media';
import type {FileStore} from '../../../services/storage';

/** Resolves an empty list when cancelled. */
export function chooseFiles(
  accept: string,
  multiple: boolean,
): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, {type: 'file', hidden: true, accept, multiple});
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve([...(input.files ?? [])]);
    };
    input.click();
  });
}

export function createPickerService(temporaryFiles: FileStore): PickerService {
  async function copyFile(file: File): Promise<PickedFile> {
    const path = `picked/${crypto.randomUUID()}`;
    await temporaryFiles.write(path, new Uint8Array(await file.arrayBuffer()));
    return {path, sizeBytes: file.size};
  }

  return {
    async pickImages(maxCount) {
      const files = await chooseFiles('image/*', maxCount > 1);
      return Promise.all(files.slice(0, maxCount).map(copyFile));
    },
    async pickFile(maxBytes) {
      const [file] = await chooseFiles('', false);
      if (!file) {
        return null;
      }
      if (file.size > maxBytes) {
        throw new AppError(
          'fileTooLarge',
          `file size ${file.size} exceeds maxBytes ${maxBytes}`,
        );
      }
      return copyFile(file);
    },
  };
}

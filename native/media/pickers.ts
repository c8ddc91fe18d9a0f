import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {launchImageLibrary} from 'react-native-image-picker';
import {AppError} from '../../domain/errors';
import type {PickedFile, PickerService} from '../../services/media';
import {getErrorField} from '../errors';
import {throwWriteError} from '../files/diskSpace';
import {getFileSize, moveFile} from '../files/fileOperations';
import {removeLibraryCopies, temporaryFiles} from '../files/fileSystem';
import {createUniqueFileName, toAbsolutePath} from '../files/paths';

/** React Native's iOS image loader appends `.png` to a name without one. */
const EXTENSION = 'bin';

function assertSizeWithinLimit(sizeBytes: number, maxBytes: number): void {
  if (sizeBytes > maxBytes) {
    throw new AppError(
      'fileTooLarge',
      `sizeBytes ${sizeBytes} exceeds maxBytes ${maxBytes}`,
    );
  }
}

async function moveToTemporaryFiles(
  fileUrl: string,
  maxBytes = Infinity,
): Promise<PickedFile> {
  const source = toAbsolutePath(fileUrl);
  const sizeBytes = (await getFileSize(source)) ?? 0;
  assertSizeWithinLimit(sizeBytes, maxBytes);
  const path = createUniqueFileName(EXTENSION);
  await moveFile(source, temporaryFiles.getAbsolutePath(path)).catch(
    throwWriteError,
  );
  return {path, sizeBytes};
}

async function pickImages(maxCount: number): Promise<PickedFile[]> {
  const response = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: maxCount,
    assetRepresentationMode: 'compatible',
  });
  if (response.errorCode) {
    const message = `Image picker failed: ${
      response.errorMessage ?? response.errorCode
    }`;
    return throwWriteError({message}, new AppError('invalidImage', message));
  }
  // Android's fallback picker ignores selectionLimit.
  const urls = (response.assets ?? [])
    .flatMap(asset => asset.uri ?? [])
    .slice(0, maxCount);
  const files: PickedFile[] = [];
  try {
    for (const url of urls) {
      files.push(await moveToTemporaryFiles(url));
    }
  } catch (error) {
    await Promise.all(files.map(file => temporaryFiles.remove(file.path)));
    throw error;
  }
  return files;
}

async function pickFile(maxBytes: number): Promise<PickedFile | null> {
  try {
    // A type filter would disable valid GPX and KML files.
    const [file] = await pick({mode: 'import', type: types.allFiles});
    // Some providers report no size, so the copy is measured as well.
    assertSizeWithinLimit(file.size ?? 0, maxBytes);
    const [copy] = await keepLocalCopy({
      files: [{uri: file.uri, fileName: `picked.${EXTENSION}`}],
      destination: 'cachesDirectory',
    });
    return await (copy.status === 'success'
      ? moveToTemporaryFiles(copy.localUri, maxBytes)
      : throwWriteError(new Error(copy.copyError)));
  } catch (error) {
    if (getErrorField(error, 'code') === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

// Both libraries leave unencrypted copies whose paths they do not report.
export const pickers: PickerService = {
  pickImages: maxCount => pickImages(maxCount).finally(removeLibraryCopies),
  pickFile: maxBytes => pickFile(maxBytes).finally(removeLibraryCopies),
};

import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type {FileSystem} from '../../services/storage';
import {createFileStore} from './createFileStore';
import {getFreeBytes} from './diskSpace';
import {removeChildren} from './fileOperations';

/**
 * What the pickers, the resizer and the PDF renderer create: a UUID as a file
 * or directory name, Android's picked images, and iOS's copies of picked files.
 */
const LIBRARY_COPY_PATTERN =
  /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}|^rn_image_picker_|-Inbox$|NSItemProvider/i;

const {CacheDir, DocumentDir, LibraryDir} = BlobUtil.fs.dirs;

// AppDelegate.swift and data_extraction_rules.xml exclude these from backups.
const files = createFileStore(
  Platform.OS === 'ios'
    ? `${LibraryDir}/Application Support/morral`
    : `${DocumentDir}/morral`,
);

// Android shares files only from the cache directory.
export const temporaryFiles = createFileStore(`${CacheDir}/morral`);

/** The percent-encoded `file://` URL of a path of `fileSystem.files`. */
export const getStoredFileUrl = files.getUrl;

export async function removeLibraryCopies(): Promise<void> {
  const directories =
    Platform.OS === 'ios'
      ? [CacheDir, DocumentDir.replace(/Documents$/, 'tmp')]
      : [CacheDir];
  await Promise.all(
    directories.map(directory =>
      removeChildren(directory, name => LIBRARY_COPY_PATTERN.test(name)),
    ),
  );
}

export const fileSystem: FileSystem = {
  files,
  temporaryFiles,
  async clearTemporaryFiles() {
    await Promise.all([
      temporaryFiles.remove(''),
      temporaryFiles.clearStaging(),
      files.clearStaging(),
      removeLibraryCopies(),
    ]);
  },
  getFreeBytes,
};

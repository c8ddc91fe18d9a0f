import {
  hasPdfHeader,
  MAX_IMPORTED_FILE_BYTES,
  PDF_HEADER_SEARCH_BYTES,
} from '../domain/documents/importedFile';
import type {ParsedDocument} from '../domain/ocr/parseDocumentPages';
import {type JpegImage, PHOTO_JPEG_OPTIONS} from '../domain/photos/photo';
import type {PdfFile, PickedFile} from '../services/media';
import type {AppThunk} from './thunk';

/** For work that handles its items one at a time. */
export interface BatchOptions {
  /** Once aborted, the remaining items are skipped. */
  signal: AbortSignal;
  onProgress(completedCount: number): void;
}

export interface BatchResult<Output> {
  outputs: Output[];
  /** One for each item that failed. */
  errors: unknown[];
}

/** Sequential, because each item holds a decoded image in memory. */
async function runBatch<Item, Output>(
  items: Item[],
  processItem: (item: Item) => Promise<Output>,
  {signal, onProgress}: BatchOptions,
): Promise<BatchResult<Output>> {
  const result: BatchResult<Output> = {outputs: [], errors: []};
  for (const [index, item] of items.entries()) {
    if (signal.aborted) {
      break;
    }
    try {
      result.outputs.push(await processItem(item));
    } catch (error) {
      result.errors.push(error);
    }
    onProgress(index + 1);
  }
  return result;
}

export function removePickedFiles(files: PickedFile[]): AppThunk {
  return async (_dispatch, _getState, {fileSystem}) => {
    // The next launch clears any file that cannot be removed now.
    await Promise.allSettled(
      files.map(({path}) => fileSystem.temporaryFiles.remove(path)),
    );
  };
}

/** Opens the file browser. Resolves null when cancelled. The caller removes `file`. */
export function pickDocumentFile(): AppThunk<
  Promise<{file: PickedFile; isPdf: boolean} | null>
> {
  return async (dispatch, _getState, {pickers, fileSystem}) => {
    const file = await pickers.pickFile(MAX_IMPORTED_FILE_BYTES);
    if (!file) {
      return null;
    }
    try {
      const firstBytes = await fileSystem.temporaryFiles.readRange(
        file.path,
        0,
        Math.min(file.sizeBytes, PDF_HEADER_SEARCH_BYTES),
      );
      return {file, isPdf: hasPdfHeader(firstBytes)};
    } catch (error) {
      await dispatch(removePickedFiles([file]));
      throw error;
    }
  };
}

/** Re-encodes `files` and removes them. */
export function importImageFiles(
  files: PickedFile[],
  options: BatchOptions,
): AppThunk<Promise<BatchResult<JpegImage>>> {
  return async (dispatch, _getState, {images}) => {
    const result = await runBatch(
      files,
      ({path}) => images.importFile(path, PHOTO_JPEG_OPTIONS),
      options,
    );
    await dispatch(removePickedFiles(files));
    return result;
  };
}

export function renderPdfPages(
  pdfFile: PdfFile,
  pageIndexes: number[],
  options: BatchOptions,
): Promise<BatchResult<JpegImage>> {
  return runBatch(
    pageIndexes,
    pageIndex => pdfFile.renderPage(pageIndex, PHOTO_JPEG_OPTIONS),
    options,
  );
}

/** Resolves null when the parser fails, or recognition fails on every image. */
export function recognizeDocument(
  images: JpegImage[],
  options: BatchOptions,
): AppThunk<Promise<ParsedDocument | null>> {
  return async (_dispatch, _getState, {textRecognition}) => {
    const {outputs: linesByPage} = await runBatch(
      images,
      image => textRecognition.recognizeLines(image),
      options,
    );
    if (linesByPage.length === 0) {
      return null;
    }
    return import('../domain/ocr/parseDocumentPages')
      .then(({parseDocumentPages}) => parseDocumentPages(linesByPage))
      .catch(() => null);
  };
}

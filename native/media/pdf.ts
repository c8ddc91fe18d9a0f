import {PdfPageImage} from '@dariyd/react-native-pdf-page-image';
import pLimit from 'p-limit';
import {AppError} from '../../domain/errors';
import type {JpegImage, JpegOptions} from '../../domain/photos/photo';
import type {PdfService} from '../../services/media';
import {getErrorField} from '../errors';
import {throwWriteError} from '../files/diskSpace';
import {readFile} from '../files/fileOperations';
import {temporaryFiles} from '../files/fileSystem';
import {toAbsolutePath} from '../files/paths';

/** The library's largest scale, so that `maxDimension` sets the size. */
const MAX_SCALE = 10;

// The library's document cache is not thread-safe on iOS.
const runExclusively = pLimit(1);

/**
 * Every library call opens the document. Closing it straight afterwards
 * deletes the unencrypted page that the call wrote.
 */
function runAndClose<Result>(
  pdfPath: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  return runExclusively(() =>
    operation().finally(() => PdfPageImage.close(pdfPath)),
  );
}

function createPdfError(cause: unknown): AppError {
  const message = getErrorField(cause, 'message');
  const code = /password/i.test(message) ? 'pdfEncrypted' : 'pdfDamaged';
  return new AppError(code, `PDF is unreadable: ${message}`, {cause});
}

async function getPageCount(pdfPath: string): Promise<number> {
  const {pageCount} = await PdfPageImage.open(pdfPath).catch(error => {
    throw createPdfError(error);
  });
  if (pageCount === 0) {
    throw new AppError('pdfDamaged', 'pageCount is 0');
  }
  return pageCount;
}

async function renderPage(
  pdfPath: string,
  pageIndex: number,
  {maxSide, quality}: JpegOptions,
): Promise<JpegImage> {
  const {uri, width, height} = await PdfPageImage.generate(
    pdfPath,
    pageIndex,
    MAX_SCALE,
    {format: 'jpeg', quality, maxDimension: maxSide},
  ).catch(error => throwWriteError(error, createPdfError(error)));
  return {bytes: await readFile(toAbsolutePath(uri)), width, height};
}

export const pdf: PdfService = {
  async open(path) {
    // Not a URL: Android does not percent-decode one.
    const pdfPath = temporaryFiles.getAbsolutePath(path);
    return {
      pageCount: await runAndClose(pdfPath, () => getPageCount(pdfPath)),
      renderPage: (pageIndex, options) =>
        runAndClose(pdfPath, () => renderPage(pdfPath, pageIndex, options)),
      // Resolves after the pending renders, so the caller can remove the file.
      close: () => runExclusively(() => PdfPageImage.close(pdfPath)),
    };
  },
};

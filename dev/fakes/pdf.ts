import {utf8fromString, utf8toString} from '@exodus/bytes/utf8.js';
import {AppError} from '../../domain/errors';
import type {PdfService} from '../../services/media';
import type {FileStore} from '../../services/storage';
import {
  decodeFakeJpeg,
  encodeFakeJpeg,
  scaleToLongSide,
  type ImageDescription,
} from './jpeg';

const HEADER = '%PDF-1.7\n';

interface PdfDescription {
  pages: ImageDescription[];
  isEncrypted: boolean;
}

export interface FakePdfService extends PdfService {
  /** Files that were opened and not closed. */
  openFileCount: number;
}

/** Returns a PDF header followed by a description of the fake JPEG `pages`. */
export function encodeFakePdf(
  pages: {bytes: Uint8Array}[],
  {isEncrypted = false}: {isEncrypted?: boolean} = {},
): Uint8Array {
  const description: PdfDescription = {
    pages: pages.map(({bytes}) => decodeFakeJpeg(bytes)),
    isEncrypted,
  };
  return utf8fromString(HEADER + JSON.stringify(description));
}

function decodeFakePdf(bytes: Uint8Array): PdfDescription {
  try {
    return JSON.parse(utf8toString(bytes).slice(HEADER.length));
  } catch (cause) {
    throw new AppError(
      'pdfDamaged',
      `Cannot decode a PDF of ${bytes.length} bytes`,
      {cause},
    );
  }
}

export function createFakePdfService(
  temporaryFiles: FileStore,
): FakePdfService {
  const service: FakePdfService = {
    openFileCount: 0,
    async open(path) {
      const {pages, isEncrypted} = decodeFakePdf(
        await temporaryFiles.read(path),
      );
      if (isEncrypted) {
        throw new AppError('pdfEncrypted', `PDF at ${path} needs a password`);
      }
      service.openFileCount += 1;
      return {
        pageCount: pages.length,
        async renderPage(pageIndex, {maxSide}) {
          const page = pages[pageIndex];
          return encodeFakeJpeg({...page, ...scaleToLongSide(page, maxSide)});
        },
        async close() {
          service.openFileCount -= 1;
        },
      };
    },
  };
  return service;
}

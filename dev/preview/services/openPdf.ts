import {
  getDocument,
  GlobalWorkerOptions,
  type PDFDocumentProxy,
} from 'pdfjs-dist';
import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import {AppError} from '../../../domain/errors';
import type {PdfFile} from '../../../services/media';
import {encodeJpeg} from '../../samples/canvas';

GlobalWorkerOptions.workerSrc = workerUrl;

async function loadDocument(data: Uint8Array): Promise<PDFDocumentProxy> {
  const loadingTask = getDocument({data, isEvalSupported: false});
  try {
    return await loadingTask.promise;
  } catch (cause) {
    await loadingTask.destroy();
    const {name, message} = cause as Error;
    const code = name === 'PasswordException' ? 'pdfEncrypted' : 'pdfDamaged';
    throw new AppError(code, message, {cause});
  }
}

export async function openPdf(bytes: Uint8Array): Promise<PdfFile> {
  const pdf = await loadDocument(bytes);
  return {
    pageCount: pdf.numPages,
    async renderPage(pageIndex, {maxSide, quality}) {
      const page = await pdf.getPage(pageIndex + 1);
      const {width, height} = page.getViewport({scale: 1});
      const viewport = page.getViewport({
        scale: maxSide / Math.max(width, height),
      });
      const canvas = document.createElement('canvas');
      canvas.width = Math.round(viewport.width);
      canvas.height = Math.round(viewport.height);
      const canvasContext = canvas.getContext('2d') as CanvasRenderingContext2D;
      await page.render({canvasContext, viewport}).promise;
      return encodeJpeg(canvas, quality);
    },
    close: () => pdf.destroy(),
  };
}

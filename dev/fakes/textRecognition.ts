import type {JpegImage} from '../../domain/photos/photo';
import type {TextLine} from '../../domain/textLine';
import type {TextRecognitionService} from '../../services/media';
import {decodeFakeJpeg} from './jpeg';

export interface FakeTextRecognitionService extends TextRecognitionService {
  outcome: 'success' | 'failure';
  /** Sets the text of `image` and of its resized or cropped copies. */
  setLines(image: JpegImage, lines: (string | TextLine)[]): void;
}

export function createFakeTextRecognitionService(): FakeTextRecognitionService {
  const linesByContent = new Map<string, TextLine[]>();
  const service: FakeTextRecognitionService = {
    outcome: 'success',
    setLines(image, lines) {
      linesByContent.set(
        decodeFakeJpeg(image.bytes).content,
        lines.map(line => (typeof line === 'string' ? {text: line} : line)),
      );
    },
    async recognizeLines(image) {
      if (service.outcome === 'failure') {
        throw new Error('Injected text recognition failure');
      }
      return linesByContent.get(decodeFakeJpeg(image.bytes).content) ?? [];
    },
  };
  return service;
}

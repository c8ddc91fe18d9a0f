import type {Line, Worker} from 'tesseract.js';
import type {TextLine} from '../../../domain/textLine';
import type {TextRecognitionService} from '../../../services/media';
import {createBlob} from '../../samples/canvas';

async function startWorker(): Promise<Worker> {
  const {createWorker, OEM, PSM} = await import('tesseract.js');
  const baseUrl = `${location.origin}/tesseract`;
  const worker = await createWorker('spa', OEM.LSTM_ONLY, {
    workerPath: `${baseUrl}/worker.min.js`,
    corePath: `${baseUrl}/tesseract-core-simd-lstm.wasm.js`,
    langPath: baseUrl,
    cacheMethod: 'none',
  });
  // Like the phone's recogniser, this mode returns each field as its own line.
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SPARSE_TEXT,
    user_defined_dpi: '300',
  });
  return worker;
}

function toTextLine({text, bbox: {x0, y0, x1, y1}}: Line): TextLine {
  return {
    text: text.trim(),
    frame: {left: x0, top: y0, width: x1 - x0, height: y1 - y0},
  };
}

export function createTextRecognitionService(): TextRecognitionService {
  let workerPromise: Promise<Worker> | undefined;
  return {
    async recognizeLines({bytes}) {
      workerPromise ??= startWorker();
      const worker = await workerPromise;
      const {data} = await worker.recognize(
        createBlob(bytes),
        {},
        {blocks: true},
      );
      return (data.blocks ?? [])
        .flatMap(block => block.paragraphs)
        .flatMap(paragraph => paragraph.lines)
        .map(toTextLine);
    },
  };
}

import type {Line, Word, Worker} from 'tesseract.js';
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
  // The sparse modes skip light text on a dark band, such as a card's heading.
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.AUTO,
    user_defined_dpi: '300',
  });
  return worker;
}

/** Tesseract joins columns into one line, which the phone's recogniser does not. */
function splitColumns({words, rowAttributes}: Line): Word[][] {
  const maxGap = 1.5 * rowAttributes.rowHeight;
  const columns: Word[][] = [];
  words.forEach((word, index) => {
    if (index === 0 || word.bbox.x0 - words[index - 1].bbox.x1 > maxGap) {
      columns.push([]);
    }
    columns[columns.length - 1].push(word);
  });
  return columns;
}

function toTextLine(words: Word[]): TextLine {
  const left = words[0].bbox.x0;
  const top = Math.min(...words.map(({bbox}) => bbox.y0));
  return {
    text: words.map(({text}) => text).join(' '),
    frame: {
      left,
      top,
      width: Math.max(...words.map(({bbox}) => bbox.x1)) - left,
      height: Math.max(...words.map(({bbox}) => bbox.y1)) - top,
    },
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
        .flatMap(splitColumns)
        .map(toTextLine)
        .filter(({text}) => /[\p{L}\d]/u.test(text));
    },
  };
}

import {createReadStream, readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {basename} from 'node:path';
import type {Plugin} from 'vite';

const {resolve} = createRequire(import.meta.url);

const ASSET_PATHS = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/spa/4.0.0_best_int/spa.traineddata.gz',
].map(specifier => resolve(specifier));

/** Serves Tesseract's files under `/tesseract/`, in place of its default CDN. */
export function createTesseractAssetsPlugin(): Plugin {
  return {
    name: 'morral:tesseract-assets',
    configureServer({middlewares}) {
      for (const path of ASSET_PATHS) {
        middlewares.use(
          `/tesseract/${basename(path)}`,
          (_request, response) => {
            response.setHeader(
              'Content-Type',
              path.endsWith('.js') ? 'text/javascript' : 'application/gzip',
            );
            createReadStream(path).pipe(response);
          },
        );
      }
    },
    generateBundle() {
      for (const path of ASSET_PATHS) {
        this.emitFile({
          type: 'asset',
          fileName: `tesseract/${basename(path)}`,
          source: readFileSync(path),
        });
      }
    },
  };
}

import {CanceledError} from 'axios';
import type {FakeHttpClient} from '../../dev/fakes/httpClient';

interface TileResponse {
  status?: number;
  body?: Uint8Array;
  headers?: Record<string, string>;
}

/** `pending` leaves the request open until it is aborted. */
export type TileResponder = (tilePath: string) => TileResponse | 'pending';

/** Has the first and last bytes of a JPEG image. */
export function buildTileImage(byteCount = 10_000) {
  const bytes = new Uint8Array(byteCount);
  bytes.set([0xff, 0xd8, 0xff]);
  bytes.set([0xff, 0xd9], byteCount - 2);
  return bytes;
}

/** Answers each request with an image, unless `respond` says otherwise for its `z/x/y`. */
export function serveTiles(
  httpClient: FakeHttpClient,
  respond: TileResponder = () => ({}),
) {
  const requestedPaths: string[] = [];
  httpClient.transport = async config => {
    const [tilePath] = config.url.match(/\d+\/\d+\/\d+/);
    requestedPaths.push(tilePath);
    const response = respond(tilePath);
    if (response === 'pending') {
      await new Promise(resolve => {
        config.signal.addEventListener('abort', resolve);
        if (config.signal.aborted) {
          resolve(undefined);
        }
      });
      throw new CanceledError();
    }
    const {status = 200, body = buildTileImage(), headers = {}} = response;
    return {status, statusText: '', headers, config, data: body.buffer};
  };
  return requestedPaths;
}

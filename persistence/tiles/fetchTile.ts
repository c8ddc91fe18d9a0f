import {type AxiosResponse, isAxiosError} from 'axios';
import {detectImageFormat} from '../../domain/geo/imageFormat';
import type {Services} from '../../services/services';
import {TileDownloadError} from './TileDownloadError';

const REQUEST_TIMEOUT_MS = 30_000;
const MAX_ATTEMPT_COUNT = 5;
const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 60_000;

export interface TileRequestContext
  extends Pick<Services, 'httpClient' | 'network'> {
  signal: AbortSignal;
}

/** Resolves early when `signal` aborts. */
function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(finishWait, signal.aborted ? 0 : delayMs);
    signal.addEventListener('abort', finishWait);
    function finishWait(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWait);
      resolve();
    }
  });
}

function getRetryDelayMs(attempt: number, response?: AxiosResponse): number {
  const retryAfterMs = Number(response?.headers['retry-after']) * 1000 || 0;
  const backoffMs = FIRST_RETRY_DELAY_MS * 2 ** (attempt - 1);
  return Math.min(MAX_RETRY_DELAY_MS, Math.max(retryAfterMs, backoffMs));
}

/** Resolves undefined when no response arrives. */
async function requestTile(
  {httpClient, signal}: TileRequestContext,
  url: string,
): Promise<AxiosResponse<ArrayBuffer> | undefined> {
  try {
    return await httpClient.get<ArrayBuffer>(url, {
      responseType: 'arraybuffer',
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: null,
      signal,
    });
  } catch (error) {
    if (isAxiosError(error) && !signal.aborted) {
      return undefined;
    }
    throw error;
  }
}

/**
 * Resolves with a complete image. Repeats the request with backoff after 429,
 * 5xx, or a lost response while the phone is connected.
 */
export async function fetchTile(
  context: TileRequestContext,
  url: string,
): Promise<Uint8Array> {
  for (let attempt = 1; ; attempt++) {
    const response = await requestTile(context, url);
    if (response?.status === 200) {
      const bytes = new Uint8Array(response.data);
      if (detectImageFormat(bytes) === null) {
        throw new TileDownloadError('server', 'response body is not an image');
      }
      return bytes;
    }
    const isTransient = response
      ? response.status === 429 || response.status >= 500
      : await context.network.isConnected();
    if (!isTransient || attempt === MAX_ATTEMPT_COUNT) {
      throw new TileDownloadError(
        response ? 'server' : 'network',
        `attempt ${attempt} ended with status ${response?.status ?? 'none'}`,
      );
    }
    await waitForDelay(getRetryDelayMs(attempt, response), context.signal);
  }
}

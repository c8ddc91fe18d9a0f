import {utf8toStringLoose} from '@exodus/bytes/utf8.js';
import {type AxiosRequestConfig, type AxiosResponse, isAxiosError} from 'axios';
import {parseJson} from '../persistence/json';
import type {Services} from '../services/services';
import type {components} from './apiSchema';
import {ApiError, type ApiErrorCode, hasApiErrorCode} from './failures';

export type Schemas = components['schemas'];

const ACCOUNT_TIMEOUT_MS = 10_000;
const TRANSFER_TIMEOUT_MS = 120_000;

/** Methods reject with ApiError. */
export interface ApiClient {
  signIn(request: Schemas['SignInRequest']): Promise<Schemas['SignInResponse']>;
  signOut(): Promise<void>;
  updateAccount(update: Schemas['AccountUpdate']): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Resolves null only when the API itself says that there is no key. */
  getKey(): Promise<Schemas['AccountKey'] | null>;
  putKey(key: Schemas['AccountKey']): Promise<void>;
  push(request: Schemas['PushRequest']): Promise<Schemas['PushResponse']>;
  pull(since: string | null): Promise<Schemas['PullResponse']>;
  /** Resolves null only when the API itself says that there is no such file. */
  getFile(remoteKey: string): Promise<Uint8Array | null>;
  putFile(remoteKey: string, bytes: Uint8Array): Promise<void>;
}

function getResponseCode({
  config,
  data,
}: AxiosResponse): ApiErrorCode | undefined {
  const body: Schemas['ErrorResponse'] | null =
    config.responseType === 'arraybuffer'
      ? parseJson(utf8toStringLoose(new Uint8Array(data)))
      : data;
  return body?.code;
}

function getErrorCode(error: unknown): ApiErrorCode {
  const response = isAxiosError(error) ? error.response : undefined;
  if (!response) {
    return 'no_response';
  }
  const isSessionRefused =
    response.status === 401 && response.config.headers.has('Authorization');
  return isSessionRefused
    ? 'session_invalid'
    : getResponseCode(response) ?? 'unexpected_response';
}

/** Some proxies label an empty body as HTML. */
function isHtmlPage({data, headers}: AxiosResponse): boolean {
  return (
    Boolean(data) && String(headers['content-type']).startsWith('text/html')
  );
}

function ignoreErrorCode(code: ApiErrorCode): (error: unknown) => null {
  return error => {
    if (hasApiErrorCode(error, code)) {
      return null;
    }
    throw error;
  };
}

export function createApiClient(
  {buildSettings, httpClient}: Pick<Services, 'buildSettings' | 'httpClient'>,
  sessionToken: string | null,
  signal: AbortSignal,
): ApiClient {
  /** An HTML page, or a response without `requiredField`, is not the API's. */
  async function sendRequest<Body>(
    config: AxiosRequestConfig,
    requiredField?: keyof Body,
  ): Promise<Body> {
    const route = `${config.method} ${config.url}`;
    const response = await httpClient
      .request<Body>({
        baseURL: buildSettings.apiBaseUrl,
        timeout: ACCOUNT_TIMEOUT_MS,
        signal,
        ...config,
        headers: {
          ...config.headers,
          ...(sessionToken && {Authorization: `Bearer ${sessionToken}`}),
        },
      })
      .catch(error => {
        const code = signal.aborted ? 'aborted' : getErrorCode(error);
        throw new ApiError(code, `${route} failed with ${code}`);
      });
    if (
      isHtmlPage(response) ||
      (requiredField && response.data?.[requiredField] === undefined)
    ) {
      throw new ApiError(
        'unexpected_response',
        `${route} returned a body that is not the API's`,
      );
    }
    return response.data;
  }

  return {
    signIn: data =>
      sendRequest({method: 'POST', url: '/auth/apple', data}, 'sessionToken'),
    signOut: () => sendRequest({method: 'DELETE', url: '/auth/session'}),
    updateAccount: data =>
      sendRequest({method: 'PATCH', url: '/account', data}),
    deleteAccount: () =>
      sendRequest({
        method: 'DELETE',
        url: '/account',
        validateStatus: status => status === 200,
      }),
    getKey: () =>
      sendRequest<Schemas['AccountKey']>(
        {method: 'GET', url: '/keys'},
        'keyId',
      ).catch(ignoreErrorCode('key_not_found')),
    putKey: data => sendRequest({method: 'PUT', url: '/keys', data}),
    push: data =>
      sendRequest(
        {method: 'POST', url: '/sync/push', data, timeout: TRANSFER_TIMEOUT_MS},
        'staleIds',
      ),
    pull: since =>
      sendRequest(
        {
          method: 'GET',
          url: '/sync/pull',
          params: {since},
          timeout: TRANSFER_TIMEOUT_MS,
        },
        'cursor',
      ),
    getFile: remoteKey =>
      sendRequest<ArrayBuffer>({
        method: 'GET',
        url: `/files/${encodeURIComponent(remoteKey)}`,
        responseType: 'arraybuffer',
        timeout: TRANSFER_TIMEOUT_MS,
      }).then(
        buffer => new Uint8Array(buffer),
        ignoreErrorCode('file_not_found'),
      ),
    putFile: (remoteKey, bytes) =>
      sendRequest({
        method: 'PUT',
        url: `/files/${encodeURIComponent(remoteKey)}`,
        // axios sends a view's whole buffer, so copy exactly these bytes.
        data: new Uint8Array(bytes).buffer,
        headers: {'Content-Type': 'application/octet-stream'},
        timeout: TRANSFER_TIMEOUT_MS,
      }),
  };
}

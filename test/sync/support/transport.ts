import {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type {Phone} from './phone';

export type Interceptor = (
  config: InternalAxiosRequestConfig,
  send: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

/**
 * Passes the next `count` requests that start with `route`, such as
 * `PUT /files`, to `interceptor`. Returns a function that removes it.
 */
export function interceptRequests(
  {services: {httpClient}}: Phone,
  route: string,
  interceptor: Interceptor,
  count = Infinity,
) {
  const {transport} = httpClient;
  let remainingCount = count;
  httpClient.transport = config => {
    const requestRoute = `${config.method?.toUpperCase()} ${config.url}`;
    if (remainingCount === 0 || !requestRoute.startsWith(route)) {
      return transport(config);
    }
    remainingCount -= 1;
    return interceptor(config, () => transport(config));
  };
  return () => {
    remainingCount = 0;
  };
}

export const loseRequest: Interceptor = async config => {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
};

export const loseResponse: Interceptor = async (config, send) => {
  await send().catch(() => undefined);
  return loseRequest(config, send);
};

/** Runs `action` while the request is on its way to the server. */
export function runBeforeRequest(action: () => Promise<unknown>): Interceptor {
  return async (_config, send) => {
    await action();
    return send();
  };
}

/** Without `code`, the body is a proxy's HTML page. */
export function respondWith(status: number, code?: string): Interceptor {
  return async config => {
    const body = code
      ? JSON.stringify({statusCode: status, code, message: code})
      : '<html></html>';
    const data =
      config.responseType === 'arraybuffer'
        ? new TextEncoder().encode(body).buffer
        : body;
    const headers = {'content-type': code ? 'application/json' : 'text/html'};
    const response = {status, statusText: '', headers, config, data};
    if (config.validateStatus?.(status)) {
      return response;
    }
    throw new AxiosError(`Status ${status}`, undefined, config, {}, response);
  };
}

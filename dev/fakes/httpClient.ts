import axios, {
  AxiosError,
  type AxiosAdapter,
  type AxiosInstance,
  type InternalAxiosRequestConfig,
} from 'axios';
import type {NetworkService} from '../../services/device';

export interface LoggedRequest {
  /** In upper case. */
  method: string;
  /** With its base URL and query. */
  url: string;
  /** As sent: a JSON string, or bytes. */
  body: unknown;
}

export interface FakeHttpClient extends AxiosInstance {
  /** Every attempt, including those made in airplane mode. */
  requests: LoggedRequest[];
  /** Sends the request. Replace or wrap it to control the responses. */
  transport: AxiosAdapter;
}

function createNetworkError(config: InternalAxiosRequestConfig): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

/** A host under the reserved `.invalid` domain fails without a DNS lookup. */
const sendWithFetch: AxiosAdapter = async config => {
  if (/^https?:\/\/[^/]+\.invalid(\/|$)/.test(axios.getUri(config))) {
    throw createNetworkError(config);
  }
  return axios.getAdapter('fetch')(config);
};

export function createFakeHttpClient(network: NetworkService): FakeHttpClient {
  const adapter: AxiosAdapter = async config => {
    client.requests.push({
      method: (config.method ?? 'get').toUpperCase(),
      url: axios.getUri(config),
      body: config.data,
    });
    if (!(await network.isConnected())) {
      throw createNetworkError(config);
    }
    return client.transport(config);
  };
  const client: FakeHttpClient = Object.assign(axios.create({adapter}), {
    requests: [],
    transport: sendWithFetch,
  });
  return client;
}

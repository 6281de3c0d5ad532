import axios, { type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import type { TokenStore } from '../system';

const REQUEST_TIMEOUT_MS = 15_000;

export type ApiRequest = Pick<AxiosRequestConfig, 'method' | 'headers' | 'onUploadProgress'> & {
  url: string;
  params?: object;
  data?: unknown;
  timeoutMs?: number;
};

export interface ApiClient {
  baseUrl: string;
  /** Resolves to the response body. Pass a rejection to `getApiFailure`. */
  sendRequest: <Body = void>(request: ApiRequest) => Promise<Body>;
}

export function createApiClient(
  baseUrl: string,
  tokenStore: TokenStore,
  adapter?: AxiosAdapter,
): ApiClient {
  const httpClient = axios.create({
    baseURL: baseUrl,
    adapter,
    paramsSerializer: { indexes: null },
  });

  async function sendRequest<Body>({
    timeoutMs = REQUEST_TIMEOUT_MS,
    ...request
  }: ApiRequest): Promise<Body> {
    // With an unreadable keychain, public requests still work and the others ask for a sign-in.
    const token = await tokenStore.getToken().catch(() => null);
    // axios's own timeout counts only idle time on iOS.
    const abortController = new AbortController();
    const timer = setTimeout(() => abortController.abort(), timeoutMs);
    try {
      const response = await httpClient.request<Body>({
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        signal: abortController.signal,
        ...request,
      });
      return response.data;
    } finally {
      clearTimeout(timer);
    }
  }

  return { baseUrl, sendRequest };
}

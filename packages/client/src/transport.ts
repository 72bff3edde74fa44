import type { InputOf, OutputOf, Route } from '@city/contract';
import { SECOND_MS } from '@city/domain';
import axios, { type AxiosRequestConfig } from 'axios';
import axiosRetry from 'axios-retry';
import { setServerTime } from './server-clock.ts';

const TIMEOUT_MS = 20 * SECOND_MS;

export const DOWNLOAD_OPTIONS: AxiosRequestConfig = {
  responseType: 'arraybuffer',
  // A refusal is JSON all the same.
  transformResponse: (body: ArrayBuffer, _headers, status = 0): unknown =>
    status < 400 ? body : JSON.parse(new TextDecoder().decode(body)),
};

interface Parts {
  params?: Record<string, string>;
  query?: object;
  body?: object;
}

/** Sends one request, named as in the contract. It is repeated only where its options ask. */
export function createTransport(apiUrl: string, appVersion?: string) {
  const http = axios.create({
    headers: { 'app-version': appVersion },
    baseURL: apiUrl,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  axiosRetry(http, { retries: 0 });

  return async <R extends Route>(
    route: R,
    input: InputOf<R>,
    options?: AxiosRequestConfig,
  ): Promise<OutputOf<R>> => {
    const { params, query, body } = input as Parts;
    const [method, path = ''] = route.split(' ');
    const url = path.replace(/:(\w+)/g, (_, name: string) =>
      encodeURIComponent(params?.[name] ?? ''),
    );
    // With no body, a phone would label a POST as a form, which the server does not read.
    const data = method === 'POST' ? (body ?? {}) : body;
    const response = await http.request<OutputOf<R>>({
      method,
      url,
      params: query,
      data,
      ...options,
    });

    const serverTime: unknown = response.headers['server-time'];
    if (typeof serverTime === 'string') setServerTime(serverTime);
    return response.data;
  };
}

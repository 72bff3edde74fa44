import type { InputOf, OutputOf, Route } from '@city/contract';
import { SECOND_MS } from '@city/domain';
import axios, { AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import axiosRetry from 'axios-retry';
import { expectServerTime } from './server-clock.ts';

const TIMEOUT_MS = 20 * SECOND_MS;

export const DOWNLOAD_OPTIONS: AxiosRequestConfig = {
  responseType: 'arraybuffer',
  // A refusal is JSON all the same.
  transformResponse: (body: ArrayBuffer, _headers, status = 0): unknown =>
    status < 400 ? body : JSON.parse(new TextDecoder().decode(body)),
};

export const notOurAnswer = () =>
  new AxiosError('Something else answered in the server’s place', AxiosError.ERR_NETWORK);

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
    // No server of ours sets that cookie, and looking for it holds each request until a page is drawn.
    withXSRFToken: false,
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
    const noteServerTime = expectServerTime();
    const noteReply = (reply?: AxiosResponse) => {
      const serverTime: unknown = reply?.headers['server-time'];
      if (typeof serverTime === 'string') noteServerTime(serverTime);
    };
    const request = http.request<OutputOf<R>>({ method, url, params: query, data, ...options });
    // A refusal tells the time too.
    await request.then(noteReply, (error: AxiosError) => noteReply(error.response));

    const answer = (await request).data;
    // The API answers in JSON or bytes. Text is somebody else's page, such as a hotel's sign-in.
    if (typeof answer === 'string' && answer !== '') throw notOurAnswer();
    return answer;
  };
}

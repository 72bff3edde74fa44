import {
  asFailure,
  createTransport,
  DOWNLOAD_OPTIONS,
  notOurAnswer,
  serverNow,
} from '@city/client';
import type { InputOf, OutputOf, Route, Tokens } from '@city/contract';
import { msBetween, SECOND_MS } from '@city/domain';
import { AxiosHeaders, type AxiosRequestConfig } from 'axios';
import Constants from 'expo-constants';
import type { Device } from '../device/index.ts';
import type { Connection } from './connection.ts';
import { isOfType, type FileType } from './file-types.ts';

const TOKENS_KEY = 'tokens';
/** A token with less life than this could expire on its way to the server. */
const MIN_TOKEN_LIFE_MS = 10 * SECOND_MS;

type Refreshed = OutputOf<'POST /v1/auth/refresh'>;

const isRead = (route: Route) =>
  route.startsWith('GET ') || route === 'POST /v1/quotes' || route === 'POST /v1/purchases/outcome';
const needsSignIn = (error: unknown) => asFailure(error).code === 'signInRequired';
const isExpiring = ({ accessExpiresAt }: Tokens) =>
  msBetween(serverNow(), accessExpiresAt) < MIN_TOKEN_LIFE_MS;

/** Every other request waits for this one, so it gives up on a lost reply sooner and asks again. */
const REFRESH_OPTIONS: AxiosRequestConfig = {
  timeout: 8 * SECOND_MS,
  'axios-retry': {
    retries: 3,
    shouldResetTimeout: true,
    retryDelay: (count) => count * 400,
    retryCondition: (error) => !needsSignIn(error),
  },
};

export function createClient(
  { apiUrl, secureStorage }: Pick<Device, 'apiUrl' | 'secureStorage'>,
  connection: Connection,
  onSignInLost: () => void,
) {
  const transport = createTransport(apiUrl, Constants.expoConfig?.version);
  const send: typeof transport = (route, input, options) =>
    connection.carry(() => transport(route, input, options), isRead(route));
  let refreshing: Promise<Refreshed> | undefined;
  let refreshCount = 0;

  // Read each time, because another tab may have rotated them.
  const readTokens = async () =>
    JSON.parse((await secureStorage.get(TOKENS_KEY)) ?? 'null') as Tokens | null;
  const saveTokens = (tokens: Tokens) => secureStorage.set(TOKENS_KEY, JSON.stringify(tokens));

  async function refresh(refused: Tokens | null): Promise<Refreshed> {
    const stored = await readTokens();
    if (stored && stored.accessToken !== refused?.accessToken) return stored;

    const refreshToken = stored?.refreshToken ?? '';
    const isStillCurrent = async () => ((await readTokens())?.refreshToken ?? '') === refreshToken;
    try {
      refreshCount++;
      const { dashboard, ...tokens } = await send(
        'POST /v1/auth/refresh',
        { body: { refreshToken } },
        REFRESH_OPTIONS,
      );
      // The user may have signed out while this was under way.
      if (await isStillCurrent()) await saveTokens(tokens);
      return { ...tokens, dashboard };
    } catch (error) {
      if (needsSignIn(error) && (await isStillCurrent())) onSignInLost();
      throw error;
    }
  }

  /** Calls as the signed-in user. Requests that need a refresh together share one. */
  async function call<R extends Route>(
    route: R,
    input: InputOf<R>,
    options?: AxiosRequestConfig,
  ): Promise<OutputOf<R>> {
    const sendWith = (tokens: Tokens | null) =>
      send(route, input, {
        ...options,
        headers: AxiosHeaders.concat(options?.headers as AxiosHeaders, {
          authorization: tokens && `Bearer ${tokens.accessToken}`,
        }),
      });

    const countBefore = refreshCount;
    const tokens = await readTokens();
    try {
      if (!tokens || !isExpiring(tokens)) return await sendWith(tokens);
    } catch (error) {
      if (!needsSignIn(error)) throw error;
    }
    refreshing ??= refresh(tokens).finally(() => (refreshing = undefined));
    const { dashboard, ...fresh } = await refreshing;
    // A refresh that left before this call may have read Home before a payment that has finished since.
    if (route === 'GET /v1/dashboard' && dashboard && refreshCount > countBefore)
      return dashboard as never;
    return sendWith(fresh);
  }

  return {
    readTokens,
    saveTokens,
    forgetTokens: () => secureStorage.remove(TOKENS_KEY),
    callAnonymously: send,
    call,
    async download<R extends Route>(
      route: R,
      input: InputOf<R>,
      { type, signal, timeoutMs }: { type: FileType; signal: AbortSignal; timeoutMs?: number },
    ) {
      const body: unknown = await call(route, input, {
        ...DOWNLOAD_OPTIONS,
        signal,
        timeout: timeoutMs,
      });
      const bytes = new Uint8Array(body as ArrayBuffer);
      if (!isOfType(bytes, type)) throw notOurAnswer();
      return bytes;
    },
  };
}

export type Client = ReturnType<typeof createClient>;

import { toQueryResult } from '@city/client';
import type { InputOf, Route } from '@city/contract';
import { HttpStatusCode, type AxiosRequestConfig } from 'axios';
import { passOverUnknown } from './known-values.ts';
import { etags, heldQuery, opensFromCopy, prepareForStore, readCopy } from './saved-copies.ts';
import type { Services } from './thunks.ts';

const { Ok, NotModified } = HttpStatusCode;

interface QueryContext {
  endpoint: string;
  extra: unknown;
  getState: () => unknown;
}

const unlessStill = (
  held: object | undefined,
  read: (answer: object) => object,
): AxiosRequestConfig => ({
  headers: { 'if-none-match': held && etags.get(held) },
  validateStatus: (status: HttpStatusCode) => status === Ok || status === NotModified,
  transformResponse(body: string, { etag }, status?: HttpStatusCode) {
    if (status === NotModified) return undefined;
    return prepareForStore(read(JSON.parse(body) as object), etag as string | undefined);
  },
});

/**
 * A query that opens from its copy, and is downloaded again only when it has changed. The app asks
 * by ETag itself, because iOS does not cache an answer as large as a city's outlines.
 */
export function keptUntilChanged<R extends Route>(route: R) {
  async function read({ endpoint, extra, getState }: QueryContext) {
    const { client, parts, storage } = extra as Services;
    const shown = () => heldQuery(getState(), endpoint)?.data;
    const held = shown() ?? (await readCopy(storage, endpoint))?.data;
    const options = unlessStill(held as object, (answer) => passOverUnknown(parts, route, answer));
    const changed = await client.call(route, {} as InputOf<R>, options);
    return changed ?? ((shown() ?? held) as typeof changed);
  }

  return {
    ...opensFromCopy(),
    structuralSharing: false,
    queryFn: (_: void, context: QueryContext) => toQueryResult(read(context)),
  };
}

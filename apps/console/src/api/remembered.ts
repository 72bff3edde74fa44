import { toQueryResult } from '@city/client';
import type { InputOf, OutputOf, Route } from '@city/contract';
import { send } from './api.ts';

const [OK, NOT_MODIFIED] = [200, 304];

/**
 * Defines the query of a list that takes megabytes. A page shows it from memory at once, and asks by
 * its ETag whether it has changed. The browser's own cache would hand over all of it to parse again.
 */
export function remembered<R extends Route>(route: R) {
  let kept: { etag: string; list: OutputOf<R> } | undefined;

  const read = () =>
    send(route, {} as InputOf<R>, {
      headers: { 'if-none-match': kept?.etag },
      validateStatus: (status) => status === OK || status === NOT_MODIFIED,
      transformResponse(body: string, { etag }, status) {
        if (status === NOT_MODIFIED) return kept?.list;
        const answer = JSON.parse(body) as OutputOf<R>;
        if (status === OK) kept = { etag: etag as string, list: answer };
        return answer;
      },
    });

  return {
    queryFn: (_nothing: void) => toQueryResult(read()),
    keepUnusedDataFor: Infinity,
    forceRefetch: () => true,
    structuralSharing: false,
  };
}

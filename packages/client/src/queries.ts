import type { InputOf, OutputOf, Route } from '@city/contract';
import { asFailure } from './failure.ts';

export interface Call {
  route: Route;
  input: unknown;
}

type ArgumentOf<R extends Route> = keyof InputOf<R> extends never ? void : InputOf<R>;

/** An endpoint definition whose argument and result take their types from the contract. */
export function route<R extends Route>(name: R) {
  return {
    query: (input: ArgumentOf<R>): Call => ({ route: name, input }),
    transformResponse: (data: unknown) => data as OutputOf<R>,
  };
}

type Cursor = string | number;
type Page = { nextCursor: Cursor | null };
type PagedRoute = { [R in Route]: OutputOf<R> extends Page ? R : never }[Route];

/** The same for an infinite query, which follows each page's cursor. */
export function pagedRoute<R extends PagedRoute, Argument = void>(
  name: R,
  inputOf?: (argument: Argument) => InputOf<R> & { query?: object },
) {
  return {
    ...route(name),
    query({ queryArg, pageParam }: { queryArg: NoInfer<Argument>; pageParam: Cursor }): Call {
      const input = inputOf?.(queryArg);
      return {
        route: name,
        input: { ...input, query: { ...input?.query, cursor: pageParam || undefined } },
      };
    },
    infiniteQueryOptions: {
      initialPageParam: '',
      getNextPageParam: (page: Page) => page.nextCursor,
    },
  };
}

/** A request's outcome as RTK Query wants it, which does not take undefined for data. */
export const toQueryResult = <T>(request: Promise<T>) =>
  request.then(
    (data) => ({ data: (data ?? null) as T extends undefined ? null : T }),
    (error: unknown) => ({ error: asFailure(error) }),
  );

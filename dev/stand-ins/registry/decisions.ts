import type { Store } from '../store.ts';

/** Requests that come under the caller's id. Each is decided once, unless it was voided first. */
export function createDecisions<Request extends object>(store: Store, name: string) {
  const decided = store.collection<Request & { isGranted: boolean }>(name);
  const voided = store.collection<true>(`voided-${name}`);

  return {
    get: (id: string) => decided.get(id),
    /** Gives the request, if it came too soon to be stopped. */
    async void(id: string) {
      await voided.set(id, true);
      return decided.get(id);
    },
    /** `grant` gives the writes that carry the request out, or nothing to refuse it. */
    async decide(id: string, request: Request, grant: () => Promise<unknown> | undefined) {
      if (!decided.get(id) && !voided.get(id)) {
        const granting = grant();
        await Promise.all([
          granting,
          decided.set(id, { ...request, isGranted: Boolean(granting) }),
        ]);
      }
      return decided.get(id)?.isGranted ?? false;
    },
  };
}

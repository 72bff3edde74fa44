import { BUSY } from './refusal.ts';

/** Hands out shares of a capacity in the order asked. One that is not free in time is refused. */
export function createSemaphore(capacity: number, maxWaitMs: number) {
  let free = capacity;
  const waiting = new Set<{ share: number; begin: () => void }>();

  function admit(): void {
    for (const next of waiting) {
      if (next.share > free) return;
      free -= next.share;
      waiting.delete(next);
      next.begin();
    }
  }

  return {
    isIdle: () => free === capacity,
    async acquire(weight = 1): Promise<Disposable> {
      const { promise: turn, resolve: begin, reject } = Promise.withResolvers<void>();
      const waiter = { share: Math.min(Math.ceil(weight), capacity), begin };
      waiting.add(waiter);
      using _timer = setTimeout(() => {
        waiting.delete(waiter);
        reject(BUSY);
        admit();
      }, maxWaitMs);
      admit();
      await turn;
      return {
        [Symbol.dispose]() {
          free += waiter.share;
          admit();
        },
      };
    },
  };
}

export type Semaphore = ReturnType<typeof createSemaphore>;

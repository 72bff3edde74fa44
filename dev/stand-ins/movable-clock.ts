import { addMs, MINUTE_MS } from '@city/domain';
import { systemClock, type Clock } from '../../apps/server/src/platform/clock.ts';
import type { Store } from './store.ts';

export interface MovableClock extends Clock {
  advance(minutes: number): Promise<void>;
}

/** It never goes back, since records would then lie in the future. */
export function createMovableClock(store: Store, base = systemClock): MovableClock {
  const book = store.collection<number>('clock');
  const offsetMs = () => book.get('offsetMs') ?? 0;
  return {
    now: () => addMs(base.now(), offsetMs()),
    async advance(minutes) {
      if (!(minutes >= 0)) throw new RangeError('The clock only moves forward');
      await book.set('offsetMs', offsetMs() + Math.round(minutes * MINUTE_MS));
    },
  };
}

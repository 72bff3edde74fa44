import { useDeferredValue, type PropsWithChildren } from 'react';

/** For what starts out of view, or is slow to draw, so that the rest of a screen need not wait for it. */
export function AfterFirstFrame({ children }: PropsWithChildren) {
  return useDeferredValue(true, false) && children;
}

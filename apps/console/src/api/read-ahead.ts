import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { HELD_STILL, store } from './api.ts';

/** Long enough for a press to end and its page to be drawn. */
const KEPT_FOR_MS = 1000;

const OPTIONS = { forceRefetch: true, subscriptionOptions: HELD_STILL };

export interface Endpoint<Argument> {
  initiate(
    argument: Argument,
    options: typeof OPTIONS,
  ): ThunkAction<
    Promise<unknown> & { unsubscribe(): void },
    ReturnType<typeof store.getState>,
    unknown,
    UnknownAction
  >;
}

/**
 * Starts a read that a page is about to ask for, so that the server works while the page is drawn.
 * `retainFor` would count from when the page is left, and show the old answer on coming straight back.
 */
export function readAhead<Argument>(endpoint: Endpoint<Argument>, argument: NoInfer<Argument>) {
  const read = store.dispatch(endpoint.initiate(argument, OPTIONS));
  void read.then(() => setTimeout(() => read.unsubscribe(), KEPT_FOR_MS));
}

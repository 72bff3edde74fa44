import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { store } from './api.ts';

/** Long enough for a press to end and its page to be drawn. */
const OPTIONS = { subscribe: false, forceRefetch: true, retainFor: 1 };

export interface Endpoint<Argument> {
  initiate(
    argument: Argument,
    options: typeof OPTIONS,
  ): ThunkAction<unknown, ReturnType<typeof store.getState>, unknown, UnknownAction>;
}

/** Starts a read that a page is about to ask for, so that the server works while the page is drawn. */
export function readAhead<Argument>(endpoint: Endpoint<Argument>, argument: NoInfer<Argument>) {
  store.dispatch(endpoint.initiate(argument, OPTIONS));
}

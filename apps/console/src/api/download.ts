import { DOWNLOAD_OPTIONS, toQueryResult } from '@city/client';
import type { InputOf, Route } from '@city/contract';
import { send } from './api.ts';

async function save<R extends Route>(route: R, input: InputOf<R>, fileName: string) {
  const bytes: unknown = await send(route, input, DOWNLOAD_OPTIONS);
  const href = URL.createObjectURL(new Blob([bytes as ArrayBuffer]));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

/** Defines a mutation that saves its answer as a file. Unlike a link, it can show a refusal. */
export const download = <R extends Route>(route: R, nameOf: (input: InputOf<R>) => string) => ({
  queryFn: (input: InputOf<R>) => toQueryResult(save(route, input, nameOf(input))),
});

import { refusals, type Problem, type RefusalCode, type RefusalParams } from '@city/contract';

type RefusalArguments = {
  [Code in RefusalCode]: RefusalParams<Code> extends undefined
    ? [Code]
    : [Code, RefusalParams<Code>];
}[RefusalCode];

/** An expected "no". It reaches the client as a problem and is not logged as an error. */
export class Refusal extends Error {
  readonly problem: Problem;

  constructor(...[code, params]: RefusalArguments) {
    const { status, title } = refusals[code];
    super(title);
    this.problem = {
      type: `urn:city-transport:problem:${code}`,
      title,
      status,
      code,
      params,
    } as Problem;
  }
}

/** Queries filter by owner, so another user's record is as absent as one that never was. */
export function found<T>(record: T | undefined): T {
  if (record === undefined) throw new Refusal('notFound');
  return record;
}

/** Made once, since refusing must cost far less than serving. Every release of the app tries it again. */
export const BUSY = new Refusal('serviceUnavailable', { service: 'server' });

/** For a read that may find nothing. */
export const unlessMissing = <T>(read: Promise<T>) =>
  read.catch((error: unknown) => {
    if (error instanceof Refusal && error.problem.code === 'notFound') return undefined;
    throw error;
  });

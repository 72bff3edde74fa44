import type { Static, TSchema } from 'typebox';
import { Compile, type Validator } from 'typebox/compile';
import { EventEmitter } from 'node:events';
import { request } from 'undici';
import { isInTransaction } from './database/transactions.ts';
import { noteAction } from './waiting-caller.ts';

/** An outside service did not answer, or not as agreed. What was asked may still have happened. */
export class Outage extends Error {
  readonly service: string;
  /** It gave no answer of its own, so nothing in the request can be to blame. */
  readonly isUnreachable: boolean;

  constructor(
    service: string,
    reason: string,
    options?: ErrorOptions & { isUnreachable?: boolean },
  ) {
    super(`${service} ${reason}`, options);
    this.service = service;
    this.isUnreachable = options?.isUnreachable ?? false;
  }
}

/** Every adapter starts with this. In a transaction, a slow service would use up the connections. */
export function beginOutsideCall(service: string): void {
  if (isInTransaction()) throw new Error(`${service} was called inside a database transaction`);
  noteAction();
}

/** Says of each call whether the service answered. */
export const outsideCalls = new EventEmitter<{ ended: [service: string, wasAnswered: boolean] }>();

interface Call {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  headers?: Record<string, string>;
  body?: string | Buffer;
}

const validators = new WeakMap<TSchema, Validator>();

export function parseJson<Schema extends TSchema>(
  schema: Schema,
  text: string,
): Static<Schema> | undefined {
  const validator = validators.get(schema) ?? Compile<TSchema>(schema);
  validators.set(schema, validator);
  try {
    const value: unknown = JSON.parse(text);
    return validator.Check(value) ? (value as Static<Schema>) : undefined;
  } catch {
    // The parser's message quotes the reply, which may be personal, so it is not passed on.
    return undefined;
  }
}

/** An HTTP client for one service: every call has a deadline, and every reply is checked. */
export function outsideService(service: string, deadlineMs: number) {
  return async (url: string, call: Call) => {
    beginOutsideCall(service);
    // Unlike AbortSignal.timeout, this costs nothing more once the reply is in.
    const deadline = new AbortController();
    using _timer = setTimeout(() => deadline.abort(new Error('The deadline passed')), deadlineMs);
    try {
      const reply = await request(url, { ...call, signal: deadline.signal });
      const status = reply.statusCode;
      const bytes = Buffer.from(await reply.body.arrayBuffer());
      outsideCalls.emit('ended', service, status < 500);
      const expectSuccess = () => {
        if (status >= 300)
          throw new Outage(service, `answered ${status}`, {
            isUnreachable: [502, 503, 504].includes(status),
          });
      };
      const read = <Schema extends TSchema>(schema: Schema): Static<Schema> => {
        expectSuccess();
        const value = parseJson(schema, bytes.toString());
        if (value === undefined) throw new Outage(service, 'answered in an unknown form');
        return value;
      };
      return { status, bytes, expectSuccess, read };
    } catch (cause) {
      outsideCalls.emit('ended', service, false);
      throw new Outage(service, 'did not answer', { cause, isUnreachable: true });
    }
  };
}

/** The same, for a service that takes JSON, and its key as a bearer token. */
export function jsonService(
  service: string,
  deadlineMs: number,
  url: string,
  key: string | undefined,
) {
  const call = outsideService(service, deadlineMs);
  const headers = {
    'content-type': 'application/json',
    ...(key && { authorization: `Bearer ${key}` }),
  };
  return (method: 'POST' | 'PUT', path: string, body: object) =>
    call(url + path, { method, headers, body: JSON.stringify(body) });
}

/** For a call that the work can do without: an outage is logged and gives undefined. */
export async function unlessOutage<T>(
  log: { warn(fields: object, message: string): void },
  call: Promise<T>,
): Promise<T | undefined> {
  try {
    return await call;
  } catch (error) {
    if (!(error instanceof Outage)) throw error;
    log.warn({ err: error }, 'carrying on without an outside service');
    return undefined;
  }
}

import assert from 'node:assert/strict';
import { endpoints, type Endpoint, type InputOf, type OutputOf, type Route } from '@city/contract';
import { Compile } from 'typebox/compile';

/** Calls an endpoint by its name in the contract. A refusal is thrown, with the problem's fields. */
export function createApiClient(
  apiUrl: string,
  readToken?: () => string | Promise<string>,
  headers = {},
) {
  return async <R extends Route>(route: R, input?: Partial<InputOf<R>>): Promise<OutputOf<R>> => {
    const { params, query, body } = (input ?? {}) as Record<string, Record<string, string>>;
    const [method, path] = route.split(' ');
    const address = path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]));
    const response = await fetch(`${apiUrl}${address}?${new URLSearchParams(query).toString()}`, {
      method,
      redirect: 'manual',
      headers: {
        ...headers,
        ...(readToken && { authorization: `Bearer ${await readToken()}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      ...(body !== undefined && { body: JSON.stringify(body) }),
    });

    const text = await response.text();
    const answer = text ? JSON.parse(text) : undefined;
    if (response.status >= 400) throw Object.assign(new Error(`${route}: ${text}`), answer);
    assertKeepsContract(endpoints[route], answer);
    return answer;
  };
}

const validators = new Map();

const closeObjects = (_key: string, part) =>
  part?.type === 'object' ? { ...part, additionalProperties: false } : part;

/** The server does not filter its replies, so every test checks that they hold nothing undeclared. */
function assertKeepsContract({ response }: Endpoint, answer: unknown) {
  if (!response) return;
  if (!validators.has(response))
    validators.set(response, Compile(JSON.parse(JSON.stringify(response), closeObjects)));
  const validator = validators.get(response);
  if (!validator.Check(answer)) assert.fail(JSON.stringify(validator.Errors(answer)));
}

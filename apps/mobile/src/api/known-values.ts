import type { Failure } from '@city/client';
import type { Route } from '@city/contract';

/** Follows the shape of an answer, down to the fields whose values the screens depend on. */
type Known = readonly string[] | { [field: string]: Known };

export interface KnownValueParts {
  knownValues: Partial<Record<Route, Known>>[];
}

const UNKNOWN = Symbol('unknown');

function keepKnown(value: unknown, known: Known): unknown {
  if (value === null || value === undefined) return value;
  if (Array.isArray(value))
    return value.map((row) => keepKnown(row, known)).filter((row) => row !== UNKNOWN);
  if (Array.isArray(known)) return known.includes(value) ? value : UNKNOWN;

  const record = { ...value } as Record<string, unknown>;
  for (const [field, values] of Object.entries(known as Record<string, Known>)) {
    record[field] = keepKnown(record[field], values);
    if (record[field] === UNKNOWN) return UNKNOWN;
  }
  return record;
}

/** A newer server has more products and statuses. A list loses such rows, and a single record fails. */
export function passOverUnknown<Answer>(
  { knownValues }: KnownValueParts,
  route: Route,
  answer: Answer,
): Answer {
  let kept: unknown = answer;
  for (const { [route]: known } of knownValues) {
    if (known) kept = keepKnown(kept, known);
    if (kept === UNKNOWN) throw { code: 'tooNew', params: undefined } satisfies Failure;
  }
  return kept as Answer;
}

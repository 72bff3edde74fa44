import { audiencesOf, endpoints } from '@city/contract';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { cityForFile } from '../support/index.ts';
import { signInAsStaff } from '../support/staff.ts';
import { send, signInEveryAudience } from './callers.ts';
import { newResident } from './residents.ts';
import { fieldsOf, ROUTES, validInputsFor, withField } from './valid-inputs.ts';

// Each value is JSON text, since some cannot be made by JSON.stringify.
const asJson = (...values: unknown[]) => values.map((value) => JSON.stringify(value));

const DEPTH = 10_000;
const FOR_ANY_FIELD = [
  ...asJson(null, false, -1, '', 'a\0b', '\uD800', 'x'.repeat(10_000), ['a', 'b'], {}),
  '1e999',
  '['.repeat(DEPTH) + ']'.repeat(DEPTH),
];
const FOR_OBJECTS = [
  '',
  '{',
  '{"__proto__":{"a":1}}',
  '{"toString":1,"length":1e9}',
  `${'{"a":'.repeat(DEPTH)}0${'}'.repeat(DEPTH)}`,
];
const FOR_NUMBERS = ['0', '-0', '0.5', '1e-320', '1000000000', '2147483648', '9'.repeat(30)];
const ODD_TEXTS = [' ', '\u202E\u200B', `%_\\'"`, 'a\r\nb: c', 'constructor', 'ﷺ'.repeat(20)];
const DAYS = ['0000-01-01', '0099-12-31', '2030-02-30', '2030-13-01', '2999-12-31', '9999-12-31'];
const FOR_TIMES = asJson(
  ...DAYS.flatMap((day) => [day.slice(0, 7), day, `${day}T23:59:59-23:59`]),
  '2030-01-09T23:59:60Z',
  '2030-01-09T24:00:00Z',
  `2030-01-09t10:00:00.${'9'.repeat(200)}z`,
);

const RANDOM_VALUES_PER_FIELD = 2;
const randomValues = await fc.sample(fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' })), 5000);

function oddValuesFor(valid: unknown): string[] {
  const values = [...FOR_ANY_FIELD, ...asJson(...randomValues.splice(0, RANDOM_VALUES_PER_FIELD))];
  if (typeof valid === 'number') return [...values, ...FOR_NUMBERS];
  if (Array.isArray(valid))
    return [...values, ...asJson([], [...valid, ...valid], Array(1000).fill(valid[0]))];
  if (typeof valid !== 'string') return [...values, ...FOR_OBJECTS];
  if (/^\d{4}-\d\d/.test(valid)) return [...values, ...FOR_TIMES];
  return [...values, ...asJson(`${valid}\0`, `${valid}\n`, ...ODD_TEXTS)];
}

const MARK = 'the odd value goes here';
/** Node itself turns away an address of over 16 kB. */
const MAX_IN_ADDRESS = 4000;

function withOddValue(input, path: string[], json: string) {
  if (path[0] === 'body') {
    const { body } = withField(input, path, MARK);
    return { ...input, json: JSON.stringify(body).replace(`"${MARK}"`, () => json) };
  }
  const isTextOrTexts = /^\[?"/.test(json) && json.length < MAX_IN_ADDRESS;
  return withField(input, path, isTextOrTexts ? JSON.parse(json) : json.slice(0, MAX_IN_ADDRESS));
}

/** Each is a valid request but for one thing, so that it gets as far as that thing lets it. */
function* invalidInputsFor(route: string) {
  const tried = new Set<string>();
  for (const [n, input] of validInputs(route).entries()) {
    // With new random ids, so that no request is taken for a repeat of the last.
    const fresh = () => validInputs(route)[n];
    for (const { path, value } of fieldsOf(input)) {
      const field = `${path.join('.')} (${value?.constructor.name})`;
      if (tried.has(field) || (path.length === 1 && path[0] !== 'body')) continue;
      tried.add(field);
      for (const json of oddValuesFor(value))
        yield [`${field} = ${json.slice(0, 60)}`, withOddValue(fresh(), path, json)];
    }
    if (!endpoints[route].uploads) continue;
    yield ['JSON for a file', { ...input, json: '{}' }];
    for (const text of [...FOR_ANY_FIELD, ...FOR_OBJECTS, ...ODD_TEXTS, 'a\0b', '../..']) {
      for (const part of ['name', 'content'])
        yield [`${part} = ${text.slice(0, 60)}`, { ...fresh(), file: { [part]: text } }];
    }
  }
}

/** A purchase has the fields of every product. */
const SLOWEST_ROUTE_MS = 120_000;
const REQUESTS_AT_ONCE = 4;

const city = await cityForFile();
const resident = await newResident(city, 'Khalil');
const validInputs = await validInputsFor(city, resident);
const callers = {
  ...(await signInEveryAudience(city, resident)),
  staff: (await signInAsStaff(city, 'supervisor')).headers,
};
const sendAsAudience = (route: string, input) =>
  send(city, route, callers[audiencesOf(endpoints[route])[0]], input);

const takesInput = (route: string) =>
  ['params', 'query', 'body', 'uploads'].some((part) => part in endpoints[route]);

test.each(ROUTES.filter(takesInput))(
  '%s answers invalid input without a fault',
  async (route) => {
    const faults = [];
    const remaining = invalidInputsFor(route);
    const sendRemaining = async () => {
      for (const [change, input] of remaining) {
        const { status, code } = await sendAsAudience(route, input);
        if (status >= 500 || (status >= 400 && !code)) faults.push(`${status} for ${change}`);
      }
    };
    await Promise.all(Array.from({ length: REQUESTS_AT_ONCE }, sendRemaining));
    expect(faults).toEqual([]);
  },
  SLOWEST_ROUTE_MS,
);

test('whatever was accepted breaks no job and no later reading', async () => {
  await city.pass(1);
  const failedJobs = await city.db
    .selectFrom('graphile_worker.jobs')
    .select(['task_identifier', 'last_error'])
    .where('last_error', 'is not', null)
    .execute();
  expect(failedJobs).toEqual([]);
  // Or every request since would have been turned away unread.
  expect((await sendAsAudience('GET /v1/profile', {})).status).toBe(200);

  for (const route of ROUTES.filter((one) => one.startsWith('GET'))) {
    for (const input of validInputs(route))
      expect((await sendAsAudience(route, input)).status, route).toBeLessThan(500);
  }
});

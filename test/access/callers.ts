import { endpoints } from '@city/contract';
import { STAFF_ROLES } from '@city/domain';
import { FormData, request } from 'undici';
import { runAdmin } from '../support/admin.ts';
import { SAMPLE_PDF } from '../support/files.ts';
import { signInAsStaff } from '../support/staff.ts';
import type { City } from '../support/start-city.ts';
import type { Resident } from './residents.ts';

export const bearer = (token: string) => ({ authorization: `Bearer ${token}` });

/** The headers of one caller from each audience. */
export async function signInEveryAudience(city: City, user: Resident) {
  const newKey = async (...args: string[]) =>
    bearer((await runAdmin(city, 'create-machine-key', ...args)).split('\n')[1]);
  const callers = {
    public: {},
    user: bearer(await user.accessToken()),
    machine: await newKey('Patrol cars'),
    ticketing: await newKey('Meters', '--tickets'),
  };
  for (const role of STAFF_ROLES) callers[role] = (await signInAsStaff(city, role)).headers;
  return callers;
}

/** A lone surrogate goes as the bytes that a careless encoder would make of it. */
const encode = (value: unknown) =>
  String(value)
    .split(/\p{Cs}/u)
    .map(encodeURIComponent)
    .join('%ED%A0%80');

function formWith({ name = 'document', content = SAMPLE_PDF }) {
  const form = new FormData();
  form.append('file', new Blob([content]), name);
  return form;
}

/** Sends whatever it is given, with `json` as the body's very text, and gives whatever comes back. */
export async function send(city: City, route: string, caller: object, input) {
  const { params, query = {}, body, json = JSON.stringify(body), file = {} } = input;
  const [method, path] = route.split(' ');
  const address = path.replace(/:(\w+)/g, (_, name) => encode(params[name]));
  const search = Object.entries(query).flatMap(([name, values]) =>
    [values].flat().map((value) => `${name}=${encode(value)}`),
  );
  const response = await request(`${city.apiUrl}${address}?${search.join('&')}`, {
    method,
    headers: { ...caller, ...(json !== undefined && { 'content-type': 'application/json' }) },
    ...(endpoints[route].uploads && { body: formWith(file) }),
    ...(json !== undefined && { body: json }),
  });
  const text = await response.body.text();
  const isProblem = response.headers['content-type']?.startsWith('application/problem+json');
  return { status: response.statusCode, code: isProblem ? JSON.parse(text).code : undefined, text };
}

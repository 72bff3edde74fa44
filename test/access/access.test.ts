import { audiencesOf, endpoints } from '@city/contract';
import { STAFF_ROLES } from '@city/domain';
import { describe, expect, test } from 'vitest';
import { withClient } from '../../dev/database.ts';
import { cityForFile } from '../support/index.ts';
import { bearer, send, signInEveryAudience } from './callers.ts';
import { newResident } from './residents.ts';
import { fieldsOf, ROUTES, validInputsFor, withField } from './valid-inputs.ts';

/** Stated here as well as in the contract, so that no endpoint is opened to everyone by a slip. */
const OPEN_TO_ALL = [
  'GET /v1/auth/callback',
  'GET /v1/auth/login',
  'GET /v1/fees',
  'GET /v1/forecasts',
  'GET /v1/forecasts/:zoneId',
  'GET /v1/locations',
  'GET /v1/privacy/deletions/:id',
  'GET /v1/purchases/:id/return',
  'GET /v1/staff/callback',
  'GET /v1/staff/sign-in',
  'GET /v1/tariff-exceptions',
  'GET /v1/tariffs',
  'GET /v1/zones',
  'GET /v1/zones/:id',
  'POST /v1/auth/attempts',
  'POST /v1/auth/refresh',
  'POST /v1/auth/sign-in',
  'POST /v1/auth/sign-out',
  'POST /v1/fines/webhook',
  'POST /v1/payments/webhook',
];

/** Here an unknown id matches nothing, or is taken for an earlier tap. Elsewhere it is a 404. */
const LENIENT = ['cursor', 'deliveredId', 'throughId', 'savedId', 'POST /v1/taps/:id/responses'];

/** Done, or refused by one of the feature's own rules once the caller and the records were found. */
const LET_IN = [200, 204, 409, 410, 422];

const city = await cityForFile();
const owner = await newResident(city, 'Al Owner');
const neighbour = await newResident(city, 'Al Neighbour');
const ownersInputs = await validInputsFor(city, owner);
const neighboursInputs = await validInputsFor(city, neighbour);
const callers = await signInEveryAudience(city, owner);
const asNeighbour = bearer(await neighbour.accessToken());
// From here on, touching a record changes its times.
await city.clock.advance(1);

const [header, claims] = (await owner.accessToken()).split('.');
const [, , signature] = (await neighbour.accessToken()).split('.');
const impostors = {
  'a forged token': bearer([header, claims, signature].join('.')),
  'a user’s token as a cookie': {
    ...callers.officer,
    cookie: `staff=${await owner.accessToken()}`,
  },
  'a staff cookie as a token': bearer(callers.administrator.cookie.replace('staff=', '')),
};

const tables = (await city.db.introspection.getTables()).filter((one) => one.schema === 'public');
const everyRow = tables
  .map(({ name }) => `select '${name}' || t::text as row from "${name}" t`)
  .join(' union all ');

async function readOwnersRows() {
  const { rows } = await withClient(city.settings.DATABASE_URL, (client) =>
    client.query(
      `select row from (${everyRow}) rows where row like any($1) and row not like $2 order by row`,
      [owner.secrets.map((secret) => `%${secret}%`), `%${neighbour.profile.id}%`],
    ),
  );
  return rows;
}

const secretsIn = ({ text }) => owner.secrets.filter((secret) => text.includes(secret));

test('only the listed endpoints are open to all, and only the console’s are the staff’s', () => {
  const routesFor = (...audiences: string[]) =>
    ROUTES.filter((route) => audiencesOf(endpoints[route]).some((one) => audiences.includes(one)));
  expect(routesFor('public').sort()).toEqual(OPEN_TO_ALL);
  expect(routesFor('staff', ...STAFF_ROLES)).toEqual(
    ROUTES.filter((route) => route.includes(' /v1/staff/') && !OPEN_TO_ALL.includes(route)),
  );
});

test.each(OPEN_TO_ALL)(
  '%s answers everyone alike, and tells nothing of the owner',
  async (route) => {
    for (const input of ownersInputs(route)) {
      const statuses = new Set<number>();
      for (const caller of [...Object.values(callers), asNeighbour]) {
        const answer = await send(city, route, caller, input);
        expect(['invalidRequest', 'notFound', 'serverFault']).not.toContain(answer.code);
        expect(secretsIn(answer)).toEqual([]);
        statuses.add(answer.status);
      }
      expect(statuses.size).toBe(1);
    }
  },
);

const takesChosenId = (route: string) =>
  /^PUT .*:id$/.test(route) && endpoints[route].audience === 'user';

test.each(ROUTES.filter(takesChosenId))('%s cannot take an id of the owner’s', async (route) => {
  const id = owner.ids[route.replace('PUT /v1/', '')];
  const before = await readOwnersRows();
  const input = { ...neighboursInputs(route)[0], params: { id } };
  expect((await send(city, route, asNeighbour, input)).status).toBe(404);
  expect(await readOwnersRows()).toEqual(before);
});

describe.each(ROUTES.filter((route) => !OPEN_TO_ALL.includes(route)))('%s', (route) => {
  const { audience } = endpoints[route];
  const admitted = audience === 'staff' ? STAFF_ROLES : audiencesOf(endpoints[route]);
  const isForStaff = STAFF_ROLES.includes(admitted[0]);
  const inputs = ownersInputs(route);

  test('refuses every other audience', async () => {
    for (const [name, caller] of Object.entries({ ...callers, ...impostors })) {
      if (admitted.includes(name)) continue;
      const { status } = await send(city, route, caller, inputs[0]);
      expect(status, name).toBe(isForStaff && STAFF_ROLES.includes(name) ? 403 : 401);
    }
  });

  if (isForStaff && !route.startsWith('GET')) {
    test('refuses another site’s page', async () => {
      const caller = { ...callers[admitted[0]], origin: city.apiUrl };
      expect((await send(city, route, caller, inputs[0])).code).toBe('wrongOrigin');
    });
  }

  if (audience === 'user') {
    test('neither shows nor changes the owner’s records for another user', async () => {
      const before = await readOwnersRows();
      for (const [n, own] of neighboursInputs(route).entries()) {
        const borrowed = fieldsOf(inputs[n]).filter(({ value }) => owner.secrets.includes(value));
        if (borrowed.length === 0)
          expect(secretsIn(await send(city, route, asNeighbour, own))).toEqual([]);

        // One at a time, or the check of the first id would hide the lack of one for the second.
        for (const { path, value } of borrowed) {
          const answer = await send(city, route, asNeighbour, withField(own, path, value));
          const isLenient = LENIENT.includes(path.at(-1)) || LENIENT.includes(route);
          const expected = isLenient ? LET_IN : [404];
          expect(expected, `${path.join('.')}: ${answer.text}`).toContain(answer.status);
          expect(secretsIn(answer)).toEqual([]);
        }
      }
      expect(await readOwnersRows()).toEqual(before);
    });
  }

  test(`lets in: ${admitted.join(', ')}`, async () => {
    for (const name of admitted) {
      for (const input of inputs) {
        const { status, text } = await send(city, route, callers[name], input);
        const advice = 'Does it need a record in residents.ts, or a value in valid-inputs.ts?';
        expect(LET_IN, `${text.slice(0, 300)} ${advice}`).toContain(status);
      }
    }
  });
});

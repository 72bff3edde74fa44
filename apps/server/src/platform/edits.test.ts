import { revisionOf, withoutOutline } from '@city/domain';
import { expect, test } from 'vitest';
import { cityForFile } from '../../../../test/support/index.ts';
import { newApplicant, newOfficer } from '../../../../test/support/permits.ts';
import { signInAsStaff } from '../../../../test/support/staff.ts';
import {
  ALWAYS_OPEN,
  findLocation,
  slotAfter,
  testOrder,
} from '../../../../test/support/vehicle-tests.ts';

const city = await cityForFile();
const { call } = await signInAsStaff(city, 'supervisor');
const officer = await newOfficer(city);
const centre = await findLocation(city, ALWAYS_OPEN);

const name = { en: 'Name', ar: 'اسم' };
const holiday = { name, firstDay: '2030-02-10', lastDay: '2030-02-10', periods: [], zoneIds: null };
const terms = { maxMinutes: 240, schedule: null };
const version = { ...terms, name, prices: [{ minutes: 60, totalFils: 300 }], capFils: null };
const readZone = async (id: string) => [
  withoutOutline(await call('GET /v1/zones/:id', { params: { id } })),
];
const readTariff = async () =>
  (await call('GET /v1/tariffs')).versions.filter(({ tariffId }) => tariffId === 'M');

async function effectsOf(route, params?, body?) {
  const { effects } = await call(route, { params, body, query: { isDryRun: true } });
  return effects.map(({ en }) => en);
}

test('a dry run says in numbers whom an edit affects', async () => {
  const [holder, applicant] = [await newApplicant(city), await newApplicant(city)];
  const permit = await holder.apply('resident');
  await officer.take(permit);
  await officer.approve(permit);
  await officer.take(await applicant.apply('commercial'));
  await applicant.park(60);
  await applicant.buy(testOrder(applicant, centre, slotAfter(city, 48)));

  expect(await effectsOf('DELETE /v1/staff/zones/:id', { id: 'Z214' })).toEqual([
    '1 permit is for this zone.',
    '1 application for it is waiting for a decision.',
    '1 running session goes on to its end, and cannot be extended.',
  ]);
  expect(await effectsOf('PUT /v1/staff/tariff-exceptions/:id', { id: 'eid' }, holiday)).toEqual([
    'It sets the paid hours of 27 zones.',
    '13 zones are left out: with no weekly schedule, they are paid at all hours.',
  ]);
  expect(
    await effectsOf(
      'POST /v1/staff/tariffs/:id/zones',
      { id: 'm' },
      { zoneIds: ['Z119', 'Z214', 'z317'] },
    ),
  ).toEqual([
    'This reprices 2 zones at once.',
    '1 zone becomes paid around the clock, on holidays too.',
    '1 running session keeps its paid time, but extending it may cost otherwise.',
  ]);
  expect(await effectsOf('DELETE /v1/staff/locations/:id', centre)).toEqual([
    '1 booked test is cancelled and refunded.',
  ]);
  expect(await effectsOf('PATCH /v1/staff/fees', {}, { residentPermitFeeFils: 1 })).toEqual([
    expect.stringContaining('1 current permit meets it only on renewal.'),
  ]);
  expect(
    await effectsOf('PATCH /v1/staff/members/:id', officer, { role: 'officer', isGranted: false }),
  ).toContain('1 open case that they took will return to the queue.');
});

test.each([
  {
    route: 'PUT /v1/staff/zones/:id/tariff',
    params: { id: 'Z118' },
    read: () => readZone('Z118'),
    bodies: [
      { ...terms, rateFilsPerHour: 700 },
      { ...terms, rateFilsPerHour: 400, maxMinutes: 60 },
    ],
  },
  {
    route: 'POST /v1/staff/tariffs/:id/zones',
    params: { id: 'C' },
    read: () => readZone('Z124'),
    bodies: [{ zoneIds: ['Z124'] }, { zoneIds: ['Z124'] }],
  },
  {
    route: 'PUT /v1/staff/tariffs/:id/versions/:firstDay',
    params: { id: 'M', firstDay: '2030-03-01' },
    read: readTariff,
    bodies: [version, { ...version, capFils: 900 }],
  },
  {
    route: 'PUT /v1/staff/tariff-exceptions/:id',
    params: { id: 'eid' },
    read: async () =>
      (await call('GET /v1/staff/tariff-exceptions')).find(({ id }) => id === 'eid'),
    bodies: [holiday, { ...holiday, lastDay: '2030-02-12' }],
  },
  {
    route: 'PATCH /v1/staff/fees',
    read: async () => ({ vehicleTestFeeFils: (await call('GET /v1/fees')).vehicleTestFeeFils }),
    bodies: [{ vehicleTestFeeFils: 100 }, { vehicleTestFeeFils: 200 }],
  },
  {
    route: 'PATCH /v1/staff/members/:id',
    params: officer,
    read: async () =>
      (await call('GET /v1/staff/members')).find(({ id }) => id === officer.id).roles,
    bodies: [
      { role: 'officer', isGranted: false },
      { role: 'inspector', isGranted: true },
    ],
  },
])(
  '$route refuses the second of two who read the same record',
  async ({ route, params, read, bodies }) => {
    const query = { revision: revisionOf(await read()) };
    await call(route, { params, query, body: bodies[0] });
    const saved = await read();
    await expect(call(route, { params, query, body: bodies[1] })).rejects.toMatchObject({
      code: 'recordChanged',
      params: { current: { en: expect.any(String) } },
    });
    expect(await read()).toEqual(saved);
  },
);

test('a tariff’s past cannot be edited, nor a zone follow one that has not begun', async () => {
  const change = (method: string, id: string, firstDay: string, body?) =>
    call(`${method} /v1/staff/tariffs/:id/versions/:firstDay`, { params: { id, firstDay }, body });
  const passed = { code: 'tariffDayPassed' };
  await expect(change('PUT', 'M', '2030-01-06', version)).rejects.toMatchObject(passed);
  await expect(change('DELETE', 'M', '2025-04-04')).rejects.toMatchObject(passed);
  await change('DELETE', 'M', '2030-03-01');
  expect(await readTariff()).toHaveLength(1);

  await change('PUT', 'NEXT', '2030-01-08', version);
  await expect(
    effectsOf('POST /v1/staff/tariffs/:id/zones', { id: 'NEXT' }, { zoneIds: ['Z214'] }),
  ).rejects.toMatchObject({
    code: 'tariffNotFound',
  });
});
